export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

export const longEdge = (size: Size): number => Math.max(size.width, size.height);

export const shortEdge = (size: Size): number => Math.min(size.width, size.height);

export const areaOf = (size: Size): number => size.width * size.height;

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Whole pixels, and never fewer than one. */
export const scaleSize = (size: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(size.width * scale)),
  height: Math.max(1, Math.round(size.height * scale)),
});

/** Never enlarges. */
export const shrinkTo = (size: Size, edge: number): Size =>
  scaleSize(size, Math.min(1, edge / longEdge(size)));

export const offsetBetween = (from: Point, to: Point): Point => ({
  x: to.x - from.x,
  y: to.y - from.y,
});

export const shifted = (point: Point, offset: Point, times: number = 1): Point => ({
  x: point.x + offset.x * times,
  y: point.y + offset.y * times,
});

/** The index of the nearest point, or null when none is within `reach`. */
export function nearestWithin(points: readonly Point[], to: Point, reach: number): number | null {
  const distances = points.map((point) => distance(point, to));
  const least = Math.min(...distances);
  return least <= reach ? distances.indexOf(least) : null;
}
