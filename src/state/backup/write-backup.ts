import { BackupMerge } from '../../domain/backup/merge';
import type { CustomPreset } from '../../domain/collection/custom-preset';
import { pacer } from '../../domain/pacing';
import { writeBackupEntry } from '../../formats/backup/backup-entry';
import { joinJsonArray } from '../../formats/backup/json-array';
import { mypresetObject } from '../../formats/mypreset/mypreset';
import type { Identity } from '../../ports/identity';
import { readDeletedIds } from '../../storage/presets/preset-rows';
import { intactAmong, portable } from '../collection/portable';
import type { Core } from '../core';
import { openCloudFile, type CloudEntry } from './cloud-file';

type BackupCore = Pick<Core, 'services' | 'storage'>;

/** An entry that stays is passed on as it came, which spares encoding its LUT again. */
async function carried(
  { bytes, entry }: CloudEntry,
  merge: BackupMerge<CustomPreset>,
  identity: Identity,
): Promise<Uint8Array | null> {
  if (!entry) return merge.carryUnreadable(await identity.hash(bytes)) ? bytes : null;
  const star = merge.carry(entry);
  if (!star) return null;
  return star.starredAt === entry.starredAt ? bytes : writeBackupEntry({ ...entry, ...star });
}

async function* mergedEntries(
  { services, storage }: BackupCore,
  merge: BackupMerge<CustomPreset>,
  inCloud: AsyncIterable<CloudEntry> | null,
): AsyncGenerator<Uint8Array> {
  for await (const cloudEntry of inCloud ?? []) {
    const bytes = await carried(cloudEntry, merge, services.identity);
    if (bytes) yield bytes;
  }
  const pause = pacer();
  for (const preset of merge.remaining()) {
    const mypreset = mypresetObject({ ...(await portable(storage, preset)), pack: preset.pack });
    const bytes = writeBackupEntry({ ...preset, mypreset });
    yield bytes;
    await pause(bytes.length);
  }
}

/** Reads the cloud's file, merges the presets into it and writes it, all as one stream. */
export async function writeBackup(
  core: BackupCore,
  presets: readonly CustomPreset[],
): Promise<void> {
  const { services, storage } = core;
  // A preset that has lost its LUT must not replace an earlier revision that still has it.
  const merge = new BackupMerge(await intactAmong(storage, presets), await readDeletedIds(storage));
  const inCloud = await openCloudFile(services);
  await services.cloudBackup.write(joinJsonArray(mergedEntries(core, merge, inCloud)));
}
