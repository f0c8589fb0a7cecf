import type { Basic, Recipe, Selective, SelectiveTarget } from './recipe';

export const withSelective = (recipe: Recipe, changes: Partial<Selective>): Recipe => ({
  ...recipe,
  selective: { ...recipe.selective, ...changes },
});

export const slidersOf = (selective: Selective, target: SelectiveTarget): Basic =>
  target === selective.target ? selective.subAdjust : selective.otherAdjust;

/** Sets some of a target's sliders, which makes it the target being edited. */
export function adjustTarget(
  recipe: Recipe,
  target: SelectiveTarget,
  sliders: Partial<Basic>,
): Recipe {
  const { selective } = recipe;
  return withSelective(recipe, {
    target,
    subAdjust: { ...slidersOf(selective, target), ...sliders },
    otherAdjust: slidersOf(selective, target === 'subject' ? 'background' : 'subject'),
  });
}

/** The sliders wait for the next mask. A removal would hide the photo at its first stroke. */
export const clearMask = (recipe: Recipe): Recipe =>
  withSelective(recipe, { maskId: null, bgRemoved: false });
