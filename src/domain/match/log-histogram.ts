import { toLinear } from '../color/srgb';
import type { Pixels } from '../pixels';

/** In stops: green, red over green, and blue over green. */
export type Shift = readonly [exposure: number, red: number, blue: number];

/**
 * A photo's colors in log space, where a change of exposure or white balance moves every color by
 * the same shift. Only the occupied cells are listed.
 */
export interface LogHistogram {
  readonly cellSize: Shift;
  readonly cells: Int32Array;
  /** The square root of each cell's share, so that a large wall does not outvote the rest. */
  readonly weights: Float32Array;
}

/** The grid wraps round. Colors that meet that way are too far apart for any search to confuse. */
const CELLS_PER_AXIS = 128;
export const CELL_COUNT = CELLS_PER_AXIS ** 3;

export const cellAt = (exposure: number, red: number, blue: number): number =>
  ((exposure * CELLS_PER_AXIS + red) * CELLS_PER_AXIS + blue) & (CELL_COUNT - 1);

/** Outside these levels a channel is mostly noise, or clipped, and does not follow the light. */
const LEVELS = { darkest: 3, brightest: 250 };
/** In pixels. Lighter cells double the search's work and do not change what it finds. */
const LIGHTEST_CELL = 0.2;

const stopsOfLevel = Float32Array.from({ length: 256 }, (_, level) =>
  Math.log2(toLinear(level / 255)),
);

/** Shares one pixel between the eight cells round a point. */
function spread(counts: Map<number, number>, x: number, y: number, z: number): void {
  const [cellX, cellY, cellZ] = [Math.floor(x), Math.floor(y), Math.floor(z)];
  for (let corner = 0; corner < 8; corner++) {
    const atX = cellX + (corner & 1);
    const atY = cellY + ((corner >> 1) & 1);
    const atZ = cellZ + (corner >> 2);
    const share = (1 - Math.abs(x - atX)) * (1 - Math.abs(y - atY)) * (1 - Math.abs(z - atZ));
    const cell = cellAt(atX, atY, atZ);
    counts.set(cell, (counts.get(cell) ?? 0) + share);
  }
}

export function logHistogramOf({ width, height, data }: Pixels, cellSize: Shift): LogHistogram {
  const counts = new Map<number, number>();
  for (let at = 0; at < data.length; at += 4) {
    const red = data[at];
    const green = data[at + 1];
    const blue = data[at + 2];
    if (data[at + 3] < LEVELS.brightest) continue;
    if (Math.min(red, green, blue) < LEVELS.darkest) continue;
    if (Math.max(red, green, blue) > LEVELS.brightest) continue;
    const exposure = stopsOfLevel[green];
    spread(
      counts,
      exposure / cellSize[0],
      (stopsOfLevel[red] - exposure) / cellSize[1],
      (stopsOfLevel[blue] - exposure) / cellSize[2],
    );
  }
  const cells: number[] = [];
  const weights: number[] = [];
  counts.forEach((count, cell) => {
    if (count < LIGHTEST_CELL) return;
    cells.push(cell);
    weights.push(Math.sqrt(count / (width * height)));
  });
  return { cellSize, cells: new Int32Array(cells), weights: new Float32Array(weights) };
}

/** About `count` cells: those that hold the most pixels. */
export function heaviestOf(histogram: LogHistogram, count: number): LogHistogram {
  const { cellSize, cells, weights } = histogram;
  if (cells.length <= count) return histogram;
  const lightest = weights.slice().sort()[cells.length - count];
  const isKept = (_: number, index: number): boolean => weights[index] >= lightest;
  return { cellSize, cells: cells.filter(isKept), weights: weights.filter(isKept) };
}
