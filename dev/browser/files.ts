import { DiskFull } from '../../src/domain/refusal';
import type { FilePath, Files } from '../../src/ports/files';
import { dataUrl } from '../protocol';
import { dataFolder } from './data-folder';
import { currentSwitches } from './server';

/** Where one of the app's paths lies in the data folder. */
export type Locate = (path: FilePath) => string;

async function ifRoom(write: () => Promise<void>): Promise<void> {
  if ((await currentSwitches()).disk === 'full') throw new DiskFull();
  await write();
}

export const folderFiles = (locate: Locate): Files => ({
  async read(path) {
    const file = await dataFolder.open(locate(path));
    return file && new Uint8Array(await file.arrayBuffer());
  },
  exists: async (path) => (await dataFolder.entry(locate(path))) !== null,
  async list(folder) {
    const entries = await dataFolder.files(locate(folder));
    return entries.map(({ name, size }) => ({ path: `${folder}/${name}`, size }));
  },
  write: (path, bytes) => ifRoom(() => dataFolder.write(locate(path), bytes)),
  writePieces: (path, pieces) => ifRoom(() => dataFolder.writePieces(locate(path), pieces)),
  adopt: (file, path) => ifRoom(async () => dataFolder.write(locate(path), await file.read())),
  remove: (path) => dataFolder.remove(locate(path)),
  uri: (path) => dataUrl('file', locate(path)),
});
