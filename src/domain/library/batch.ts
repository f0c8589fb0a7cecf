import { setStrength, tweak } from '../recipe/applying';
import type { Recipe, Values } from '../recipe/recipe';
import { valueAt, valuesOf, valuesWhere } from '../recipe/values';
import { DAY } from '../units';

/** Milliseconds for which the last batch can be undone: a week. */
export const BATCH_UNDO_TIME = 7 * DAY;

export interface RecipeChange {
  readonly before: Recipe;
  readonly after: Recipe;
}

/** What a batch did to one edit. */
export interface BatchStep {
  readonly id: string;
  /** Null when the batch deleted the edit. */
  readonly change: RecipeChange | null;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Values that only followed the strength slider do not count. */
function setByHandSince(earlier: Recipe, now: Recipe): Values {
  const untouched = setStrength(earlier, now.presetStrength);
  return valuesWhere(
    valuesOf(now),
    (path) => !isSame(valueAt(now, path), valueAt(untouched, path)),
  );
}

/** Takes back what a batch did to a recipe, and keeps the fine-tuning done since. */
export function takeBack({ before, after }: RecipeChange, now: Recipe): Recipe {
  const changedLook = !isSame({ ...after, crop: before.crop, match: before.match }, before);
  const lookStands = changedLook && now.presetId === after.presetId;
  return {
    ...(lookStands ? tweak(before, setByHandSince(after, now)) : now),
    selective: now.selective,
    crop: isSame(now.crop, after.crop) ? before.crop : now.crop,
    match: isSame(now.match, after.match) ? before.match : now.match,
  };
}
