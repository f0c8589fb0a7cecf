import type { ReadableFile } from '../domain/readable-file';

/**
 * `kept` goes into device backups, `local` stays out of them, and the system may empty `cache`.
 */
export type Area = 'kept' | 'local' | 'cache';

/** Always relative: the app's folder moves on every iOS update. */
export type FilePath = `${Area}/${string}`;

/** A file outside the app's folder, from a picker or from another app. */
export interface PickedFile extends ReadableFile {
  readonly uri: string;
}

export interface FileEntry {
  readonly path: FilePath;
  readonly size: number;
}

/**
 * The app's own folder. A write makes its parent folders, appears whole or not at all, and throws
 * `DiskFull` when there is no room.
 */
export interface Files {
  /** Null when there is no such file. */
  read(path: FilePath): Promise<Uint8Array | null>;
  exists(path: FilePath): Promise<boolean>;
  /** The files directly in a folder; none when there is no such folder. */
  list(folder: FilePath): Promise<FileEntry[]>;
  write(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Writes a file too large to hold in memory. */
  writePieces(path: FilePath, pieces: AsyncIterable<Uint8Array>): Promise<void>;
  /** Moves the picker's temporary copy into the app's folder. */
  adopt(file: PickedFile, path: FilePath): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: FilePath): Promise<void>;
  /** An address that an `<Image>` can show. Never stored. */
  uri(path: FilePath): string;
}
