import { base64 } from '@scure/base';
import type { Pixels } from '../domain/pixels';
import type { Encoding } from '../ports/codecs';
import { encodePixels } from './encode';
import type { ImagingServices } from './host';

/** An address that an `<Image>` can show, for a small picture that needs no file. */
export async function dataUriOf(
  services: ImagingServices,
  pixels: Pixels,
  encoding: Encoding,
): Promise<string> {
  const bytes = await encodePixels(services, pixels, encoding);
  return `data:image/${encoding.format};base64,${base64.encode(bytes)}`;
}
