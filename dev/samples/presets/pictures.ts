import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { colorAt, meanDeltaE } from '../../../src/domain/color/color-difference';
import type { Pixels, Rgb } from '../../../src/domain/pixels';
import { readPixels } from '../../drive/read-pixels';

const pixelsAt = async (path: string): Promise<Pixels> => readPixels(await readFile(path));

/** Mean ΔE2000 between two picture files of one size. */
export const differenceOf = async (one: string, other: string): Promise<number> =>
  meanDeltaE(await pixelsAt(one), await pixelsAt(other));

/** The same for copies `width` pixels wide, in which a shift of one pixel no longer counts. */
export async function coarseDifferenceOf(
  one: string,
  other: string,
  width: number,
): Promise<number> {
  const shrink = async (path: string): Promise<Pixels> =>
    readPixels(await sharp(path).resize(width).png().toBuffer());
  return meanDeltaE(await shrink(one), await shrink(other));
}

/** A PNG with one pixel of each color (0…1). */
export async function writeStrip(path: string, colors: readonly Rgb[]): Promise<void> {
  const levels = Uint8ClampedArray.from(colors.flat(), (value) => value * 255);
  await sharp(levels, { raw: { width: colors.length, height: 1, channels: 3 } }).toFile(path);
}

export async function readStrip(path: string): Promise<Rgb[]> {
  const pixels = await pixelsAt(path);
  return Array.from({ length: pixels.width }, (_, pixel) => colorAt(pixels, pixel));
}

/** Writes a PNG of a bundled example into `folder`, and gives its path. */
export async function writeExample(folder: string, name: string, width: number): Promise<string> {
  const path = join(folder, `${name}-${width}.png`);
  await sharp(join(__dirname, '../../../assets/examples', `${name}.jpg`))
    .resize(width)
    .toFile(path);
  return path;
}
