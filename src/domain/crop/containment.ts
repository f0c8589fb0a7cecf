import { clamp, mix } from '../numbers';
import { distance, type Point, type Rect } from '../plane';
import { cornersOf } from './picture';

/** Rounding may leave a corner this far outside the outline without it counting. */
const TOLERANCE = 1e-10;
const SLIDE_ROUNDS = 24;

interface Edge {
  readonly through: Point;
  readonly inward: Point;
}

const depthOf = ({ through, inward }: Edge, point: Point): number =>
  (point.x - through.x) * inward.x + (point.y - through.y) * inward.y;

const edgesOf = (outline: readonly Point[]): Edge[] =>
  outline.map((through, index) => {
    const next = outline[(index + 1) % outline.length];
    const across = outline[(index + 2) % outline.length];
    const normal = { x: through.y - next.y, y: next.x - through.x };
    const scale = Math.sign(depthOf({ through, inward: normal }, across)) / distance(through, next);
    return { through, inward: { x: normal.x * scale, y: normal.y * scale } };
  });

/** Changes `from`, which is inside the convex outline, as far towards `to` as stays inside. */
export function advance(from: Rect, to: Rect, outline: readonly Point[]): Rect {
  const [starts, ends] = [cornersOf(from), cornersOf(to)];
  const stops = edgesOf(outline).flatMap((edge) =>
    starts.map((start, corner) => {
      const [before, after] = [Math.max(0, depthOf(edge, start)), depthOf(edge, ends[corner])];
      return after >= -TOLERANCE ? 1 : clamp(before / (before - after), 0, 1);
    }),
  );
  const way = Math.min(...stops);
  if (way === 1) return to;
  return {
    x: mix(from.x, to.x, way),
    y: mix(from.y, to.y, way),
    width: mix(from.width, to.width, way),
    height: mix(from.height, to.height, way),
  };
}

/** Moves a frame by `offset`, sliding along whichever edges of the outline it meets. */
export function slide(frame: Rect, offset: Point, outline: readonly Point[]): Rect {
  const edges = edgesOf(outline);
  let moved = { ...frame, x: frame.x + offset.x, y: frame.y + offset.y };
  for (let round = 0; round < SLIDE_ROUNDS; round++) {
    for (const edge of edges) {
      const out = Math.max(0, ...cornersOf(moved).map((corner) => -depthOf(edge, corner)));
      moved = { ...moved, x: moved.x + out * edge.inward.x, y: moved.y + out * edge.inward.y };
    }
  }
  return advance(frame, moved, outline);
}
