import type { CustomPreset, PresetDraft } from '../../domain/collection/custom-preset';
import type { Limits } from '../../domain/limits';
import type { ReadableFile } from '../../domain/readable-file';
import { checkpoint, partOf, type Work } from '../../domain/work';
import type {
  FileResult,
  ImportReport,
  RefusedFile,
  SkippedFile,
} from '../../formats/imported-preset';
import { readPresets } from '../../formats/read-presets';
import type { Collection } from '../collection/collection';

export interface AddedFile {
  readonly file: string;
  readonly preset: CustomPreset;
  readonly report: ImportReport | null;
}

export interface ImportResults {
  readonly added: readonly AddedFile[];
  readonly refused: readonly RefusedFile[];
  readonly skipped: readonly SkippedFile[];
}

/** Reads every file, then adds their presets in one step: a cancel or a failure adds none. */
export async function importFiles(
  files: readonly ReadableFile[],
  collection: Collection,
  limits: Limits,
  work: Work,
): Promise<ImportResults> {
  const read: (Omit<AddedFile, 'preset'> & { draft: PresetDraft })[] = [];
  const others: FileResult[] = [];
  for (const [index, picked] of files.entries()) {
    const part = partOf(work, index / files.length, (index + 1) / files.length);
    await checkpoint(part, 0);
    for await (const result of readPresets(picked, limits, part)) {
      if (result.outcome === 'read') {
        const { file, preset } = result;
        read.push({ file, report: preset.report, draft: await collection.draftOf(preset) });
      } else {
        others.push(result);
      }
    }
  }
  await checkpoint(work, 1);
  const presets = await collection.add(read.map(({ draft }) => draft));
  return {
    added: read.map(({ file, report }, index) => ({ file, report, preset: presets[index] })),
    refused: others.filter((result) => result.outcome === 'refused'),
    skipped: others.filter((result) => result.outcome === 'skipped'),
  };
}
