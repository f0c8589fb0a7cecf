import { expect, test } from 'vitest';
import {
  largestDifference,
  levelsAt,
  originalOf,
  painted,
  rendered,
  renderer,
  sourceOf,
  spreadOf,
} from '../../../test/support/rendering';
import { frameToSource } from '../../domain/crop/geometry';
import { mapPoint } from '../../domain/matrix';
import { scaleSize } from '../../domain/plane';
import { neutralRecipe, type Crop } from '../../domain/recipe/recipe';

const cropped = (crop: Partial<Crop>) => ({
  ...neutralRecipe,
  crop: { ...neutralRecipe.crop, ...crop },
});
const stripes = (period: number) =>
  painted(192, 48, (x) => Math.round(128 + 100 * Math.sin((2 * Math.PI * x) / period)));
/** Each pixel holds its own place. */
const chart = painted(60, 40, (x, y) => [4 * x + 2, 4 * y + 2, (x * y * 97) % 256]);

test('turns, a flip and a crop move whole pixels and change none', () => {
  const result = rendered({
    source: originalOf(chart),
    recipe: cropped({ turns: 1, flip: true, x: 0.26, w: 0.5 }),
  });
  expect(
    largestDifference(
      result,
      painted(20, 60, (x, y) => levelsAt(chart, y, x + 10)),
    ),
  ).toBe(0);
});

test.each([1, 0.6, 0.2])(
  'a tilted frame at scale %d shows the points that the crop names, and no empty corner',
  (scale) => {
    const scene = {
      source: sourceOf(chart),
      recipe: cropped({ angle: -20, perspV: 50, perspH: -30, turns: 3 }),
    };
    const size = scaleSize(renderer.outputSize(scene), scale);
    const result = renderer.render(scene, { size });
    const toSource = frameToSource(scene.recipe.crop, chart);
    const expected = painted(size.width, size.height, (x, y) => {
      const point = mapPoint(toSource, { x: (x + 0.5) / size.width, y: (y + 0.5) / size.height });
      return [Math.round(240 * point.x), Math.round(160 * point.y), levelsAt(result, x, y)[2], 255];
    });
    expect(largestDifference(result, expected)).toBeLessThanOrEqual(1);
  },
);

test('straightening keeps fine lines sharp', () => {
  const result = rendered({ source: sourceOf(stripes(4.3)), recipe: cropped({ angle: 3 }) });
  expect(spreadOf(result)).toBeGreaterThan(0.93 * spreadOf(stripes(4.3)));
});

test.each([0.5, 0.37, 0.21, 0.11])(
  'lines too fine for scale %d fade, and make no pattern',
  (scale) => {
    const fine = stripes(2.2);
    for (const source of [sourceOf(fine), originalOf(fine, 16)]) {
      const result = renderer.render(
        { source, recipe: neutralRecipe },
        { size: scaleSize(fine, scale) },
      );
      expect(spreadOf(result)).toBeLessThan(0.15 * spreadOf(fine));
    }
  },
);

test('zoomed to 100%, the pixels are the original’s and not the preview copy’s', () => {
  const source = originalOf(chart);
  const region = { x: 31, y: 7, width: 10, height: 10 };
  const result = renderer.render({ source, recipe: neutralRecipe }, { size: source.size, region });
  expect(
    largestDifference(
      result,
      painted(10, 10, (x, y) => levelsAt(chart, x + 31, y + 7)),
    ),
  ).toBe(0);
});
