import { expect, test } from 'vitest';
import { keysOf } from '../records';
import { sliderRows } from './fields';
import { neutralRecipe } from './recipe';
import { partialLookSchema, recipeSchema } from './schema';
import { withValues } from './values';

test.each(keysOf(sliderRows))('%s is valid to the ends of its range, and no further', (path) => {
  const { min, max, step } = sliderRows[path];
  const recipes = [min - step, min, max, max + step].map((value) =>
    withValues(neutralRecipe, { [path]: value }),
  );
  for (const schema of [recipeSchema, partialLookSchema]) {
    expect(recipes.map((recipe) => schema.allows(recipe))).toEqual([false, true, true, false]);
  }
});

test('a recipe stored before a slider existed opens with that slider at neutral', () => {
  const older = JSON.stringify(neutralRecipe)
    .replaceAll('"whites":0,', '')
    .replace('"grainSize":25,', '');
  expect(older).not.toMatch(/whites|grainSize/);
  expect(recipeSchema.assert(JSON.parse(older))).toEqual(neutralRecipe);
});
