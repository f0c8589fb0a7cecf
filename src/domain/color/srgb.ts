import type { Rgb } from '../pixels';

/** From an sRGB value in 0…1 to linear light. */
export const toLinear = (value: number): number =>
  value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

export const toEncoded = (light: number): number =>
  light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

export const LUMA_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];

export const luminanceOf = ([red, green, blue]: Rgb): number =>
  LUMA_WEIGHTS[0] * red + LUMA_WEIGHTS[1] * green + LUMA_WEIGHTS[2] * blue;

export const mapRgb = (color: Rgb, change: (value: number, channel: number) => number): Rgb => [
  change(color[0], 0),
  change(color[1], 1),
  change(color[2], 2),
];
