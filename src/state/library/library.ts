import { countOf } from '../../domain/count-of';
import { shapeOf, type Edit, type EditSummary } from '../../domain/library/edit';
import { editFaults, EditUnavailable } from '../../domain/library/edit-fault';
import type { EditGroup } from '../../domain/library/series';
import { neutralRecipe, type Recipe } from '../../domain/recipe/recipe';
import type { Problem } from '../../domain/refusal';
import type { PhotoAccess, PickedPhoto } from '../../ports/photo-library';
import { readBatchLabel } from '../../storage/edits/batch-rows';
import { insertEdits, listEdits, setDeletedAt } from '../../storage/edits/edit-rows';
import type { Core } from '../core';
import { Autosave } from './autosave';
import { Availability } from './availability';
import { Batches } from './batches';
import { Edits } from './edits';
import { PhotoCopies } from './photo-copies';
import { PhotoPicker } from './photo-picker';
import { Thumbnails } from './thumbnails';

const untouched = { recipe: neutralRecipe, revision: 0, thumbnail: null, thumbnailRevision: null };

/** The user's edits. Actions that return a promise reject when they cannot be stored. */
export class Library {
  readonly picker: PhotoPicker;
  readonly availability: Availability;
  readonly thumbnails: Thumbnails;
  readonly batches: Batches;
  private readonly edits: Edits;
  private readonly autosave: Autosave;
  private readonly copies: PhotoCopies;

  constructor(
    private readonly core: Core,
    stored: { edits: readonly EditSummary[]; lastBatch: string | null; access: PhotoAccess },
  ) {
    this.edits = new Edits(core.storage, stored.edits);
    this.autosave = new Autosave(core, this.edits);
    this.copies = new PhotoCopies(core, this.edits);
    this.picker = new PhotoPicker(core, stored.access);
    this.availability = new Availability(core, this.edits, this.copies);
    this.thumbnails = new Thumbnails(core, this.edits, this.availability);
    this.batches = new Batches(
      core,
      this.edits,
      this.autosave,
      this.availability,
      stored.lastBatch,
    );
  }

  get all(): readonly EditSummary[] {
    return this.edits.all;
  }

  get groups(): readonly EditGroup[] {
    return this.edits.groups;
  }

  summary(id: string): EditSummary | undefined {
    return this.edits.find(id);
  }

  /** What is known to be wrong with an edit. */
  problemOf(id: string): Problem | undefined {
    const fault = this.availability.faultOf(id);
    return fault ? editFaults[fault] : this.thumbnails.problemOf(id);
  }

  /** The series that an edit is part of, in order. Empty for a single photo. */
  seriesOf(id: string): readonly EditSummary[] {
    const seriesId = this.summary(id)?.seriesId;
    if (!seriesId) return [];
    return this.groups.find((group) => group.seriesId === seriesId)?.edits ?? [];
  }

  /** For the recipe alone. Throws `EditUnavailable`. */
  read(id: string): Promise<Edit> {
    return this.withUnsaved(id, this.edits.read(id));
  }

  /** For rendering: fetches a lost copy of the photo again. Throws `EditUnavailable`. */
  open(id: string): Promise<Edit> {
    return this.withUnsaved(id, this.availability.open(id));
  }

  /** Stores a change. If that fails, it tells the user and keeps trying. */
  change(id: string, recipe: Recipe): void {
    this.autosave.change(id, recipe);
  }

  /** Settles once every change so far is stored. */
  saved(): Promise<void> {
    return this.autosave.flush();
  }

  /** Gives the ids of the new edits, and tells the user of any photo that failed. */
  async pick(): Promise<string[]> {
    return this.add(await this.picker.choose());
  }

  add(photos: readonly PickedPhoto[]): Promise<string[]> {
    const seriesId = photos.length > 1 ? this.core.services.identity.newId() : null;
    return this.picker.workThrough(photos, async (picked, position) => {
      const kept = await this.copies.keep(picked);
      const edit = this.newEdit({ ...kept, ...untouched, name: picked.name, seriesId, position });
      await this.edits.store((database) => insertEdits(database, [edit]));
      return edit.id;
    });
  }

  /** Relinks every edit whose photo is among those that the user picks. */
  async findPhotos(): Promise<void> {
    const photos = await this.picker.choose();
    const hashes = await this.picker.workThrough(photos, (picked) => this.copies.relink(picked));
    if (hashes.length === 0) return;
    const found = this.all.filter(({ photo }) => hashes.includes(photo.hash));
    for (const { id } of found) await this.availability.check(id);
    this.core.notices.show(
      found.length > 0
        ? { message: `Found the photos of ${countOf(found.length, 'edit')}` }
        : {
            message: 'No edit uses those photos',
            detail: 'Pick the originals, not exported copies.',
          },
    );
  }

  /** Gives the ids of the copies. */
  async duplicate(ids: readonly string[]): Promise<string[]> {
    await this.saved();
    const sources = await Promise.all(ids.map((id) => this.read(id)));
    if ((await this.availability.withOriginals(ids)).length < ids.length) {
      throw new EditUnavailable('originalMissing');
    }
    const copies = sources.map((source) => this.newEdit(source));
    await this.edits.store((database) => insertEdits(database, copies));
    return copies.map(({ id }) => id);
  }

  /** Offers Undo. Deleting several is a batch, whose Undo outlives a restart. */
  async delete(ids: readonly string[]): Promise<void> {
    if (ids.length > 1) return this.batches.delete(ids);
    const { services, notices } = this.core;
    await this.edits.remove((database) => setDeletedAt(database, ids, services.clock.now()));
    const undo = (): Promise<void> =>
      this.edits.store((database) => setDeletedAt(database, ids, null));
    notices.show({ message: 'Edit deleted', action: { label: 'Undo', run: undo } });
  }

  private newEdit(draft: Omit<Edit, 'id' | 'shape' | 'createdAt' | 'updatedAt'>): Edit {
    const { identity, clock } = this.core.services;
    const now = clock.now();
    return {
      ...draft,
      id: identity.newId(),
      shape: shapeOf(draft),
      createdAt: now,
      updatedAt: now,
    };
  }

  private async withUnsaved(id: string, stored: Promise<Edit>): Promise<Edit> {
    const recipe = this.autosave.unsavedRecipe(id);
    return recipe ? { ...(await stored), recipe } : stored;
  }
}

export async function openLibrary(core: Core): Promise<Library> {
  const { photoLibrary, clock } = core.services;
  const database = { run: core.storage.query };
  const [edits, lastBatch, access, interrupted] = await Promise.all([
    listEdits(database),
    readBatchLabel(database, clock.now()),
    photoLibrary.access(),
    photoLibrary.interruptedPick(),
  ]);
  const library = new Library(core, { edits, lastBatch, access });
  void library.add(interrupted);
  return library;
}
