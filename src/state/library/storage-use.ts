import type { EditSummary } from '../../domain/edit';
import type { FileKind, StoredFile } from '../../storage/file-store';
import type { Core } from '../core';

/** Each is named after its photo, and comes back with it. */
const COPY_KINDS: readonly FileKind[] = ['photo', 'preview', 'converted'];

export type FileSet = readonly StoredFile[];

export interface StorageUse {
  /** Copies that the library can give again. */
  readonly spareCopies: FileSet;
  /** Copies that only "Find photos" would bring back. */
  readonly soleCopies: FileSet;
  /** Thumbnails, LUTs and masks. */
  readonly others: FileSet;
}

export const bytesOf = (files: FileSet): number => files.reduce((sum, file) => sum + file.size, 0);

async function fetchableHashes(core: Core, edits: readonly EditSummary[]): Promise<Set<string>> {
  const hashes = new Set<string>();
  const { photoLibrary } = core.services;
  if ((await photoLibrary.access()) !== 'full') return hashes;
  for (const { assetId, photo } of edits) {
    if (assetId === null || hashes.has(photo.hash)) continue;
    if (await photoLibrary.has(assetId)) hashes.add(photo.hash);
  }
  return hashes;
}

export async function measureStorage(
  core: Core,
  edits: readonly EditSummary[],
): Promise<StorageUse> {
  const files = await core.storage.files.listAll();
  const fetchable = await fetchableHashes(core, edits);
  const copies = files.filter(({ kind }) => COPY_KINDS.includes(kind));
  return {
    spareCopies: copies.filter(({ name }) => fetchable.has(name)),
    soleCopies: copies.filter(({ name }) => !fetchable.has(name)),
    others: files.filter(({ kind }) => !COPY_KINDS.includes(kind)),
  };
}

export async function freeUpSpace({ storage }: Core, copies: FileSet): Promise<void> {
  for (const { kind, name } of copies) await storage.files.remove(kind, name);
}
