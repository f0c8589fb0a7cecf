import { compareStructural, reaction } from 'mobx';
import { NEUTRAL_SAMPLE } from '../../domain/example-names';
import type { Recipe } from '../../domain/recipe/recipe';
import type { Collection } from '../collection/collection';
import type { Core } from '../core';
import type { Library } from '../library/library';
import { EditorStore, type Editable } from './editor-store';
import { Hints } from './hints';
import { History } from './history';
import { openPhoto } from './photo';
import { lookAfterEditing, recipeForEditing } from './preset-editing';
import { PresetShelves } from './preset-shelves';
import { ThumbnailQueue } from './thumbnail-queue';

/** Opens editors, and holds what lasts from one photo to the next. */
export class Editing {
  readonly thumbnails: ThumbnailQueue;
  readonly shelves: PresetShelves;
  readonly hints: Hints;
  /** By the id of the edit or the preset, so that moving through a series loses no undo step. */
  private readonly histories = new Map<string, History<Recipe>>();

  constructor(
    private readonly core: Core,
    private readonly library: Library,
    private readonly collection: Collection,
  ) {
    this.thumbnails = new ThumbnailQueue(core);
    this.shelves = new PresetShelves(collection);
    this.hints = new Hints(core);
  }

  /** Throws `EditUnavailable`. The caller closes the editor. */
  async openEdit(id: string): Promise<EditorStore> {
    const { name, photo, recipe } = await this.library.open(id);
    this.shelves.reveal(recipe.presetId);
    const store = (next: Recipe): void => this.library.change(id, next);
    return this.open({ kind: 'edit', id, name, photo }, recipe, store);
  }

  /** Edits one of the user's presets on the neutral sample. The caller closes the editor. */
  async openPreset(id: string): Promise<EditorStore> {
    const preset = this.collection.editable(id);
    const store = (next: Recipe): void => {
      this.collection
        .setRecipe(id, lookAfterEditing(preset.recipe, next))
        .catch((error: unknown) => this.core.notices.fail(error, 'Couldn’t save the preset'));
    };
    return this.open(
      { kind: 'preset', id, name: preset.name, photo: NEUTRAL_SAMPLE },
      recipeForEditing(preset.recipe),
      store,
    );
  }

  private async open(
    subject: Omit<Editable, 'history'>,
    stored: Recipe,
    store: (recipe: Recipe) => void,
  ): Promise<EditorStore> {
    const lease = await openPhoto(this.core.scenes, subject.photo);
    const earlier = this.histories.get(subject.id);
    // A batch action may have changed the recipe since, and has an Undo of its own.
    const isCurrent = earlier && compareStructural(earlier.present, stored);
    const history = isCurrent ? earlier : new History(stored, store);
    this.histories.set(subject.id, history);
    const editor = new EditorStore(this.core, { ...subject, history }, lease);
    editor.onClose(
      reaction(
        () => editor.isInGesture,
        (isInGesture) => this.thumbnails.pause(isInGesture),
      ),
    );
    return editor;
  }
}
