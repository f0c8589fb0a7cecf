import type { SkImage } from '@shopify/react-native-skia';
import type { Work } from '../domain/work';
import { imageFromPixels } from '../engine/raster';
import { reducedPixels, reductionTo } from '../engine/reduce';
import { allOf } from '../engine/regions';
import { AlphaType, type SkiaApi } from '../engine/skia';
import type { Encoding } from '../ports/codecs';
import { convertPhoto } from './convert';
import { decodePhoto, type DecodedPhoto } from './decode';
import type { ImagingHost } from './host';
import { sourceOf, type OpenSource } from './open-source';
import { findTransparency } from './transparency';
import { uprightImage } from './upright';

const OPAQUE_PREVIEW: Encoding = { format: 'jpeg', quality: 100 };
const TRANSPARENT_PREVIEW: Encoding = { format: 'png' };

export interface PreparedPhoto {
  /** Ready to draw. The caller disposes of it. */
  readonly source: OpenSource;
  /** The file that gives `source` again without the original. Keep `source` until it settles. */
  readonly encodePreview: () => Promise<Uint8Array>;
  /** A HEIC or RAW photo in a form that Skia reads, worth caching. */
  readonly converted: Uint8Array | null;
}

async function smallerCopy(
  skia: SkiaApi,
  { stored, orientation, hasAlpha }: DecodedPhoto & { readonly hasAlpha: boolean },
  reduction: number,
  work: Work,
): Promise<SkImage> {
  const pixels = await reducedPixels(skia, stored, reduction, work);
  const reduced = imageFromPixels(skia, pixels, hasAlpha ? AlphaType.Unpremul : AlphaType.Opaque);
  return uprightImage(skia, reduced, orientation);
}

/** Decodes a picked photo, once, for all that is shown and stored of it. Or refuses the photo. */
export async function preparePhoto(
  { services }: Pick<ImagingHost, 'services'>,
  bytes: Uint8Array,
  work: Work = {},
): Promise<PreparedPhoto> {
  const { skia, codecs, limits } = services;
  const converted = await convertPhoto(services, bytes);
  const photo = await decodePhoto(services, converted ?? bytes);
  try {
    const { size } = photo;
    const hasAlpha = await findTransparency(photo, limits, { signal: work.signal });
    const reduction = reductionTo(size, limits.previewEdge);
    const isOwnPreview = reduction === 1;
    const preview = isOwnPreview
      ? photo.readRegion(allOf(size))
      : await smallerCopy(skia, { ...photo, hasAlpha }, reduction, work);
    const encodePreview = async (): Promise<Uint8Array> =>
      isOwnPreview
        ? (converted ?? bytes)
        : codecs.encode(preview, hasAlpha ? TRANSPARENT_PREVIEW : OPAQUE_PREVIEW);
    return { source: sourceOf(preview, { size, hasAlpha }), encodePreview, converted };
  } finally {
    photo.dispose();
  }
}
