import { cropToAspect } from '../crop/aspect';
import type { Preset } from '../preset';
import { applyPreset, paste, setStrength } from '../recipe/applying';
import type { Match, PartialLook, Recipe } from '../recipe/recipe';
import type { Edit } from './edit';

/** Something to do to many edits at once. */
export interface BatchAction {
  /** Says what was done, given words such as "12 photos". */
  readonly describe: (photos: string) => string;
  readonly change: (edit: Edit) => Recipe;
}

export const presetAction = (preset: Preset, strength: number): BatchAction => ({
  describe: (photos) => `Applied ${preset.name} to ${photos}`,
  change: ({ recipe }) => setStrength(applyPreset(recipe, preset), strength),
});

export const pasteAction = (copied: PartialLook): BatchAction => ({
  describe: (photos) => `Pasted adjustments on ${photos}`,
  change: ({ recipe }) => paste(recipe, copied),
});

export const cropAction = (aspect: string): BatchAction => ({
  describe: (photos) =>
    aspect === 'original' ? `Uncropped ${photos}` : `Cropped ${photos} to ${aspect}`,
  change: ({ recipe, photo }) => ({
    ...recipe,
    crop: cropToAspect(recipe.crop, aspect, photo.size),
  }),
});

/** By edit id. An edit that has no entry, as the reference has none, loses its match. */
export const matchAction = (matches: ReadonlyMap<string, Match | null>): BatchAction => ({
  describe: (photos) => `Matched ${photos}`,
  change: ({ id, recipe }) => ({ ...recipe, match: matches.get(id) ?? null }),
});
