import { fileStem, nameGiver } from '../../domain/collection/names';
import { exportFormats, optionsInForce, type ExportOptions } from '../../domain/export-options';
import type { Edit, StoredPhoto } from '../../domain/library/edit';
import { areaOf } from '../../domain/plane';
import { Refusal } from '../../domain/refusal';
import { SerialQueue } from '../../domain/serial-queue';
import { checkpoint, type Work } from '../../domain/work';
import { CHANNELS } from '../../engine/raster';
import { readMetadata } from '../../formats/exif/read-metadata';
import { stemOf } from '../../formats/file-name';
import { exportPhoto, type ExportSubject } from '../../imaging/export-photo';
import type { FilePath } from '../../ports/files';
import type { Core } from '../core';
import type { Library } from '../library/library';
import { readPhoto } from '../scenes/scene-files';

/** The photo and its export, then the export and the encoder's copy. */
const COPIES_IN_MEMORY = 2;

export class SavingDenied extends Refusal {
  constructor() {
    super('Saving is not allowed', 'Let this app add photos in Settings, then try again.');
  }
}

export interface SavedPhoto {
  /** A copy for the share sheet. The caller removes it, or else the next start-up does. */
  readonly path: FilePath;
  readonly bytes: number;
  readonly wasMemoryLow: boolean;
}

/** Saves edits to the photo library, with one photo in memory at a time. */
export class ExportStore {
  private readonly queue = new SerialQueue();
  /** Of the files saved since start-up, whose copies may be waiting to be shared. */
  private readonly stems: string[] = [];

  constructor(
    private readonly core: Core,
    private readonly library: Library,
  ) {}

  isMemoryLow(photo: StoredPhoto): Promise<boolean> {
    return this.core.services.device.isMemoryLow(COPIES_IN_MEMORY * CHANNELS * areaOf(photo.size));
  }

  /** A failure or a cancel saves nothing. */
  save(id: string, chosen: ExportOptions, work: Work): Promise<SavedPhoto> {
    return this.queue.run(async () => {
      await checkpoint(work, 0);
      const edit = await this.library.open(id);
      const wasMemoryLow = await this.isMemoryLow(edit.photo);
      if (wasMemoryLow) this.core.scenes.freeMemory();
      const options = optionsInForce(chosen, edit.recipe, wasMemoryLow, this.core.services.limits);
      const bytes = await exportPhoto(this.core, await this.subjectOf(edit), options, work);
      const stem = nameGiver(this.stems)(`${fileStem(stemOf(edit.name))}-edit`);
      const path = await this.deliver(`${stem}.${exportFormats[options.format].extension}`, bytes);
      this.stems.push(stem);
      return { path, bytes: bytes.length, wasMemoryLow };
    });
  }

  private async subjectOf({ photo, recipe }: Edit): Promise<ExportSubject> {
    return {
      metadata: readMetadata(await readPhoto(this.core, photo)),
      withScene: (job) => this.core.scenes.use(photo, recipe, job, 'full'),
    };
  }

  private async deliver(name: string, bytes: Uint8Array): Promise<FilePath> {
    const { storage, services } = this.core;
    const path = storage.files.pathOf('outbox', name);
    await storage.files.put('outbox', name, bytes);
    try {
      if ((await services.photoLibrary.save(path)) === 'denied') throw new SavingDenied();
      return path;
    } catch (error) {
      await storage.files.remove('outbox', name);
      throw error;
    }
  }
}
