import type { FilePath, PickedFile } from './files';

export type PhotoAccess = 'undetermined' | 'full' | 'limited' | 'denied';

export interface PickedPhoto extends PickedFile {
  /** The library's name for the photo. Android's picker gives none. */
  readonly assetId: string | null;
}

export interface PhotoLibrary {
  /** Never prompts. */
  access(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Empty when the user cancels. */
  pick(options: { readonly multiple: boolean }): Promise<PickedPhoto[]>;
  /** What was picked while Android had killed the app behind its picker. Given only once. */
  interruptedPick(): Promise<PickedPhoto[]>;
  /** False only means "deleted" under full access: limited access hides photos too. */
  has(assetId: string): Promise<boolean>;
  /** A fresh copy of a photo that was picked before, or null when it cannot be had. */
  fetch(assetId: string): Promise<PickedPhoto | null>;
  save(path: FilePath): Promise<'saved' | 'denied'>;
  openSettings(): Promise<void>;
}
