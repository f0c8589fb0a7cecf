import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { ExampleName } from '../../src/domain/example-names';
import { defaultLimits } from '../../src/domain/limits';
import type { Pixels, Rgb } from '../../src/domain/pixels';
import type { Size } from '../../src/domain/plane';
import { neutralRecipe, type Recipe, type Values } from '../../src/domain/recipe/recipe';
import { withValues } from '../../src/domain/recipe/values';
import { imageFromPixels } from '../../src/engine/raster';
import { Renderer } from '../../src/engine/renderer';
import type { Scene, Source } from '../../src/engine/scene';
import { skia } from './skia';

export const renderer = new Renderer(skia, defaultLimits);

export const recipeWith = (values: Values): Recipe => withValues(neutralRecipe, values);

/** `paint` gives levels 0…255: one for a gray, three for a color, or four with alpha. */
export function painted(
  width: number,
  height: number,
  paint: (x: number, y: number) => number | readonly number[],
): Pixels {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const levels = paint(pixel % width, Math.floor(pixel / width));
    data.set(typeof levels === 'number' ? [levels, levels, levels] : levels, pixel * 4);
  }
  return { width, height, data };
}

export const levelsAt = ({ width, data }: Pixels, x: number, y: number): number[] => [
  ...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4),
];

export const sourceOf = (pixels: Pixels): Source => ({
  size: { width: pixels.width, height: pixels.height },
  hasAlpha: pixels.data.some((level, index) => index % 4 === 3 && level < 255),
  preview: imageFromPixels(skia, pixels),
});

/** At full size. */
export const rendered = (scene: Scene): Pixels =>
  renderer.render(scene, { size: renderer.outputSize(scene) });

export const edited = (pixels: Pixels, values: Values): Pixels =>
  rendered({ source: sourceOf(pixels), recipe: recipeWith(values) });

/** Colors in 0…1, through the color stages. */
export const mapped = (values: Values, ...colors: Rgb[]): Rgb[] =>
  renderer.mapColors({ recipe: recipeWith(values) }, colors);

export const largestDifference = (a: Pixels, b: Pixels): number =>
  a.data.reduce((most, level, index) => Math.max(most, Math.abs(level - b.data[index])), 0);

export async function examplePixels(name: ExampleName, { width, height }: Size): Promise<Pixels> {
  const photo = sharp(await readFile(`assets/examples/${name}.jpg`));
  const data = await photo.resize(width, height).ensureAlpha().raw().toBuffer();
  return { width, height, data: new Uint8Array(data) };
}
