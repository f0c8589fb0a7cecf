import type { Pixels } from '../domain/pixels';
import { longEdge, shrinkTo, type Size } from '../domain/plane';
import type { Work } from '../domain/work';
import type { Encoding } from '../ports/codecs';
import { convertPhoto } from './convert';
import { decodePhoto, type DecodedPhoto } from './decode';
import { encodePixels } from './encode';
import type { ImagingHost } from './host';
import { renderInForeground } from './in-foreground';
import { hasTransparency } from './transparency';

const OPAQUE_PREVIEW: Encoding = { format: 'jpeg', quality: 95 };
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

export async function shrinkToPreview(
  host: ImagingHost,
  photo: DecodedPhoto,
  work: Work,
): Promise<{ pixels: Pixels; hasAlpha: boolean }> {
  const size = shrinkTo(photo.size, host.services.limits.previewEdge);
  const pixels = await renderInForeground(host, work, (attempt) =>
    host.renderer.shrink(photo, size, attempt),
  );
  return { pixels, hasAlpha: photo.hasAlphaChannel && hasTransparency(pixels) };
}

/** Makes all that is stored beside a picked photo's own bytes, or refuses the photo. */
export async function preparePhoto(
  host: ImagingHost,
  bytes: Uint8Array,
  work: Work = {},
): Promise<PreparedPhoto> {
  const { services } = host;
  const converted = await convertPhoto(services, bytes);
  const photo = await decodePhoto(services, converted ?? bytes);
  try {
    const itsOwnPreview = { size: photo.size, preview: converted ?? bytes, converted };
    const isSmall = longEdge(photo.size) <= services.limits.previewEdge;
    if (isSmall && !photo.hasAlphaChannel) return { ...itsOwnPreview, hasAlpha: false };
    const { pixels, hasAlpha } = await shrinkToPreview(host, photo, work);
    if (isSmall) return { ...itsOwnPreview, hasAlpha };
    const encoding = hasAlpha ? TRANSPARENT_PREVIEW : OPAQUE_PREVIEW;
    return { ...itsOwnPreview, hasAlpha, preview: await encodePixels(services, pixels, encoding) };
  } finally {
    photo.dispose();
  }
}
