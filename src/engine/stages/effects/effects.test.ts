import { describe, expect, test } from 'vitest';
import {
  edited,
  largestDifference,
  levelsAt,
  painted,
  recipeWith,
  rendered,
  renderer,
  sourceOf,
  spreadOf,
} from '../../../../test/support/rendering';
import { meanOf } from '../../../domain/numbers';
import type { Pixels } from '../../../domain/pixels';
import { neutralRecipe, type Curve, type Values } from '../../../domain/recipe/recipe';
import { valuesOf } from '../../../domain/recipe/values';

const flat = (level: number) => painted(60, 40, () => level);
const rowOf = (pixels: Pixels, y = 0) =>
  Array.from({ length: pixels.width }, (_, x) => levelsAt(pixels, x, y)[1]);
const line = (from: number, to: number) => [
  { x: 0, y: from },
  { x: 1, y: to },
];

/** A small patch of a flat photo that is 12 MP large. */
const patchOf = (
  level: number,
  values: Values,
  region = { x: 300, y: 1480, width: 48, height: 48 },
) =>
  renderer.render(
    { source: sourceOf(flat(level)), recipe: recipeWith(values) },
    { size: { width: 4500, height: 3000 }, region },
  );

describe.each([
  { path: 'effects.clarity', texture: painted(200, 2, (x) => (x % 8 < 4 ? 120 : 136)) },
  { path: 'effects.sharpness', texture: painted(3000, 1, (x) => (x % 4 < 2 ? 124 : 132)) },
] as const)('$path', ({ path, texture }) => {
  test('strengthens texture, and leaves a flat area as it is', () => {
    expect(spreadOf(edited(texture, { [path]: 100 }))).toBeGreaterThan(2 * spreadOf(texture));
    expect(largestDifference(edited(flat(90), { [path]: 100 }), flat(90))).toBe(0);
  });

  test('works on the tones that the curves leave', () => {
    const spreadUnder = (luma: Curve) =>
      spreadOf(edited(texture, { [path]: 100, ...valuesOf({ curves: { luma } }) }));
    expect(spreadUnder(line(1, 0))).toBeGreaterThan(2 * spreadOf(texture));
    expect(spreadUnder(line(0.4, 0.4))).toBe(0);
  });
});

test('clarity below 0 smooths texture and keeps an edge', () => {
  const row = rowOf(
    edited(
      painted(200, 2, (x) => (x < 100 ? 20 : 120 + 16 * (x % 2))),
      { 'effects.clarity': -100 },
    ),
  );
  expect(row[161] - row[160]).toBeLessThan(6);
  expect(row[100] - row[99]).toBeGreaterThan(85);
});

describe('grain', () => {
  const grain = { 'effects.grain': 100 };
  const roughness = (pixels: Pixels) =>
    spreadOf(
      painted(47, 48, (x, y) => 128 + levelsAt(pixels, x + 1, y)[1] - levelsAt(pixels, x, y)[1]),
    ) / spreadOf(pixels);

  test('is the same every time, and strongest in the midtones', () => {
    const [dark, middle, light] = [15, 128, 240].map((level) => patchOf(level, grain));
    expect(largestDifference(middle, patchOf(128, grain))).toBe(0);
    expect(spreadOf(middle)).toBeGreaterThan(2 * Math.max(spreadOf(dark), spreadOf(light), 5));
  });

  test('comes in clumps that grow with its size', () => {
    const [fine, coarse] = [0, 100].map((size) =>
      roughness(patchOf(128, { ...grain, 'effects.grainSize': size })),
    );
    expect(fine).toBeLessThan(1.1);
    expect(coarse).toBeLessThan(fine / 2);
  });
});

describe('the vignette', () => {
  test('darkens the corners below 0, lightens them above, and spares the middle', () => {
    const [dark, light] = [-100, 100].map((amount) =>
      edited(flat(128), { 'effects.vignette': amount }),
    );
    expect(rowOf(dark)[0]).toBeLessThan(40);
    expect(rowOf(light)[0]).toBeGreaterThan(230);
    expect([rowOf(dark, 20)[30], rowOf(light, 20)[30]]).toEqual([128, 128]);
  });

  test('reaches further in at a lower midpoint', () => {
    const [near, far] = [0, 100].map((mid) =>
      edited(flat(128), { 'effects.vignette': -100, 'effects.vignetteMid': mid }),
    );
    expect(rowOf(far, 20)[10] - rowOf(near, 20)[10]).toBeGreaterThan(50);
  });

  test('follows the crop', () => {
    const recipe = {
      ...recipeWith({ 'effects.vignette': -100 }),
      crop: { ...neutralRecipe.crop, w: 0.5, h: 0.5 },
    };
    const alone = edited(
      painted(30, 20, () => 128),
      { 'effects.vignette': -100 },
    );
    expect(largestDifference(rendered({ source: sourceOf(flat(128)), recipe }), alone)).toBe(0);
  });

  test('shows no bands: it falls by less than a level at a time', () => {
    const patch = patchOf(
      200,
      { 'effects.vignette': -40 },
      { x: 2220, y: 100, width: 60, height: 80 },
    );
    const means = Array.from({ length: 80 }, (_, y) => meanOf(rowOf(patch, y)));
    expect(means[79] - means[0]).toBeGreaterThan(2);
    means
      .slice(1)
      .forEach((mean, index) => expect(Math.abs(mean - means[index])).toBeLessThan(0.3));
  });
});

test('soft glow spreads light from bright areas, and darkens no border', () => {
  const row = rowOf(
    edited(
      painted(200, 4, (x) => (x < 100 ? 230 : 20)),
      { 'effects.glow': 100 },
    ),
  );
  expect(row[102]).toBeGreaterThan(50);
  expect(Math.abs(row[150] - 20)).toBeLessThanOrEqual(2);
  expect(row[50]).toBeGreaterThan(235);
  expect(Math.abs(row[0] - row[50])).toBeLessThanOrEqual(1);
});
