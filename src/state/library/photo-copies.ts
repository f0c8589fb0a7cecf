import type { EditSummary, Origin, StoredPhoto } from '../../domain/library/edit';
import { SerialQueue } from '../../domain/serial-queue';
import { preparePhoto } from '../../imaging/prepare-photo';
import type { PickedPhoto } from '../../ports/photo-library';
import { relinkEdits } from '../../storage/edits/edit-rows';
import { ensureInstallId } from '../../storage/install-id';
import type { Core } from '../core';
import type { Edits } from './edits';

/** The app's own copies of picked photos: the bytes as they came, and a preview of each. */
export class PhotoCopies {
  /** One decoded photo in memory at a time. */
  private readonly turns = new SerialQueue();

  constructor(
    private readonly core: Core,
    private readonly edits: Edits,
  ) {}

  /** Refuses a file that is no photo before anything is written. */
  keep(picked: PickedPhoto): Promise<Origin & { readonly photo: StoredPhoto }> {
    const { services, storage, scenes } = this.core;
    return this.turns.run(async () => {
      const bytes = await picked.read();
      const [hash, prepared] = await Promise.all([
        services.identity.hash(bytes),
        preparePhoto(this.core, bytes),
      ]);
      const { source, converted } = prepared;
      const { size, hasAlpha } = source;
      // The edit need not wait for a file that can be made again. Only the next photo does.
      const writingPreview = scenes.adopt(hash, prepared);
      void this.turns.run(() => writingPreview);
      const [installId] = await Promise.all([
        ensureInstallId(services),
        storage.files.adopt('photo', hash, picked),
        converted && storage.files.put('converted', hash, converted),
      ]);
      return { photo: { hash, size, hasAlpha }, assetId: picked.assetId, installId };
    });
  }

  /** Fetches a lost copy from the library again. False when it cannot be had. */
  async ensure({ photo, assetId }: EditSummary): Promise<boolean> {
    const { services, storage } = this.core;
    if (await storage.files.has('photo', photo.hash)) return true;
    if (assetId === null) return false;
    // Whatever the cause, the user's way forward is the same: Find photos.
    const fetched = await services.photoLibrary.fetch(assetId).catch(() => null);
    return fetched !== null && (await this.relink(fetched)) === photo.hash;
  }

  /** Gives a photo back to the edits that were made from the same bytes, and returns their hash. */
  async relink(picked: PickedPhoto): Promise<string | null> {
    const hash = await this.core.services.identity.hash(await picked.read());
    if (!this.edits.all.some(({ photo }) => photo.hash === hash)) return null;
    const origin = await this.keep(picked);
    await this.edits.store((database) => relinkEdits(database, hash, origin));
    return hash;
  }
}
