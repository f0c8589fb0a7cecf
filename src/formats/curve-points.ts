import type { Point } from '../domain/plane';
import { straightCurve, type Curve } from '../domain/recipe/recipe';

/** Points in any order become a curve: one point for each x, and the corners if too few remain. */
export function curveThrough(points: readonly Point[]): Curve {
  const heights = new Map(points.map(({ x, y }) => [x, y]));
  if (heights.size < straightCurve.length) return curveThrough([...straightCurve, ...points]);
  return [...heights].map(([x, y]) => ({ x, y })).sort((a, b) => a.x - b.x);
}
