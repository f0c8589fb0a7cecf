import { convertRgbToLab65, differenceCiede2000, type Lab65 } from 'culori/fn';
import type { Pixels, Rgb } from '../pixels';

const ciede2000 = differenceCiede2000();

const toLab = ([r, g, b]: Rgb): Lab65 => convertRgbToLab65({ r, g, b });

/** ΔE2000 between two sRGB colors in 0…1. A difference of 1 is just visible. */
export const deltaE = (a: Rgb, b: Rgb): number => ciede2000(toLab(a), toLab(b));

/** In 0…1. */
export const colorAt = ({ data }: Pixels, pixel: number): Rgb => [
  data[pixel * 4] / 255,
  data[pixel * 4 + 1] / 255,
  data[pixel * 4 + 2] / 255,
];

/** Over every pixel of two pictures of one size. */
export function meanDeltaE(a: Pixels, b: Pixels): number {
  const count = a.width * a.height;
  let sum = 0;
  for (let pixel = 0; pixel < count; pixel++) sum += deltaE(colorAt(a, pixel), colorAt(b, pixel));
  return sum / count;
}
