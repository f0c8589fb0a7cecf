import { strToU8 } from 'fflate';
import type { Size } from '../../domain/plane';
import { bigEndian16, bigEndian32, joinBytes } from '../binary';
import type { Metadata, TagType, TagValue } from './kept-tags';

const HEADER = joinBytes(strToU8('MM\0*'), bigEndian32(8));
const ENTRY_BYTES = 12;
/** A value of up to this many bytes stands in its entry; a longer one follows the directory. */
const INLINE_BYTES = 4;
const NO_NEXT_DIRECTORY = bigEndian32(0);

interface Layout {
  readonly code: number;
  readonly numbersPerValue: number;
  readonly bytesOf: (number: number) => number[];
}

const layouts: Readonly<Record<TagType, Layout>> = {
  byte: { code: 1, numbersPerValue: 1, bytesOf: (byte) => [byte] },
  text: { code: 2, numbersPerValue: 1, bytesOf: (byte) => [byte] },
  short: { code: 3, numbersPerValue: 1, bytesOf: bigEndian16 },
  long: { code: 4, numbersPerValue: 1, bytesOf: bigEndian32 },
  ratio: { code: 5, numbersPerValue: 2, bytesOf: bigEndian32 },
  opaque: { code: 7, numbersPerValue: 1, bytesOf: (byte) => [byte] },
  signedRatio: { code: 10, numbersPerValue: 2, bytesOf: bigEndian32 },
};

/** What every export says of itself, with the tags that EXIF 2.32 requires. */
const fixedTags: Readonly<Record<keyof Metadata, Record<string, TagValue>>> = {
  camera: {
    upright: { id: 0x0112, type: 'short', numbers: [1] },
    xResolution: { id: 0x011a, type: 'ratio', numbers: [72, 1] },
    yResolution: { id: 0x011b, type: 'ratio', numbers: [72, 1] },
    resolutionInInches: { id: 0x0128, type: 'short', numbers: [2] },
    centeredChroma: { id: 0x0213, type: 'short', numbers: [1] },
  },
  capture: {
    exifVersion: { id: 0x9000, type: 'opaque', numbers: [...strToU8('0232')] },
    componentsAreYCbCr: { id: 0x9101, type: 'opaque', numbers: [1, 2, 3, 0] },
    flashpixVersion: { id: 0xa000, type: 'opaque', numbers: [...strToU8('0100')] },
    srgb: { id: 0xa001, type: 'short', numbers: [1] },
  },
  location: {
    gpsVersion: { id: 0x0000, type: 'byte', numbers: [2, 3, 0, 0] },
  },
};

const longTags = { captureOffset: 0x8769, locationOffset: 0x8825, width: 0xa002, height: 0xa003 };

const long = (name: keyof typeof longTags, value: number): TagValue => ({
  id: longTags[name],
  type: 'long',
  numbers: [value],
});

/** `start` is where the directory will stand in the block, which its offsets count from. */
function writeDirectory(tags: readonly TagValue[], start: number): Uint8Array {
  const valuesStart = start + 2 + tags.length * ENTRY_BYTES + NO_NEXT_DIRECTORY.length;
  const longValues: number[] = [];
  const entries = [...tags]
    .sort((a, b) => a.id - b.id)
    .map(({ id, type, numbers }) => {
      const { code, numbersPerValue, bytesOf } = layouts[type];
      const bytes = numbers.flatMap((number) => bytesOf(number));
      const slot = new Uint8Array(INLINE_BYTES);
      slot.set(bytes.length > INLINE_BYTES ? bigEndian32(valuesStart + longValues.length) : bytes);
      if (bytes.length > INLINE_BYTES) longValues.push(...bytes);
      // Values start at even offsets.
      if (longValues.length % 2 === 1) longValues.push(0);
      const count = numbers.length / numbersPerValue;
      return joinBytes(bigEndian16(id), bigEndian16(code), bigEndian32(count), slot);
    });
  return joinBytes(bigEndian16(tags.length), ...entries, NO_NEXT_DIRECTORY, longValues);
}

/** The EXIF block of an upright sRGB picture of this size. */
export function writeExif(metadata: Metadata, size: Size): Uint8Array {
  const write = (name: keyof Metadata, start: number, ...more: TagValue[]): Uint8Array =>
    writeDirectory([...metadata[name], ...Object.values(fixedTags[name]), ...more], start);
  const hasLocation = metadata.location.length > 0;
  const writeCamera = (captureStart: number, locationStart: number): Uint8Array =>
    write(
      'camera',
      HEADER.length,
      long('captureOffset', captureStart),
      ...(hasLocation ? [long('locationOffset', locationStart)] : []),
    );

  const captureStart = HEADER.length + writeCamera(0, 0).length;
  const sizeTags = [long('width', size.width), long('height', size.height)];
  const capture = write('capture', captureStart, ...sizeTags);
  const locationStart = captureStart + capture.length;
  const location = hasLocation ? write('location', locationStart) : [];
  return joinBytes(HEADER, writeCamera(captureStart, locationStart), capture, location);
}
