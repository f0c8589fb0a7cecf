import type { Limits } from '../domain/limits';
import type { Pixels } from '../domain/pixels';
import { checkpoint, type Work } from '../domain/work';
import { CHANNELS, pixelsOfImage } from '../engine/raster';
import { allOf, tilesOf } from '../engine/regions';
import type { DecodedPhoto } from './decode';

const ALPHA = 3;
const FULL = 255;
/** About a tenth of a second's work on a phone. */
const BYTES_AT_A_TIME = 1024 * 1024;

export function hasTransparency({ data }: Pixels): boolean {
  for (let at = ALPHA; at < data.length; at += CHANNELS) {
    if (data[at] !== FULL) return true;
  }
  return false;
}

/** Whether any pixel lets something through. */
export async function isSeeThrough(
  photo: DecodedPhoto,
  limits: Limits,
  work: Work,
): Promise<boolean> {
  const tiles = photo.hasAlphaChannel ? tilesOf(allOf(photo.size), limits.tileEdge) : [];
  for (const [index, tile] of tiles.entries()) {
    await checkpoint(work, index / tiles.length);
    const image = photo.readRegion(tile);
    try {
      if (hasTransparency(pixelsOfImage(image))) return true;
    } finally {
      image.dispose();
    }
  }
  return false;
}

/** Lays the pixels on white paper, in place, for a format that has no transparency. */
export async function flatten({ data }: Pixels, work: Work): Promise<void> {
  for (let at = 0; at < data.length; at += CHANNELS) {
    if (at % BYTES_AT_A_TIME === 0) await checkpoint(work, at / data.length);
    const paper = 1 - data[at + ALPHA] / FULL;
    if (paper === 0) continue;
    for (let channel = at; channel < at + ALPHA; channel++) {
      data[channel] += Math.round((FULL - data[channel]) * paper);
    }
    data[at + ALPHA] = FULL;
  }
}
