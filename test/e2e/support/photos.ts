import { join } from 'node:path';
import sharp from 'sharp';
import type { Pixels, Rgb } from '../../../src/domain/pixels';

/** `x` and `y` run 0…1; channels run 0…255. */
type Paint = (x: number, y: number) => Rgb | readonly [...Rgb, alpha: number];

const colorRamps: Paint = (x, y) => [40 + 180 * x, 60 + 140 * y, 200 - 150 * x];

/** A file for a picker. Its name says whether it is a PNG or a JPEG. */
export async function paintedPhoto(name: string, paint = colorRamps, width = 600, height = 400) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(paint(x / width, y / height), (y * width + x) * 4);
  }
  const format = name.endsWith('.png') ? 'png' : 'jpeg';
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  if (paint(0, 0).length === 3) image.removeAlpha();
  return { name, mimeType: `image/${format}`, buffer: await image.toFormat(format).toBuffer() };
}

/** A small copy of a bundled example, for a picker. */
export async function examplePhoto(example: string, width = 600) {
  const name = `${example}.jpg`;
  const image = sharp(join(__dirname, '../../../assets/examples', name)).resize(width);
  return { name, mimeType: 'image/jpeg', buffer: await image.toBuffer() };
}

/** Red, green, blue and alpha at a point given as 0…1 of each side. */
export function colorAt({ width, height, data }: Pixels, x = 0.5, y = 0.5) {
  const at = (Math.round(y * (height - 1)) * width + Math.round(x * (width - 1))) * 4;
  return [...data.subarray(at, at + 4)];
}

/** The largest difference in any channel that `expected` has, in levels. */
export const levelsApart = (color: readonly number[], expected: readonly number[]) =>
  Math.max(...expected.map((level, channel) => Math.abs(level - color[channel])));
