import { hasSignature, viewOf } from '../binary';
import { largestOf, type PhotoHeader } from './photo-header';

const tags = {
  width: 0x100,
  height: 0x101,
  make: 0x10f,
  stripOffsets: 0x111,
  stripLengths: 0x117,
  tileOffsets: 0x144,
  tileLengths: 0x145,
  subDirectories: 0x14a,
  dngVersion: 0xc612,
};
const ENTRY_BYTES = 12;
/** Directories can point at each other in a ring. */
const MAX_DIRECTORIES = 32;
/** The size of a byte, a letter, a short, a long and a directory's offset, by TIFF type. */
const valueBytes: Readonly<Partial<Record<number, number>>> = { 1: 1, 2: 1, 3: 2, 4: 4, 13: 4 };
const rawFormatsByMake = { NIKON: 'NEF', SONY: 'ARW', PENTAX: 'PEF', Canon: 'CR2' };

/** Gives a tag's values, or none. */
type Directory = (tag: number) => number[];

function directoriesOf(bytes: Uint8Array): Directory[] {
  const view = viewOf(bytes);
  const isLittleEndian = hasSignature(bytes, 'II');
  const numberAt = (offset: number, size: number): number => {
    if (size === 1) return view.getUint8(offset);
    return view[size === 2 ? 'getUint16' : 'getUint32'](offset, isLittleEndian);
  };
  const valuesAt = (entry: number): number[] => {
    const size = valueBytes[numberAt(entry + 2, 2)];
    const length = numberAt(entry + 4, 4);
    if (!size || length * size > bytes.length) return [];
    const start = length * size > 4 ? numberAt(entry + 8, 4) : entry + 8;
    return Array.from({ length }, (_, index) => numberAt(start + index * size, size));
  };

  const directories: Directory[] = [];
  const starts = [numberAt(4, 4)];
  while (directories.length < Math.min(starts.length, MAX_DIRECTORIES)) {
    const start = starts[directories.length];
    const entryAt = (index: number): number => start + 2 + index * ENTRY_BYTES;
    const entries = Array.from({ length: numberAt(start, 2) }, (_, index) => entryAt(index));
    const directory: Directory = (tag) => {
      const entry = entries.find((offset) => numberAt(offset, 2) === tag);
      return entry ? valuesAt(entry) : [];
    };
    directories.push(directory);
    const linked = [numberAt(entryAt(entries.length), 4), ...directory(tags.subDirectories)];
    starts.push(...linked.slice(0, MAX_DIRECTORIES).filter((offset) => offset > 0));
  }
  return directories;
}

/** A camera's RAW is a TIFF that holds previews beside the sensor's data. */
function formatOf([first, ...others]: readonly Directory[]): string {
  if (first(tags.dngVersion).length > 0) return 'DNG';
  const make = Uint8Array.from(first(tags.make));
  const raw = Object.entries(rawFormatsByMake).find(([name]) => hasSignature(make, name));
  return raw && others.length > 0 ? raw[1] : 'TIFF';
}

function holdsItsPixels(directory: Directory, fileLength: number): boolean {
  const offsets = [...directory(tags.stripOffsets), ...directory(tags.tileOffsets)];
  const lengths = [...directory(tags.stripLengths), ...directory(tags.tileLengths)];
  return !offsets.some((offset, index) => offset + lengths[index] > fileLength);
}

export function readTiffHeader(bytes: Uint8Array): PhotoHeader | null {
  if (!hasSignature(bytes, 'II*\0') && !hasSignature(bytes, 'MM\0*')) return null;
  const directories = directoriesOf(bytes);
  const sizes = directories.map((directory) => ({
    width: directory(tags.width).at(0) ?? 0,
    height: directory(tags.height).at(0) ?? 0,
  }));
  return {
    format: formatOf(directories),
    size: largestOf(sizes),
    isWhole: directories.every((directory) => holdsItsPixels(directory, bytes.length)),
  };
}
