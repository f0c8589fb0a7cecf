import { expect, test } from 'vitest';
import { edited, largestDifference, levelsAt, painted } from '../../../test/support/rendering';
import type { Values } from '../../domain/recipe/recipe';

const GRAY = 150;
const photo = painted(80, 40, () => GRAY);
const leftToRight: Values = {
  'gradient.on': true,
  'gradient.exposure': -1,
  'gradient.x1': 0.25,
  'gradient.y1': 0.5,
  'gradient.x2': 0.75,
  'gradient.y2': 0.5,
};

function rowWith(values: Values) {
  const pixels = edited(photo, { ...leftToRight, ...values });
  return Array.from({ length: photo.width }, (_, x) => levelsAt(pixels, x, 20)[0]);
}

test.each([-2, 1.5])(
  'a gradient of %d stops is the Exposure slider before its start, and nothing past its end',
  (stops) => {
    const row = rowWith({ 'gradient.exposure': stops, 'gradient.softness': 100 });
    const [exposed] = levelsAt(edited(photo, { 'basic.exposure': stops }), 0, 0);
    expect(Math.abs(row[19] - exposed)).toBeLessThanOrEqual(1);
    expect(row.slice(60)).toEqual(Array(20).fill(GRAY));
  },
);

test('softness widens the fade from a hard edge midway between the handles', () => {
  const [hard, medium, soft] = [0, 30, 100].map((softness) =>
    rowWith({ 'gradient.softness': softness }),
  );
  const fadeOf = (row: number[]) =>
    row.filter((level) => level > row[0] + 1 && level < GRAY - 1).length;
  expect(hard.indexOf(GRAY)).toBe(40);
  expect(fadeOf(hard)).toBe(0);
  expect(fadeOf(medium)).toBeGreaterThan(10);
  expect(fadeOf(soft)).toBeGreaterThan(fadeOf(medium) + 10);
});

test('on a wide photo, a slanted gradient is square to the line between its handles', () => {
  const pixels = edited(photo, { ...leftToRight, 'gradient.y1': 0, 'gradient.y2': 1 });
  const [above, below] = [levelsAt(pixels, 55, 5)[0], levelsAt(pixels, 25, 35)[0]];
  expect(above).toBeLessThan(GRAY - 10);
  expect(Math.abs(above - below)).toBeLessThanOrEqual(1);
});

test('handles on one spot make a hard edge there', () => {
  expect(rowWith({ 'gradient.x2': 0.25 }).indexOf(GRAY)).toBe(20);
});

test('a gradient that is switched off changes nothing', () => {
  expect(largestDifference(edited(photo, { ...leftToRight, 'gradient.on': false }), photo)).toBe(0);
});
