import type { Limits } from '../domain/limits';
import type { Pixels } from '../domain/pixels';
import { checkpoint, type Work } from '../domain/work';
import { CHANNELS, pixelsOfImage } from '../engine/raster';
import { allOf, tilesOf } from '../engine/regions';
import type { DecodedPhoto } from './decode';

const ALPHA = 3;
const FULL = 255;

export function hasTransparency({ data }: Pixels): boolean {
  for (let at = ALPHA; at < data.length; at += CHANNELS) {
    if (data[at] !== FULL) return true;
  }
  return false;
}

/** Whether any pixel lets something through. */
export async function findTransparency(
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
