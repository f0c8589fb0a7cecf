import type { Limits } from '../../domain/limits';
import type { ReadableFile } from '../../domain/readable-file';
import { GIGABYTE } from '../../domain/units';
import { extensionOf, partsOf } from '../file-name';
import type { FileResult } from '../imported-preset';
import type { PresetFormat } from '../preset-format';
import { formatNamed } from '../preset-formats';
import { headOf, refusalOf } from '../read-preset';
import { unsupportedZip, withCommas } from '../refusals';
import { damagedZip, listZip, type ZipEntry } from './zip-directory';
import { zippedFile } from './zipped-file';

export interface PackFile {
  /** From the top of the pack, through any zips inside it. */
  readonly path: string;
  readonly format: PresetFormat;
  readonly checksum: number;
  readonly open: () => ReadableFile;
}

export interface PackListing {
  readonly files: PackFile[];
  /** Zips inside the pack that could not be opened. */
  readonly unreadable: FileResult[];
}

const startsAsZip = async (file: ReadableFile): Promise<boolean> =>
  (await headOf(file)).startsWith('PK');

export const isZip = async (file: ReadableFile): Promise<boolean> =>
  extensionOf(file.name) === 'zip' || (!formatNamed(file.name) && (await startsAsZip(file)));

/** macOS zips a `._` twin of every file, with the same extension and none of its content. */
const isLitter = (path: string): boolean =>
  partsOf(path).some((part) => part === '__MACOSX' || part.startsWith('._'));

function checkLimits(limits: Limits, presets: number, unpackedBytes: number): void {
  if (presets > limits.zipPresets) {
    throw unsupportedZip(`It holds more than ${withCommas(limits.zipPresets)} presets`);
  }
  if (unpackedBytes > limits.zipUnpackedBytes) {
    throw unsupportedZip(
      `It unpacks to more than ${Math.ceil(limits.zipUnpackedBytes / GIGABYTE)} GB`,
    );
  }
}

/** The preset files in a zip and in the zips inside it. Past a limit, refuses the whole pack. */
export async function listPack(
  pack: ReadableFile,
  limits: Limits,
  signal?: AbortSignal,
): Promise<PackListing> {
  const listing: PackListing = { files: [], unreadable: [] };
  let unpackedBytes = 0;

  async function listInner(zip: ReadableFile): Promise<ZipEntry[]> {
    try {
      // The list is at the far end: look at the start before unpacking all the way there.
      if (!(await startsAsZip(zip))) throw damagedZip();
      return (await listZip(zip)).map((entry) => ({ ...entry, path: `${zip.name}/${entry.path}` }));
    } catch (error) {
      listing.unreadable.push(refusalOf(zip.name, error));
      return [];
    }
  }

  async function visit(
    zip: ReadableFile,
    entries: readonly ZipEntry[],
    depth: number,
  ): Promise<void> {
    const wanted = entries.filter((entry) => !isLitter(entry.path));
    for (const entry of wanted) {
      const format = formatNamed(entry.path);
      if (format)
        listing.files.push({
          path: entry.path,
          checksum: entry.checksum,
          format,
          open: () => zippedFile(zip, entry, signal),
        });
      unpackedBytes += entry.size;
    }
    checkLimits(limits, listing.files.length, unpackedBytes);

    for (const entry of wanted.filter(({ path }) => extensionOf(path) === 'zip')) {
      if (depth === limits.zipDepth) {
        throw unsupportedZip(`It has more than ${limits.zipDepth} levels of zip inside it`);
      }
      const inner = zippedFile(zip, entry, signal);
      await visit(inner, await listInner(inner), depth + 1);
    }
  }

  await visit(pack, await listZip(pack), 0);
  return listing;
}
