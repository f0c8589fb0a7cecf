import { type, type ArkErrors } from 'arktype';
import { clamp } from '../../domain/numbers';
import {
  basicParameters,
  gradientParameters,
  groups,
  spotlightParameters,
  type Parameter,
} from '../../domain/recipe/parameters';
import { neutralRecipe, type PartialLook } from '../../domain/recipe/recipe';
import { partialLookSchema } from '../../domain/recipe/schema';
import { pickGroups } from '../../domain/recipe/values';
import { keysOf, recordOf } from '../../domain/records';
import { curveThrough } from '../curve-points';
import { isKelvin } from '../kelvin';
import { invalidPreset } from '../refusals';

/** The white of sRGB, which a processed photo is already balanced to. */
const NEUTRAL_KELVIN = 6500;
const MIREDS = 1_000_000;

/** One step of the slider is one mired. As in a raw converter, more kelvin is warmer. */
function temperatureOffset(value: unknown): unknown {
  if (typeof value !== 'number' || !isKelvin(value)) return value;
  const { min, max } = basicParameters.temperature;
  return clamp(Math.round(MIREDS / NEUTRAL_KELVIN - MIREDS / value), min, max) + 0;
}

const points = type({ x: 'number', y: 'number' }).array();
const tint = type({ 'hue?': 'unknown', 'sat?': 'unknown' });

const wholeCurve = (value: unknown): unknown =>
  points.allows(value) ? curveThrough(value) : value;

function wholeTint(value: unknown): unknown {
  if (!tint.allows(value)) return value;
  const { hue, sat } = { ...neutralRecipe.grading.shadows, ...value };
  return { hue, sat };
}

type Conversion = (value: unknown) => unknown;

const record = type('Record<string, unknown>');

const within =
  (conversions: Readonly<Record<string, Conversion>>): Conversion =>
  (value) => {
    if (!record.allows(value) || Array.isArray(value)) return value;
    const named = Object.entries(conversions).filter(([key]) => key in value);
    return { ...value, ...Object.fromEntries(named.map(([key, to]) => [key, to(value[key])])) };
  };

/** For fields to which the format gives no range, such as a handle that lies outside the frame. */
const clampedTo = (table: Readonly<Record<string, Parameter>>): Conversion =>
  within(
    recordOf(
      keysOf(table),
      (name): Conversion =>
        (value) =>
          typeof value === 'number' ? clamp(value, table[name].min, table[name].max) : value,
    ),
  );

const { x1, y1, x2, y2, exposure } = gradientParameters;

/** What the format allows beyond our own recipes: kelvin, loose curve points and half a tint. */
const normalize = within({
  basic: within({ temperature: temperatureOffset }),
  curves: within({ luma: wholeCurve, r: wholeCurve, g: wholeCurve, b: wholeCurve }),
  grading: within({ shadows: wholeTint, highlights: wholeTint }),
  gradient: clampedTo({ x1, y1, x2, y2, exposure }),
  spotlight: clampedTo(spotlightParameters),
});

export const firstFaultOf = (errors: ArkErrors): string => errors.summary.split('\n')[0];

/** The look in a file's recipe. Crop, masks and unknown fields are dropped. */
export function readSharedRecipe(recipe: object): PartialLook {
  const look = partialLookSchema(normalize(recipe));
  if (look instanceof type.errors) throw invalidPreset(`recipe.${firstFaultOf(look)}`);
  return pickGroups(look, groups);
}
