import type { CloudBackup } from '../../src/ports/cloud-backup';
import { folders } from '../protocol';
import type { Switches } from '../switches';
import { dataFolder } from './data-folder';
import { currentSwitches } from './server';

const BACKUP = `${folders.cloud}/presets-backup.json`;
const SLOW_MS = 8000;

async function reachCloud(): Promise<Switches['cloud']> {
  const { cloud } = await currentSwitches();
  if (cloud === 'failing' || cloud === 'signed out') throw new Error('The cloud cannot be reached');
  if (cloud === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  return cloud;
}

async function* backupPieces(): AsyncGenerator<Uint8Array> {
  const stream = (await dataFolder.open(BACKUP))?.body;
  if (!stream) throw new Error('The backup went away while it was being read');
  yield* stream;
}

/** In place of iCloud: a folder on disk. */
export const folderCloudBackup: CloudBackup = {
  isAvailable: async () => (await currentSwitches()).cloud !== 'signed out',
  async read() {
    const cloud = await reachCloud();
    if (!(await dataFolder.entry(BACKUP))) return { state: 'absent' };
    if (cloud === 'not downloaded') return { state: 'pending' };
    return { state: 'ready', versions: [backupPieces()] };
  },
  async write(json) {
    await reachCloud();
    await dataFolder.writePieces(BACKUP, json);
  },
  lastModified: async () => (await dataFolder.entry(BACKUP))?.modifiedAt ?? null,
  async setAside() {
    await reachCloud();
    await dataFolder.move(BACKUP, BACKUP.replace('.json', `-unreadable-${Date.now()}.json`));
  },
};
