import { expect, test } from 'vitest';
import { edited, largestDifference, painted } from '../../../test/support/rendering';
import { curveSampler } from '../../domain/curves/curve';

const levels = painted(256, 1, (x) => x);
const steep = [
  { x: 0, y: 0.1 },
  { x: 0.4, y: 0.2 },
  { x: 0.5, y: 0.8 },
  { x: 1, y: 0.9 },
];
const inverted = [
  { x: 0, y: 1 },
  { x: 1, y: 0 },
];

test('every level goes through the luma curve, and then its own channel’s', () => {
  const luma = (level: number) => Math.round(255 * curveSampler(steep)(level / 255));
  const expected = painted(256, 1, (x) => [luma(x), luma(x), 255 - luma(x)]);
  expect(
    largestDifference(edited(levels, { 'curves.luma': steep, 'curves.b': inverted }), expected),
  ).toBeLessThanOrEqual(1);
});

test('a diagonal that stops short of the corners still clips', () => {
  const result = edited(levels, {
    'curves.luma': [
      { x: 0.2, y: 0.2 },
      { x: 0.8, y: 0.8 },
    ],
  });
  expect(
    largestDifference(
      result,
      painted(256, 1, (x) => Math.min(204, Math.max(51, x))),
    ),
  ).toBe(0);
});
