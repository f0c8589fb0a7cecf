import type { ReadableFile } from '../../domain/readable-file';
import type { Refusal } from '../../domain/refusal';
import { MEGABYTE } from '../../domain/units';
import { viewOf } from '../binary';
import { unsupportedZip } from '../refusals';

/** A file as the list at the end of a zip declares it. Offsets follow PKWARE's APPNOTE. */
export interface ZipEntry {
  readonly path: string;
  readonly isEncrypted: boolean;
  readonly method: number;
  readonly checksum: number;
  readonly size: number;
  readonly packedSize: number;
  readonly headerOffset: number;
}

const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_LENGTH = 56;
const ENTRY = { signature: 0x02014b50, length: 46 };
const ZIP64_FIELD = 1;
/** In place of a size or an offset: the real one is in the entry's Zip64 field. */
const OVERFLOWED = 0xffffffff;
/** Room for some 50,000 files, which takes under a second to list on a phone. */
const LONGEST_DIRECTORY = 6 * MEGABYTE;

export const damagedZip = (): Refusal =>
  unsupportedZip('It is damaged or incomplete. Download it again.');

export async function readView(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset + length > file.size) throw damagedZip();
  return viewOf(await file.read(offset, length));
}

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function findDirectory(zip: ReadableFile): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(zip.size, ZIP64_LOCATOR.length + END.length + END.longestComment);
  const tail = await readView(zip, zip.size - tailLength, tailLength);
  let end = tailLength - END.length;
  while (tail.getUint32(end, true) !== END.signature) end--;

  const locator = end - ZIP64_LOCATOR.length;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    return { length: tail.getUint32(end + 12, true), offset: tail.getUint32(end + 16, true) };
  }
  const end64 = await readView(zip, uint64(tail, locator + 8), ZIP64_END_LENGTH);
  return { length: uint64(end64, 40), offset: uint64(end64, 48) };
}

/** Size, packed size and header offset, each from the Zip64 field where it overflowed. */
function readExtents(directory: DataView, entry: number, extraFields: number): number[] {
  const extents = [24, 20, 42].map((field) => directory.getUint32(entry + field, true));
  if (!extents.includes(OVERFLOWED)) return extents;
  let field = extraFields;
  while (directory.getUint16(field, true) !== ZIP64_FIELD) {
    field += 4 + directory.getUint16(field + 2, true);
  }
  let taken = 0;
  return extents.map((value) =>
    value === OVERFLOWED ? uint64(directory, field + 4 + 8 * taken++) : value,
  );
}

function readEntries(directory: DataView): ZipEntry[] {
  const decoder = new TextDecoder();
  const bytes = new Uint8Array(directory.buffer, directory.byteOffset, directory.byteLength);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < bytes.length;) {
    if (directory.getUint32(at, true) !== ENTRY.signature) throw damagedZip();
    const pathEnd = at + ENTRY.length + directory.getUint16(at + 28, true);
    const [size, packedSize, headerOffset] = readExtents(directory, at, pathEnd);
    entries.push({
      path: decoder.decode(bytes.subarray(at + ENTRY.length, pathEnd)),
      isEncrypted: (directory.getUint16(at + 8, true) & 1) === 1,
      method: directory.getUint16(at + 10, true),
      checksum: directory.getInt32(at + 16, true),
      size,
      packedSize,
      headerOffset,
    });
    at = pathEnd + directory.getUint16(at + 30, true) + directory.getUint16(at + 32, true);
  }
  return entries;
}

/**
 * Lists a zip without unpacking any of it, so that limits can refuse it at once. fflate lists only
 * a zip that is all in memory, and a pack of DNG presets may run to gigabytes.
 */
export async function listZip(zip: ReadableFile): Promise<ZipEntry[]> {
  try {
    const { offset, length } = await findDirectory(zip);
    if (offset + length > zip.size) throw damagedZip();
    if (length > LONGEST_DIRECTORY) throw unsupportedZip('It holds too many files');
    return readEntries(await readView(zip, offset, length));
  } catch (error) {
    // A DataView throws this for any offset that points outside the file.
    throw error instanceof RangeError ? damagedZip() : error;
  }
}
