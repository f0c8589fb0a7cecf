import type { Size } from '../domain/plane';
import type { Work } from '../domain/work';
import { imageFromPixels } from '../engine/raster';
import { reducedPixels, reductionTo } from '../engine/reduce';
import { AlphaType } from '../engine/skia';
import type { Encoding } from '../ports/codecs';
import { convertPhoto } from './convert';
import { decodePhoto, type DecodedPhoto } from './decode';
import type { ImagingHost, ImagingServices } from './host';
import { findTransparency } from './transparency';
import { uprightImage } from './upright';

const OPAQUE_PREVIEW: Encoding = { format: 'jpeg', quality: 100 };
const TRANSPARENT_PREVIEW: Encoding = { format: 'png' };

export interface PreparedPhoto {
  /** Upright, in pixels. */
  readonly size: Size;
  readonly hasAlpha: boolean;
  /** The file that the editor opens in place of the original. */
  readonly preview: Uint8Array;
  /** A HEIC or RAW photo in a form that Skia reads, worth caching. */
  readonly converted: Uint8Array | null;
}

async function smallerCopy(
  { skia, codecs }: ImagingServices,
  { stored, orientation, hasAlpha }: DecodedPhoto & { readonly hasAlpha: boolean },
  reduction: number,
  work: Work,
): Promise<Uint8Array> {
  const pixels = await reducedPixels(skia, stored, reduction, work);
  const reduced = imageFromPixels(skia, pixels, hasAlpha ? AlphaType.Unpremul : AlphaType.Opaque);
  const image = uprightImage(skia, reduced, orientation);
  const encoding = hasAlpha ? TRANSPARENT_PREVIEW : OPAQUE_PREVIEW;
  return codecs.encode(image, encoding).finally(() => image.dispose());
}

/** Makes all that is stored beside a picked photo's own bytes, or refuses the photo. */
export async function preparePhoto(
  { services }: ImagingHost,
  bytes: Uint8Array,
  work: Work = {},
): Promise<PreparedPhoto> {
  const converted = await convertPhoto(services, bytes);
  const photo = await decodePhoto(services, converted ?? bytes);
  try {
    const hasAlpha = await findTransparency(photo, services.limits, { signal: work.signal });
    const reduction = reductionTo(photo.size, services.limits.previewEdge);
    const preview =
      reduction === 1
        ? (converted ?? bytes)
        : await smallerCopy(services, { ...photo, hasAlpha }, reduction, work);
    return { size: photo.size, hasAlpha, preview, converted };
  } finally {
    photo.dispose();
  }
}
