import { compareStructural } from 'mobx';
import { groups } from '../../domain/recipe/parameters';
import { neutralRecipe, type PartialLook, type Recipe } from '../../domain/recipe/recipe';
import { groupsOf, pickGroups, valuesOf, withValues } from '../../domain/recipe/values';

export const recipeForEditing = (look: PartialLook): Recipe =>
  withValues(neutralRecipe, valuesOf(look));

/** A partial preset stays partial: it gains only the groups in which something was set. */
export function lookAfterEditing(before: PartialLook, edited: Recipe): PartialLook {
  const inUse = groups.filter(
    (group) => !compareStructural(pickGroups(edited, [group]), pickGroups(neutralRecipe, [group])),
  );
  return pickGroups(edited, [...groupsOf(before), ...inUse]);
}
