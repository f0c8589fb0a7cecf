import { gzipSync, strToU8 } from 'fflate';
import type { Size } from '../../domain/plane';
import { bigEndian32, joinBytes, signatureAt, viewOf } from './binary';
import type { PhotoHeader } from './photo-header';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bytes of length, name and checksum around a chunk's body. */
const CHUNK_WRAPPING = 12;
const COLOR_CHUNKS = ['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP'];
const PERCEPTUAL_INTENT = 0;
const BITS_PER_CHANNEL = 8;
const colorTypes = { rgb: 2, rgba: 6 };

interface Chunk {
  readonly name: string;
  readonly bytes: Uint8Array;
}

function* chunksOf(bytes: Uint8Array): Generator<Chunk> {
  let start = SIGNATURE.length;
  while (start + CHUNK_WRAPPING <= bytes.length) {
    const end = start + CHUNK_WRAPPING + viewOf(bytes).getUint32(start);
    const name = signatureAt(bytes, start + 4, 4);
    if (!/^[a-z]{4}$/i.test(name)) return;
    yield { name, bytes: bytes.subarray(start, end) };
    start = end;
  }
}

export function readPngHeader(bytes: Uint8Array): PhotoHeader | null {
  if (SIGNATURE.some((byte, index) => bytes[index] !== byte)) return null;
  const view = viewOf(bytes);
  return {
    format: 'PNG',
    size: { width: view.getUint32(16), height: view.getUint32(20) },
    isWhole: [...chunksOf(bytes)].some(({ name }) => name === 'IEND'),
  };
}

/** PNG's CRC-32 is the one in a gzip trailer, with its bytes the other way round. */
const checksumOf = (bytes: Uint8Array): Uint8Array =>
  gzipSync(bytes, { level: 0 }).slice(-8, -4).reverse();

function pngChunk(name: string, body: ArrayLike<number> = []): Uint8Array {
  const named = joinBytes(strToU8(name), body);
  return joinBytes(bigEndian32(body.length), named, checksumOf(named));
}

const srgbChunk = pngChunk('sRGB', [PERCEPTUAL_INTENT]);

/** Drops what the encoder said about color, which differs from host to host. */
export function tagPng(bytes: Uint8Array, exif: Uint8Array): Uint8Array {
  const [header, ...rest] = [...chunksOf(bytes)];
  const firstPixels = rest.findIndex(({ name }) => name === 'IDAT');
  const kept = rest.slice(0, firstPixels).filter(({ name }) => !COLOR_CHUNKS.includes(name));
  return joinBytes(
    SIGNATURE,
    header.bytes,
    srgbChunk,
    pngChunk('eXIf', exif),
    ...kept.map((chunk) => chunk.bytes),
    bytes.subarray(rest[firstPixels].bytes.byteOffset - bytes.byteOffset),
  );
}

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
