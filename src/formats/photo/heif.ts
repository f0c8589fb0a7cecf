import { hasSignature, signatureAt, viewOf } from '../binary';
import { largestOf, type PhotoHeader } from './photo-header';

const BOX_HEADER_BYTES = 8;
/** A box's length field holds these in place of a length. */
const RUNS_TO_THE_END = 0;
const HAS_64_BIT_LENGTH = 1;
/** `meta` and `ispe` open with a version and flags. */
const VERSION_BYTES = 4;

const brands = [
  { pattern: /^(hei[cxms]|hev[cx]|m[is]f1)$/, format: 'HEIC' },
  { pattern: /^avi[fs]$/, format: 'AVIF' },
];

interface Box {
  readonly name: string;
  readonly body: Uint8Array;
  readonly isWhole: boolean;
}

function lengthAt(bytes: Uint8Array, start: number): number {
  const length = viewOf(bytes).getUint32(start);
  if (length === RUNS_TO_THE_END) return bytes.length - start;
  // No photo reaches 4 GB, so the low half of a 64-bit length is all of it.
  return length === HAS_64_BIT_LENGTH ? viewOf(bytes).getUint32(start + 12) : length;
}

function boxesIn(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  for (let start = 0; start + BOX_HEADER_BYTES <= bytes.length;) {
    const end = start + Math.max(BOX_HEADER_BYTES, lengthAt(bytes, start));
    boxes.push({
      name: signatureAt(bytes, start + 4, 4),
      body: bytes.subarray(start + BOX_HEADER_BYTES, end),
      isWhole: end <= bytes.length,
    });
    start = end;
  }
  return boxes;
}

const bodiesOf = (name: string, bytes: Uint8Array): Uint8Array[] =>
  boxesIn(bytes)
    .filter((box) => box.name === name)
    .map((box) => box.body);

/** The properties of one kind, such as `ispe` (a size), of all the pictures in the file. */
export const heifProperties = (bytes: Uint8Array, name: string): Uint8Array[] =>
  bodiesOf('meta', bytes)
    .flatMap((meta) => bodiesOf('iprp', meta.subarray(VERSION_BYTES)))
    .flatMap((properties) => bodiesOf('ipco', properties))
    .flatMap((container) => bodiesOf(name, container));

export function readHeifHeader(bytes: Uint8Array): PhotoHeader | null {
  const brand = brands.find(({ pattern }) => pattern.test(signatureAt(bytes, 8, 4)));
  if (!brand || !hasSignature(bytes, 'ftyp', 4)) return null;
  const sizes = heifProperties(bytes, 'ispe')
    .map((body) => viewOf(body.subarray(VERSION_BYTES)))
    .map((view) => ({ width: view.getUint32(0), height: view.getUint32(4) }));
  const pixelBoxes = boxesIn(bytes).filter((box) => box.name === 'mdat');
  return {
    format: brand.format,
    size: largestOf(sizes),
    isWhole: pixelBoxes.length > 0 && pixelBoxes.every((box) => box.isWhole),
  };
}
