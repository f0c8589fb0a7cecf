import { describe, expect, test } from 'vitest';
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
import type { Rect } from '../../domain/plane';
import { textureKinds } from '../../domain/recipe/parameters';
import type { TextureKind } from '../../domain/recipe/recipe';

const GRAY = 70;
const photo = painted(60, 40, () => GRAY);
const texture = (kind: TextureKind, opacity = 100) => ({
  'texture.kind': kind,
  'texture.opacity': opacity,
});

/** Part of the gray photo at 900 × 600, where the finest marks begin to show. */
const closeUp = (kind: TextureKind, region: Rect) =>
  renderer.render(
    { source: sourceOf(photo), recipe: recipeWith(texture(kind)) },
    { size: { width: 900, height: 600 }, region },
  );

const greensOf = ({ data }: Pixels) => [...data.filter((_, index) => index % 4 === 1)];

const shareAbove = (level: number, pixels: Pixels) =>
  greensOf(pixels).filter((green) => green > level).length / (pixels.width * pixels.height);

describe.each(textureKinds)('%s', (kind) => {
  test('fades evenly with its opacity', () => {
    const full = edited(photo, texture(kind));
    const halfway = {
      ...photo,
      data: photo.data.map((level, index) => (level + full.data[index]) / 2),
    };
    expect(largestDifference(full, photo)).toBeGreaterThan(10);
    expect(largestDifference(edited(photo, texture(kind, 50)), halfway)).toBeLessThanOrEqual(1);
    expect(largestDifference(edited(photo, texture(kind, 0)), photo)).toBe(0);
  });

  test('keeps transparency, and leaves no color in clear pixels', () => {
    const fading = painted(3, 3, (x) => [GRAY, GRAY, GRAY, [0, 128, 255][x]]);
    const pixels = edited(fading, texture(kind));
    expect(levelsAt(pixels, 0, 1)).toEqual([0, 0, 0, 0]);
    expect([1, 2].map((x) => levelsAt(pixels, x, 1)[3])).toEqual([128, 255]);
  });

  test('is the same wherever a tile begins', () => {
    const whole = closeUp(kind, { x: 800, y: 500, width: 40, height: 40 });
    renderer.forget();
    const tile = closeUp(kind, { x: 813, y: 517, width: 20, height: 20 });
    const cut = painted(20, 20, (x, y) => levelsAt(whole, x + 13, y + 17));
    expect(largestDifference(tile, cut)).toBeLessThanOrEqual(1);
  });
});

test('Dust is a few bright specks on a photo that is otherwise clean', () => {
  const pixels = closeUp('dust', { x: 400, y: 350, width: 120, height: 120 });
  expect(shareAbove(GRAY + 80, pixels)).toBeGreaterThan(0);
  expect(shareAbove(GRAY + 20, pixels)).toBeLessThan(0.05);
});

test('Film Dust has thin scratches that run down the photo', () => {
  const pixels = closeUp('filmDust', { x: 0, y: 100, width: 900, height: 16 });
  const standsOut = (x: number, y: number) =>
    [-3, 3].every((side) => levelsAt(pixels, x, y)[1] > levelsAt(pixels, x + side, y)[1] + 8);
  const columns = Array.from({ length: 890 }, (_, index) => index + 5);
  const scratched = columns.filter((x) => [0, 5, 10, 15].every((y) => standsOut(x, y)));
  expect(scratched.length).toBeGreaterThan(2);
  expect(scratched.length).toBeLessThan(40);
});

test('Paper lifts the darks everywhere, and more along its fibers', () => {
  const pixels = closeUp('paper', { x: 400, y: 250, width: 80, height: 80 });
  const greens = greensOf(pixels).sort((a, b) => a - b);
  expect(shareAbove(GRAY, pixels)).toBeGreaterThan(0.95);
  expect(greens.at(-1)).toBeGreaterThan(greens[greens.length / 2] + 15);
});

test('Plastic glints toward the corners and leaves the middle clear', () => {
  const patch = { width: 70, height: 70 };
  expect(shareAbove(GRAY + 80, closeUp('plastic', { ...patch, x: 800, y: 500 }))).toBeGreaterThan(
    0.03,
  );
  expect(shareAbove(GRAY + 80, closeUp('plastic', { ...patch, x: 415, y: 265 }))).toBe(0);
});

test('Film Burn leaks orange light in from the side and leaves the middle clear', () => {
  const pixels = edited(photo, texture('filmBurn'));
  const [red, green, blue] = levelsAt(pixels, 55, 20);
  expect(red).toBeGreaterThan(green + 40);
  expect(green).toBeGreaterThan(blue + 30);
  expect(levelsAt(pixels, 28, 20)[0]).toBeLessThan(GRAY + 10);
});
