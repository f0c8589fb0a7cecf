import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

/** An empty folder in the cache. The system clears whatever a killed app leaves there. */
export function newScratchFolder(): Directory {
  const folder = new Directory(Paths.cache, 'scratch', randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

export async function inScratchFolder<Result>(
  work: (folder: Directory) => Promise<Result>,
): Promise<Result> {
  const folder = newScratchFolder();
  try {
    return await work(folder);
  } finally {
    folder.delete();
  }
}
