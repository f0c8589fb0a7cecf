import type { EntryHeader } from '../../domain/backup/revision';
import { paced } from '../../domain/pacing';
import { Refusal } from '../../domain/refusal';
import { readEntryHeader } from '../../formats/backup/backup-entry';
import { splitJsonArray } from '../../formats/backup/json-array';
import type { Services } from '../../ports/services';

export const CLOUD_NOT_AVAILABLE = 'Cloud not available';

export interface CloudEntry {
  readonly bytes: Uint8Array;
  /** Null when this version of the app cannot read it. */
  readonly header: EntryHeader | null;
}

/** The entries of the backup and of its conflict versions. Null only if there is surely no file. */
export async function openCloudFile(
  { cloudBackup, identity }: Services,
  signal?: AbortSignal,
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
    for (const version of versions) {
      for await (const bytes of splitJsonArray(version)) {
        yield { bytes, header: await readEntryHeader(bytes, (json) => identity.hash(json)) };
      }
    }
  }
  return paced(entries(file.versions), signal);
}
