import { type } from 'arktype';
import { cropToAspect } from '../../../src/domain/crop/aspect';
import type { Size } from '../../../src/domain/plane';
import { applyPreset, setStrength, tweak } from '../../../src/domain/recipe/applying';
import { neutralRecipe, type Recipe } from '../../../src/domain/recipe/recipe';
import { recipeSchema } from '../../../src/domain/recipe/schema';
import { valuesOf } from '../../../src/domain/recipe/values';
import { problemOf, Refusal } from '../../../src/domain/refusal';
import { lookOf, type ImportedPreset } from '../../../src/formats/imported-preset';
import { readSharedRecipe } from '../../../src/formats/mypreset/shared-recipe';
import type { Job } from '../job';

/** A job has one preset, one LUT and one mask at most, and stores none of them. */
const UNSTORED = 'unstored';

const invalidRecipe = (detail: string): Refusal => new Refusal('Invalid job', detail);

const branch = type('Record<string, unknown>');

/** The paths in `given` that `known` lacks. A list's first item stands for all of them. */
function unknownPaths(given: unknown, known: unknown, path: string): string[] {
  if (!branch.allows(given) || !branch.allows(known)) return [];
  return Object.entries(given).flatMap(([key, value]) => {
    const model = known[Array.isArray(known) ? 0 : key];
    return model === undefined ? `${path}.${key}` : unknownPaths(value, model, `${path}.${key}`);
  });
}

/** The preset at its strength, then the job's own sliders. */
export async function lookOfJob(job: Job, preset: ImportedPreset | null): Promise<Recipe> {
  const unknown = unknownPaths(job.recipe, neutralRecipe, 'recipe');
  if (unknown.length > 0) throw invalidRecipe(`No such field: ${unknown.join(', ')}`);
  const look = preset && (await lookOf(preset, () => Promise.resolve(UNSTORED)));
  const applied = look ? applyPreset(neutralRecipe, { id: UNSTORED, recipe: look }) : neutralRecipe;
  const faded = setStrength(
    applied,
    job.strength ?? job.recipe?.presetStrength ?? applied.presetStrength,
  );
  try {
    return tweak(faded, valuesOf(readSharedRecipe(job.recipe ?? {})));
  } catch (error) {
    throw invalidRecipe(problemOf(error, '').detail);
  }
}

/** Adds what belongs to one photo: crop, selective and match. */
export function recipeOfJob(
  { recipe: given = {}, detectSubject }: Job,
  look: Recipe,
  size: Size,
): Recipe {
  const { crop = {}, selective = {}, match = look.match } = given;
  const recipe = recipeSchema({
    ...look,
    match,
    crop: { ...look.crop, ...crop },
    selective: {
      ...look.selective,
      ...selective,
      maskId: detectSubject ? UNSTORED : null,
      subAdjust: { ...look.selective.subAdjust, ...selective.subAdjust },
      otherAdjust: { ...look.selective.otherAdjust, ...selective.otherAdjust },
    },
  });
  if (recipe instanceof type.errors) throw invalidRecipe(`recipe.${recipe.summary}`);
  const hasOwnFrame = recipe.crop.w !== 1 || recipe.crop.h !== 1;
  if (hasOwnFrame) return recipe;
  return { ...recipe, crop: cropToAspect(recipe.crop, recipe.crop.aspect, size) };
}
