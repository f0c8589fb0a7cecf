import type { Pixels } from '../domain/pixels';
import { imageFromPixels } from '../engine/raster';
import { AlphaType } from '../engine/skia';
import type { Encoding } from '../ports/codecs';
import type { ImagingServices } from './host';

/** An untagged file. Pixels known to be opaque give a PNG with no alpha channel. */
export async function encodePixels(
  { skia, codecs }: Pick<ImagingServices, 'skia' | 'codecs'>,
  pixels: Pixels,
  encoding: Encoding,
  isOpaque: boolean = encoding.format === 'jpeg',
): Promise<Uint8Array> {
  const image = imageFromPixels(skia, pixels, isOpaque ? AlphaType.Opaque : AlphaType.Unpremul);
  try {
    return await codecs.encode(image, encoding);
  } finally {
    image.dispose();
  }
}
