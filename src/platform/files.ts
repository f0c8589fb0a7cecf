import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromDeviceBackups } from '../../modules/file-access';
import { DiskFull } from '../domain/refusal';
import { MEGABYTE } from '../domain/units';
import type { FilePath, Files } from '../ports/files';
import { inScratchFolder } from './scratch';
import { writeFile, type Pieces } from './write-file';

const NEARLY_FULL_BYTES = 64 * MEGABYTE;

const uriOf = (path: FilePath): string =>
  Paths.join(path.startsWith('cache/') ? Paths.cache : Paths.document, path);

/** Android's errors name ENOSPC. Those of iOS are in the user's language, so ask the disk. */
function explainFailure(cause: unknown): never {
  const isFull =
    /ENOSPC|No space left/.test(String(cause)) || Paths.availableDiskSpace < NEARLY_FULL_BYTES;
  throw isFull ? new DiskFull({ cause }) : cause;
}

async function moveIn(file: File, path: FilePath): Promise<void> {
  const target = new File(uriOf(path));
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  if (path.startsWith('local/')) await excludeFromDeviceBackups(uriOf('local/'));
  await file.move(target, { overwrite: true });
}

const writePieces = (path: FilePath, pieces: Pieces): Promise<void> =>
  inScratchFolder(async (folder) => {
    const draft = new File(folder, 'draft');
    // Judged here too, while the draft still fills the disk.
    await writeFile(draft, pieces).catch(explainFailure);
    await moveIn(draft, path);
  }).catch(explainFailure);

/** Some of the library's calls are synchronous: a throw of theirs becomes a rejection. */
const settled = <Result>(call: () => Result): Promise<Result> => Promise.resolve().then(call);

export const files: Files = {
  async read(path) {
    const file = new File(uriOf(path));
    return file.exists ? file.bytes() : null;
  },
  exists: (path) => settled(() => new File(uriOf(path)).exists),
  list: (path) =>
    settled(() => {
      const folder = new Directory(uriOf(path));
      return (folder.exists ? folder.list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name, size }) => ({ path: `${path}/${name}`, size }));
    }),
  write: (path, bytes) => writePieces(path, [bytes]),
  writePieces,
  adopt: (file, path) => moveIn(new File(file.uri), path).catch(explainFailure),
  remove: (path) =>
    settled(() => {
      const file = new File(uriOf(path));
      if (file.exists) file.delete();
    }),
  uri: uriOf,
};
