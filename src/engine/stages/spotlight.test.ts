import { expect, test } from 'vitest';
import { edited, largestDifference, levelsAt, painted } from '../../../test/support/rendering';
import type { Values } from '../../domain/recipe/recipe';

const GRAY = 120;
const photo = painted(80, 40, () => GRAY);

/** Centered on pixel 20, 16, with a radius of 10 pixels. */
const lit = (values: Values = {}) =>
  edited(photo, {
    'spotlight.on': true,
    'spotlight.strength': 100,
    'spotlight.cx': 0.25,
    'spotlight.cy': 0.4,
    'spotlight.radius': 0.25,
    ...values,
  });

test('a spotlight brightens its center and dims the rest, the more so the stronger it is', () => {
  const [half, full] = [lit({ 'spotlight.strength': 50 }), lit()];
  expect(levelsAt(half, 20, 16)[0]).toBeGreaterThan(GRAY + 5);
  expect(levelsAt(full, 20, 16)[0]).toBeGreaterThan(levelsAt(half, 20, 16)[0] + 5);
  expect(levelsAt(half, 60, 16)[0]).toBeLessThan(GRAY - 20);
  expect(levelsAt(full, 60, 16)[0]).toBeLessThan(levelsAt(half, 60, 16)[0] - 20);
});

test('its rim is a circle on a wide photo', () => {
  const pixels = lit({ 'spotlight.softness': 0 });
  const isLit = (x: number, y: number) => levelsAt(pixels, x, y)[0] > GRAY;
  expect([isLit(29, 16), isLit(30, 16)]).toEqual([true, false]);
  expect([isLit(20, 25), isLit(20, 26)]).toEqual([true, false]);
});

test('softness spreads the rim both inward and outward', () => {
  const [hard, soft] = [0, 100].map((softness) => lit({ 'spotlight.softness': softness }));
  expect(levelsAt(soft, 27, 16)[0]).toBeLessThan(levelsAt(hard, 27, 16)[0] - 10);
  expect(levelsAt(soft, 32, 16)[0]).toBeGreaterThan(levelsAt(hard, 32, 16)[0] + 10);
});

test('a spotlight that is switched off changes nothing', () => {
  expect(largestDifference(lit({ 'spotlight.on': false }), photo)).toBe(0);
});
