import { CELL_COUNT, cellAt, heaviestOf, type LogHistogram, type Shift } from './log-histogram';

/** A colorful photo fills ten times as many, and trying them all takes seconds on a phone. */
const SEARCHED_CELLS = 1000;

/** How much of a photo's histogram lies on the reference's, 0…1, once moved by whole cells. */
type Overlap = (cells: Shift) => number;

export interface Alignment {
  readonly shift: Shift;
  readonly overlap: number;
}

export const mapShift = (shift: Shift, change: (value: number, axis: number) => number): Shift => [
  change(shift[0], 0),
  change(shift[1], 1),
  change(shift[2], 2),
];

const totalOf = ({ weights }: LogHistogram): number => weights.reduce((a, b) => a + b, 0);

function overlapOf(photo: LogHistogram, reference: LogHistogram): Overlap {
  const grid = new Float32Array(CELL_COUNT);
  reference.cells.forEach((cell, index) => (grid[cell] = reference.weights[index]));
  const { cells, weights } = photo;
  const most = Math.min(totalOf(photo), totalOf(reference));
  const known = new Map<number, number>();

  // A harmonic mean is near the smaller of the two, so a color that only one photo has adds nothing.
  const measure = (offset: number): number => {
    let shared = 0;
    for (let index = 0; index < cells.length; index++) {
      const other = grid[(cells[index] + offset) & (CELL_COUNT - 1)];
      if (other > 0) shared += (2 * weights[index] * other) / (weights[index] + other);
    }
    return shared && shared / most;
  };

  return (move) => {
    const offset = cellAt(...move);
    const overlap = known.get(offset) ?? measure(offset);
    known.set(offset, overlap);
    return overlap;
  };
}

/** Gives back `center` itself unless another place is better. */
function bestWithin(overlap: Overlap, center: Shift, reach: Shift): Shift {
  let best = center;
  for (let exposure = -reach[0]; exposure <= reach[0]; exposure++) {
    for (let red = -reach[1]; red <= reach[1]; red++) {
      for (let blue = -reach[2]; blue <= reach[2]; blue++) {
        const tried: Shift = [center[0] + exposure, center[1] + red, center[2] + blue];
        if (overlap(tried) > overlap(best)) best = tried;
      }
    }
  }
  return best;
}

function climb(overlap: Overlap, from: Shift): Shift {
  const next = bestWithin(overlap, from, [1, 1, 1]);
  return next === from ? from : climb(overlap, next);
}

/** The top of the parabola through a peak and its two neighbors, on each axis. */
function betweenCells(overlap: Overlap, peak: Shift): Shift {
  return mapShift(peak, (cell, axis) => {
    const [below, at, above] = [-1, 0, 1].map((step) =>
      overlap(mapShift(peak, (other, otherAxis) => (otherAxis === axis ? other + step : other))),
    );
    const bend = 2 * at - below - above;
    return bend > 0 ? cell + (above - below) / (2 * bend) : cell;
  });
}

/** Tries every whole-cell shift up to `reach` stops. */
export function search(photo: LogHistogram, reference: LogHistogram, reach: Shift): Alignment {
  const { cellSize } = photo;
  const overlap = overlapOf(photo, reference);
  const cells = mapShift(reach, (stops, axis) => Math.round(stops / cellSize[axis]));
  const quickOverlap = overlapOf(heaviestOf(photo, SEARCHED_CELLS), reference);
  const peak = climb(overlap, bestWithin(quickOverlap, [0, 0, 0], cells));
  const shift = mapShift(betweenCells(overlap, peak), (cell, axis) => cell * cellSize[axis]);
  // That far off, what the two photos share is more likely chance than one scene.
  return { shift, overlap: Math.abs(peak[0]) < cells[0] ? overlap(peak) : 0 };
}

/** Moves a rough shift to the nearest peak. */
export function refine(photo: LogHistogram, reference: LogHistogram, rough: Shift): Shift {
  const { cellSize } = photo;
  const overlap = overlapOf(photo, reference);
  const peak = climb(
    overlap,
    mapShift(rough, (stops, axis) => Math.round(stops / cellSize[axis])),
  );
  return mapShift(betweenCells(overlap, peak), (cell, axis) => cell * cellSize[axis]);
}
