import { keysOf } from '../domain/records';
import { SerialQueue } from '../domain/serial-queue';
import type { FilePath, Files, PickedFile } from '../ports/files';
import type { Identity } from '../ports/identity';

/** Only what cannot be made again goes into device backups. */
const folders = {
  lut: 'kept/luts',
  mask: 'kept/masks',
  photo: 'local/photos',
  thumbnail: 'local/thumbnails',
  /** Named after its photo. */
  preview: 'local/previews',
  /** A HEIC or RAW photo in a form that Skia reads, named after that photo. */
  converted: 'cache/converted',
  /** A parsed LUT, named after its `.cube`. */
  atlas: 'cache/atlases',
  /** Files on their way to the library or the share sheet, under names that users see. */
  outbox: 'cache/outbox',
} as const satisfies Record<string, FilePath>;

export type FileKind = keyof typeof folders;

export interface StoredFile {
  readonly kind: FileKind;
  readonly name: string;
  readonly size: number;
}

/** Immutable files, named by hash. Write a file before the row that names it. */
export class FileStore {
  /** Written since start-up, so possibly still waiting for a row. */
  private readonly fresh = new Set<FilePath>();
  private readonly removals = new SerialQueue();

  constructor(
    private readonly files: Files,
    private readonly identity: Identity,
  ) {}

  pathOf(kind: FileKind, name: string): FilePath {
    return `${folders[kind]}/${name}`;
  }

  uriOf(kind: FileKind, name: string): string {
    return this.files.uri(this.pathOf(kind, name));
  }

  has(kind: FileKind, name: string): Promise<boolean> {
    return this.files.exists(this.pathOf(kind, name));
  }

  /** Null when the file is missing. */
  read(kind: FileKind, name: string): Promise<Uint8Array | null> {
    return this.files.read(this.pathOf(kind, name));
  }

  async list(kind: FileKind): Promise<StoredFile[]> {
    const entries = await this.files.list(folders[kind]);
    const nameStart = this.pathOf(kind, '').length;
    return entries.map(({ path, size }) => ({ kind, name: path.slice(nameStart), size }));
  }

  async listAll(): Promise<StoredFile[]> {
    return (await Promise.all(keysOf(folders).map((kind) => this.list(kind)))).flat();
  }

  /** Stores bytes under their hash, and returns it. Adding them again mends a damaged file. */
  async add(kind: FileKind, bytes: Uint8Array): Promise<string> {
    const hash = await this.identity.hash(bytes);
    await this.put(kind, hash, bytes);
    return hash;
  }

  /** Stores a file that takes its name from another. */
  async put(kind: FileKind, name: string, bytes: Uint8Array): Promise<void> {
    await this.files.write(await this.reserve(kind, name), bytes);
  }

  async adopt(kind: FileKind, hash: string, file: PickedFile): Promise<void> {
    await this.files.adopt(file, await this.reserve(kind, hash));
  }

  remove(kind: FileKind, name: string): Promise<void> {
    return this.removals.run(() => this.files.remove(this.pathOf(kind, name)));
  }

  /** Removes a file that no row named at start-up, unless it has been written again since. */
  async removeLeftover(kind: FileKind, name: string): Promise<void> {
    if (!this.fresh.has(this.pathOf(kind, name))) await this.remove(kind, name);
  }

  private async reserve(kind: FileKind, name: string): Promise<FilePath> {
    const path = this.pathOf(kind, name);
    this.fresh.add(path);
    await this.removals.settled();
    return path;
  }
}
