import type { Pixels } from '../pixels';
import { curveChannels } from '../recipe/parameters';
import type { CurveChannel } from '../recipe/recipe';
import { recordOf } from '../records';
import { luminanceOf } from './srgb';

export const HISTOGRAM_BINS = 64;
const LEVELS_PER_BIN = 256 / HISTOGRAM_BINS;

/** For each channel, the height of every bin from black to white, in 0…1. */
export type Histogram = Readonly<Record<CurveChannel, readonly number[]>>;

/** Transparent pixels do not count. */
export function histogramOf({ data }: Pixels): Histogram {
  const counts = recordOf(curveChannels, () => new Array<number>(HISTOGRAM_BINS).fill(0));
  const { luma, r, g, b } = counts;
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] === 0) continue;
    const level = luminanceOf([data[at], data[at + 1], data[at + 2]]);
    luma[Math.floor(Math.round(level) / LEVELS_PER_BIN)]++;
    r[Math.floor(data[at] / LEVELS_PER_BIN)]++;
    g[Math.floor(data[at + 1] / LEVELS_PER_BIN)]++;
    b[Math.floor(data[at + 2] / LEVELS_PER_BIN)]++;
  }
  // Clipped blacks and whites pile up in the end bins, and would flatten everything between.
  const peak = Math.max(1, ...curveChannels.flatMap((channel) => counts[channel].slice(1, -1)));
  return recordOf(curveChannels, (channel) =>
    counts[channel].map((count) => Math.min(1, count / peak)),
  );
}
