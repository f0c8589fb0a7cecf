import { expect, test } from 'vitest';
import { exported, painted, renderer } from '../../../test/support/rendering';
import { skia } from '../../../test/support/skia';
import { defaultLimits } from '../../domain/limits';
import type { Pixels } from '../../domain/pixels';
import { neutralRecipe, type Recipe } from '../../domain/recipe/recipe';
import { adjustTarget, withSelective } from '../../domain/recipe/selective';
import { imageFromPixels } from '../raster';
import { Renderer } from '../renderer';

const size = { width: 160, height: 40 };
const isSubject = (x: number, y: number) => Math.hypot(x - 90, y - 20) < 10;

const imageOf = (paint: (x: number, y: number) => number[]) =>
  imageFromPixels(skia, painted(size.width, size.height, paint));

/** A red ball before blue stripes. */
const preview = imageOf((x, y) =>
  isSubject(x, y) ? [160, 0, 0, 255] : [0, 0, x % 4 < 2 ? 80 : 160, 255],
);
const mask = imageOf((x, y) => [0, 0, 0, isSubject(x, y) ? 255 : 0]);
const sceneOf = (recipe: Recipe) => ({
  source: { size, preview, hasAlpha: false },
  mask,
  recipe: withSelective(recipe, { maskId: 'ball' }),
});

const render = (recipe: Recipe) =>
  renderer.render(sceneOf(recipe), { size: renderer.outputSize(sceneOf(recipe)) });
const colorsOf = ({ data }: Pixels) =>
  Array.from({ length: data.length / 4 }, (_, at) => [...data.subarray(at * 4, at * 4 + 4)]);
const middleRow = (recipe: Recipe) =>
  colorsOf(render(recipe)).slice(20 * size.width, 21 * size.width);

test('subject and background keep their own sliders, and both apply at once', () => {
  const brighter = adjustTarget(neutralRecipe, 'subject', { exposure: 1 });
  const both = adjustTarget(brighter, 'background', { exposure: -1 });
  expect(both.selective).toMatchObject({ target: 'background', subAdjust: { exposure: -1 } });
  expect(middleRow(brighter)[2]).toEqual([0, 0, 160, 255]);
  expect(middleRow(both)[90][0]).toBeGreaterThan(190);
  expect(middleRow(both)[2][2]).toBeLessThan(130);
});

test('background blur smooths the background, and neither softens the subject nor takes its color', () => {
  const row = middleRow(withSelective(neutralRecipe, { bgBlur: 100 }));
  expect(Math.abs(row[40][2] - row[42][2])).toBeLessThan(15);
  row.forEach(([red], x) => expect(Math.abs(red - (isSubject(x, 20) ? 160 : 0))).toBeLessThan(8));
});

test('a removed background holds no color, even under grain and a texture', () => {
  const recipe = {
    ...withSelective(neutralRecipe, { bgRemoved: true }),
    effects: { ...neutralRecipe.effects, grain: 80 },
    texture: { kind: 'filmBurn', opacity: 100 },
  } as const;
  middleRow(recipe).forEach((color, x) => {
    expect(isSubject(x, 20) ? color[3] : color).toEqual(isSubject(x, 20) ? 255 : [0, 0, 0, 0]);
  });
});

test('the mask stays on its subject through crop, straighten, perspective, turn and flip', async () => {
  const crop = {
    ...neutralRecipe.crop,
    x: 0.1,
    y: 0.42,
    w: 0.8,
    h: 0.3,
    angle: 15,
    perspV: 50,
    turns: 1,
    flip: true,
  };
  const whole = colorsOf(render({ ...neutralRecipe, crop }));
  const recipe = withSelective({ ...neutralRecipe, crop }, { bgRemoved: true });
  const tiling = new Renderer(skia, { ...defaultLimits, tileEdge: 16 });
  const tiled = await exported(tiling, sceneOf(recipe), tiling.outputSize(sceneOf(recipe)), {});
  expect(whole.filter(([red]) => red > 150).length).toBeGreaterThan(100);
  for (const cutOut of [render(recipe), tiled].map(colorsOf)) {
    const misses = whole.map(([red], at) => Math.abs(Math.min(1, red / 160) - cutOut[at][3] / 255));
    expect(Math.max(...misses)).toBeLessThan(0.2);
  }
});
