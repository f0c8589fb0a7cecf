import { action, computed, makeObservable, observableRef, reaction } from 'mobx';
import { categories, type Preset } from '../../domain/preset';
import type { Collection } from '../collection/collection';

/** The presets behind one chip. */
export interface Shelf {
  /** Unlike the name, unique: a pack may be called "Retro" too. */
  readonly key: string;
  readonly kind: 'category' | 'mine' | 'favorites' | 'pack';
  readonly name: string;
  readonly presets: readonly Preset[];
}

const shelfOf = (kind: Shelf['kind'], name: string, presets: readonly Preset[]): Shelf => ({
  key: `${kind}/${name}`,
  kind,
  name,
  presets,
});

/** The chips of the Presets panel, and which of them is open. */
export class PresetShelves {
  private openKey: string;

  constructor(private readonly collection: Collection) {
    this.openKey = this.builtIn[0].key;
    makeObservable<PresetShelves, 'openKey'>(this, {
      openKey: observableRef,
      all: computed,
      open: computed,
      choose: action,
    });
    // Whoever has just saved or imported a preset wants to see it.
    reaction(
      () => collection.custom.length,
      (count, before) => {
        if (count > before) this.choose(this.mine);
      },
    );
  }

  get all(): readonly Shelf[] {
    const { favorites, packs } = this.collection;
    return [
      ...this.builtIn,
      this.mine,
      shelfOf('favorites', 'Favorites', favorites),
      ...packs.map(({ name, presets }) => shelfOf('pack', name, presets)),
    ];
  }

  /** My Presets stands in for a pack that has been deleted. */
  get open(): Shelf {
    return this.all.find(({ key }) => key === this.openKey) ?? this.mine;
  }

  choose(shelf: Shelf): void {
    this.openKey = shelf.key;
  }

  /** Opens a shelf that holds this preset, unless the open one does. */
  reveal(presetId: string | null): void {
    const holder = [this.open, ...this.all].find(({ presets }) =>
      presets.some(({ id }) => id === presetId),
    );
    if (holder) this.choose(holder);
  }

  private get mine(): Shelf {
    return shelfOf('mine', 'My Presets', this.collection.custom);
  }

  private get builtIn(): Shelf[] {
    return categories.map((name) => {
      const presets = this.collection.builtIns.filter(({ category }) => category === name);
      return shelfOf('category', name, presets);
    });
  }
}
