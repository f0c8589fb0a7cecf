import { clamp, mix, roundTo } from '../numbers';
import type { Rgb } from '../pixels';
import { basicParameters, type Parameter } from '../recipe/parameters';
import type { Basic, Values } from '../recipe/recipe';
import { luminanceOf, mapRgb, toLinear } from './srgb';

/** Stops of red over blue for each step of Temperature. */
const WARMTH_PER_STEP = 0.02;
/** Red's part of that. Blue takes the rest, so that warm is amber, as a lamp is, and not pink. */
const RED_SHARE = 0.39;
/** Stops of red and blue over green for each step of Tint. */
const MAGENTA_PER_STEP = 0.006;
/** Linear light. It keeps the logarithm of an empty channel finite. */
const DARKEST = 0.0005;

/** Blown highlights stay white: the balance fades by a color's darkest channel to this power. */
export const BLOWN_EXPONENT = 8;

/** The gain of each channel in linear light, in stops. A gray keeps its luminance. */
export function balanceStops({ temperature, tint }: Pick<Basic, 'temperature' | 'tint'>): Rgb {
  const warmth = temperature * WARMTH_PER_STEP;
  const stops: Rgb = [warmth * RED_SHARE, -tint * MAGENTA_PER_STEP, warmth * (RED_SHARE - 1)];
  const lift = Math.log2(luminanceOf(mapRgb(stops, (channel) => 2 ** channel)));
  return mapRgb(stops, (channel) => channel - lift);
}

export const onSlider = (value: number, { min, max, step }: Parameter): number =>
  roundTo(clamp(value, min, max), step);

/** The eyedropper: the sliders that turn a color gray. It is sRGB 0…1, from before Adjust. */
export function balanceFor(color: Rgb): Values {
  const [red, green, blue] = mapRgb(color, (value) =>
    Math.log2(Math.max(toLinear(value), DARKEST)),
  );
  const hold = Math.max(1 - Math.min(...color) ** BLOWN_EXPONENT, Number.EPSILON);
  const warmth = (blue - red) / hold;
  const magenta = (green - mix(red, blue, RED_SHARE)) / hold;
  return {
    'basic.temperature': onSlider(warmth / WARMTH_PER_STEP, basicParameters.temperature),
    'basic.tint': onSlider(magenta / MAGENTA_PER_STEP, basicParameters.tint),
  };
}
