import type { Pixels } from '../domain/pixels';
import { imageFromPixels } from '../engine/raster';
import { AlphaType } from '../engine/skia';
import type { Encoding } from '../ports/codecs';
import type { ImagingServices } from './host';

/** A file with no metadata, for the app's own use. */
export async function encodePixels(
  { skia, codecs }: Pick<ImagingServices, 'skia' | 'codecs'>,
  pixels: Pixels,
  encoding: Encoding,
): Promise<Uint8Array> {
  const isOpaque = encoding.format === 'jpeg';
  const image = imageFromPixels(skia, pixels, isOpaque ? AlphaType.Opaque : AlphaType.Unpremul);
  try {
    return await codecs.encode(image, encoding);
  } finally {
    image.dispose();
  }
}
