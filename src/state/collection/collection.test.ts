import { expect, test, vi } from 'vitest';
import { picture } from '../../../test/support/photo-files';
import { presetDraft, presetPhone, swapCube } from '../../../test/support/preset-phone';
import { searchPresets } from '../../domain/collection/search';
import { applyPreset, paste, setStrength, tweak } from '../../domain/recipe/applying';
import { groups } from '../../domain/recipe/parameters';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { pickGroups, valuesOf } from '../../domain/recipe/values';
import { DAY } from '../../domain/units';
import { sweep } from '../../storage/sweep';

const swap = { name: 'Swap.cube', bytes: swapCube };

test('presets come back after a restart as they were, newest first', async () => {
  const phone = await presetPhone();
  await phone.collection.add([presetDraft('B', { pack: 'Trip' }), presetDraft('C')]);
  const { id } = await phone.save('A', { favorite: true });
  await phone.collection.setRecipe(id, { effects: { grain: 30 } });

  const { custom } = (await presetPhone(phone.disk)).collection;
  expect(custom).toEqual(phone.collection.custom);
  expect(custom).toMatchObject([
    { name: 'A', favorite: true, recipe: { effects: { grain: 30 } } },
    { name: 'B', pack: 'Trip' },
    { name: 'C' },
  ]);
});

test('saves that overlap still get different names', async () => {
  const phone = await presetPhone();
  await Promise.all([phone.save('Dusk'), phone.save('Dusk'), phone.save('Dusk')]);
  expect(phone.names()).toEqual(['Dusk', 'Dusk (2)', 'Dusk (3)']);
});

test('a preset shared or duplicated while its edit is being stored holds that edit', async () => {
  const { collection, save } = await presetPhone();
  const preset = await save('Dusk');
  const recipe = { effects: { grain: 30 } };
  void collection.setRecipe(preset.id, recipe);
  const taken = await Promise.all([collection.latest(preset), collection.duplicate(preset.id)]);
  expect(taken).toMatchObject([{ recipe }, { recipe }]);
});

test('a new name clashes with other presets, but not with the old name', async () => {
  const phone = await presetPhone();
  const [dusk, dawn] = [await phone.save('Dusk'), await phone.save('Dawn')];
  await phone.collection.rename(dusk.id, 'DUSK');
  await phone.collection.rename(dawn.id, 'Dusk');
  expect(phone.names()).toEqual(['DUSK', 'Dusk (2)']);
});

test('a name cannot change a query', async () => {
  const phone = await presetPhone();
  const name = `'"); DROP TABLE presets; --`;
  await phone.save(name);
  expect((await presetPhone(phone.disk)).names()).toEqual([name]);
});

test('a built-in can be duplicated and starred, but not renamed, edited or deleted', async () => {
  const phone = await presetPhone();
  const [builtIn] = phone.collection.builtIns;
  const copy = await phone.collection.duplicate(builtIn.id);
  await phone.collection.setFavorite(builtIn.id, true);
  await expect(phone.collection.rename(builtIn.id, 'Mine')).rejects.toThrow('cannot be changed');
  await expect(phone.collection.setRecipe(builtIn.id, {})).rejects.toThrow('cannot be changed');
  await phone.collection.delete([builtIn.id]);

  expect(copy).toMatchObject({
    kind: 'custom',
    name: `${builtIn.name} (2)`,
    recipe: builtIn.recipe,
  });
  expect((await presetPhone(phone.disk)).collection.favorites).toEqual([builtIn]);
});

test('a deleted preset waits 30 days, and then goes with its LUT', async () => {
  const phone = await presetPhone();
  const [preset] = await phone.import(swap);
  await phone.collection.delete([preset.id]);
  const { clock } = phone.services;

  clock.advance(30 * DAY - 1);
  const before = await presetPhone({ ...phone.disk, clock });
  expect([before.names(), before.collection.deleted.length]).toEqual([[], 1]);
  await sweep(before.storage, clock.now());
  expect(await before.storage.files.list('lut')).toHaveLength(1);

  clock.advance(1);
  const after = await presetPhone({ ...phone.disk, clock });
  expect(after.collection.deleted).toEqual([]);
  await expect.poll(() => after.storage.files.list('lut')).toEqual([]);
});

test('a recovered preset gives way to one that has taken its name', async () => {
  const phone = await presetPhone();
  const { id } = await phone.save('Dusk');
  await phone.collection.delete([id]);
  await phone.save('Dusk');
  await Promise.all([phone.collection.recover([id]), phone.collection.recover([id])]);
  expect(phone.collection.find(id)?.name).toBe('Dusk (2)');
});

test('a failed write adds nothing, and the next one works', async () => {
  const phone = await presetPhone();
  const { database } = phone.services;
  const run = database.run.bind(database);
  const failing = vi
    .spyOn(database, 'run')
    .mockImplementation((sql, params) =>
      sql === 'COMMIT' ? Promise.reject(new Error('database or disk is full')) : run(sql, params),
    );
  await expect(phone.save('Lost')).rejects.toThrow('Storage is full');
  failing.mockRestore();
  await phone.save('Kept');
  expect([phone.names(), (await presetPhone(phone.disk)).names()]).toEqual([['Kept'], ['Kept']]);
});

test('a damaged row costs only its own preset, and is counted and kept', async () => {
  const phone = await presetPhone();
  await phone.collection.add([presetDraft('Sound'), presetDraft('Damaged')]);
  await phone.storage.query(`UPDATE presets SET recipe = '{"basic":' WHERE name = 'Damaged'`);

  const restarted = await presetPhone(phone.disk);
  expect([restarted.names(), restarted.collection.stored.damagedIds.length]).toEqual([
    ['Sound'],
    1,
  ]);
  expect(await restarted.storage.query('SELECT id FROM presets')).toHaveLength(2);
});

test('packs group their presets, and search finds names and packs in any case or accent', async () => {
  const { collection } = await presetPhone();
  const inPack = ['Café', 'Harbor'].map((name) => presetDraft(name, { pack: 'Lisbon' }));
  await collection.add([...inPack, presetDraft('Cafe 100%')]);
  const found = (query: string) => searchPresets(collection.custom, query).map(({ name }) => name);

  expect(collection.packs).toMatchObject([{ name: 'Lisbon', presets: inPack }]);
  expect(found('CAFE')).toEqual(['Café', 'Cafe 100%']);
  expect(found(' lis  harb')).toEqual(['Harbor']);
  expect(found('%')).toEqual(['Cafe 100%']);
});

test('a preset saved with every group reproduces the look, a part-strength LUT included', async () => {
  const phone = await presetPhone();
  const [lut] = await phone.import(swap);
  const edit = tweak(setStrength(applyPreset(neutralRecipe, lut), 40), { 'effects.grain': 25 });
  const saved = await phone.save('Mine', { recipe: pickGroups(edit, groups) });

  const other = applyPreset(tweak(neutralRecipe, { 'motionBlur.amount': 50 }), saved);
  expect(valuesOf(other)).toEqual(valuesOf(edit));
  expect([other.presetStrength, other.lut?.amount]).toEqual([100, 40]);
});

test('the clipboard outlasts a restart, and holds only the copied groups', async () => {
  const phone = await presetPhone();
  const source = {
    ...tweak(neutralRecipe, { 'basic.exposure': 1, 'effects.grain': 40 }),
    crop: { ...neutralRecipe.crop, angle: 5 },
    selective: { ...neutralRecipe.selective, maskId: 'mask' },
  };
  await phone.collection.clipboard.copy(source, ['tone', 'color', 'specials']);

  const { look } = (await presetPhone(phone.disk)).collection.clipboard;
  expect(JSON.stringify(look)).not.toMatch(/crop|mask|grain/);
  expect(paste(tweak(neutralRecipe, { 'effects.grain': 10 }), look ?? {})).toEqual(
    tweak(neutralRecipe, { 'basic.exposure': 1, 'effects.grain': 10 }),
  );
});

test('the clipboard keeps the LUT of a preset that is gone for good', async () => {
  const phone = await presetPhone();
  const [preset] = await phone.import(swap);
  await phone.collection.clipboard.copy(preset.recipe, groups);
  await phone.collection.erase([preset.id]);

  const restarted = await presetPhone(phone.disk);
  await sweep(restarted.storage, restarted.services.clock.now());
  expect(restarted.collection.stored.presets).toEqual([]);
  expect(await restarted.storage.files.list('lut')).toHaveLength(1);
});

test('editing a LUT preset and deleting it for good leaves a photo edited with it unchanged', async () => {
  const phone = await presetPhone();
  const [preset] = await phone.import(swap);
  phone.services.photoLibrary.willPick(
    'a.png',
    await picture(2, 2, () => [200, 90, 40])
      .png()
      .toBuffer(),
  );
  const [id] = await phone.library.pick();
  phone.library.change(id, applyPreset(neutralRecipe, preset));
  await phone.library.saved();
  await phone.collection.setRecipe(preset.id, { basic: { exposure: 2 } });
  await phone.collection.erase([preset.id]);

  const { library, renderer, scenes, services, storage } = await presetPhone(phone.disk);
  await sweep(storage, services.clock.now());
  const { photo, recipe } = await library.read(id);
  const { data } = await scenes.use(photo, recipe, (scene) =>
    renderer.render(scene, { size: photo.size }),
  );
  expect([...data.subarray(0, 3)]).toEqual([40, 90, 200]);
});
