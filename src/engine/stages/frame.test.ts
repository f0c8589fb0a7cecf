import { describe, expect, test } from 'vitest';
import {
  largestDifference,
  levelsAt,
  painted,
  rendered,
  renderer,
  sourceOf,
} from '../../../test/support/rendering';
import type { FrameKind } from '../../domain/frame';
import type { Pixels } from '../../domain/pixels';
import type { Rect } from '../../domain/plane';
import { neutralRecipe } from '../../domain/recipe/recipe';

const BLUE = [20, 40, 200, 255];
const sceneOf = (frame: FrameKind, photo: Pixels) => ({
  source: sourceOf(photo),
  recipe: neutralRecipe,
  frame,
});
const isPaper = ([red, , blue, alpha]: number[]) => red > 140 && red >= blue && alpha === 255;

const closeUp = (frame: FrameKind, region: Rect) =>
  renderer.render(
    sceneOf(
      frame,
      painted(4, 4, () => BLUE),
    ),
    { size: { width: 500, height: 500 }, region },
  );

/** How far below the top the photo begins, at points all along it. */
const topEdgeOf = (frame: FrameKind) =>
  Array.from({ length: 30 }, (_, index) => {
    const { data } = closeUp(frame, { x: 70 + 12 * index, y: 0, width: 1, height: 70 });
    return data.findIndex((level, at) => at % 4 === 0 && level < 100) / 4;
  });

describe.each(['vintage', 'tornPaper'] as const)('the %s frame', (frame) => {
  test('adds the same share of the short edge on every side, at any size and aspect', () => {
    const shares = [
      [4000, 3000],
      [600, 900],
      [12_000, 1000],
    ].flatMap(([width, height]) => {
      const output = renderer.outputSize({
        source: { size: { width, height } },
        recipe: neutralRecipe,
        frame,
      });
      return [output.width - width, output.height - height].map(
        (added) => added / Math.min(width, height),
      );
    });
    expect(shares[0]).toBeGreaterThan(0.05);
    for (const share of shares) expect(share).toBeCloseTo(shares[0], 2);
  });

  test('is opaque paper all round, and leaves the middle of the photo as it is', () => {
    const pixels = rendered(
      sceneOf(
        frame,
        painted(90, 60, () => BLUE),
      ),
    );
    const { width, height } = pixels;
    const rim = [
      ...Array.from({ length: width }, (_, x) => [
        levelsAt(pixels, x, 0),
        levelsAt(pixels, x, height - 1),
      ]),
      ...Array.from({ length: height }, (_, y) => [
        levelsAt(pixels, 0, y),
        levelsAt(pixels, width - 1, y),
      ]),
    ].flat();
    expect(rim.filter((levels) => !isPaper(levels))).toEqual([]);
    expect(levelsAt(pixels, 12, 12)).toEqual(BLUE);
  });

  test('leaves a transparent photo transparent, right up to the paper', () => {
    const pixels = rendered(
      sceneOf(
        frame,
        painted(60, 60, () => [0, 0, 0, 0]),
      ),
    );
    expect(levelsAt(pixels, 30, 7)).toEqual([0, 0, 0, 0]);
    expect(isPaper(levelsAt(pixels, 30, 1))).toBe(true);
  });

  test('frames a photo of one pixel', () => {
    expect(
      rendered(
        sceneOf(
          frame,
          painted(1, 1, () => BLUE),
        ),
      ).data[3],
    ).toBe(255);
  });

  test('is the same wherever a tile begins', () => {
    const whole = closeUp(frame, { x: 0, y: 0, width: 64, height: 64 });
    const tile = closeUp(frame, { x: 13, y: 17, width: 45, height: 45 });
    const cut = painted(45, 45, (x, y) => levelsAt(whole, x + 13, y + 17));
    expect(largestDifference(tile, cut)).toBeLessThanOrEqual(1);
  });
});

test('a vintage print has a straight edge, and a torn one wanders', () => {
  expect(new Set(topEdgeOf('vintage')).size).toBeLessThanOrEqual(2);
  expect(new Set(topEdgeOf('tornPaper')).size).toBeGreaterThan(6);
});
