import { compareStructural } from 'mobx';
import { tweak } from '../../domain/recipe/applying';
import { valuePaths } from '../../domain/recipe/fields';
import { neutralRecipe, type Look } from '../../domain/recipe/recipe';
import { valuesOf } from '../../domain/recipe/values';
import type { Tool } from './tool';

/** The dot and the reset of a tool that sets these sections of a look. */
export function sections(...names: readonly (keyof Look)[]): Pick<Tool, 'hasChanges' | 'reset'> {
  const paths = valuePaths.filter((path) => names.some((name) => path.split('.')[0] === name));
  const neutral = valuesOf(neutralRecipe, paths);
  return {
    hasChanges: (recipe) => !compareStructural(valuesOf(recipe, paths), neutral),
    reset: (recipe) => tweak(recipe, neutral),
  };
}
