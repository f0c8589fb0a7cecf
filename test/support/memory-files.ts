import { buffer } from 'node:stream/consumers';
import { fileFromBytes } from '../../src/domain/readable-file';
import { DiskFull } from '../../src/domain/refusal';
import type { FilePath, Files, PickedFile } from '../../src/ports/files';

export const pickedFile = (name: string, content: Uint8Array | string): PickedFile => ({
  ...fileFromBytes(name, typeof content === 'string' ? new TextEncoder().encode(content) : content),
  uri: `picked://${name}`,
});

export class MemoryFiles implements Files {
  readonly stored = new Map<FilePath, Uint8Array>();
  isFull = false;

  async read(path: FilePath) {
    return this.stored.get(path)?.slice() ?? null;
  }

  async exists(path: FilePath) {
    return this.stored.has(path);
  }

  async list(folder: FilePath) {
    return [...this.stored]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === folder.replace(/\/$/, ''))
      .map(([path, bytes]) => ({ path, size: bytes.length }));
  }

  async write(path: FilePath, bytes: Uint8Array) {
    if (this.isFull) throw new DiskFull();
    this.stored.set(path, new Uint8Array(bytes));
  }

  async writePieces(path: FilePath, pieces: AsyncIterable<Uint8Array>) {
    await this.write(path, await buffer(pieces));
  }

  async adopt(file: PickedFile, path: FilePath) {
    await this.write(path, await file.read());
  }

  async remove(path: FilePath) {
    this.stored.delete(path);
  }

  uri(path: FilePath) {
    return `memory://${path}`;
  }
}
