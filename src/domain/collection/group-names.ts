import type { Group } from '../recipe/parameters';

export const groupNames: Readonly<Record<Group, { label: string; holds: string }>> = {
  tone: { label: 'Tone', holds: 'Light sliders and curves' },
  color: { label: 'Color', holds: 'Color sliders, mixer, grading and LUT' },
  effects: { label: 'Effects', holds: 'Clarity, sharpness, grain, vignette, glow' },
  specials: { label: 'Specials', holds: 'Gradient, spotlight, motion blur, texture' },
};
