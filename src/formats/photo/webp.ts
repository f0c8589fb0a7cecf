import type { Size } from '../../domain/plane';
import { hasSignature, signatureAt, viewOf } from '../binary';
import type { PhotoHeader } from './photo-header';

const RIFF_HEADER_BYTES = 8;
const KIND_AT = 12;
/** An extended file says here which other chunks it holds. */
const FLAGS_AT = 20;
const HAS_EXIF = 0b1000;
const LOW_14_BITS = 0x3fff;

/** A lossy, a lossless and an extended file each keep their size in a different place. */
function sizeOf(bytes: Uint8Array): Size {
  const wordAt = (offset: number): number => viewOf(bytes).getUint32(offset, true);
  switch (signatureAt(bytes, KIND_AT, 4)) {
    case 'VP8 ':
      return { width: wordAt(26) & LOW_14_BITS, height: (wordAt(26) >>> 16) & LOW_14_BITS };
    case 'VP8L':
      return {
        width: (wordAt(21) & LOW_14_BITS) + 1,
        height: ((wordAt(21) >>> 14) & LOW_14_BITS) + 1,
      };
    default:
      return { width: (wordAt(23) >>> 8) + 1, height: (wordAt(26) >>> 8) + 1 };
  }
}

const isWebp = (bytes: Uint8Array): boolean =>
  hasSignature(bytes, 'RIFF') && hasSignature(bytes, 'WEBP', RIFF_HEADER_BYTES);

export function readWebpHeader(bytes: Uint8Array): PhotoHeader | null {
  if (!isWebp(bytes)) return null;
  const length = RIFF_HEADER_BYTES + viewOf(bytes).getUint32(4, true);
  return { format: 'WebP', size: sizeOf(bytes), isWhole: bytes.length >= length };
}

/** A copy in which a decoder finds no EXIF. Any other file comes back as it is. */
export function withWebpExifHidden(bytes: Uint8Array): Uint8Array {
  if (!isWebp(bytes) || !hasSignature(bytes, 'VP8X', KIND_AT)) return bytes;
  const copy = new Uint8Array(bytes);
  copy[FLAGS_AT] &= ~HAS_EXIF;
  return copy;
}
