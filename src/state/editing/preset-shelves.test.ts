import { expect, test } from 'vitest';
import { testServices } from '../../../test/support/services';
import { categories } from '../../domain/preset';
import { openApp } from '../app-state';

async function openShelves() {
  const { collection, editing } = await openApp(testServices());
  const [mine] = await collection.add([
    { name: 'Grain', recipe: { effects: { grain: 30 } }, favorite: true, pack: 'Retro' },
  ]);
  return { collection, shelves: editing.shelves, mine };
}

test('the chips are the categories, My Presets, Favorites and the packs', async () => {
  const { shelves } = await openShelves();
  expect(shelves.all.map(({ name }) => name)).toEqual([
    ...categories,
    'My Presets',
    'Favorites',
    'Retro',
  ]);
  expect(shelves.all.map(({ presets }) => presets.length)).toEqual([8, 8, 8, 8, 8, 1, 1, 1]);
});

test('a new preset opens My Presets', async () => {
  expect((await openShelves()).shelves.open.name).toBe('My Presets');
});

test('a pack named like a category is its own shelf, until it is deleted', async () => {
  const { collection, shelves, mine } = await openShelves();
  shelves.choose(shelves.all[7]);
  expect(shelves.open.presets).toEqual([mine]);
  await collection.delete([mine.id]);
  expect(shelves.open.name).toBe('My Presets');
});

test('an applied preset opens its shelf, unless the open one holds it too', async () => {
  const { collection, shelves, mine } = await openShelves();
  shelves.choose(shelves.all[6]);
  shelves.reveal(mine.id);
  expect(shelves.open.name).toBe('Favorites');
  shelves.reveal(collection.builtIns.find(({ category }) => category === 'Cinema')!.id);
  expect(shelves.open.name).toBe('Cinema');
});
