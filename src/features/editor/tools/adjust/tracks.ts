import type { Basic } from '../../../../domain/recipe/recipe';

/** For the Adjust sliders whose track shows where each end leads. */
export const basicTracks: Partial<Record<keyof Basic, readonly string[]>> = {
  temperature: ['#3E7FE0', '#9A9A9A', '#E8B323'],
  tint: ['#3BB04A', '#9A9A9A', '#D54FC8'],
  vibrance: ['#8C8C8C', '#7C9BB0', '#52B788', '#E2A336'],
  saturation: ['#8C8C8C', '#6F9AC4', '#38BD5A', '#F0492F'],
};
