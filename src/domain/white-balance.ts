import { clamp, roundTo } from './numbers';
import type { Rgb } from './pixels';
import { basicParameters, type Parameter } from './recipe/parameters';
import type { Basic, Values } from './recipe/recipe';
import { luminanceOf, mapRgb, toLinear } from './srgb';

/** Stops of red over blue for each step of Temperature. */
const WARMTH_PER_STEP = 0.02;
/** Stops of red and blue over green for each step of Tint. */
const MAGENTA_PER_STEP = 0.006;
/** Linear light. It keeps the logarithm of an empty channel finite. */
const DARKEST = 0.0005;

/** The gain of each channel in linear light, in stops. A gray keeps its luminance. */
export function balanceStops({ temperature, tint }: Pick<Basic, 'temperature' | 'tint'>): Rgb {
  const warmth = temperature * WARMTH_PER_STEP;
  const stops: Rgb = [warmth / 2, -tint * MAGENTA_PER_STEP, -warmth / 2];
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
  return {
    'basic.temperature': onSlider((blue - red) / WARMTH_PER_STEP, basicParameters.temperature),
    'basic.tint': onSlider((green - (red + blue) / 2) / MAGENTA_PER_STEP, basicParameters.tint),
  };
}
