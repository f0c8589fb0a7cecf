import type { SkImage } from '@shopify/react-native-skia';
import { MEGABYTE } from '../../src/domain/units';
import { ImageFormat, type SkiaApi } from '../../src/engine/skia';
import type { Codecs } from '../../src/ports/codecs';
import { heicToJpeg } from './heic';

/** In sizes of the file: enough that the gap fits in no older hole of the heap. */
const GAP = 8;
/** The gap adds to an export's peak. This much is still more than the hole of a 12 MP photo. */
const WIDEST_GAP = 50 * MEGABYTE;

/**
 * WebAssembly never gives memory back, and an export's image is a few bytes larger than its
 * original. With a gap left beside the original, it takes that one's place and the heap stays put.
 */
function decode(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  const gap = globalThis.CanvasKit.Malloc(Uint8Array, Math.min(GAP * bytes.length, WIDEST_GAP));
  try {
    return skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  } finally {
    globalThis.CanvasKit.Free(gap);
  }
}

/** Skia's own codecs, as on a phone. There is no RAW decoder here. */
export const browserCodecs = (skia: SkiaApi): Codecs => ({
  convert: async (bytes, extension) => (extension === 'heic' ? await heicToJpeg(bytes) : null),
  decode: (bytes) => Promise.resolve(decode(skia, bytes)),
  encode: (image, encoding) =>
    Promise.resolve(
      encoding.format === 'jpeg'
        ? image.encodeToBytes(ImageFormat.JPEG, encoding.quality)
        : image.encodeToBytes(ImageFormat.PNG),
    ),
});
