import type { Limits } from '../../domain/limits';
import { areaOf, type Size } from '../../domain/plane';
import { Refusal } from '../../domain/refusal';
import { hasSignature } from '../binary';
import { readGifHeader } from './gif';
import { readHeifHeader } from './heif';
import { readJpegHeader } from './jpeg';
import type { HeaderReader, PhotoHeader } from './photo-header';
import { readPngHeader } from './png';
import { readTiffHeader } from './tiff';
import { readWebpHeader } from './webp';

const MEGAPIXEL = 1_000_000;

const headerReaders: readonly HeaderReader[] = [
  readJpegHeader,
  readPngHeader,
  readWebpHeader,
  readGifHeader,
  readHeifHeader,
  readTiffHeader,
];

/** We read no size from these, so nothing would tell their full picture from their preview. */
const refusedRawFormats = [
  { format: 'Canon CR3', signature: 'ftypcrx ', offset: 4 },
  { format: 'Canon CRW', signature: 'HEAPCCDR', offset: 6 },
  { format: 'Fujifilm RAF', signature: 'FUJIFILMCCD-RAW', offset: 0 },
  { format: 'Olympus ORF', signature: 'IIR', offset: 0 },
  { format: 'Panasonic RW2', signature: 'IIU\0', offset: 0 },
  { format: 'Sigma X3F', signature: 'FOVb', offset: 0 },
];

export interface PhotoFacts {
  readonly format: string;
  /** As stored, before any turn. */
  readonly size: Size;
}

export const unsupportedFormat = (format: string): Refusal =>
  new Refusal(
    `${format} photos can’t be opened here`,
    'Save a JPEG copy in another app, then pick that.',
  );

export const unreadablePhoto = (): Refusal =>
  new Refusal(
    'This photo could not be read',
    'It may be damaged, or too large for the memory that is free. Close other apps and try again.',
  );

const damagedPhoto = (detail: string): Refusal => new Refusal('This photo is damaged', detail);

const cutShort = (): Refusal =>
  damagedPhoto('The file is cut short. Download or copy it again, then pick it once more.');

function readHeader(bytes: Uint8Array): PhotoHeader {
  try {
    for (const read of headerReaders) {
      const header = read(bytes);
      if (header) return header;
    }
  } catch (error) {
    throw error instanceof RangeError ? cutShort() : error;
  }
  const raw = refusedRawFormats.find((row) => hasSignature(bytes, row.signature, row.offset));
  if (raw) throw unsupportedFormat(raw.format);
  throw new Refusal('This file is not a photo', 'Pick a JPEG, PNG, WebP or HEIC image.');
}

/** Judges a photo by its bytes, never its name, and decodes none of its pixels. */
export function inspectPhoto(bytes: Uint8Array, limits: Limits): PhotoFacts {
  const { format, size, isWhole } = readHeader(bytes);
  if (size && areaOf(size) > limits.photoPixels) {
    throw new Refusal(
      'This photo is too large',
      `It has ${Math.ceil(areaOf(size) / MEGAPIXEL)} megapixels, ` +
        `and the limit is ${limits.photoPixels / MEGAPIXEL}.`,
    );
  }
  if (!isWhole) throw cutShort();
  if (!size || areaOf(size) === 0) throw damagedPhoto(`The ${format} file holds no picture.`);
  return { format, size };
}
