import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  edited,
  examplePixels,
  exported,
  largestDifference,
  levelsAt,
  originalOf,
  painted,
  recipeWith,
  rendered,
  renderer,
  sourceOf,
} from '../../test/support/rendering';
import { skia } from '../../test/support/skia';
import { defaultLimits } from '../domain/limits';
import { scaleSize } from '../domain/plane';
import { sliderRows } from '../domain/recipe/fields';
import { neutralRecipe, type Crop } from '../domain/recipe/recipe';
import { valuesOf } from '../domain/recipe/values';
import { keysOf } from '../domain/records';
import { Cancelled } from '../domain/work';
import { pixelsOfImage } from './raster';
import { Renderer } from './renderer';
import type { Scene } from './scene';

const photo = await examplePixels('dogs', { width: 96, height: 64 });
const source = sourceOf(photo);
const { size } = source;

const busyLook = valuesOf({
  basic: { exposure: 0.4, highlights: -50, shadows: 50, vibrance: 30 },
  effects: { clarity: 60, sharpness: 100, grain: 60, grainSize: 100, vignette: -50, glow: 40 },
});
const busyRecipe = (crop: Partial<Crop> = {}) => ({
  ...recipeWith(busyLook),
  crop: { ...neutralRecipe.crop, ...crop },
});

/** Its tiles and textures are far smaller than the photo. */
const cramped = new Renderer(skia, { tileEdge: 25, textureEdge: 32 });

afterEach(() => vi.restoreAllMocks());

describe('the neutral recipe', () => {
  const everyLevel = painted(64, 16, (x, y) => [x * 4 + (y % 4), (x * 37 + y * 11) % 256, y * 17]);

  test('exports the pixels of the source exactly', async () => {
    const scene = { source: originalOf(everyLevel), recipe: neutralRecipe };
    expect(largestDifference(await exported(cramped, scene), everyLevel)).toBe(0);
  });

  test.each(keysOf(sliderRows).filter((path) => !/^mixer\.[1-7]/.test(path)))(
    'stays as it is when a finger lands on %s',
    (touched) => {
      const shown = rendered({ source: sourceOf(everyLevel), recipe: neutralRecipe, touched });
      expect(largestDifference(shown, everyLevel)).toBeLessThanOrEqual(
        touched.startsWith('motionBlur') ? 1 : 0,
      );
    },
  );

  test.each([
    [1, 1],
    [1, 300],
    [300, 1],
  ])('renders a photo of %i × %i pixels, at any size and with effects', async (width, height) => {
    const sliver = originalOf(painted(width, height, () => [200, 100, 50]));
    const small = await exported(
      cramped,
      { source: sliver, recipe: neutralRecipe },
      scaleSize(sliver.size, 0.2),
    );
    expect(levelsAt(small, 0, 0)).toEqual([200, 100, 50, 255]);
    const recipe = recipeWith({ 'effects.clarity': 50, 'effects.sharpness': 50 });
    expect(levelsAt(rendered({ source: sliver, recipe }), 0, 0)[0]).toBeCloseTo(200, -0.5);
  });
});

describe('tiles', () => {
  test.each([
    ['uncropped', {}, 1],
    ['turned and cropped', { turns: 1, flip: true, x: 0.13, w: 0.7 }, 1],
    ['straightened, with perspective', { angle: 17, perspV: 60 }, 1],
    ['at a smaller size', {}, 0.6],
    ['at a far smaller size', {}, 0.2],
  ])('differ from one piece by a level at most: %s', async (_, crop, scale) => {
    const scene = { source: originalOf(photo), recipe: busyRecipe(crop) };
    const outputSize = scaleSize(renderer.outputSize(scene), scale);
    const tiled = await exported(cramped, scene, outputSize);
    expect(
      largestDifference(tiled, renderer.render(scene, { size: outputSize })),
    ).toBeLessThanOrEqual(1);
  });

  test('never read more of the original than one texture holds', async () => {
    const original = originalOf(photo);
    const readRegion = vi.fn(original.readRegion);
    const scene = { source: { ...original, readRegion }, recipe: busyRecipe({ angle: 40 }) };
    await exported(cramped, scene);
    const edges = readRegion.mock.calls.flatMap(([region]) => [region.width, region.height]);
    expect(edges).not.toEqual([]);
    expect(Math.max(...edges)).toBeLessThanOrEqual(32);
  });

  test('report progress, and stop when the work is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn((fraction: number) => fraction >= 0.5 && controller.abort());
    const job = exported(cramped, { source, recipe: neutralRecipe }, size, {
      signal: controller.signal,
      onProgress,
    });
    await expect(job).rejects.toThrow(Cancelled);
    expect(onProgress).toHaveBeenLastCalledWith(0.5);
  });

  test('that fail leave the next export working', async () => {
    const original = originalOf(photo);
    const readRegion = vi.fn(original.readRegion).mockImplementationOnce(() => {
      throw new Error('Out of memory');
    });
    const scene = { source: { ...original, readRegion }, recipe: neutralRecipe };
    await expect(exported(cramped, scene, size)).rejects.toThrow('Out of memory');
    expect(largestDifference(await exported(cramped, scene, size), photo)).toBe(0);
  });

  test('that the GPU left blank are a failure, never a result', async () => {
    const blank = { ...sourceOf(painted(8, 8, () => [0, 0, 0, 0])), hasAlpha: false };
    const job = exported(cramped, { source: blank, recipe: neutralRecipe });
    await expect(job).rejects.toThrow('drew nothing');
  });
});

test('a region drawn on a canvas is that part of the export', () => {
  const scene: Scene = { source, recipe: busyRecipe(), frame: 'vintage' };
  const view = { size: renderer.outputSize(scene), region: { x: 3, y: 2, width: 30, height: 20 } };
  const surface = skia.Surface.Make(30, 20)!;
  surface.getCanvas().translate(-3, -2);
  renderer.draw(surface.getCanvas(), scene, view);
  const whole = rendered(scene);
  const part = painted(30, 20, (x, y) => levelsAt(whole, x + 3, y + 2));
  expect(largestDifference(pixelsOfImage(surface.makeImageSnapshot()), part)).toBeLessThanOrEqual(
    1,
  );
  surface.dispose();
});

describe('transparency', () => {
  const alphaAt = (x: number) => (x < 20 ? 255 : x < 24 ? 128 : 0);
  const cutOut = (hidden: number) =>
    painted(40, 24, (x) => (x < 24 ? [150, 150, 150, alphaAt(x)] : [hidden, 0, hidden, 0]));

  test('survives every stage, and a clear pixel holds no color', () => {
    const result = edited(cutOut(255), { ...busyLook, 'basic.blacks': 100 });
    expect([10, 22].map((x) => levelsAt(result, x, 12)[3])).toEqual([255, 128]);
    expect(levelsAt(result, 30, 12)).toEqual([0, 0, 0, 0]);
  });

  test('leaves no fringe under effects that read neighbors', () => {
    const result = edited(
      cutOut(0),
      valuesOf({ effects: { clarity: 100, sharpness: 100, glow: 100 } }),
    );
    expect(Math.abs(levelsAt(result, 19, 12)[0] - levelsAt(result, 4, 12)[0])).toBeLessThanOrEqual(
      2,
    );
  });
});

describe('a drag', () => {
  test('compiles nothing and reads no original after touch-down', () => {
    const original = originalOf(photo);
    const readRegion = vi.fn(original.readRegion);
    const fresh = new Renderer(skia, defaultLimits);
    const compile = vi.spyOn(skia.RuntimeEffect, 'Make');
    const countsAfter = (exposure: number) => {
      const recipe = recipeWith({ ...busyLook, 'basic.exposure': exposure });
      fresh.render(
        { source: { ...original, readRegion }, recipe, touched: 'basic.exposure' },
        { size },
      );
      return [compile.mock.calls.length, readRegion.mock.calls.length];
    };
    const atTouchDown = countsAfter(0);
    expect(atTouchDown).not.toContain(0);
    expect(countsAfter(1)).toEqual(atTouchDown);
    fresh.dispose();
  });

  test('shows what stays when the finger lifts', () => {
    const scene = { source, recipe: busyRecipe() };
    expect(
      largestDifference(rendered({ ...scene, touched: 'basic.exposure' }), rendered(scene)),
    ).toBeLessThanOrEqual(1);
  });
});

test('a look whose LUT is not loaded is refused, not rendered without it', () => {
  expect(() => edited(photo, { lut: { hash: 'lost', amount: 100 } })).toThrow('not loaded');
});
