import { curveSampler } from '../../../domain/curves/curve';
import { clamp } from '../../../domain/numbers';
import { straightCurve } from '../../../domain/recipe/recipe';
import { curveThrough, type ToneMap } from '../../curve-points';
import { amountAt, type Settings } from '../settings';

const splits = [
  { key: 'ParametricShadowSplit', rest: 0.25 },
  { key: 'ParametricMidtoneSplit', rest: 0.5 },
  { key: 'ParametricHighlightSplit', rest: 0.75 },
];

/** A slider lifts the tones within `span` of its `end` of the scale, by `reach` at the most. */
const regions = [
  { key: 'ParametricShadows', end: 0, span: 0.5, reach: 0.085 },
  { key: 'ParametricHighlights', end: 1, span: 0.5, reach: 0.085 },
  { key: 'ParametricDarks', end: 0, span: 1, reach: 0.17 },
  { key: 'ParametricLights', end: 1, span: 1, reach: 0.17 },
];

/** Rises from 0 to 1 at a third of the way, and eases back to 0 at the far end. */
const hump = (t: number): number => (t < 1 ? (27 / 4) * t * (1 - t) ** 2 : 0);

/** Lightroom's four region sliders as one curve. */
export function parametricCurve(settings: Settings): ToneMap {
  const marks = splits.map(({ key, rest }) => ({
    x: clamp(amountAt(settings, key) || rest, 0.05, 0.95),
    y: rest,
  }));
  const asIfUnmoved = curveSampler(curveThrough([...straightCurve, ...marks]));
  const lifts = regions.map((region) => ({
    ...region,
    lift: region.reach * amountAt(settings, region.key),
  }));
  return (input) =>
    lifts.reduce(
      (tone, { end, span, lift }) =>
        clamp(tone + lift * hump(Math.abs(asIfUnmoved(tone) - end) / span), 0, 1),
      input,
    );
}
