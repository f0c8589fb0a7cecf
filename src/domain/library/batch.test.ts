import { expect, test } from 'vitest';
import { builtInPresets } from '../built-ins';
import { applyPreset, setStrength, tweak } from '../recipe/applying';
import { neutralRecipe, type Recipe } from '../recipe/recipe';
import { withSelective } from '../recipe/selective';
import { takeBack } from './batch';

const [first, second, third] = builtInPresets;
const before = setStrength(applyPreset(neutralRecipe, first), 60);
const preset = { before, after: applyPreset(before, second) };
const cropped = (recipe: Recipe, w: number): Recipe => ({ ...recipe, crop: { ...recipe.crop, w } });
const matched = (amount: number): Recipe => ({ ...before, match: { stops: [1, 1, 1], amount } });

test('an untouched edit goes back to exactly what it was', () => {
  expect(takeBack(preset, preset.after)).toEqual(before);
});

test('a slider and a crop set since the batch stay, and a change of strength goes with its preset', () => {
  const tune = (recipe: Recipe) => cropped(tweak(recipe, { 'basic.exposure': 2 }), 0.5);
  expect(takeBack(preset, tune(setStrength(preset.after, 30)))).toEqual(tune(before));
});

test('a subject selected since the batch stays', () => {
  const select = (recipe: Recipe) => withSelective(recipe, { maskId: 'dog', bgBlur: 40 });
  expect(takeBack(preset, select(preset.after))).toEqual(select(before));
});

test('a preset chosen since the batch stays', () => {
  const now = applyPreset(preset.after, third);
  expect(takeBack(preset, now)).toEqual(now);
});

test('taking back a crop leaves the look as it is now, and spares a crop refined since', () => {
  const crop = { before, after: cropped(before, 0.5) };
  expect(takeBack(crop, setStrength(crop.after, 10))).toEqual(setStrength(before, 10));
  expect(takeBack(crop, cropped(before, 0.4)).crop.w).toBe(0.4);
});

test('taking back a match brings back the one before', () => {
  expect(takeBack({ before: matched(40), after: matched(100) }, matched(100))).toEqual(matched(40));
});
