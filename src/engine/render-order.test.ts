import { expect, test } from 'vitest';
import {
  examplePixels,
  lutOf,
  painted,
  recipeWith,
  rendered,
  sourceOf,
} from '../../test/support/rendering';
import { meanDeltaE } from '../domain/color/color-difference';
import type { Pixels } from '../domain/pixels';
import { neutralRecipe, type Recipe } from '../domain/recipe/recipe';

const photo = await examplePixels('brushes', { width: 48, height: 32 });
const lut = lutOf(2, ([red, green, blue]) => [green, blue, red]);
const mask = sourceOf(painted(1, 1, () => 0)).preview;
const { crop, selective } = neutralRecipe;
const look = recipeWith({
  'basic.exposure': -1,
  'basic.temperature': 60,
  'curves.r': [
    { x: 0, y: 0.9 },
    { x: 1, y: 0.1 },
  ],
  'grading.shadows': { hue: 200, sat: 80 },
  'grading.highlights': { hue: 40, sat: 80 },
  'effects.vignette': 100,
  'effects.vignetteMid': 0,
  'gradient.on': true,
  'gradient.exposure': -3,
  'texture.kind': 'filmBurn',
  'texture.opacity': 100,
});

/** In the order that the product fixes. No two neighbors give the same picture either way round. */
const stages: [string, Partial<Recipe>][] = [
  ['match', { match: { stops: [1, 0, -1], amount: 100 } }],
  ['LUT', { lut: { hash: 'turned', amount: 100 } }],
  ['basic', { basic: look.basic }],
  ['curves', { curves: look.curves }],
  ['mixer', { mixer: look.mixer.map((band) => ({ ...band, sat: -80 })) }],
  ['grading', { grading: look.grading }],
  ['effects', { effects: look.effects }],
  [
    'selective',
    {
      selective: {
        ...selective,
        maskId: 'all',
        subAdjust: { ...look.basic, blacks: 100, contrast: -100 },
      },
    },
  ],
  ['specials', { gradient: look.gradient }],
  ['texture', { texture: look.texture }],
];

const through = (pixels: Pixels, part: Partial<Recipe>) =>
  rendered({ source: sourceOf(pixels), recipe: { ...neutralRecipe, ...part }, lut, mask });

test.each([
  ['crop', 'effects', { crop: { ...crop, w: 0.5 } }, { effects: look.effects }] as const,
  ...stages
    .slice(1)
    .map(([name, part], index) => [stages[index][0], name, stages[index][1], part] as const),
])('%s comes before %s', (_first, _second, first, second) => {
  const together = through(photo, { ...first, ...second });
  expect(meanDeltaE(together, through(through(photo, first), second))).toBeLessThan(0.5);
  expect(meanDeltaE(together, through(through(photo, second), first))).toBeGreaterThan(1.5);
});

test('the frame comes last: no look changes its border', () => {
  const topRow = (recipe: Recipe) => {
    const { width, data } = rendered({ source: sourceOf(photo), recipe, frame: 'vintage' });
    return { width, height: 1, data };
  };
  expect(meanDeltaE(topRow(look), topRow(neutralRecipe))).toBeLessThan(0.5);
});
