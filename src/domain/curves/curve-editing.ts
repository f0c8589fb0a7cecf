import { clamp } from '../numbers';
import type { Point } from '../plane';
import { MAX_CURVE_POINTS } from '../recipe/parameters';
import type { Curve } from '../recipe/recipe';

/** How close in x a point may be brought to its neighbor. */
const GAP = 0.02;

/** Null when the curve is full, or has a point at about that x already. */
export function addPoint(curve: Curve, { x, y }: Point): { curve: Curve; index: number } | null {
  const point = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  const isCrowded = curve.some((other) => Math.abs(other.x - point.x) < GAP);
  if (isCrowded || curve.length >= MAX_CURVE_POINTS) return null;
  const index = curve.filter((other) => other.x < point.x).length;
  return { curve: [...curve.slice(0, index), point, ...curve.slice(index)], index };
}

/** A point stops short of its neighbors. In an imported curve it may start out nearer to them. */
export function movePoint(curve: Curve, index: number, to: Point): Curve {
  const { x } = curve[index];
  const left = index === 0 ? 0 : Math.min(x, curve[index - 1].x + GAP);
  const right = index === curve.length - 1 ? 1 : Math.max(x, curve[index + 1].x - GAP);
  const moved = { x: clamp(to.x, left, right), y: clamp(to.y, 0, 1) };
  return curve.map((point, at) => (at === index ? moved : point));
}

/** The black point and the white point always stay. */
export const isRemovable = (curve: Curve, index: number): boolean =>
  index > 0 && index < curve.length - 1;

export const removePoint = (curve: Curve, index: number): Curve =>
  isRemovable(curve, index) ? curve.filter((_, at) => at !== index) : curve;

/** The x in the middle of the longest stretch without a point. */
export function roomiestSpot(curve: Curve): number {
  const gaps = curve.slice(1).map((point, index) => point.x - curve[index].x);
  const widest = Math.max(...gaps);
  return curve[gaps.indexOf(widest)].x + widest / 2;
}
