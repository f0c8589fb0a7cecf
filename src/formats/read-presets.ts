import type { Limits } from '../domain/limits';
import type { ReadableFile } from '../domain/readable-file';
import type { Work } from '../domain/work';
import type { FileResult } from './imported-preset';
import { isZip } from './pack/list-pack';
import { readPack } from './pack/read-pack';
import { readPreset, refusalOf } from './read-preset';

/**
 * A result for a picked file, or one for each preset file in a zip. Only one preset is in memory at
 * a time. Throws nothing but `Cancelled`.
 */
export async function* readPresets(
  file: ReadableFile,
  limits: Limits,
  work: Work = {},
): AsyncGenerator<FileResult> {
  try {
    if (await isZip(file)) yield* readPack(file, limits, work);
    else yield await readPreset(file, limits, null, work);
  } catch (error) {
    yield refusalOf(file.name, error);
  }
}
