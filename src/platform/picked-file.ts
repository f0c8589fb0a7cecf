import { File, FileMode } from 'expo-file-system';
import { displayNameOf } from '../../modules/file-access';
import type { PickedFile } from '../ports/files';
import { newScratchFolder } from './scratch';

function readPart(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** For a copy in the app's cache: Android cannot seek in most `content:` addresses. */
export function pickedFile(uri: string, name?: string | null): PickedFile {
  const file = new File(uri);
  const { size } = file;
  return {
    uri,
    name: name ?? file.name,
    size,
    read: async (offset = 0, length = size) =>
      offset === 0 && length >= size
        ? file.bytes()
        : readPart(file, offset, Math.min(length, size)),
  };
}

/** The copy's own name is fixed, because the one that another app gives could be a path. */
export async function copyToCache(uri: string): Promise<PickedFile> {
  const source = new File(uri);
  const copy = new File(newScratchFolder(), 'copy');
  await source.copy(copy);
  return pickedFile(copy.uri, (await displayNameOf(uri)) ?? source.name);
}
