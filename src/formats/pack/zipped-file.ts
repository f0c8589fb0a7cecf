import { Inflate } from 'fflate';
import type { ReadableFile } from '../../domain/readable-file';
import { checkpoint } from '../../domain/work';
import { checksumOf } from '../binary';
import { unsupportedZip } from '../refusals';
import { damagedZip, readView, type ZipEntry } from './zip-directory';

const STORED = 0;
const DEFLATED = 8;
const HEADER = { signature: 0x04034b50, length: 30 };
/** Deflate expands 1,032 times at most, so one step of a bomb gives 33 MB. */
const PACKED_STEP = 32 * 1024;
const BYTES_BETWEEN_YIELDS = 256 * 1024;

interface Piece {
  readonly offset: number;
  readonly bytes: Uint8Array;
}

/** Unpacks forward only, and keeps nothing before the start of the last read. */
class Inflation {
  keptFrom = 0;
  private pieces: Piece[] = [];
  private packedRead = 0;
  private unpacked = 0;
  private nextYield = BYTES_BETWEEN_YIELDS;
  private readonly inflate = new Inflate((bytes) => {
    this.pieces.push({ offset: this.unpacked, bytes });
    this.unpacked += bytes.length;
  });

  constructor(
    private readonly packed: Omit<ReadableFile, 'name'>,
    private readonly declaredSize: number,
    private readonly signal: AbortSignal | undefined,
  ) {}

  async read(offset: number, length: number): Promise<Uint8Array> {
    this.keptFrom = offset;
    while (this.unpacked < offset + length) await this.step();
    const wanted = new Uint8Array(length);
    for (const piece of this.pieces.filter((each) => each.offset < offset + length)) {
      const from = Math.max(piece.offset, offset);
      wanted.set(
        piece.bytes.subarray(from - piece.offset, offset + length - piece.offset),
        from - offset,
      );
    }
    return wanted;
  }

  private async step(): Promise<void> {
    const length = Math.min(PACKED_STEP, this.packed.size - this.packedRead);
    if (length === 0) throw damagedZip();
    const bytes = await this.packed.read(this.packedRead, length);
    this.packedRead += length;
    this.pieces = this.pieces.filter((piece) => piece.offset + piece.bytes.length > this.keptFrom);
    try {
      this.inflate.push(bytes, this.packedRead === this.packed.size);
    } catch {
      throw damagedZip();
    }
    // The limits were checked against the declared size, so a file may not outgrow it.
    if (this.unpacked > this.declaredSize) throw damagedZip();
    if (this.unpacked < this.nextYield) return;
    this.nextYield = this.unpacked + BYTES_BETWEEN_YIELDS;
    await checkpoint({ signal: this.signal }, 0);
  }
}

async function packedBytesOf(
  zip: ReadableFile,
  entry: ZipEntry,
): Promise<Omit<ReadableFile, 'name'>> {
  if (entry.isEncrypted)
    throw unsupportedZip('It has a password. Unzip it first, then import the files.');
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw unsupportedZip('It uses a rare compression. Unzip it first, then import the files.');
  }
  const header = await readView(zip, entry.headerOffset, HEADER.length);
  const start =
    entry.headerOffset + HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  if (header.getUint32(0, true) !== HEADER.signature || start + entry.packedSize > zip.size)
    throw damagedZip();
  return {
    size: entry.packedSize,
    read: (offset = 0, length = entry.packedSize) => zip.read(start + offset, length),
  };
}

/** A file inside a zip, unpacked as it is read: even a zip inside a zip takes flat memory. */
export function zippedFile(zip: ReadableFile, entry: ZipEntry, signal?: AbortSignal): ReadableFile {
  let packed: Omit<ReadableFile, 'name'> | undefined;
  let inflation: Inflation | undefined;

  async function unpack(offset: number, length: number): Promise<Uint8Array> {
    packed ??= await packedBytesOf(zip, entry);
    if (entry.method === STORED) return packed.read(offset, length);
    if (!inflation || offset < inflation.keptFrom)
      inflation = new Inflation(packed, entry.size, signal);
    return inflation.read(offset, length);
  }

  async function read(offset = 0, length = entry.size): Promise<Uint8Array> {
    const bytes = await unpack(offset, Math.max(0, Math.min(length, entry.size - offset)));
    const isWhole = offset === 0 && length >= entry.size;
    if (isWhole && checksumOf(bytes) !== entry.checksum) throw damagedZip();
    return bytes;
  }

  return { name: entry.path, size: entry.size, read };
}
