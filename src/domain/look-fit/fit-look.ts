import { colorAt, deltaE } from '../color/color-difference';
import { identityGrid, type ColorGrid } from '../color/lut-grid';
import { mapRgb } from '../color/srgb';
import { clamp, meanOf } from '../numbers';
import type { Rgb } from '../pixels';
import { Refusal } from '../refusal';
import { checkpoint, partOf, type Work } from '../work';
import { colorPairsOf, type PhotoPair } from './color-pairs';
import { fitChannel, gatherEvidence } from './fit-channel';
import { likenessOf } from './likeness';
import { coverOf, shiftOf } from './moves';

/** Two steps to each span of the finest move. */
const GRID_SIZE = 25;
const LEAST_LIKENESS = 0.55;
const MEASURED_PIXELS = 2000;
/** Stepping round by the golden ratio spreads samples evenly, whatever the photo's width. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

type ColorMap = (color: Rgb) => Rgb;

export interface FittedLook {
  readonly grid: ColorGrid;
  /** Mean ΔE2000 between the edit and the look on the original. */
  readonly deltaE: number;
}

export const differentPictures = (cause: string): Refusal =>
  new Refusal('These are two different pictures', cause);

async function gridOfLook(look: ColorMap, work: Work): Promise<ColorGrid> {
  const nodes = identityGrid(GRID_SIZE).colors;
  const colors: Rgb[] = [];
  while (colors.length < nodes.length) {
    await checkpoint(work, colors.length / nodes.length);
    colors.push(...nodes.slice(colors.length, colors.length + GRID_SIZE ** 2).map(look));
  }
  return { size: GRID_SIZE, colors };
}

function missOf(look: ColorMap, { before, after }: PhotoPair): number {
  const misses = Array.from({ length: MEASURED_PIXELS }, (_, sample) => {
    const pixel = Math.floor(((sample * GOLDEN_RATIO) % 1) * before.width * before.height);
    const shown = mapRgb(look(colorAt(before, pixel)), (value) => clamp(value, 0, 1));
    return deltaE(shown, colorAt(after, pixel));
  });
  return meanOf(misses);
}

/** The smooth LUT that best turns `before` into `after`. Refuses two different pictures. */
export async function fitLook(photos: PhotoPair, work: Work): Promise<FittedLook> {
  const pairs = likenessOf(photos) < LEAST_LIKENESS ? [] : colorPairsOf(photos);
  if (pairs.length === 0)
    throw differentPictures('Pick an original and your edit of it, with the same crop.');

  const evidence = await gatherEvidence(pairs, partOf(work, 0, 0.15));
  const sizes = [
    await fitChannel(evidence, 0, partOf(work, 0.15, 0.3)),
    await fitChannel(evidence, 1, partOf(work, 0.3, 0.45)),
    await fitChannel(evidence, 2, partOf(work, 0.45, 0.6)),
  ];
  // Values stay unclipped, so that the renderer clips between the nodes, just where the edit did.
  function look(color: Rgb): Rgb {
    const cover = coverOf(color);
    return mapRgb(color, (value, channel) => value + shiftOf(cover, sizes[channel]));
  }
  return { grid: await gridOfLook(look, partOf(work, 0.6, 1)), deltaE: missOf(look, photos) };
}
