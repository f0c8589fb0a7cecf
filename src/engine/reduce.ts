import type { SkImage } from '@shopify/react-native-skia';
import type { Pixels } from '../domain/pixels';
import { longEdge, type Rect, type Size } from '../domain/plane';
import type { Work } from '../domain/work';
import { blankPixels, pastePixels, pixelsOfImage } from './raster';
import { allOf, enlarged, overlap, tilesOf, visitTiles } from './regions';
import type { Original } from './scene';
import { BlendMode, FilterMode, MipmapMode, type SkiaApi } from './skia';

/** Pixels on a side of each read of the original. */
const READ_EDGE = 1024;

/** The power of two that brings a photo's long edge nearest to `edge`. It never enlarges. */
export const reductionTo = (size: Size, edge: number): number =>
  2 ** Math.max(0, Math.round(Math.log2(longEdge(size) / edge)));

/** The odd pixels at the right and the bottom are left out. */
export const reducedSize = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.floor(width / factor)),
  height: Math.max(1, Math.floor(height / factor)),
});

/**
 * Part of a photo made smaller by `factor`, a power of two, each pixel being the mean of a square.
 * It runs on the CPU: sending all of an original to the GPU costs more than the averaging does.
 */
export function reducedImage(
  skia: SkiaApi,
  original: Original,
  factor: number,
  region: Rect = allOf(reducedSize(original.size, factor)),
): SkImage {
  if (factor === 1) return original.readRegion(region);
  const surface = skia.Surface.Make(region.width, region.height);
  if (!surface) throw new Error('No memory for a smaller copy of the photo');
  // One sample between four pixels is their mean. For larger squares, a mipmap holds it.
  const [filter, mipmap] =
    factor === 2 ? [FilterMode.Linear, MipmapMode.None] : [FilterMode.Nearest, MipmapMode.Nearest];
  const paint = skia.Paint();
  try {
    paint.setAntiAlias(false);
    paint.setBlendMode(BlendMode.Src);
    const canvas = surface.getCanvas();
    for (const tile of tilesOf(region, Math.ceil(READ_EDGE / factor))) {
      const read = overlap(enlarged(tile, factor), allOf(original.size));
      const image = original.readRegion(read);
      // Not `drawImageRect`, which ignores mipmaps.
      canvas.save();
      canvas.translate(tile.x - region.x, tile.y - region.y);
      canvas.scale(tile.width / read.width, tile.height / read.height);
      canvas.drawImageOptions(image, 0, 0, filter, mipmap, paint);
      canvas.restore();
      image.dispose();
    }
    return surface.makeImageSnapshot();
  } finally {
    paint.dispose();
    surface.dispose();
  }
}

/** All of `reducedImage`, letting touches through on the way. */
export async function reducedPixels(
  skia: SkiaApi,
  original: Original,
  factor: number,
  work: Work,
): Promise<Pixels> {
  const pixels = blankPixels(reducedSize(original.size, factor));
  await visitTiles(pixels, Math.ceil((2 * READ_EDGE) / factor), work, (tile) => {
    const image = reducedImage(skia, original, factor, tile);
    try {
      pastePixels(pixels, pixelsOfImage(image), tile);
    } finally {
      image.dispose();
    }
  });
  return pixels;
}
