import { cornersOf } from '../domain/crop/picture';
import { chain, identityMatrix, mapPoint } from '../domain/matrix';
import { clamp } from '../domain/numbers';
import type { Point, Rect, Size } from '../domain/plane';
import { checkpoint, type Work } from '../domain/work';
import type { Input } from './layer';

/** How many pixels past the sampled point each filter reads. */
const FILTER_REACH = { nearest: 0, linear: 1, cubic: 2 } as const;

export const allOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const widened = (region: Rect, by: Point): Rect => ({
  x: region.x - by.x,
  y: region.y - by.y,
  width: region.width + 2 * by.x,
  height: region.height + 2 * by.y,
});

export const enlarged = ({ x, y, width, height }: Rect, factor: number): Rect => ({
  x: x * factor,
  y: y * factor,
  width: width * factor,
  height: height * factor,
});

export const contains = (outer: Rect, inner: Rect): boolean =>
  outer.x <= inner.x &&
  outer.y <= inner.y &&
  outer.x + outer.width >= inner.x + inner.width &&
  outer.y + outer.height >= inner.y + inner.height;

export function union(a: Rect, b: Rect): Rect {
  const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
  const right = Math.max(a.x + a.width, b.x + b.width);
  const bottom = Math.max(a.y + a.height, b.y + b.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** Empty, but still inside `region`, where the two do not meet. */
export function overlap(region: Rect, other: Rect): Rect {
  const [right, bottom] = [region.x + region.width, region.y + region.height];
  const [x, y] = [clamp(other.x, region.x, right), clamp(other.y, region.y, bottom)];
  const width = clamp(other.x + other.width, x, right) - x;
  return { x, y, width, height: clamp(other.y + other.height, y, bottom) - y };
}

/** Above, below, left and right of a hole that lies inside `region`. Some may be empty. */
export function stripsAround(region: Rect, hole: Rect): Rect[] {
  const [right, bottom] = [hole.x + hole.width, hole.y + hole.height];
  return [
    { ...region, height: hole.y - region.y },
    { ...region, y: bottom, height: region.y + region.height - bottom },
    { ...hole, x: region.x, width: hole.x - region.x },
    { ...hole, x: right, width: region.x + region.width - right },
  ];
}

/** Row by row. */
export function tilesOf(region: Rect, edge: number): Rect[] {
  const tiles: Rect[] = [];
  for (let top = 0; top < region.height; top += edge) {
    for (let left = 0; left < region.width; left += edge) {
      tiles.push({
        x: region.x + left,
        y: region.y + top,
        width: Math.min(edge, region.width - left),
        height: Math.min(edge, region.height - top),
      });
    }
  }
  return tiles;
}

/** Lets touches through between tiles, and can be cancelled there. */
export async function visitTiles(
  size: Size,
  edge: number,
  work: Work,
  visit: (tile: Rect) => void,
): Promise<void> {
  const tiles = tilesOf(allOf(size), edge);
  for (const [index, tile] of tiles.entries()) {
    await checkpoint(work, index / tiles.length);
    visit(tile);
  }
}

/** Whole pixels round `values`, inside 0…`extent`, and never none. */
function spanOf(values: number[], margin: number, extent: number): [start: number, length: number] {
  const start = clamp(Math.floor(Math.min(...values)) - margin, 0, extent - 1);
  const end = clamp(Math.ceil(Math.max(...values)) + margin, start + 1, extent);
  return [start, end - start];
}

/** The part of an input's layer that it takes to draw `region`. */
export function footprintOf(input: Input, region: Rect): Rect {
  const { layer, matrix, filter, reach, detour = identityMatrix } = input;
  if (!reach) return allOf(layer.size);
  const toLayer = chain(detour, matrix);
  const corners = cornersOf(widened(region, reach)).map((corner) => mapPoint(toLayer, corner));
  const [across, down] = [corners.map((corner) => corner.x), corners.map((corner) => corner.y)];
  const [x, width] = spanOf(across, FILTER_REACH[filter], layer.size.width);
  const [y, height] = spanOf(down, FILTER_REACH[filter], layer.size.height);
  return { x, y, width, height };
}
