import { curveSampler } from '../../domain/curves/curve';
import { clamp } from '../../domain/numbers';
import type { Curve, Look } from '../../domain/recipe/recipe';
import { withSteps, type Input } from '../layer';
import type { Stage } from '../stage';
import { tableOf } from '../table';

/** Four to a level, with one exactly on each. */
const ENTRIES = 255 * 4 + 1;
const SLOPE_SPAN = 0.01;

const CURVES = `
  float4 $apply(float4 color, Place at) {
    float4 atGreen = $table.eval(color.gg);
    toneSlope *= atGreen.a;
    return float4($table.eval(color.rr).r, atGreen.g, $table.eval(color.bb).b, color.a);
  }
`;

const isStraight = (curve: Curve): boolean =>
  curve[0].x === 0 && curve[curve.length - 1].x === 1 && curve.every(({ x, y }) => x === y);

/** Each channel through the luma curve and then its own; fourth, the slope for green. */
function curvesTable(curves: Look['curves']): Input {
  const [luma, red, green, blue] = [curves.luma, curves.r, curves.g, curves.b].map(curveSampler);
  function valueAt(x: number): number[] {
    const tone = luma(x);
    const from = clamp(x - SLOPE_SPAN / 2, 0, 1 - SLOPE_SPAN);
    const slope = (green(luma(from + SLOPE_SPAN)) - green(luma(from))) / SLOPE_SPAN;
    return [red(tone), green(tone), blue(tone), slope];
  }
  return tableOf({ name: 'curves', settings: curves, entries: ENTRIES, valueAt });
}

export const curvesStage: Stage = (picture, { recipe: { curves }, isTouched }) => {
  if (Object.values(curves).every(isStraight) && !isTouched('curves')) return picture;
  const inputs = { table: curvesTable(curves) };
  return withSteps(picture, { name: 'curves', sksl: CURVES, inputs });
};
