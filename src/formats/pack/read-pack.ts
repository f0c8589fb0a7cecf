import type { Limits } from '../../domain/limits';
import type { ReadableFile } from '../../domain/readable-file';
import { checkpoint, type Work } from '../../domain/work';
import { stemOf } from '../file-name';
import type { FileResult } from '../imported-preset';
import { presetFormats } from '../preset-formats';
import { readPreset } from '../read-preset';
import { nothingToImport } from '../refusals';
import { KeptLooks } from './kept-looks';
import { listPack, type PackFile } from './list-pack';

/** Best format first. Beside real presets, photos are the seller's covers and examples. */
function inReadingOrder(files: readonly PackFile[]): PackFile[] {
  const presets = files.filter((file) => !file.format.isPhoto);
  const wanted = presets.length > 0 ? presets : files;
  return presetFormats.flatMap((format) => wanted.filter((file) => file.format === format));
}

/** Reads a zip as it is sold, an entry at a time, and keeps one file of each look. */
export async function* readPack(
  zip: ReadableFile,
  limits: Limits,
  work: Work,
): AsyncGenerator<FileResult> {
  const listing = await listPack(zip, limits, work.signal);
  const files = inReadingOrder(listing.files);
  const kept = new KeptLooks();

  function skipIfCopy(file: PackFile, name: string): FileResult | null {
    const original = kept.claimCopy(file, name);
    return original === null
      ? null
      : { file: file.path, outcome: 'skipped', reason: `Same look as ${original}` };
  }

  async function read(file: PackFile): Promise<FileResult> {
    const result = await readPreset(file.open(), limits, stemOf(zip.name), { signal: work.signal });
    if (result.outcome !== 'read') return result;
    const skipped = skipIfCopy(file, result.preset.name);
    if (!skipped) kept.add(file, result.preset);
    return skipped ?? result;
  }

  yield* listing.unreadable;
  if (files.length + listing.unreadable.length === 0)
    throw nothingToImport('This zip holds no presets');
  for (const [index, file] of files.entries()) {
    await checkpoint(work, index / files.length);
    // A copy known by its file name is never unpacked: a DNG is a thousand times its XMP.
    yield skipIfCopy(file, stemOf(file.path)) ?? (await read(file));
  }
}
