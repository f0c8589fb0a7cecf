import { luminanceOf, mapRgb } from '../color/srgb';
import type { Rgb } from '../pixels';

/** Calls `add` with the index and the height of each of a move's bumps that covers the color. */
type Bumps = (color: Rgb, add: (index: number, height: number) => void) => void;

/** One kind of thing that an edit does to color. A look is a sum of smooth bumps of each kind. */
export interface Move {
  readonly count: number;
  readonly bumps: Bumps;
  /** How far edits tend to move each output channel this way; 0 where they never do. */
  readonly usualSize: Rgb;
}

/** Three neighboring quadratic B-splines cover each value: the first one's index, and the heights. */
function splinesAt(value: number, spans: number): { first: number; heights: Rgb } {
  const first = Math.min(Math.floor(value * spans), spans - 1);
  const t = value * spans - first;
  return { first, heights: [((1 - t) * (1 - t)) / 2, 0.5 + t * (1 - t), (t * t) / 2] };
}

const curveOf = (toneOf: (color: Rgb) => number, spans: number, usualSize: Rgb): Move => ({
  count: spans + 2,
  usualSize,
  bumps(color, add): void {
    const { first, heights } = splinesAt(toneOf(color), spans);
    for (let step = 0; step < 3; step++) add(first + step, heights[step]);
  },
});

const saturationOf = (channel: number, usualSize: Rgb): Move => ({
  count: 1,
  usualSize,
  bumps: (color, add) => add(0, color[channel] - luminanceOf(color)),
});

const HUES = 12;

/** A color mixer that may differ from shadows to highlights. It leaves grays alone. */
const mixer = (
  toneSpans: number,
  strengthOf: (chroma: number) => number,
  usualSize: Rgb,
): Move => ({
  count: HUES * (toneSpans + 2),
  usualSize,
  bumps(color, add): void {
    const across = color[0] - (color[1] + color[2]) / 2;
    const up = ((color[1] - color[2]) * Math.sqrt(3)) / 2;
    const hue = splinesAt(Math.atan2(up, across) / (2 * Math.PI) + 0.5, HUES);
    const tone = splinesAt(luminanceOf(color), toneSpans);
    const strength = strengthOf(Math.hypot(across, up));
    for (let t = 0; t < 3; t++) {
      for (let h = 0; h < 3; h++) {
        add(
          (tone.first + t) * HUES + ((hue.first + h) % HUES),
          strength * tone.heights[t] * hue.heights[h],
        );
      }
    }
  },
});

/** Whatever else the edit did, on a coarse grid over all colors. */
const lattice = (spans: number, usualSize: Rgb): Move => ({
  count: (spans + 2) ** 3,
  usualSize,
  bumps(color, add): void {
    const [red, green, blue] = color.map((value) => splinesAt(value, spans));
    for (let r = 0; r < 3; r++) {
      for (let g = 0; g < 3; g++) {
        const row = ((red.first + r) * (spans + 2) + green.first + g) * (spans + 2) + blue.first;
        const height = red.heights[r] * green.heights[g];
        for (let b = 0; b < 3; b++) add(row + b, height * blue.heights[b]);
      }
    }
  },
});

const all = (size: number): Rgb => [size, size, size];

function movesWithin(channel: number): Move[] {
  const only = (size: number): Rgb => mapRgb(all(0), (_, each) => (each === channel ? size : 0));
  const valueOf = (color: Rgb): number => color[channel];
  return [
    saturationOf(channel, only(0.75)),
    curveOf(valueOf, 3, only(0.04)),
    curveOf(valueOf, 12, only(0.01)),
  ];
}

/** Broad moves reach colors that a photo never shows; fine ones fade out away from its colors. */
export const moves: readonly Move[] = [
  ...[0, 1, 2].flatMap(movesWithin),
  curveOf(luminanceOf, 3, all(0.06)),
  curveOf(luminanceOf, 12, all(0.008)),
  curveOf((color) => Math.max(...color), 3, all(0.02)),
  curveOf((color) => Math.min(...color), 3, all(0.02)),
  mixer(1, (chroma) => chroma, all(0.06)),
  mixer(4, (chroma) => chroma / (chroma + 0.15), all(0.02)),
  lattice(1, all(0.09)),
  lattice(4, all(0.04)),
];

/** The move that each bump belongs to. */
export const moveOfBump: readonly number[] = moves.flatMap(({ count }, move) =>
  Array<number>(count).fill(move),
);

/** The few bumps that cover a color, out of those of every move. */
export interface Cover {
  readonly bumps: readonly number[];
  readonly heights: readonly number[];
}

export function coverOf(color: Rgb): Cover {
  const [bumps, heights]: number[][] = [[], []];
  let first = 0;
  function add(index: number, height: number): void {
    bumps.push(first + index);
    heights.push(height);
  }
  for (const move of moves) {
    move.bumps(color, add);
    first += move.count;
  }
  return { bumps, heights };
}

/** How far a color moves in one channel, given the size of every bump. */
export function shiftOf({ bumps, heights }: Cover, sizes: Float64Array): number {
  let shift = 0;
  for (let index = 0; index < bumps.length; index++) shift += heights[index] * sizes[bumps[index]];
  return shift;
}
