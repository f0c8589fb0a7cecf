import { expect, test } from 'vitest';
import { builtInPresets } from './built-ins';
import { exampleNames } from './example-names';
import { categories } from './preset';
import { partialLookSchema } from './recipe/schema';
import { groupsOf, pickGroups } from './recipe/values';

test('each category has eight looks, and no two looks share a name or an id', () => {
  expect(builtInPresets.map(({ category }) => category)).toEqual(
    categories.flatMap((category) => Array<string>(8).fill(category)),
  );
  expect(new Set(builtInPresets.map(({ id }) => id)).size).toBe(40);
  expect(new Set(builtInPresets.map(({ name }) => name)).size).toBe(40);
});

test.each(builtInPresets)(
  '$name is a valid whole look that leaves specials alone',
  ({ recipe, example }) => {
    expect(partialLookSchema.assert(recipe)).toEqual(recipe);
    expect(groupsOf(recipe)).toEqual(expect.arrayContaining(['tone', 'color']));
    expect(pickGroups(recipe, ['tone', 'color', 'effects'])).toEqual(recipe);
    expect(exampleNames).toContain(example);
  },
);
