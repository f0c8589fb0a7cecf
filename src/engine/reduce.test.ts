import { expect, test } from 'vitest';
import { largestDifference, originalOf, painted } from '../../test/support/rendering';
import { skia } from '../../test/support/skia';
import { reducedPixels, reductionTo } from './reduce';

test.each([2, 4, 8])(
  'each pixel of a copy reduced by %i is the mean of its square, across reads',
  async (factor) => {
    const shade = (x: number) => 20 + 10 * (Math.floor(x / 8) % 11);
    const photo = painted(
      2101,
      19,
      (x, y) => shade(x) + (x % factor === 0 && y % 2 === 0 ? 96 : 0),
    );
    const expected = painted(
      Math.floor(2101 / factor),
      Math.floor(19 / factor),
      (x) => shade(x * factor) + 48 / factor,
    );
    const result = await reducedPixels(skia, originalOf(photo), factor, {});
    expect([result.width, result.height]).toEqual([expected.width, expected.height]);
    expect(largestDifference(result, expected)).toBeLessThanOrEqual(1);
  },
);

test('the reduction comes as near to the wanted edge as halving can, and never enlarges', () => {
  const factors = [300, 2800, 4032, 8000, 12_000].map((width) =>
    reductionTo({ width, height: 1 }, 2048),
  );
  expect(factors).toEqual([1, 1, 2, 4, 8]);
});
