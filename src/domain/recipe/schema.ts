import { type, type Type } from 'arktype';
import { keysOf, recordOf } from '../records';
import { sliderRows } from './fields';
import {
  bandParameters,
  basicParameters,
  cropParameters,
  curveChannels,
  effectParameters,
  gradientParameters,
  gradingParameters,
  hueBands,
  MAX_CURVE_POINTS,
  motionBlurParameters,
  selectiveParameters,
  spotlightParameters,
  strengthParameter,
  textureKinds,
  textureParameters,
  wheelParameters,
  type Parameter,
} from './parameters';
import type { PartialLook, Recipe } from './recipe';

const within = (row: Parameter): Type<number> => type.number.atLeast(row.min).atMost(row.max);

const sliders = <Name extends string>(table: Record<Name, Parameter>): Record<Name, Type<number>> =>
  recordOf(keysOf(table), (name) => within(table[name]));

/** A slider that was added after a recipe was stored is at neutral in it. */
const storedSliders = <Name extends string>(
  table: Record<Name, Parameter>,
): Type<Record<Name, number>> =>
  type.raw(
    recordOf(keysOf(table), (name) => within(table[name]).default(table[name].neutral)),
  ) as Type<Record<Name, number>>;

const unit = type('0 <= number <= 1');
const extent = type('number > 0');
const amount = within(strengthParameter);
/** Names a stored file, so it can hold nothing that would change a path. */
const fileName = type(/^[\w-]{1,64}$/);

const curve = type({ x: unit, y: unit })
  .array()
  .atLeastLength(2)
  .atMostLength(MAX_CURVE_POINTS)
  .narrow(
    (points, context) =>
      points.every((point, index) => index === 0 || point.x > points[index - 1].x) ||
      context.mustBe('points in rising order of x'),
  );
const tint = type(sliders(wheelParameters));
const band = type(sliders(bandParameters));
const lut = type({ hash: fileName, amount }).or('null');
const textureKind = type.enumerated(...textureKinds, null);

const sections = {
  basic: type(sliders(basicParameters)),
  curves: type(recordOf(curveChannels, () => curve)),
  grading: type({ shadows: tint, highlights: tint, ...sliders(gradingParameters) }),
  effects: type(sliders(effectParameters)),
  gradient: type({ on: 'boolean', ...sliders(gradientParameters) }),
  spotlight: type({ on: 'boolean', ...sliders(spotlightParameters) }),
  motionBlur: type(sliders(motionBlurParameters)),
  texture: type({ kind: textureKind, ...sliders(textureParameters) }),
};

const someOf = (shape: object): Type<object> => (type.raw(shape) as Type<object>).partial();

const values = someOf({
  ...sliders(sliderRows),
  ...Object.fromEntries(curveChannels.map((channel) => [`curves.${channel}`, curve])),
  lut,
  'grading.shadows': tint,
  'grading.highlights': tint,
  'gradient.on': 'boolean',
  'spotlight.on': 'boolean',
  'texture.kind': textureKind,
}).onUndeclaredKey('reject');

const storedBasic = storedSliders(basicParameters);
const layer = { look: values, replaced: values };
const preset = { presetId: type('string | null'), presetStrength: amount };

export const recipeSchema: Type<Recipe> = type({
  ...sections,
  ...preset,
  basic: storedBasic,
  effects: storedSliders(effectParameters),
  lut,
  mixer: band.array().exactlyLength(hueBands.length),
  applied: type({ ...layer, beneath: type({ ...layer, ...preset }).or('null') }).or('null'),
  selective: {
    maskId: fileName.or('null'),
    target: "'subject' | 'background'",
    subAdjust: storedBasic,
    otherAdjust: storedBasic,
    bgRemoved: 'boolean',
    ...sliders(selectiveParameters),
  },
  crop: {
    // A tilted picture reaches outside 0…1, and so may its frame.
    x: 'number',
    y: 'number',
    w: extent,
    h: extent,
    aspect: /^(free|original|[1-9]\d{0,3}:[1-9]\d{0,3})$/,
    turns: '0 | 1 | 2 | 3',
    flip: 'boolean',
    ...sliders(cropParameters),
  },
  match: type({ stops: ['number', 'number', 'number'], amount }).or('null'),
});

/** Passes over keys that it does not know; `pickGroups(look, groups)` drops them. */
export const partialLookSchema: Type<PartialLook> = someOf({
  ...recordOf(keysOf(sections), (name) => someOf(sections[name])),
  lut,
  mixer: band.partial().array().atMostLength(hueBands.length),
});
