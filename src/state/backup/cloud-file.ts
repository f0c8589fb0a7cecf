import { pacer } from '../../domain/pacing';
import { Refusal } from '../../domain/refusal';
import type { Work } from '../../domain/work';
import { readBackupEntry, type BackupEntry } from '../../formats/backup/backup-entry';
import { splitJsonArray } from '../../formats/backup/json-array';
import type { Services } from '../../ports/services';

export const CLOUD_NOT_AVAILABLE = 'Cloud not available';

export interface CloudEntry {
  readonly bytes: Uint8Array;
  /** Null when this version of the app cannot read it. */
  readonly entry: BackupEntry | null;
}

/** The entries of the backup and of its conflict versions. Null only if there is surely no file. */
export async function openCloudFile(
  { cloudBackup, identity }: Services,
  work?: Work,
): Promise<AsyncIterable<CloudEntry> | null> {
  if (!(await cloudBackup.isAvailable())) {
    throw new Refusal(CLOUD_NOT_AVAILABLE, 'Sign in to iCloud, then try again.');
  }
  const file = await cloudBackup.read();
  if (file.state === 'absent') return null;
  if (file.state !== 'ready') {
    throw new Refusal('Backup is still downloading', 'The backup has not reached this device yet.');
  }

  async function* entries(
    versions: readonly AsyncIterable<Uint8Array>[],
  ): AsyncGenerator<CloudEntry> {
    const pause = pacer(work);
    for (const version of versions) {
      for await (const bytes of splitJsonArray(version)) {
        yield { bytes, entry: await readBackupEntry(bytes, (json) => identity.hash(json)) };
        await pause(bytes.length);
      }
    }
  }
  return entries(file.versions);
}
