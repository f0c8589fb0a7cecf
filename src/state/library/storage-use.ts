import type { EditSummary } from '../../domain/library/edit';
import { checkpoint, type Work } from '../../domain/work';
import type { FileKind, StoredFile } from '../../storage/file-store';
import type { Core } from '../core';

/** Each is named after its photo, and comes back with it. */
const COPY_KINDS: readonly FileKind[] = ['photo', 'preview', 'converted'];

export type FileSet = readonly StoredFile[];

export interface StorageUse {
  /** Copies of photos that are still in the library. */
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

/** Gives the bytes freed. */
export async function removeCopies({ storage }: Core, copies: FileSet): Promise<number> {
  for (const { kind, name } of copies) await storage.files.remove(kind, name);
  return bytesOf(copies);
}

/** A photo that was retouched in the library has other bytes, and would strand its edits. */
async function comesBackTheSame({ services, storage }: Core, edit: EditSummary): Promise<boolean> {
  const fetched = edit.assetId === null ? null : await services.photoLibrary.fetch(edit.assetId);
  if (!fetched) return false;
  const hash = await services.identity.hash(await fetched.read());
  // Left in the cache, the fetched file would take the room that is being freed.
  await storage.files.adopt('outbox', hash, fetched);
  await storage.files.remove('outbox', hash);
  return hash === edit.photo.hash;
}

/** Removes a copy only once the library has given the same bytes. Gives the bytes freed. */
export async function freeUpSpace(
  core: Core,
  edits: readonly EditSummary[],
  work: Work,
): Promise<number> {
  let { spareCopies } = await measureStorage(core, edits);
  let freed = 0;
  for (const [index, edit] of edits.entries()) {
    await checkpoint(work, index / edits.length);
    const own = spareCopies.filter(({ name }) => name === edit.photo.hash);
    if (own.length === 0 || !(await comesBackTheSame(core, edit))) continue;
    freed += await removeCopies(core, own);
    spareCopies = spareCopies.filter((copy) => !own.includes(copy));
  }
  return freed;
}
