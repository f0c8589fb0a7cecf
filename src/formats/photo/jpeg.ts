import { strToU8 } from 'fflate';
import type { Size } from '../../domain/plane';
import { bigEndian16, hasSignature, joinBytes, viewOf } from '../binary';
import type { PhotoHeader } from './photo-header';
import { srgbProfile } from './srgb-profile';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const JFIF = 0xe0;
const EXIF = 0xe1;
const PROFILE = 0xe2;
const COMMENT = 0xfe;
const FRAME_HEADERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb];

interface Segment {
  readonly marker: number;
  readonly start: number;
}

/** Stuffing, padding and restart markers: they stand in the coded pixels and have no length. */
const isFiller = (marker: number): boolean =>
  marker === 0 || marker === MARKER_PREFIX || (marker >= 0xd0 && marker <= START_OF_IMAGE);

/** Stops with the first picture, so a gain map or a motion photo's video is never read. */
function* segmentsOf(bytes: Uint8Array): Generator<Segment> {
  let start = 0;
  while (start !== -1 && start + 1 < bytes.length) {
    const marker = bytes[start + 1];
    if (!isFiller(marker)) yield { marker, start };
    if (marker === END_OF_IMAGE) return;
    const length = isFiller(marker) ? 1 : 2 + viewOf(bytes).getUint16(start + 2);
    start = bytes.indexOf(MARKER_PREFIX, start + length);
  }
}

const isJpeg = (bytes: Uint8Array): boolean => hasSignature(bytes, '\xff\xd8\xff');

export function readJpegHeader(bytes: Uint8Array): PhotoHeader | null {
  if (!isJpeg(bytes)) return null;
  const view = viewOf(bytes);
  const segments = [...segmentsOf(bytes)];
  const frame = segments.find(({ marker }) => FRAME_HEADERS.includes(marker));
  const size: Size | null = frame
    ? { width: view.getUint16(frame.start + 7), height: view.getUint16(frame.start + 5) }
    : null;
  return { format: 'JPEG', size, isWhole: segments.some(({ marker }) => marker === END_OF_IMAGE) };
}

/** A copy in which a decoder finds no EXIF. Any other file comes back as it is. */
export function withJpegExifHidden(bytes: Uint8Array): Uint8Array {
  if (!isJpeg(bytes)) return bytes;
  const copy = new Uint8Array(bytes);
  for (const { marker, start } of segmentsOf(bytes)) {
    if (marker === START_OF_SCAN) break;
    if (marker === EXIF) copy[start + 1] = COMMENT;
  }
  return copy;
}

const segment = (marker: number, label: string, body: Uint8Array): Uint8Array =>
  joinBytes(
    [MARKER_PREFIX, marker],
    bigEndian16(2 + label.length + body.length),
    strToU8(label),
    body,
  );

/** Drops the encoder's own headers, which differ from host to host. */
function withHeaders(bytes: Uint8Array, ...headers: readonly Uint8Array[]): Uint8Array {
  for (const { marker, start } of segmentsOf(bytes)) {
    if ([JFIF, EXIF, PROFILE].includes(marker)) continue;
    return joinBytes([MARKER_PREFIX, START_OF_IMAGE], ...headers, bytes.subarray(start));
  }
  throw new Error('The encoder gave an empty file');
}

const profileSegment = (profile: Uint8Array): Uint8Array =>
  segment(PROFILE, 'ICC_PROFILE\0\x01\x01', profile);

export const withProfile = (bytes: Uint8Array, profile: Uint8Array): Uint8Array =>
  withHeaders(bytes, profileSegment(profile));

export const tagJpeg = (bytes: Uint8Array, exif: Uint8Array): Uint8Array =>
  withHeaders(bytes, segment(EXIF, 'Exif\0\0', exif), profileSegment(srgbProfile));
