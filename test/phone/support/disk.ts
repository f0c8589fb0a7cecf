import { File, Paths } from 'expo-file-system';

export const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));
export const textOf = (bytes: Uint8Array | null) => bytes && Buffer.from(bytes).toString();

/** Leaves a file as the system or another app would, by default in the cache. Gives its address. */
export function leaveFile(path: string, content: string | Uint8Array, root = Paths.cache.uri) {
  const file = new File(root, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}
