import type { ImageInfo, SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '../domain/plane';
import { imageOf } from '../engine/raster';
import type { Original } from '../engine/scene';
import { AlphaType, type SkiaApi } from '../engine/skia';
import { readOrientation, UPRIGHT } from '../formats/exif/read-metadata';
import { unreadablePhoto } from '../formats/photo/inspect-photo';
import { withJpegExifHidden } from '../formats/photo/jpeg';
import { emptySrgbPng, withoutOlderSrgbTags } from '../formats/photo/png';
import { withWebpExifHidden } from '../formats/photo/webp';
import type { ImagingServices } from './host';
import { uprightPhoto } from './upright';

export interface DecodedPhoto extends Original {
  /** Before the turn. A smaller copy is quicker made from this and turned afterwards. */
  readonly stored: Original;
  /** As EXIF numbers them. */
  readonly orientation: number;
  /** A screenshot has the channel too, with every pixel opaque. */
  readonly hasAlphaChannel: boolean;
  readonly dispose: () => void;
}

/**
 * On a phone, `readPixels` converts colors only into an info that carries a color space, and only
 * a decoded image gives one. Pass the result on as it is: a copy loses the color space.
 */
function srgbInfo(skia: SkiaApi, size: Size, hasAlpha: boolean): ImageInfo {
  const data = skia.Data.fromBytes(emptySrgbPng(size, hasAlpha));
  const tagged = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!tagged) throw unreadablePhoto();
  const info = tagged.getImageInfo();
  tagged.dispose();
  return info;
}

/** Skia must not turn a photo: it turns only some formats, and takes a second copy to do it. */
const withTurnHidden = (bytes: Uint8Array, orientation: number): Uint8Array =>
  orientation === UPRIGHT ? bytes : withJpegExifHidden(withWebpExifHidden(bytes));

/**
 * The one place where a photo's bytes become upright sRGB pixels, which define source coordinates.
 * Colors are converted a region at a time, so that memory never holds a second copy of the photo.
 */
export async function decodePhoto(
  { skia, codecs }: ImagingServices,
  bytes: Uint8Array,
): Promise<DecodedPhoto> {
  const orientation = readOrientation(bytes);
  const image = await codecs.decode(withTurnHidden(withoutOlderSrgbTags(bytes), orientation));
  if (!image) throw unreadablePhoto();
  const alphaType: AlphaType = image.getImageInfo().alphaType;
  const hasAlphaChannel = alphaType !== AlphaType.Opaque;
  const infos = new Map<string, ImageInfo>();
  const readRegion = (region: Rect): SkImage => {
    const shape = `${region.width}×${region.height}`;
    const info = infos.get(shape) ?? srgbInfo(skia, region, hasAlphaChannel);
    infos.set(shape, info);
    const pixels = image.readPixels(region.x, region.y, info);
    if (!(pixels instanceof Uint8Array)) throw unreadablePhoto();
    return imageOf(skia, info, pixels);
  };
  const size = { width: image.width(), height: image.height() };
  const stored = { size, readRegion };
  const upright = uprightPhoto(skia, stored, orientation);
  return { ...upright, stored, orientation, hasAlphaChannel, dispose: () => image.dispose() };
}
