import { FileMode, type File } from 'expo-file-system';
import { MEGABYTE } from '../domain/units';
import { checkpoint } from '../domain/work';

/** The library's writes block the JS thread, so touches get a turn after this much. */
const SLICE_BYTES = 4 * MEGABYTE;

export type Pieces = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Goes through a handle, because on Android `File.write` takes a short write for a whole one. */
export async function writeFile(file: File, pieces: Pieces): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const piece of pieces) {
      for (let at = 0; at < piece.length; at += SLICE_BYTES) {
        if (at > 0) await checkpoint({}, at / piece.length);
        handle.writeBytes(piece.subarray(at, at + SLICE_BYTES));
      }
    }
  } finally {
    handle.close();
  }
}
