import type { SkImage } from '@shopify/react-native-skia';
import { reducedImage, reductionTo } from '../engine/reduce';
import { allOf } from '../engine/regions';
import type { Source } from '../engine/scene';
import { inspectPhoto } from '../formats/photo/inspect-photo';
import { convertPhoto } from './convert';
import { decodePhoto, type DecodedPhoto } from './decode';
import type { ImagingHost, ImagingServices } from './host';
import { findTransparency } from './transparency';
import { uprightImage } from './upright';

export interface OpenSource extends Source {
  readonly dispose: () => void;
}

type OriginalTraits = Pick<Source, 'size' | 'hasAlpha'>;

/** Takes over the image. */
export const sourceOf = (preview: SkImage, { size, hasAlpha }: OriginalTraits): OpenSource => ({
  size,
  hasAlpha,
  preview,
  dispose: () => preview.dispose(),
});

/** A source that decodes no original. Without `original`, the preview is the whole photo. */
export async function openPreview(
  services: ImagingServices,
  bytes: Uint8Array,
  original?: OriginalTraits,
): Promise<OpenSource> {
  inspectPhoto(bytes, services.limits);
  const copy = await decodePhoto(services, bytes);
  try {
    const preview = copy.readRegion(allOf(copy.size));
    return sourceOf(preview, original ?? { size: copy.size, hasAlpha: copy.hasAlphaChannel });
  } finally {
    copy.dispose();
  }
}

function previewOf({ skia, limits }: ImagingServices, photo: DecodedPhoto): SkImage {
  const reduced = reducedImage(skia, photo.stored, reductionTo(photo.size, limits.previewEdge));
  return uprightImage(skia, reduced, photo.orientation);
}

/** Lends a photo that is not stored, at full resolution. */
export async function withOpenPhoto<Result>(
  { services }: Pick<ImagingHost, 'services'>,
  bytes: Uint8Array,
  job: (source: Source) => Promise<Result> | Result,
): Promise<Result> {
  const photo = await decodePhoto(services, (await convertPhoto(services, bytes)) ?? bytes);
  let preview: SkImage | undefined;
  try {
    return await job({
      size: photo.size,
      hasAlpha: await findTransparency(photo, services.limits, {}),
      readRegion: photo.readRegion,
      // Many looks never read it.
      get preview(): SkImage {
        return (preview ??= previewOf(services, photo));
      },
    });
  } finally {
    preview?.dispose();
    photo.dispose();
  }
}
