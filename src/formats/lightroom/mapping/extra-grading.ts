import { clamp } from '../../../domain/numbers';
import type { ToneMap } from '../../curve-points';
import { amountAt, numberAt, type Settings } from '../settings';
import { castOfHue } from './working-space';

const bell: ToneMap = (tone) => 4 * tone * (1 - tone);

/** How far each wheel's luminance slider, at its end, moves each tone. */
const luminanceReach: Readonly<Record<string, ToneMap>> = {
  Shadow: (tone) => 0.15 * (1 - tone) ** 3,
  Midtone: (tone) => 0.12 * bell(tone) ** 2,
  Highlight: (tone) => 0.15 * tone ** 3,
  Global: (tone) => 0.08 + 0.06 * bell(tone),
};

/** The same for the saturation of the two wheels that we lack. */
const tintReach: Readonly<Record<string, ToneMap>> = {
  Midtone: (tone) => 0.25 * bell(tone) ** 2,
  Global: (tone) => 0.28 * bell(tone),
};

function shiftBy(reach: typeof tintReach, amountOf: (wheel: string) => number): ToneMap {
  const shifts = Object.entries(reach).map(([wheel, at]) => ({ at, amount: amountOf(wheel) }));
  return (tone) =>
    clamp(
      shifts.reduce((sum, { at, amount }) => sum + amount * at(tone), tone),
      0,
      1,
    );
}

export const gradingLuminance = (settings: Settings): ToneMap =>
  shiftBy(luminanceReach, (wheel) => amountAt(settings, `ColorGrade${wheel}Lum`));

/** The midtone and global wheels, as a curve for one channel. */
export const gradingTint = (settings: Settings, channel: number): ToneMap =>
  shiftBy(
    tintReach,
    (wheel) =>
      amountAt(settings, `ColorGrade${wheel}Sat`) *
      castOfHue(numberAt(settings, `ColorGrade${wheel}Hue`) ?? 0)[channel],
  );
