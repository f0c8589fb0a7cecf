import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { picture } from '../../../test/support/photo-files';
import { heicFile, rawFile } from '../../../test/support/photo-headers';
import { defaultLimits } from '../../domain/limits';
import { problemOf, Refusal } from '../../domain/refusal';
import { inspectPhoto } from './inspect-photo';

const size = { width: 48, height: 32 };
const seeThrough = () => picture(48, 32, (x) => [9, 9, 9, 255 * x]);
const files: [name: string, format: string, bytes: Buffer][] = [
  ['a baseline JPEG', 'JPEG', await picture().jpeg().toBuffer()],
  ['a progressive JPEG', 'JPEG', await picture().jpeg({ progressive: true }).toBuffer()],
  ['a PNG', 'PNG', await picture().png().toBuffer()],
  ['a lossy WebP', 'WebP', await picture().webp().toBuffer()],
  ['a lossless WebP', 'WebP', await picture().webp({ lossless: true }).toBuffer()],
  ['an extended WebP', 'WebP', await seeThrough().webp().toBuffer()],
  ['a GIF', 'GIF', await picture().gif().toBuffer()],
  ['an AVIF', 'AVIF', await picture().avif({ effort: 0 }).toBuffer()],
  ['a TIFF', 'TIFF', await picture().tiff({ compression: 'none' }).toBuffer()],
  ['a HEIC of several tiles', 'HEIC', heicFile(size)],
  ['a DNG that opens with its preview', 'DNG', rawFile(size)],
];
const [[, , jpeg], , [, , png]] = files;

function refusalOf(bytes: Uint8Array) {
  try {
    inspectPhoto(bytes, defaultLimits);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return problemOf(error, '');
    throw error;
  }
}

describe.each(files)('%s', (_, format, bytes) => {
  test('gives its format and its full size', () => {
    expect(inspectPhoto(bytes, defaultLimits)).toEqual({ format, size });
  });

  test.each([0.3, 0.6, 0.8])('is refused when cut at %d of its length', (share) => {
    expect(refusalOf(bytes.subarray(0, bytes.length * share))?.detail).toMatch(/cut short/);
  });

  test('is read or refused, whichever bytes are damaged', () => {
    const damage = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1 });
    fc.assert(
      fc.property(damage, (changes) => {
        const damaged = Uint8Array.from(bytes);
        for (const [at, byte] of changes) damaged[at] = byte;
        expect(() => refusalOf(damaged)).not.toThrow();
      }),
    );
  });
});

test.each(['', 'Dear diary', '%PDF-1.7'])('the text %j is not a photo', (text) => {
  expect(refusalOf(Buffer.from(text))?.message).toBe('This file is not a photo');
});

test('a video after a motion photo does not count as damage', () => {
  expect(refusalOf(Buffer.concat([jpeg, Buffer.from('\xff\xe1ftypmp42', 'latin1')]))).toBeNull();
});

test('a whole embedded thumbnail does not hide that the photo is cut short', () => {
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(jpeg.length + 2, 4);
  const cut = Buffer.concat([header, jpeg, jpeg.subarray(2, -20)]);
  expect(refusalOf(cut)?.detail).toMatch(/cut short/);
});

test('the megapixel limit is judged from the header alone', () => {
  const claiming = (width: number, height: number) => {
    const bytes = Buffer.from(png);
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    return bytes;
  };
  expect(refusalOf(claiming(21_000, 10_000))).toBeNull();
  expect(refusalOf(claiming(21_000, 10_001))).toEqual({
    message: 'This photo is too large',
    detail: 'It has 211 megapixels, and the limit is 210.',
  });
  expect(refusalOf(claiming(0, 10))?.detail).toBe('The PNG file holds no picture.');
});

test('a RAW format whose size we cannot read is refused by name', () => {
  expect(refusalOf(Buffer.from('FUJIFILMCCD-RAW 0201'))?.message).toMatch(/^Fujifilm RAF/);
  expect(refusalOf(Buffer.from('\0\0\0\x18ftypcrx '))?.message).toMatch(/^Canon CR3/);
});
