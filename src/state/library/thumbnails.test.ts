import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { exposed, libraryPhone, type LibraryPhone } from '../../../test/support/library-phone';
import { swapCube } from '../../../test/support/preset-phone';
import { cropAction } from '../../domain/library/batch-actions';

async function thumbnailOf({ library, storage }: LibraryPhone, id: string) {
  await library.thumbnails.refresh(id);
  const bytes = await storage.files.read('thumbnail', String(library.summary(id)?.thumbnail));
  if (!bytes) return null;
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return { red: data[0], width: info.width, height: info.height };
}

test('a thumbnail shows the edit as it stands', async () => {
  const phone = await libraryPhone();
  const [id] = await phone.pick(0);
  expect((await thumbnailOf(phone, id))?.red).toBeCloseTo(100, -0.7);
  await phone.change(id, exposed(1));
  expect((await thumbnailOf(phone, id))?.red).toBeCloseTo(138, -0.7);
  await phone.library.batches.apply([id], cropAction('1:1'));
  expect(await thumbnailOf(phone, id)).toMatchObject({ width: 8, height: 8 });
  expect(phone.library.summary(id)?.shape).toBe(1);
});

test('an edit that scrolls away before its turn is not rendered', async () => {
  const phone = await libraryPhone();
  const [gone, shown] = await phone.pick(1, 2);
  phone.library.thumbnails.watch(gone)();
  await phone.library.thumbnails.refresh(shown);
  expect(phone.library.summary(gone)?.thumbnail).toBeNull();
});

test('losing the cache, the previews and the thumbnails loses nothing', async () => {
  const phone = await libraryPhone();
  const [id] = await phone.pick(0);
  const lut = { hash: await phone.storage.files.add('lut', swapCube), amount: 100 };
  await phone.change(id, { ...exposed(0), lut });
  const before = await thumbnailOf(phone, id);
  expect(before?.red).toBeCloseTo(60, -0.7);
  ['cache/', 'local/previews', 'local/thumbnails'].forEach((folder) => phone.lose(folder));
  expect(await thumbnailOf(await libraryPhone(phone.disk), id)).toEqual(before);
});

test('a missing LUT is named on its own edit, which is neither reset nor drawn without it', async () => {
  const phone = await libraryPhone();
  const [broken, sound] = await phone.pick(1, 2);
  const recipe = { ...exposed(1), lut: { hash: 'f'.repeat(64), amount: 100 } };
  await phone.change(broken, recipe);
  expect(await thumbnailOf(phone, broken)).toBeNull();
  expect(phone.library.problemOf(broken)?.message).toMatch(/LUT is missing/);
  expect(await phone.recipeOf(broken)).toEqual(recipe);
  expect(await thumbnailOf(phone, sound)).not.toBeNull();
  expect(phone.library.problemOf(sound)).toBeUndefined();
});

test('no thumbnail is made in the background, where iOS would render it black', async () => {
  const phone = await libraryPhone();
  const { device } = phone.services;
  const [id] = await phone.pick(0);
  const waits = vi.spyOn(device, 'inForeground');
  device.emit('background');
  const thumbnail = thumbnailOf(phone, id);
  await vi.waitFor(() => expect(waits).toHaveBeenCalled(), 30_000);
  expect(phone.library.summary(id)?.thumbnail).toBeNull();
  device.emit('foreground');
  expect(await thumbnail).not.toBeNull();
});
