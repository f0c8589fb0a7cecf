import { expect, test } from 'vitest';
import { firstVersionDisk } from '../support/first-version-disk';
import { libraryPhone } from '../support/library-phone';
import { levelsAt } from '../support/rendering';
import { takeOffPreset } from '../../src/domain/recipe/applying';
import { appearanceSetting } from '../../src/state/appearance';

// Never make the fixture again to get this to pass: users' phones hold data like it.
test('the data folder of version 1 opens with everything in it', async () => {
  const disk = await firstVersionDisk();
  const paths = [...disk.files.stored.keys()];
  const phone = await libraryPhone(disk);
  const { library, collection, scenes, renderer } = phone;
  expect([...disk.files.stored.keys()]).toEqual(paths);

  const groups = library.groups.map(({ edits }) => edits);
  expect(groups.map((edits) => edits.map(({ name }) => name))).toEqual([
    ['first.png', 'second.png'],
    ['cutout.png'],
  ]);
  const [first, second, cutout] = await Promise.all(
    groups.flat().map(({ id }) => library.open(id)),
  );

  const pixels = await scenes.use(cutout.photo, cutout.recipe, (scene) =>
    renderer.render(scene, { size: cutout.photo.size }),
  );
  expect(levelsAt(pixels, 1, 4)).toEqual([40, 120, 200, 255]);
  expect(levelsAt(pixels, 10, 4)[3]).toBe(0);

  expect(first.recipe).toMatchObject({
    presetStrength: 50,
    basic: { exposure: 0.25, temperature: 10, contrast: 0 },
    crop: { aspect: '1:1' },
  });
  expect(takeOffPreset(first.recipe).basic).toMatchObject({ exposure: 0, contrast: 30 });
  expect(second.recipe.match).toEqual({ stops: [1, 1, 1], amount: 80 });

  expect(collection.custom).toMatchObject([
    { name: 'Swap', kind: 'lut' },
    { name: 'Warm Dusk', favorite: true, pack: 'Evenings' },
  ]);
  expect(collection.deleted).toMatchObject([{ name: 'Old idea' }]);
  expect(collection.clipboard.look?.basic?.exposure).toBe(0.25);
  expect(phone.settings.get(appearanceSetting)).toBe('dark');

  expect(library.batches.last).toBe('Cropped 2 photos to 1:1');
  await library.batches.undo();
  expect((await phone.recipeOf(first.id)).crop).toMatchObject({ aspect: 'free', w: 1, h: 1 });
});
