import { builtInPresets } from '../../../src/domain/built-ins';
import { fileFromBytes } from '../../../src/domain/readable-file';
import { Refusal } from '../../../src/domain/refusal';
import { fileNameOf, stemOf } from '../../../src/formats/file-name';
import type { ImportedPreset } from '../../../src/formats/imported-preset';
import { readPresets } from '../../../src/formats/read-presets';
import { invalidPreset } from '../../../src/formats/refusals';
import type { ImagingHost } from '../../../src/imaging/host';
import { learnPreset, smallCopyOf } from '../../../src/state/learning/learn-preset';
import type { Job } from '../job';
import { readFile } from './files';

/** A zip gives the first of its presets that can be read. */
async function importPreset({ services }: ImagingHost, path: string): Promise<ImportedPreset> {
  const file = fileFromBytes(fileNameOf(path), await readFile(path));
  let refusal = invalidPreset('It holds no preset');
  for await (const result of readPresets(file, services.limits)) {
    if (result.outcome === 'read') return result.preset;
    refusal =
      result.outcome === 'refused'
        ? new Refusal(result.problem.message, result.problem.detail)
        : invalidPreset(result.reason);
  }
  throw refusal;
}

export async function presetOf(host: ImagingHost, job: Job): Promise<ImportedPreset | null> {
  if (job.lookFrom) {
    const before = await smallCopyOf(host, await readFile(job.lookFrom.before));
    const after = await smallCopyOf(host, await readFile(job.lookFrom.after));
    return learnPreset(host, stemOf(job.lookFrom.after), { before, after });
  }
  if (!job.preset) return null;
  const builtIn = builtInPresets.find(({ name }) => name === job.preset);
  if (builtIn) return { ...builtIn, lut: null, favorite: false, pack: null, report: null };
  return importPreset(host, job.preset);
}
