import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  largestDifference,
  lutOf,
  painted,
  recipeWith,
  rendered,
  renderer,
  sourceOf,
  tableOf,
} from '../../../test/support/rendering';
import { skia } from '../../../test/support/skia';
import { mapRgb } from '../../domain/color/srgb';
import type { Rgb } from '../../domain/pixels';
import { loadLut, packLut, type LutAtlas } from '../lut-atlas';

const recipeAt = (amount: number) => recipeWith({ lut: { hash: 'test', amount } });

function expectMapping(lut: LutAtlas, from: Rgb, to: Rgb, amount = 100) {
  const [result] = renderer.mapColors({ recipe: recipeAt(amount), lut }, [from]);
  result.forEach((value, channel) => expect(Math.abs(value - to[channel])).toBeLessThan(0.002));
}

test.each([2, 3, 17, 33, 64, 65])('an identity LUT of size %i moves no channel', (size) => {
  const colors = painted(256, 8, (x, y) => [x, (x * (2 * y + 1)) % 256, (255 - x + y * 32) % 256]);
  const result = rendered({
    source: sourceOf(colors),
    recipe: recipeAt(100),
    lut: lutOf(size, (color) => color),
  });
  expect(largestDifference(result, colors)).toBe(0);
});

test('interpolation is tetrahedral, whichever channel leads and where they tie', () => {
  // Least and greatest are linear inside each tetrahedron, and trilinear blending gets them wrong.
  const extremes = ([r, g, b]: Rgb): Rgb => [Math.min(r, g), Math.max(g, b), Math.min(r, b)];
  const lut = lutOf(2, extremes);
  const level = fc.integer({ min: 0, max: 5 }).map((step) => step / 5);
  fc.assert(
    fc.property(fc.tuple(level, level, level), (color) =>
      expectMapping(lut, color, extremes(color)),
    ),
  );
});

test('strength mixes the original with the LUT’s color', () => {
  expectMapping(
    lutOf(2, (color) => mapRgb(color, (value) => 1 - value)),
    [1, 0.2, 0],
    [0.75, 0.35, 0.25],
    25,
  );
});

test('the domain is respected, inputs outside it clamp, and outputs clip only at the end', () => {
  const cube = {
    ...tableOf(2, (color) => mapRgb(color, (value) => 2 * value)),
    min: [0, 0.5, -1],
    max: [2, 1, 3],
  } as const;
  expectMapping(loadLut(skia, packLut({ shaper: null, cube })), [0.5, 0.2, 0.6], [0.5, 0, 0.8]);
});

test.each([3, 1000])('a shaper of %i rows comes before the cube', (size) => {
  const rows = Array.from({ length: size }, (_, row) => row / (size - 1)).flatMap((x) => [
    Math.abs(2 * x - 1),
    x / 2,
    1 - x,
  ]);
  const cube = tableOf(2, ([red, green, blue]) => [blue, green, red]);
  const lut = loadLut(
    skia,
    packLut({ shaper: { ...cube, size, values: Float32Array.from(rows) }, cube }),
  );
  expectMapping(lut, [0.9, 0.256, 1], [0, 0.128, 0.8]);
});

test('an atlas that is cut short or from another version is refused', () => {
  const bytes = packLut({ shaper: null, cube: tableOf(3, (color) => color) });
  for (const damaged of [
    bytes.subarray(0, -8),
    bytes.subarray(0, 3),
    bytes.slice().fill(9, 0, 4),
  ]) {
    expect(() => loadLut(skia, damaged)).toThrow('damaged or out of date');
  }
});
