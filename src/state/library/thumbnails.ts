import { observable, runInAction } from 'mobx';
import type { Edit, EditSummary } from '../../domain/library/edit';
import { EditUnavailable } from '../../domain/library/edit-fault';
import { shrinkTo } from '../../domain/plane';
import { problemOf, type Problem } from '../../domain/refusal';
import { isSeeThrough } from '../../domain/see-through';
import { SerialQueue } from '../../domain/serial-queue';
import { checkpoint } from '../../domain/work';
import { encodePixels } from '../../imaging/encode';
import { renderInForeground } from '../../imaging/in-foreground';
import type { Encoding } from '../../ports/codecs';
import { writeThumbnail } from '../../storage/edits/edit-rows';
import type { Core } from '../core';
import type { Availability } from './availability';
import type { Edits } from './edits';

/** Pixels on the long edge: a 3:2 photo then fills half of a phone's width sharply. */
const EDGE = 600;
const OPAQUE: Encoding = { format: 'jpeg', quality: 82 };

/** Each edit's stored thumbnail. It is made only when a screen shows the edit and needs it. */
export class Thumbnails {
  private readonly problems = observable.map<string, Problem>([], { deep: false });
  private readonly turns = new SerialQueue();

  constructor(
    private readonly core: Core,
    private readonly edits: Edits,
    private readonly availability: Availability,
  ) {}

  uriOf({ thumbnail }: EditSummary): string | null {
    return thumbnail === null ? null : this.core.storage.files.uriOf('thumbnail', thumbnail);
  }

  /** Why the edit's thumbnail could not be made. */
  problemOf(id: string): Problem | undefined {
    return this.problems.get(id);
  }

  /**
   * Keeps an edit's thumbnail and fault true while it shows: the user may delete its original in
   * another app. Returns the function to call once it no longer shows.
   */
  watch(id: string): () => void {
    let isShowing = true;
    const refresh = (): void => void this.refresh(id, () => isShowing);
    const stopListening = this.core.services.device.on('foreground', refresh);
    refresh();
    return () => {
      isShowing = false;
      stopListening();
    };
  }

  /** Makes the thumbnail if it is missing or out of date, and still wanted when its turn comes. */
  refresh(id: string, isWanted = (): boolean => true): Promise<void> {
    return this.inTurn(id, async () => {
      if (!isWanted()) return;
      if (await this.isCurrent(id)) await this.availability.check(id);
      else await this.make(id, isWanted);
    });
  }

  /** For a file that is there and cannot be shown. */
  remake(id: string): Promise<void> {
    return this.inTurn(id, () => this.make(id));
  }

  private inTurn(id: string, job: () => Promise<void>): Promise<void> {
    return this.turns.run(job).catch((error: unknown) => {
      if (error instanceof EditUnavailable) return;
      runInAction(() => this.problems.set(id, problemOf(error, 'Can’t be shown')));
    });
  }

  private async isCurrent(id: string): Promise<boolean> {
    const edit = this.edits.find(id);
    if (!edit?.thumbnail || edit.thumbnailRevision !== edit.revision) return false;
    return this.core.storage.files.has('thumbnail', edit.thumbnail);
  }

  private async make(id: string, isWanted = (): boolean => true): Promise<void> {
    await checkpoint({}, 0);
    const edit = await this.availability.open(id);
    if (!isWanted()) return;
    const name = await this.render(edit);
    await this.edits.store((database) => writeThumbnail(database, edit, name));
    runInAction(() => this.problems.delete(id));
  }

  private async render({ photo, recipe }: Edit): Promise<string> {
    const { services, storage, scenes, renderer } = this.core;
    const pixels = await scenes.use(photo, recipe, (scene) => {
      const view = { size: shrinkTo(renderer.outputSize(scene), EDGE) };
      return renderInForeground(this.core, {}, () => Promise.resolve(renderer.render(scene, view)));
    });
    const encoding: Encoding = isSeeThrough(photo, recipe) ? { format: 'png' } : OPAQUE;
    const bytes = await encodePixels(services, pixels, encoding);
    // Given a file with no extension, iOS's image loader looks for one that ends in ".png".
    const name = `${await services.identity.hash(bytes)}.${encoding.format}`;
    await storage.files.put('thumbnail', name, bytes);
    return name;
  }
}
