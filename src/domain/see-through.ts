import type { Recipe } from './recipe/recipe';

/** Whether any of the edited picture can be transparent. */
export const isSeeThrough = (photo: { readonly hasAlpha: boolean }, recipe: Recipe): boolean =>
  photo.hasAlpha || recipe.selective.bgRemoved;
