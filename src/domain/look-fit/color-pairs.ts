import type { Pixels, Rgb } from '../pixels';

/** One photo before and after an edit, at one size. */
export type PhotoPair = Readonly<Record<'before' | 'after', Pixels>>;

/** What the edit made of one color. `weight` runs to 1 as the evidence grows. */
export interface ColorPair {
  readonly before: Rgb;
  readonly after: Rgb;
  readonly weight: number;
}

const WHITE = 255;
const CELLS_PER_CHANNEL = 24;
/** In levels: a pixel that differs this much from its neighbors counts a quarter. */
const EDGE_CONTRAST = 24;
/** A color that this many pixels show counts half. A sky gets no more say than a small flower. */
const HALF_WEIGHT_PIXELS = 24;
/** The weight, then three channels before and three after. */
const SUMS = 7;

/** Resizing and JPEG mix colors at edges, and the two copies are not mixed alike. */
function flatnessAt(data: Uint8Array, at: number, rowLength: number): number {
  let contrast = 0;
  for (let index = at; index < at + 3; index++) {
    const across = data[index + 4] - data[index - 4];
    const down = data[index + rowLength] - data[index - rowLength];
    contrast += across * across + down * down;
  }
  const edginess = 1 + contrast / (EDGE_CONTRAST * EDGE_CONTRAST);
  return 1 / (edginess * edginess);
}

const stepOf = (level: number): number => (level * CELLS_PER_CHANNEL) >> 8;

function sumByColor({ before, after }: PhotoPair): Float64Array {
  const sums = new Float64Array(CELLS_PER_CHANNEL ** 3 * SUMS);
  const [from, to, rowLength] = [before.data, after.data, before.width * 4];
  for (let y = 1; y < before.height - 1; y++) {
    for (let at = y * rowLength + 4; at < (y + 1) * rowLength - 4; at += 4) {
      if (from[at + 3] < WHITE || to[at + 3] < WHITE) continue;
      const cell =
        (stepOf(from[at]) * CELLS_PER_CHANNEL + stepOf(from[at + 1])) * CELLS_PER_CHANNEL +
        stepOf(from[at + 2]);
      const weight = flatnessAt(from, at, rowLength);
      sums[cell * SUMS] += weight;
      for (let channel = 0; channel < 3; channel++) {
        sums[cell * SUMS + 1 + channel] += weight * from[at + channel];
        sums[cell * SUMS + 4 + channel] += weight * to[at + channel];
      }
    }
  }
  return sums;
}

/** Averages the pixels of each color, which takes out grain and compression noise. */
export function colorPairsOf(photos: PhotoPair): ColorPair[] {
  const sums = sumByColor(photos);
  const pairs: ColorPair[] = [];
  const meanAt = (at: number, pixels: number): Rgb => [
    sums[at] / pixels / WHITE,
    sums[at + 1] / pixels / WHITE,
    sums[at + 2] / pixels / WHITE,
  ];
  for (let at = 0; at < sums.length; at += SUMS) {
    const pixels = sums[at];
    if (pixels === 0) continue;
    const weight = pixels / (pixels + HALF_WEIGHT_PIXELS);
    pairs.push({ before: meanAt(at + 1, pixels), after: meanAt(at + 4, pixels), weight });
  }
  return pairs;
}
