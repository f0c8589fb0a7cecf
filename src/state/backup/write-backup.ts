import { BackupMerge } from '../../domain/backup/merge';
import type { CustomPreset } from '../../domain/collection/custom-preset';
import { paced } from '../../domain/pacing';
import { writeEntry } from '../../formats/backup/backup-entry';
import { joinJsonArray } from '../../formats/backup/json-array';
import { readDeletedIds } from '../../storage/presets/preset-rows';
import { intactAmong, portable } from '../collection/portable';
import type { Core } from '../core';
import { openCloudFile } from './cloud-file';

/** Reads the cloud's file, merges the presets into it and writes it, all as one stream. */
export async function writeBackup(
  { services, storage }: Pick<Core, 'services' | 'storage'>,
  presets: readonly CustomPreset[],
): Promise<void> {
  // A preset that has lost its LUT must not replace an earlier revision that still has it.
  const merge = new BackupMerge(await intactAmong(storage, presets), await readDeletedIds(storage));
  const inCloud = await openCloudFile(services);

  async function* entries(): AsyncGenerator<Iterable<Uint8Array>> {
    for await (const { bytes, header } of inCloud ?? []) {
      const isCarried = header
        ? merge.carries(header)
        : merge.carriesUnreadable(await services.identity.hash(bytes));
      if (isCarried) yield [bytes];
    }
    for (const preset of merge.remaining()) {
      yield writeEntry(preset, { ...(await portable(storage, preset)), pack: preset.pack });
    }
  }
  await services.cloudBackup.write(paced(joinJsonArray(entries())));
}
