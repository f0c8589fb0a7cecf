import type { AppState } from '../../state/app-state';
import type { Shelf } from '../../state/editing/preset-shelves';

/** The Presets panel's shelves, with the user's own first and the built-ins together. */
export function managerShelves({ editing, collection }: AppState): Shelf[] {
  const [mine, favorites, ...packs] = editing.shelves.all.filter(({ kind }) => kind !== 'category');
  return [
    { ...mine, name: 'All' },
    favorites,
    { key: 'category', kind: 'category', name: 'Built-in', presets: collection.builtIns },
    ...packs,
  ];
}
