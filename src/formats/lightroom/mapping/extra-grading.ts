import { convertHsvToRgb } from 'culori/fn';
import { clamp } from '../../../domain/numbers';
import type { Rgb } from '../../../domain/pixels';
import { luminanceOf, mapRgb } from '../../../domain/srgb';
import type { ToneMap } from '../../curve-points';
import { amountAt, numberAt, type Settings } from '../settings';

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
  Midtone: (tone) => 0.35 * bell(tone) ** 2,
  Global: (tone) => 0.4 * bell(tone),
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

/** The pull of a wheel on each channel, which leaves brightness alone. */
function tintOf(settings: Settings, wheel: string): Rgb {
  const { r, g, b } = convertHsvToRgb({
    h: numberAt(settings, `ColorGrade${wheel}Hue`) ?? 0,
    s: amountAt(settings, `ColorGrade${wheel}Sat`),
    v: 1,
  });
  const gray = luminanceOf([r, g, b]);
  return mapRgb([r, g, b], (value) => value - gray);
}

export const gradingLuminance = (settings: Settings): ToneMap =>
  shiftBy(luminanceReach, (wheel) => amountAt(settings, `ColorGrade${wheel}Lum`));

/** The midtone and global wheels, as a curve for one channel. */
export const gradingTint = (settings: Settings, channel: number): ToneMap =>
  shiftBy(tintReach, (wheel) => tintOf(settings, wheel)[channel]);
