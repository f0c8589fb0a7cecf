import { curveSampler } from '../domain/curves/curve';
import { clamp, roundTo } from '../domain/numbers';
import type { Point } from '../domain/plane';
import { MAX_CURVE_POINTS } from '../domain/recipe/parameters';
import { straightCurve, type Curve } from '../domain/recipe/recipe';

/** From a tone in 0…1 to another. */
export type ToneMap = (tone: number) => number;

const LEVEL = 1 / 255;
const POINT_PRECISION = 0.0001;
/** Far enough apart that a finger can pick out each point. */
const PROBES = Array.from({ length: 33 }, (_, step) => step / 32);

/** Points in any order become a curve: one point for each x, and the corners if too few remain. */
export function curveThrough(points: readonly Point[]): Curve {
  const heights = new Map(points.map(({ x, y }) => [x, y]));
  if (heights.size < straightCurve.length) return curveThrough([...straightCurve, ...points]);
  return [...heights].map(([x, y]) => ({ x, y })).sort((a, b) => a.x - b.x);
}

/** Starts with points above those of `anchors`, then adds one wherever it is over a level off. */
export function curveAlong(map: ToneMap, anchors: Curve): Curve {
  const pointAt = (x: number): Point => ({
    x: roundTo(x, POINT_PRECISION),
    y: roundTo(clamp(map(x), 0, 1), POINT_PRECISION),
  });
  const probes = PROBES.map(pointAt);
  const start = anchors.length <= MAX_CURVE_POINTS ? anchors : straightCurve;
  let curve = curveThrough(start.map(({ x }) => pointAt(x)));
  while (curve.length < MAX_CURVE_POINTS) {
    const heightAt = curveSampler(curve);
    const misses = probes.map(({ x, y }) => Math.abs(heightAt(x) - y));
    const worst = Math.max(...misses);
    if (worst <= LEVEL) break;
    curve = curveThrough([...curve, probes[misses.indexOf(worst)]]);
    probes.splice(misses.indexOf(worst), 1);
  }
  return curve;
}
