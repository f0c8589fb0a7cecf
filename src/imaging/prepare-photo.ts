import type { Size } from '../domain/plane';
import type { Work } from '../domain/work';
import { reducedPixels, reductionTo } from '../engine/reduce';
import type { Encoding } from '../ports/codecs';
import { convertPhoto } from './convert';
import { decodePhoto } from './decode';
import { encodePixels } from './encode';
import type { ImagingHost } from './host';
import { isSeeThrough } from './transparency';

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

/** Makes all that is stored beside a picked photo's own bytes, or refuses the photo. */
export async function preparePhoto(
  { services }: Pick<ImagingHost, 'services'>,
  bytes: Uint8Array,
  work: Work = {},
): Promise<PreparedPhoto> {
  const converted = await convertPhoto(services, bytes);
  const photo = await decodePhoto(services, converted ?? bytes);
  try {
    const hasAlpha = await isSeeThrough(photo, services.limits, { signal: work.signal });
    const facts = { size: photo.size, hasAlpha, converted };
    const reduction = reductionTo(photo.size, services.limits.previewEdge);
    if (reduction === 1) return { ...facts, preview: converted ?? bytes };
    const pixels = await reducedPixels(services.skia, photo, reduction, work);
    const encoding = hasAlpha ? TRANSPARENT_PREVIEW : OPAQUE_PREVIEW;
    return { ...facts, preview: await encodePixels(services, pixels, encoding) };
  } finally {
    photo.dispose();
  }
}
