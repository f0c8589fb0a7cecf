import { strFromU8 } from 'fflate';
import type { Limits } from '../domain/limits';
import type { ReadableFile } from '../domain/readable-file';
import { problemOf, Refusal } from '../domain/refusal';
import { MEGABYTE } from '../domain/units';
import { Cancelled, type Work } from '../domain/work';
import { stemOf } from './file-name';
import type { ImportedPreset, ReadFile, RefusedFile } from './imported-preset';
import type { PresetFormat } from './preset-format';
import { formatNamed, presetFormats } from './preset-formats';
import { invalidPreset } from './refusals';

/** Room for the license comments that some LUTs start with. */
const HEAD_BYTES = 4096;

/** The start of a file, a character for each byte. */
export const headOf = async (file: ReadableFile): Promise<string> =>
  strFromU8(await file.read(0, HEAD_BYTES), true);

/** Content comes first: pickers and messengers rename files, or give them no extension at all. */
async function formatOf(file: ReadableFile): Promise<PresetFormat> {
  const head = await headOf(file);
  const named = formatNamed(file.name);
  const format = [named, ...presetFormats].find((each) => each?.signature.test(head)) ?? named;
  if (format) return format;
  const extensions = presetFormats.map((each) => `.${each.extensions[0]}`).join(', ');
  throw invalidPreset(`Presets are ${extensions} or .zip files`);
}

async function presetIn(
  file: ReadableFile,
  limits: Limits,
  pack: string | null,
  work: Work,
): Promise<ImportedPreset> {
  const format = await formatOf(file);
  const { refuse } = formatNamed(file.name) ?? format;
  const limit = limits[format.sizeLimit];
  if (file.size === 0) throw refuse('The file is empty');
  if (file.size > limit) {
    const [size, most] = [file.size, limit].map((bytes) => Math.ceil(bytes / MEGABYTE));
    throw refuse(`The file is ${size} MB; the limit is ${most} MB`);
  }
  const bytes = await file.read();
  try {
    return await format.read(bytes, { name: stemOf(file.name), pack }, work);
  } catch (error) {
    // Whatever a file named .cube turns out to hold, the user picked it as a LUT.
    throw error instanceof Refusal && refuse !== format.refuse ? refuse(error.detail) : error;
  }
}

/** Any failure but a cancel is the file's result. */
export function refusalOf(file: string, error: unknown): RefusedFile {
  if (error instanceof Cancelled) throw error;
  return { file, outcome: 'refused', problem: problemOf(error, 'Couldn’t read this file') };
}

/** Reads a file that holds one preset. */
export async function readPreset(
  file: ReadableFile,
  limits: Limits,
  pack: string | null,
  work: Work,
): Promise<ReadFile | RefusedFile> {
  try {
    return { file: file.name, outcome: 'read', preset: await presetIn(file, limits, pack, work) };
  } catch (error) {
    return refusalOf(file.name, error);
  }
}
