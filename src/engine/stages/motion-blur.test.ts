import { expect, test } from 'vitest';
import { edited, largestDifference, levelsAt, painted } from '../../../test/support/rendering';
import type { Pixels } from '../../domain/pixels';

const blurred = (photo: Pixels, angle: number, amount = 100) =>
  edited(photo, { 'motionBlur.amount': amount, 'motionBlur.angle': angle });

test.each([
  [50, 12],
  [100, 24],
])(
  'at %d, a line one pixel wide becomes one unbroken streak of %d pixels, with no ghosts',
  (amount, length) => {
    const pixels = blurred(
      painted(200, 200, (x) => (x === 100 ? 255 : 0)),
      0,
      amount,
    );
    const row = Array.from({ length: 200 }, (_, x) => levelsAt(pixels, x, 100)[0]);
    const peak = Math.max(...row);
    expect(Math.abs(row.filter((level) => level > peak / 2).length - length)).toBeLessThanOrEqual(
      1,
    );
    expect(Math.min(...row.slice(102 - length / 2, 99 + length / 2))).toBeGreaterThan(0.65 * peak);
  },
);

test('the angle runs counterclockwise from level', () => {
  const dot = painted(80, 80, (x, y) => (x === 40 && y === 40 ? 255 : 0));
  const pixels = blurred(dot, 45);
  expect(levelsAt(pixels, 43, 37)[0]).toBeGreaterThan(10);
  expect(levelsAt(pixels, 43, 43)[0]).toBe(0);
});

test('the borders neither darken nor turn transparent', () => {
  const flat = painted(60, 50, () => [230, 140, 30]);
  expect(largestDifference(blurred(flat, 30), flat)).toBe(0);
});

test('a cut-out streaks into the transparency in its own color', () => {
  const cutOut = painted(80, 80, (x) => (x < 40 ? [220, 120, 40, 255] : [0, 0, 255, 0]));
  const pixels = blurred(cutOut, 0);
  const [red, , blue, alpha] = levelsAt(pixels, 41, 40);
  expect(alpha).toBeGreaterThan(50);
  expect(alpha).toBeLessThan(128);
  expect(red).toBeGreaterThan(214);
  expect(blue).toBeLessThan(46);
  expect(levelsAt(pixels, 60, 40)).toEqual([0, 0, 0, 0]);
});
