import { ImageFormat, type SkiaApi } from '../../src/engine/skia';
import type { Codecs } from '../../src/ports/codecs';
import { heicToJpeg } from './heic';

/** Skia's own codecs, as on a phone. There is no RAW decoder here. */
export const browserCodecs = (skia: SkiaApi): Codecs => ({
  convert: async (bytes, extension) => (extension === 'heic' ? await heicToJpeg(bytes) : null),
  decode: (bytes) => Promise.resolve(skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes))),
  encode: (image, encoding) =>
    Promise.resolve(
      encoding.format === 'jpeg'
        ? image.encodeToBytes(ImageFormat.JPEG, encoding.quality)
        : image.encodeToBytes(ImageFormat.PNG),
    ),
});
