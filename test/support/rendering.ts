import type { SkImage } from '@shopify/react-native-skia';
import sharp from 'sharp';
import type { LutTable } from '../../src/domain/color/lut';
import { gridOf } from '../../src/domain/color/lut-grid';
import type { ExampleName } from '../../src/domain/example-names';
import { defaultLimits } from '../../src/domain/limits';
import type { Pixels, Rgb } from '../../src/domain/pixels';
import type { Rect, Size } from '../../src/domain/plane';
import { neutralRecipe, type Recipe, type Values } from '../../src/domain/recipe/recipe';
import { withValues } from '../../src/domain/recipe/values';
import type { Work } from '../../src/domain/work';
import { loadLut, packLut, type LutAtlas } from '../../src/engine/lut-atlas';
import { blankPixels, imageFromPixels, pastePixels } from '../../src/engine/raster';
import { reducedImage } from '../../src/engine/reduce';
import { Renderer } from '../../src/engine/renderer';
import type { Scene, Source } from '../../src/engine/scene';
import { imageOf, pixelsOf } from './libvips';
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

/** A source whose preview copy is `reduction` times too small, so that it must read the original. */
export function originalOf(pixels: Pixels, reduction = 4): Required<Source> {
  const source = sourceOf(pixels);
  const readRegion = ({ x, y, width, height }: Rect): SkImage =>
    imageFromPixels(
      skia,
      painted(width, height, (across, down) => levelsAt(pixels, x + across, y + down)),
    );
  const original = { ...source, readRegion };
  return { ...original, preview: reducedImage(skia, original, reduction) };
}

export const tableOf = (size: number, look: (color: Rgb) => Rgb): LutTable => ({
  size,
  min: [0, 0, 0],
  max: [1, 1, 1],
  values: Float32Array.from(gridOf(size, look).colors.flat()),
});

export const lutOf = (size: number, look: (color: Rgb) => Rgb): LutAtlas =>
  loadLut(skia, packLut({ shaper: null, cube: tableOf(size, look) }));

/** At full size. */
export const rendered = (scene: Scene): Pixels =>
  renderer.render(scene, { size: renderer.outputSize(scene) });

/** By tiles, as an export is made. */
export async function exported(
  tiler: Renderer,
  scene: Scene,
  size: Size = tiler.outputSize(scene),
  work: Work = {},
): Promise<Pixels> {
  const pixels = blankPixels(size);
  await tiler.eachTile(scene, size, work, (tile, at) => pastePixels(pixels, tile, at));
  return pixels;
}

export const edited = (pixels: Pixels, values: Values): Pixels =>
  rendered({ source: sourceOf(pixels), recipe: recipeWith(values) });

/** Colors in 0…1, through the color stages. */
export const mapped = (values: Values, ...colors: Rgb[]): Rgb[] =>
  renderer.mapColors({ recipe: recipeWith(values) }, colors);

export const gray = (tone: number): Rgb => [tone, tone, tone];

export const chromaOf = (color: Rgb): number => Math.max(...color) - Math.min(...color);

/** The standard deviation of the green levels. */
export function spreadOf({ data }: Pixels): number {
  const greens = data.filter((_, index) => index % 4 === 1);
  const mean = greens.reduce((sum, level) => sum + level, 0) / greens.length;
  return Math.sqrt(greens.reduce((sum, level) => sum + (level - mean) ** 2, 0) / greens.length);
}

export const largestDifference = (a: Pixels, b: Pixels): number =>
  a.data.reduce((most, level, index) => Math.max(most, Math.abs(level - b.data[index])), 0);

/** By libvips, so that the renderer is not judged by its own resampling. */
export const resized = (pixels: Pixels, size: Size): Promise<Pixels> =>
  pixelsOf(imageOf(pixels).resize({ ...size, fit: 'fill' }));

export const examplePixels = (name: ExampleName, { width, height }: Size): Promise<Pixels> =>
  pixelsOf(sharp(`assets/examples/${name}.jpg`).resize(width, height));
