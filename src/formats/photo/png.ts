import { strToU8 } from 'fflate';
import type { Size } from '../../domain/plane';
import { bigEndian32, checksumOf, joinBytes, signatureAt, viewOf } from '../binary';
import type { PhotoHeader } from './photo-header';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bytes of length, name and checksum around a chunk's body. */
const CHUNK_WRAPPING = 12;
const COLOR_CHUNKS = ['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP'];
const PERCEPTUAL_INTENT = 0;
const BITS_PER_CHANNEL = 8;
/** sRGB's gamma, and its white and primaries, in hundred-thousandths. */
const olderSrgbTags: Readonly<Partial<Record<string, number[]>>> = {
  gAMA: [45_455],
  cHRM: [31_270, 32_900, 64_000, 33_000, 30_000, 60_000, 15_000, 6000],
};
const ROUNDING = 10;
const colorTypes = { rgb: 2, rgba: 6 };

interface Chunk {
  readonly name: string;
  readonly start: number;
  readonly bytes: Uint8Array;
}

function* chunksOf(bytes: Uint8Array): Generator<Chunk> {
  let start = SIGNATURE.length;
  while (start + CHUNK_WRAPPING <= bytes.length) {
    const end = start + CHUNK_WRAPPING + viewOf(bytes).getUint32(start);
    const name = signatureAt(bytes, start + 4, 4);
    if (!/^[a-z]{4}$/i.test(name)) return;
    yield { name, start, bytes: bytes.subarray(start, end) };
    start = end;
  }
}

const isPng = (bytes: Uint8Array): boolean => SIGNATURE.every((byte, at) => bytes[at] === byte);

export function readPngHeader(bytes: Uint8Array): PhotoHeader | null {
  if (!isPng(bytes)) return null;
  const view = viewOf(bytes);
  return {
    format: 'PNG',
    size: { width: view.getUint32(16), height: view.getUint32(20) },
    isWhole: [...chunksOf(bytes)].some(({ name }) => name === 'IEND'),
  };
}

function pngChunk(name: string, body: ArrayLike<number> = []): Uint8Array {
  const named = joinBytes(strToU8(name), body);
  return joinBytes(bigEndian32(body.length), named, bigEndian32(checksumOf(named)));
}

const srgbChunk = pngChunk('sRGB', [PERCEPTUAL_INTENT]);

/** Rewrites the chunks between the header and the pixels. The same bytes if nothing changes. */
function retagged(
  bytes: Uint8Array,
  isDropped: (chunk: Chunk) => boolean,
  ...added: Uint8Array[]
): Uint8Array {
  const [header, ...rest] = [...chunksOf(bytes)];
  const tags = rest.slice(
    0,
    rest.findIndex(({ name }) => name === 'IDAT'),
  );
  const kept = tags.filter((chunk) => !isDropped(chunk)).map((chunk) => chunk.bytes);
  if (kept.length === tags.length && added.length === 0) return bytes;
  const pixels = bytes.subarray(rest[tags.length].start);
  return joinBytes(SIGNATURE, header.bytes, ...added, ...kept, pixels);
}

/** Drops what the encoder said about color, which differs from host to host. */
export const tagPng = (bytes: Uint8Array, exif: Uint8Array): Uint8Array =>
  retagged(bytes, ({ name }) => COLOR_CHUNKS.includes(name), srgbChunk, pngChunk('eXIf', exif));

function standsForSrgb({ name, bytes }: Chunk): boolean {
  const numbers = olderSrgbTags[name];
  if (!numbers || bytes.length !== CHUNK_WRAPPING + 4 * numbers.length) return false;
  const view = viewOf(bytes);
  return numbers.every((number, at) => Math.abs(view.getUint32(8 + 4 * at) - number) <= ROUNDING);
}

/**
 * Many programs write "gamma 2.2" to mean sRGB. Skia takes them at their word, which darkens the
 * shadows by up to nine levels. Any other file comes back as it is.
 */
export const withoutOlderSrgbTags = (bytes: Uint8Array): Uint8Array =>
  isPng(bytes) ? retagged(bytes, standsForSrgb) : bytes;

/** A PNG that gives a size and the sRGB color space, and holds no pixels. */
export function emptySrgbPng({ width, height }: Size, hasAlpha: boolean): Uint8Array {
  const layout = [BITS_PER_CHANNEL, hasAlpha ? colorTypes.rgba : colorTypes.rgb, 0, 0, 0];
  return joinBytes(
    SIGNATURE,
    pngChunk('IHDR', [...bigEndian32(width), ...bigEndian32(height), ...layout]),
    srgbChunk,
    pngChunk('IDAT'),
    pngChunk('IEND'),
  );
}
