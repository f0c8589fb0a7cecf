import { expect, test } from 'vitest';
import {
  anotherPhone,
  backedUpPhone,
  presetPhone,
  swapCube,
} from '../../../test/support/preset-phone';

const plainEntry = (name: string) =>
  JSON.stringify({ format: 'mypreset', version: 1, name, recipe: { basic: { exposure: 1 } } });

test('Restore works with the toggle off, and brings back favorites, packs and LUTs', async () => {
  const old = await backedUpPhone([]);
  const [lut] = await old.import({ name: 'Swap.cube', bytes: swapCube });
  await old.save('Dusk', { favorite: true, pack: 'Lisbon' });
  await old.wait();

  const phone = await anotherPhone(old);
  await phone.backup.restore();
  expect(phone.collection.custom).toMatchObject([
    { name: 'Dusk', favorite: true, pack: 'Lisbon' },
    { name: 'Swap', kind: 'lut', recipe: lut.recipe },
  ]);
  expect([...phone.services.files.stored.values()]).toEqual([swapCube]);
  expect([phone.backup.isOn, phone.shown[0].message]).toEqual([false, 'Restored 2 presets']);
});

test('Restore deletes nothing, and twice gives no duplicates', async () => {
  const phone = await anotherPhone(await backedUpPhone(['Dawn', 'Dusk']));
  await phone.save('Dusk');
  await Promise.all([phone.backup.restore(), phone.backup.restore()]);
  const restarted = await presetPhone(phone.disk);
  await restarted.backup.restore();
  expect(restarted.names()).toEqual(['Dawn', 'Dusk', 'Dusk (2)']);
  expect(restarted.shown).toMatchObject([{ message: 'Nothing new to restore' }]);
});

test('plain .mypreset entries without ids restore once, and are not backed up twice', async () => {
  const phone = await presetPhone();
  phone.cloud.json = `[${plainEntry('Dusk')}]`;
  await phone.backup.restore();
  await phone.collection.setFavorite(phone.collection.custom[0].id, true);
  await phone.backup.setOn(true);
  await phone.backup.restore();
  expect(phone.names()).toEqual(['Dusk']);
  expect(JSON.parse(phone.cloud.json)).toMatchObject([{ name: 'Dusk', favorite: true }]);
});

test('a phone does not restore what it deleted, even for good', async () => {
  const phone = await backedUpPhone(['Deleted', 'Erased']);
  await phone.backup.setOn(false);
  const [deleted, erased] = phone.collection.custom;
  await phone.collection.delete([deleted.id]);
  await phone.collection.erase([erased.id]);
  const restarted = await presetPhone(phone.disk);
  await restarted.backup.restore();
  expect(restarted.names()).toEqual([]);
});

test('an entry from a newer version is reported, and the others are restored', async () => {
  const phone = await presetPhone();
  phone.cloud.json = `[{"format":"mypreset","version":2},${plainEntry('Dusk')}]`;
  await phone.backup.restore();
  expect(phone.names()).toEqual(['Dusk']);
  expect(phone.shown[0].detail).toContain('1 preset that this version cannot read');
});

test('a file that breaks off gives up the presets before the break', async () => {
  const phone = await presetPhone();
  phone.cloud.json = `[${plainEntry('Dawn')},${plainEntry('Dusk').slice(0, 30)}`;
  await phone.backup.restore();
  expect(phone.names()).toEqual(['Dawn']);
  expect(phone.shown).toMatchObject([{ message: 'Backup cannot be read', isFailure: true }]);
});

test('Restore brings back a preset whose damaged row was removed', async () => {
  const old = await backedUpPhone(['Dusk']);
  await old.storage.query(`UPDATE presets SET recipe = 'null'`);
  const phone = await presetPhone(old.disk);
  await phone.collection.removeDamaged();
  await phone.backup.setOn(true);
  await phone.backup.restore();
  expect(await phone.storage.query('SELECT name FROM presets')).toEqual([{ name: 'Dusk' }]);
  expect([phone.names(), phone.collection.stored.damagedIds]).toEqual([['Dusk'], []]);
});

test('Restore says so when there is no backup', async () => {
  const phone = await presetPhone();
  await phone.backup.restore();
  expect(phone.shown).toMatchObject([{ message: 'No backup found' }]);
});

test('a cancelled Restore adds nothing', async () => {
  const phone = await anotherPhone(await backedUpPhone(Array<string>(200).fill('Dusk')));
  const restoring = phone.backup.restore();
  phone.backup.restoring?.cancel();
  await restoring;
  expect([phone.names(), phone.shown, phone.backup.restoring]).toEqual([[], [], null]);
});
