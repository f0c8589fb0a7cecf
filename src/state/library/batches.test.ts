import { when } from 'mobx';
import { expect, test } from 'vitest';
import { exposed, libraryPhone } from '../../../test/support/library-phone';
import { swapCube } from '../../../test/support/preset-phone';
import { builtInPresets } from '../../domain/built-ins';
import { BATCH_UNDO_TIME } from '../../domain/library/batch';
import { cropAction, pasteAction, presetAction } from '../../domain/library/batch-actions';
import { applyPreset, setStrength } from '../../domain/recipe/applying';
import { neutralRecipe, type Match } from '../../domain/recipe/recipe';
import { Cancelled } from '../../domain/work';
import { Selection } from './selection';

const [preset] = builtInPresets;

test('a preset and a paste reach every selected edit, and each keeps its crop and match', async () => {
  const phone = await libraryPhone();
  const [first, second, other] = await phone.pick(1, 2, 3);
  const match: Match = { stops: [0.5, 0.4, 0.3], amount: 80 };
  const own = { match, crop: { ...neutralRecipe.crop, w: 0.5 } };
  await phone.change(first, { ...neutralRecipe, ...own });

  await phone.library.batches.apply([first, second], presetAction(preset, 40));
  const faded = setStrength(applyPreset(neutralRecipe, preset), 40);
  expect(await phone.recipeOf(first)).toEqual({ ...faded, ...own });
  expect(await phone.recipeOf(second)).toEqual(faded);

  await phone.library.batches.apply([first, second], pasteAction({ effects: { grain: 33 } }));
  expect(await phone.recipeOf(first)).toMatchObject({
    ...own,
    basic: faded.basic,
    effects: { grain: 33 },
  });
  expect(await phone.recipeOf(other)).toEqual(neutralRecipe);
});

test('a long batch shows its progress, and changes nothing if it is cancelled', async () => {
  const phone = await libraryPhone();
  const { batches } = phone.library;
  const ids = await phone.pick(...Array.from({ length: 16 }, (_, index) => index + 1));
  const applying = batches.apply(ids, presetAction(preset, 100));
  await when(() => batches.progress !== null);
  expect(batches.progress?.fraction).toBe(0.75);
  batches.progress?.cancel();
  await expect(applying).rejects.toThrow(Cancelled);
  expect(await phone.recipeOf(ids[0])).toEqual(neutralRecipe);
  expect([batches.progress, batches.last]).toEqual([null, null]);
});

test('a crop to an aspect is centered', async () => {
  const phone = await libraryPhone();
  const [id] = await phone.pick(1);
  await phone.library.batches.apply([id], cropAction('1:1'));
  const { x, y, w, h } = (await phone.recipeOf(id)).crop;
  expect([x * 12, y * 8, w * 12, h * 8].map(Math.round)).toEqual([2, 0, 8, 8]);
});

test('one Undo takes the last batch back after a restart, with a LUT that only it remembered', async () => {
  const before = await libraryPhone();
  const ids = await before.pick(1, 2);
  const hash = await before.storage.files.add('lut', swapCube);
  const graded = { ...exposed(1), lut: { hash, amount: 100 } };
  before.library.change(ids[0], graded);
  await before.library.batches.apply(ids, pasteAction({ basic: { saturation: -100 } }));
  expect((await before.recipeOf(ids[0])).lut).toBeNull();

  const phone = await libraryPhone(before.disk);
  expect(phone.library.batches.last).toBe('Pasted adjustments on 2 photos');
  await phone.library.batches.undo();
  expect(await Promise.all(ids.map(phone.recipeOf))).toEqual([graded, neutralRecipe]);
  expect(await phone.storage.files.has('lut', hash)).toBe(true);
  expect((await libraryPhone(phone.disk)).library.batches.last).toBeNull();
});

test('a deleted series can come back after a restart, until its Undo expires', async () => {
  let phone = await libraryPhone();
  const ids = await phone.pick(1, 2);
  await phone.library.delete(ids);
  phone.services.clock.advance(BATCH_UNDO_TIME - 1);
  phone = await libraryPhone(phone.disk);
  expect(phone.library.all).toEqual([]);
  await phone.library.batches.undo();
  expect(phone.library.seriesOf(ids[0])).toHaveLength(2);
  expect(await phone.storage.files.list('photo')).toHaveLength(2);

  await phone.library.delete(ids);
  phone.services.clock.advance(BATCH_UNDO_TIME);
  phone = await libraryPhone(phone.disk);
  expect(phone.library.batches.last).toBeNull();
  expect(await phone.storage.files.listAll()).toEqual([]);
});

test('a selection follows the grid’s order, toggles a series as one, and drops what is deleted', async () => {
  const phone = await libraryPhone();
  const ids = await phone.pick(1, 2, 3);
  const selection = new Selection(phone.library);
  selection.start([ids[2], ids[0]]);
  expect(selection.ids).toEqual([ids[0], ids[2]]);
  selection.toggle(ids);
  await phone.library.delete([ids[0]]);
  expect(selection.ids).toEqual(ids.slice(1));
  selection.toggle(ids);
  expect(selection.ids).toEqual([]);
});
