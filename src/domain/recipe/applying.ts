import { keysOf, recordOf } from '../records';
import { fields } from './fields';
import { strengthParameter } from './parameters';
import type { LookValues, PartialLook, PresetLayer, Recipe, ValuePath, Values } from './recipe';
import { groupsOf, groupValuesOf, valuesOf, valuesWhere, withValues } from './values';

const FULL_STRENGTH = strengthParameter.max;

function fade(look: Values, strength: number): Values {
  if (strength === FULL_STRENGTH) return look;
  const fadeOne = <Path extends ValuePath>(path: Path): LookValues[Path] =>
    fields[path].fade((look as LookValues)[path], strength / FULL_STRENGTH);
  return recordOf(keysOf(look), fadeOne) as Values;
}

/** From now on, neither the layer's strength nor taking it off moves these values. */
const release = <Layer extends PresetLayer>(layer: Layer, values: Values): Layer => ({
  ...layer,
  look: valuesWhere(layer.look, (path) => !(path in values)),
  replaced: valuesWhere(layer.replaced, (path) => !(path in values)),
});

/** A preset between two others keeps its strength from then on, and comes off with the lowest. */
const absorb = <Layer extends PresetLayer>(lowest: Layer, between: PresetLayer): Layer => ({
  ...release(lowest, between.look),
  replaced: { ...between.replaced, ...lowest.replaced },
});

/** A whole look takes every preset off, and a partial one only a preset that it fully covers. */
function makeRoom(recipe: Recipe, incoming: Values, isWhole: boolean): Recipe {
  if (!recipe.applied) return recipe;
  const isCovered = isWhole || keysOf(recipe.applied.replaced).every((path) => path in incoming);
  return isCovered ? makeRoom(takeOffPreset(recipe), incoming, isWhole) : recipe;
}

export function applyPreset(
  recipe: Recipe,
  preset: { readonly id: string; readonly recipe: PartialLook },
): Recipe {
  const held = groupsOf(preset.recipe);
  const look = groupValuesOf(preset.recipe);
  const base = makeRoom(recipe, look, held.includes('tone') && held.includes('color'));
  const { applied, presetId, presetStrength } = base;
  const beneath = applied?.beneath
    ? absorb(applied.beneath, applied)
    : applied && { presetId, presetStrength, look: applied.look, replaced: applied.replaced };
  return {
    ...withValues(base, look),
    presetId: preset.id,
    presetStrength: FULL_STRENGTH,
    applied: { look, replaced: valuesOf(base, keysOf(look)), beneath },
  };
}

/** `strength` runs 0…100. */
export function setStrength(recipe: Recipe, strength: number): Recipe {
  if (!recipe.applied) return recipe;
  return { ...withValues(recipe, fade(recipe.applied.look, strength)), presetStrength: strength };
}

/** Sets values by hand: they stay put when the strength changes or the preset comes off. */
export function tweak(recipe: Recipe, values: Values): Recipe {
  const { applied } = recipe;
  return {
    ...withValues(recipe, values),
    applied: applied && {
      ...release(applied, values),
      beneath: applied.beneath && release(applied.beneath, values),
    },
  };
}

export function takeOffPreset(recipe: Recipe): Recipe {
  if (!recipe.applied) return recipe;
  const { replaced, beneath } = recipe.applied;
  return {
    ...withValues(recipe, replaced),
    presetId: beneath?.presetId ?? null,
    presetStrength: beneath?.presetStrength ?? FULL_STRENGTH,
    applied: beneath && { look: beneath.look, replaced: beneath.replaced, beneath: null },
  };
}

/** Overwrites the groups that were copied. A preset that has nothing left to say comes off. */
export function paste(recipe: Recipe, copied: PartialLook): Recipe {
  return makeRoom(tweak(recipe, groupValuesOf(copied)), {}, false);
}
