import { hasSignature, viewOf } from '../binary';
import type { PhotoHeader } from './photo-header';

const TRAILER = '\0;';

export function readGifHeader(bytes: Uint8Array): PhotoHeader | null {
  if (!hasSignature(bytes, 'GIF8')) return null;
  const view = viewOf(bytes);
  return {
    format: 'GIF',
    size: { width: view.getUint16(6, true), height: view.getUint16(8, true) },
    isWhole: hasSignature(bytes, TRAILER, bytes.length - TRAILER.length),
  };
}
