import { type } from 'arktype';
import ExifReader from 'exifreader';
import { strToU8 } from 'fflate';
import { keysOf, recordOf } from '../../domain/records';
import { keptTags, type Metadata, type Tag } from './kept-tags';

/** Bounds that keep the whole block far inside a JPEG segment's 64 kB, whatever the source holds. */
const text = type('0 < string <= 256');
const integers = type('0 < number.integer[] <= 8');

export const UPRIGHT = 1;

type FoundTags = Readonly<Partial<Record<string, { readonly value?: unknown }>>>;

function findTags(bytes: Uint8Array, exif: string[]): FoundTags {
  try {
    return ExifReader.load(bytes, { includeTags: { exif } });
  } catch {
    // Metadata that cannot be read is no reason to refuse the picture.
    return {};
  }
}

/** Null when the source's value is not of the type that the standard gives the tag. */
function numbersOf(tag: Tag, value: unknown): number[] | null {
  const parts: unknown[] = [value].flat(2);
  if (tag.type === 'text') return text.allows(parts[0]) ? [...strToU8(parts[0]), 0] : null;
  if (!integers.allows(parts)) return null;
  const isRatio = tag.type === 'ratio' || tag.type === 'signedRatio';
  return isRatio && parts.length % 2 === 1 ? null : parts;
}

/** Reads the kept tags, and only those, from a photo in any format. */
export function readMetadata(bytes: Uint8Array): Metadata {
  const names = Object.values(keptTags).flatMap((table) => Object.keys(table));
  const found = findTags(bytes, names);
  return recordOf(keysOf(keptTags), (directory) =>
    Object.entries<Tag>(keptTags[directory]).flatMap(([name, tag]) => {
      const numbers = numbersOf(tag, found[name]?.value);
      return numbers ? [{ ...tag, numbers }] : [];
    }),
  );
}

export function readOrientation(bytes: Uint8Array): number {
  const value = findTags(bytes, ['Orientation']).Orientation?.value;
  return typeof value === 'number' ? value : UPRIGHT;
}
