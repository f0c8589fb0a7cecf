import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { Codecs } from '../ports/codecs';
import { convertPhoto } from './convert-photo';

/** A thread of its own. It takes only images in memory: GPU textures belong to one thread. */
const codecThread = createWorkletRuntime({ name: 'codecs' });

/** Until this call a native image is only its encoded bytes, decoded anew at each use. */
function rasterize(image: SkImage): SkImage | null {
  'worklet';
  return image.makeNonTextureImage();
}

function compress(image: SkImage, format: ImageFormat, quality?: number): Uint8Array | null {
  'worklet';
  return image.encodeToBytes(format, quality);
}

export const codecs: Codecs = {
  convert: convertPhoto,

  async decode(bytes) {
    // Native `fromBytes` reads the whole buffer under a view.
    const data = Skia.Data.fromBytes(
      bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice(),
    );
    const encoded = Skia.Image.MakeImageFromEncoded(data);
    try {
      return encoded && (await runOnRuntimeAsync(codecThread, rasterize, encoded));
    } finally {
      encoded?.dispose();
      data.dispose();
    }
  },

  async encode(image, encoding) {
    const bytes = await (encoding.format === 'jpeg'
      ? runOnRuntimeAsync(codecThread, compress, image, ImageFormat.JPEG, encoding.quality)
      : runOnRuntimeAsync(codecThread, compress, image, ImageFormat.PNG));
    if (!bytes) throw new Error(`The ${encoding.format.toUpperCase()} encoder failed`);
    return bytes;
  },
};
