import { expect, test } from 'vitest';
import {
  edited,
  largestDifference,
  levelsAt,
  painted,
  recipeWith,
  renderer,
  sourceOf,
} from '../../../test/support/rendering';
import type { Pixels } from '../../domain/pixels';

const blurred = (photo: Pixels, angle: number, amount = 100) =>
  edited(photo, { 'motionBlur.amount': amount, 'motionBlur.angle': angle });

test.each([
  [50, 12],
  [100, 24],
])(
  'at %d, a line one pixel wide becomes one even streak of %d pixels, with no ghosts',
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
    expect(Math.min(...row.slice(104 - length / 2, 97 + length / 2))).toBeGreaterThan(0.85 * peak);
  },
);

test('the angle turns the streak counterclockwise from level, and keeps its length', () => {
  const dot = painted(150, 150, (x, y) => (Math.hypot(x - 40, y - 40) <= 1 ? 255 : 0));
  const pixels = blurred(dot, 45);
  expect(levelsAt(pixels, 43, 37)[0]).toBeGreaterThan(10);
  expect(levelsAt(pixels, 49, 31)[0]).toBeLessThan(levelsAt(pixels, 43, 37)[0] / 4);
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

test.each([0, 90, 180, 270])('at %d°, lines that run with the motion stay sharp', (angle) => {
  const lines = painted(60, 60, (x, y) => ((angle % 180 === 0 ? y : x) % 2) * 255);
  expect(largestDifference(blurred(lines, angle), lines)).toBeLessThanOrEqual(1);
});

test.each([35, 115])('at %d°, a tile comes out as it does in the whole picture', (angle) => {
  const photo = painted(120, 110, (x, y) => (x * y * 37) % 256);
  const scene = {
    source: sourceOf(photo),
    recipe: recipeWith({ 'motionBlur.amount': 100, 'motionBlur.angle': angle }),
  };
  const tile = renderer.render(scene, {
    size: scene.source.size,
    region: { x: 41, y: 37, width: 30, height: 30 },
  });
  const whole = blurred(photo, angle);
  expect(
    largestDifference(
      tile,
      painted(30, 30, (x, y) => levelsAt(whole, x + 41, y + 37)),
    ),
  ).toBeLessThanOrEqual(1);
});
