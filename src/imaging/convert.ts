import { areaOf } from '../domain/plane';
import { inspectPhoto, unsupportedFormat } from '../formats/photo/inspect-photo';
import type { ImagingServices } from './host';

const SKIA_FORMATS = ['JPEG', 'PNG', 'WebP', 'GIF'];
/** A developed RAW loses the sensor's margins, or an in-camera crop. A preview is far smaller. */
const LEAST_SHARE_OF_FULL_SIZE = 0.6;

/** A HEIC or RAW photo in a form that Skia reads; null for a photo that it reads as it is. */
export async function convertPhoto(
  { codecs, limits }: ImagingServices,
  bytes: Uint8Array,
): Promise<Uint8Array | null> {
  const { format, size } = inspectPhoto(bytes, limits);
  if (SKIA_FORMATS.includes(format)) return null;
  const converted = await codecs.convert(bytes, format.toLowerCase());
  const convertedArea = converted ? areaOf(inspectPhoto(converted, limits).size) : 0;
  if (convertedArea < LEAST_SHARE_OF_FULL_SIZE * areaOf(size)) throw unsupportedFormat(format);
  return converted;
}
