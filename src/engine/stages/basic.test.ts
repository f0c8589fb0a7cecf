import { convertRgbToHsv } from 'culori/fn';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  chromaOf,
  edited,
  gray,
  levelsAt,
  mapped,
  painted,
  rendered,
  sourceOf,
} from '../../../test/support/rendering';
import { luminanceOf, mapRgb, toEncoded, toLinear } from '../../domain/color/srgb';
import type { Rgb } from '../../domain/pixels';
import { basicParameters } from '../../domain/recipe/parameters';
import { neutralRecipe, type Basic } from '../../domain/recipe/recipe';
import { valuesOf } from '../../domain/recipe/values';
import { keysOf, recordOf } from '../../domain/records';

const ramp = Array.from({ length: 128 }, (_, step) => gray(step / 127));
const SKIN: Rgb = [0.8, 0.62, 0.5];
const HAZE: Rgb = [0.5, 0.62, 0.8];
const lightnessOf = (color: Rgb) => toEncoded(luminanceOf(mapRgb(color, toLinear)));
const hueOf = ([r, g, b]: Rgb) => convertRgbToHsv({ r, g, b }).h!;

/** For each slider, something that must grow with it. A new slider does not compile without one. */
const measures: Record<keyof Basic, (map: (color: Rgb) => Rgb) => number> = {
  exposure: (map) => map(gray(0.4))[1],
  contrast: (map) => map(gray(0.7))[1] - map(gray(0.3))[1],
  highlights: (map) => map(gray(0.8))[1],
  shadows: (map) => map(gray(0.2))[1],
  whites: (map) => map(gray(0.8))[1],
  blacks: (map) => map(gray(0.15))[1],
  temperature: (map) => map(gray(0.5))[0] - map(gray(0.5))[2],
  tint: (map) => map(gray(0.5))[0] - map(gray(0.5))[1],
  vibrance: (map) => chromaOf(map(HAZE)),
  saturation: (map) => chromaOf(map(SKIN)),
};

describe.each(keysOf(basicParameters))('%s', (name) => {
  const { min, max, group } = basicParameters[name];
  const at = (value: number, ...colors: Rgb[]) => mapped({ [`basic.${name}`]: value }, ...colors);

  test('acts visibly, and one way, over each quarter of its range', () => {
    const results = [min, min / 2, 0, max / 2, max].map((value) =>
      measures[name]((color) => at(value, color)[0]),
    );
    results
      .slice(1)
      .forEach((result, index) => expect(result - results[index]).toBeGreaterThan(0.02));
  });

  test.each([min, max])('at %i never turns a lighter gray darker', (value) => {
    const tones = at(value, ...ramp).map(luminanceOf);
    tones.slice(1).forEach((tone, index) => expect(tone).toBeGreaterThanOrEqual(tones[index]));
  });

  if (name !== 'temperature' && name !== 'tint') {
    test('keeps grays gray, and a color its hue', () => {
      for (const value of [min / 2, max / 2]) {
        expect(Math.max(...at(value, ...ramp).map(chromaOf))).toBeLessThan(0.001);
        expect(hueOf(at(value, SKIN)[0])).toBeCloseTo(hueOf(SKIN), 0);
      }
    });
  }

  if (group === 'color') {
    test('keeps luminance', () => {
      const stone: Rgb = [0.5, 0.48, 0.42];
      for (const value of [min, max])
        expect(Math.abs(lightnessOf(at(value, stone)[0]) - lightnessOf(stone))).toBeLessThan(0.015);
    });
  }
});

test('no mix of sliders turns a lighter gray darker', () => {
  const sliders = fc.record(
    recordOf(keysOf(basicParameters), (name) =>
      fc.integer({ min: -10, max: 10 }).map((tenths) => (basicParameters[name].max * tenths) / 10),
    ),
  );
  fc.assert(
    fc.property(sliders, (basic) => {
      const tones = mapped(valuesOf({ basic }), ...ramp).map(lightnessOf);
      const falls = tones.slice(1).map((tone, index) => tones[index] - tone);
      expect(Math.max(...falls)).toBeLessThan(0.5 / 255);
    }),
  );
});

describe('exposure', () => {
  test.each([-2, -1, 0.5, 1])('of %d stops multiplies linear light below the shoulder', (stops) => {
    for (const tone of [0.2, 0.3, 0.46]) {
      const [[result]] = mapped({ 'basic.exposure': stops }, gray(tone));
      expect(result).toBeCloseTo(toEncoded(toLinear(tone) * 2 ** stops), 3);
    }
  });

  test('rolls highlights off, where a plain gain would clip them', () => {
    const [[bright], [brighter], [white]] = mapped(
      { 'basic.exposure': 2 },
      gray(0.7),
      gray(0.85),
      gray(1),
    );
    expect(brighter - bright).toBeGreaterThan(0.02);
    expect(white - brighter).toBeGreaterThan(0.015);
    expect(white).toBeCloseTo(1, 2);
  });
});

test('a blown highlight stays white under any balance', () => {
  expect(
    Math.min(...mapped({ 'basic.temperature': 100, 'basic.tint': -150 }, gray(1))[0]),
  ).toBeGreaterThan(0.995);
});

test('vibrance spares skin, and colors that are already strong', () => {
  const gain = (color: Rgb) =>
    chromaOf(mapped({ 'basic.vibrance': 50 }, color)[0]) / chromaOf(color) - 1;
  expect(gain(SKIN)).toBeLessThan(gain(HAZE) / 3);
  expect(gain([0.08, 0.3, 0.8])).toBeLessThan(gain(HAZE) / 3);
});

test('saturation −100 leaves no color', () => {
  expect(
    Math.max(
      ...mapped({ 'basic.saturation': -100, 'basic.vibrance': 100 }, SKIN, [0, 0, 1]).map(chromaOf),
    ),
  ).toBeLessThan(0.001);
});

describe('shadows and highlights', () => {
  const both = { 'basic.shadows': 100, 'basic.highlights': -100 };

  test('keep more texture than the same change made by a curve', () => {
    const result = edited(
      painted(128, 8, (x) => (x % 2 ? 95 : 85)),
      both,
    );
    const [[low], [high]] = mapped(both, gray(85 / 255), gray(95 / 255));
    expect(levelsAt(result, 65, 4)[0] - levelsAt(result, 64, 4)[0]).toBeGreaterThan(
      1.5 * 255 * (high - low),
    );
  });

  test('leave no halo beside a hard edge', () => {
    const result = edited(
      painted(128, 8, (x) => (x < 64 ? 40 : 220)),
      both,
    );
    const row = Array.from({ length: 128 }, (_, x) => levelsAt(result, x, 4)[0]);
    for (const side of [row.slice(0, 64), row.slice(64)])
      expect(Math.max(...side) - Math.min(...side)).toBeLessThanOrEqual(3);
  });
});

test('match multiplies each channel in linear light, by its amount', () => {
  const source = sourceOf(painted(1, 1, () => [150, 100, 60]));
  const result = rendered({
    source,
    recipe: { ...neutralRecipe, match: { stops: [2, 0, -2], amount: 50 } },
  });
  const level = (from: number, gain: number) =>
    Math.round(255 * toEncoded(toLinear(from / 255) * gain));
  expect(levelsAt(result, 0, 0)).toEqual([level(150, 2), 100, level(60, 0.5), 255]);
});
