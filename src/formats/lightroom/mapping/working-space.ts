import { convertHsvToRgb } from 'culori/fn';
import { luminanceOf, mapRgb, toEncoded, toLinear } from '../../../domain/color/srgb';
import { invert, type Matrix } from '../../../domain/matrix';
import { clamp } from '../../../domain/numbers';
import type { Rgb } from '../../../domain/pixels';

/** Linear sRGB to linear ProPhoto RGB, adapted from D65 to D50 so that gray stays gray. */
const TO_PROPHOTO: Matrix = [
  [0.52935, 0.33007, 0.14058],
  [0.09837, 0.87346, 0.02817],
  [0.01688, 0.11767, 0.86545],
].flat();

const FROM_PROPHOTO = invert(TO_PROPHOTO);

const transform = (matrix: Matrix, color: Rgb): Rgb =>
  mapRgb(
    color,
    (_, row) =>
      matrix[row * 3] * color[0] + matrix[row * 3 + 1] * color[1] + matrix[row * 3 + 2] * color[2],
  );

/** From sRGB to the space that Lightroom edits in: linear light with ProPhoto's primaries. */
export const toWorkingSpace = (color: Rgb): Rgb => transform(TO_PROPHOTO, mapRgb(color, toLinear));

export const fromWorkingSpace = (light: Rgb): Rgb =>
  mapRgb(transform(FROM_PROPHOTO, light), (value) => toEncoded(clamp(value, 0, 1)));

/** What a grading wheel at full saturation adds to a gray in sRGB. Its hues are ProPhoto's. */
export function castOfHue(hue: number): Rgb {
  const { r, g, b } = convertHsvToRgb({ h: hue, s: 1, v: 1 });
  const color = transform(FROM_PROPHOTO, [r, g, b]);
  return mapRgb(color, (value) => value - luminanceOf(color));
}
