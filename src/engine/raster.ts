import type { ImageInfo, SkImage } from '@shopify/react-native-skia';
import type { Pixels } from '../domain/pixels';
import type { Point, Size } from '../domain/plane';
import { AlphaType, ColorType, type SkiaApi } from './skia';

export const CHANNELS = 4;

export function imageOf(skia: SkiaApi, info: ImageInfo, bytes: Uint8Array): SkImage {
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImage(info, data, bytes.length / info.height);
  data.dispose();
  if (!image) throw new Error(`No memory for an image of ${info.width} × ${info.height} pixels`);
  return image;
}

export const imageFromPixels = (
  skia: SkiaApi,
  { width, height, data }: Pixels,
  alphaType: AlphaType = AlphaType.Unpremul,
): SkImage => imageOf(skia, { width, height, alphaType, colorType: ColorType.RGBA_8888 }, data);

/** Marked as premultiplied, so that Skia hands a shader the numbers as they are. */
export const imageFromHalfFloats = (skia: SkiaApi, size: Size, bytes: Uint8Array): SkImage =>
  imageOf(skia, { ...size, alphaType: AlphaType.Premul, colorType: ColorType.RGBA_F16 }, bytes);

export function pixelsOfImage(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const info = { ...size, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const data = image.readPixels(0, 0, info);
  if (!(data instanceof Uint8Array)) throw new Error('No memory to read an image');
  return { ...size, data };
}

export const blankPixels = ({ width, height }: Size): Pixels => ({
  width,
  height,
  data: new Uint8Array(width * height * CHANNELS),
});

export function pastePixels(target: Pixels, tile: Pixels, at: Point): void {
  const rowBytes = tile.width * CHANNELS;
  for (let row = 0; row < tile.height; row++) {
    const bytes = tile.data.subarray(row * rowBytes, (row + 1) * rowBytes);
    target.data.set(bytes, ((at.y + row) * target.width + at.x) * CHANNELS);
  }
}
