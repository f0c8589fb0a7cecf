import { Zip, ZipPassThrough } from 'fflate';

export interface FileInPieces {
  readonly name: string;
  readonly pieces: Iterable<Uint8Array>;
}

/** A zip in pieces. Its files are only stored: deflating them would take minutes on Hermes. */
export async function* writeZip(files: AsyncIterable<FileInPieces>): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    written.push(piece);
  });
  for await (const { name, pieces } of files) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    for (const piece of pieces) {
      entry.push(piece);
      yield* written.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}
