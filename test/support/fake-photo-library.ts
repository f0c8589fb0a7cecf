import { posix } from 'node:path';
import type { FilePath, Files } from '../../src/ports/files';
import type { PhotoAccess, PhotoLibrary, PickedPhoto } from '../../src/ports/photo-library';
import { pickedFile } from './memory-files';

export class FakePhotoLibrary implements PhotoLibrary {
  granted: PhotoAccess = 'full';
  /** What the user answers when asked, while access is undetermined. */
  answer: PhotoAccess = 'full';
  allowsSaving = true;
  /** By asset id. Delete an entry to delete an original. */
  readonly originals = new Map<string, PickedPhoto>();
  nextPick: PickedPhoto[] = [];
  interrupted: PickedPhoto[] = [];
  readonly saved: { name: string; bytes: Uint8Array }[] = [];
  settingsOpened = 0;
  private added = 0;

  constructor(private readonly files: Files) {}

  /** Puts a photo in the library and among those that the next pick gives. */
  willPick(name: string, bytes: Uint8Array, assetId: string | null = `asset-${++this.added}`) {
    const photo = { ...pickedFile(name, bytes), assetId };
    if (assetId !== null) this.originals.set(assetId, photo);
    this.nextPick.push(photo);
    return photo;
  }

  async access() {
    return this.granted;
  }

  async requestAccess() {
    if (this.granted === 'undetermined') this.granted = this.answer;
    return this.granted;
  }

  async pick({ multiple }: { multiple: boolean }) {
    return this.nextPick.splice(0, multiple ? Infinity : 1);
  }

  async interruptedPick() {
    return this.interrupted.splice(0);
  }

  async has(assetId: string) {
    return (await this.fetch(assetId)) !== null;
  }

  async fetch(assetId: string) {
    return this.granted === 'full' ? (this.originals.get(assetId) ?? null) : null;
  }

  async save(path: FilePath) {
    if (!this.allowsSaving) return 'denied';
    const bytes = await this.files.read(path);
    if (!bytes) throw new Error(`No file to save at ${path}`);
    this.saved.push({ name: posix.basename(path), bytes });
    return 'saved';
  }

  async openSettings() {
    this.settingsOpened += 1;
  }
}
