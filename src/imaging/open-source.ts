import { imageFromPixels } from '../engine/raster';
import { allOf } from '../engine/regions';
import type { Source } from '../engine/scene';
import { inspectPhoto } from '../formats/photo/inspect-photo';
import { convertPhoto } from './convert';
import { decodePhoto } from './decode';
import type { ImagingHost, ImagingServices } from './host';
import { shrinkToPreview } from './prepare-photo';

export interface OpenSource extends Source {
  readonly dispose: () => void;
}

/** A source that decodes no original. Without `original`, the preview is the whole photo. */
export async function openPreview(
  services: ImagingServices,
  bytes: Uint8Array,
  original?: Pick<Source, 'size' | 'hasAlpha'>,
): Promise<OpenSource> {
  inspectPhoto(bytes, services.limits);
  const copy = await decodePhoto(services, bytes);
  try {
    const preview = copy.readRegion(allOf(copy.size));
    const { size, hasAlpha } = original ?? { size: copy.size, hasAlpha: copy.hasAlphaChannel };
    return { size, hasAlpha, preview, dispose: () => preview.dispose() };
  } finally {
    copy.dispose();
  }
}

/** Lends a photo that is not stored, at full resolution. */
export async function withOpenPhoto<Result>(
  host: ImagingHost,
  bytes: Uint8Array,
  job: (source: Source) => Promise<Result> | Result,
): Promise<Result> {
  const { services } = host;
  const photo = await decodePhoto(services, (await convertPhoto(services, bytes)) ?? bytes);
  try {
    const { pixels, hasAlpha } = await shrinkToPreview(host, photo, {});
    const preview = imageFromPixels(services.skia, pixels);
    try {
      return await job({ size: photo.size, hasAlpha, preview, readRegion: photo.readRegion });
    } finally {
      preview.dispose();
    }
  } finally {
    photo.dispose();
  }
}
