import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  anotherPhone,
  backedUpPhone,
  cloudEntries,
  cloudNames,
  swapCube,
  type PresetPhone,
} from '../../../test/support/preset-phone';
import { presetFromMypreset } from '../../formats/mypreset/mypreset';

async function twoPhones(names: string[]) {
  const first = await backedUpPhone(names);
  const second = await anotherPhone(first);
  await second.backup.restore();
  await second.backup.setOn(true);
  return [first, second];
}

async function renameFirst(phone: PresetPhone, name: string) {
  await phone.collection.rename(phone.collection.custom[0].id, name);
  await phone.wait();
}

test('the file is an array of .mypreset objects, LUTs inside', async () => {
  const phone = await backedUpPhone(['Dusk']);
  await phone.import({ name: 'Swap.cube', bytes: swapCube });
  await phone.wait();
  const presets = cloudEntries(phone).map((entry) => presetFromMypreset(entry));
  expect(await Promise.all(presets)).toMatchObject([
    { name: 'Dusk', recipe: { basic: { exposure: 0.5 } } },
    { name: 'Swap', lut: { bytes: swapCube } },
  ]);
});

test('a preset saved on a new phone before Restore joins the ten in the backup', async () => {
  const ten = [...'0123456789'];
  const phone = await anotherPhone(await backedUpPhone(ten));
  await phone.backup.setOn(true);
  await phone.save('New');
  await phone.wait();
  await phone.backup.restore();
  expect(cloudNames(phone)).toEqual([...ten, 'New']);
  expect(phone.names()).toEqual([...ten, 'New']);
});

test('a file that arrives late is waited for, not taken for empty', async () => {
  const phone = await anotherPhone(await backedUpPhone(['Old']));
  phone.cloud.isDownloaded = false;
  await phone.save('New');
  await phone.backup.setOn(true);
  await phone.backup.restore();
  expect([phone.backup.isPending, cloudNames(phone)]).toEqual([true, ['Old']]);
  expect(phone.shown).toMatchObject([{ message: 'Backup is still downloading' }]);

  phone.cloud.isDownloaded = true;
  await phone.wait();
  expect(cloudNames(phone)).toEqual(['New', 'Old']);
});

test.each(['', 'garbage', '[{"format":"mypreset"'])(
  'the unreadable file %j is never overwritten, and "Start a new backup" keeps it',
  async (json) => {
    const phone = await backedUpPhone([]);
    phone.cloud.json = json;
    await phone.save('Dusk');
    await phone.wait();
    expect([phone.cloud.json, phone.backup.failure?.isUnreadable]).toEqual([json, true]);

    await Promise.all([phone.backup.startNew(), phone.backup.startNew()]);
    expect([cloudNames(phone), phone.cloud.keptAside]).toEqual([['Dusk'], [json]]);
    expect(phone.backup.isPending).toBe(false);
  },
);

test('entries that cannot be read are carried untouched, and stand in for no preset', async () => {
  const phone = await backedUpPhone([]);
  const { id } = (await phone.save('Dusk')).revision;
  const foreign = [
    `{ "format": "mypreset", "version": 2, "id": "next", "earlier": ["${id}"], "n": 1.50 }`,
    `{"format":"mypreset","version":1,"id":"${id}","name":"Bad","recipe":{"basic":7}}`,
    'null',
  ].join();
  phone.cloud.json = `[${foreign}]`;
  await phone.wait();
  expect(phone.cloud.json).toContain(foreign);
  expect(cloudEntries(phone).slice(3)).toMatchObject([{ name: 'Dusk' }]);
});

test('conflict versions are merged into the file', async () => {
  const [first, second] = await twoPhones(['Shared']);
  const common = first.cloud.json;
  await first.save('First');
  await first.wait();
  [first.cloud.conflicts, first.cloud.json] = [[String(first.cloud.json)], common];
  await second.save('Second');
  await second.wait();
  expect([cloudNames(second), second.cloud.conflicts]).toEqual([['First', 'Second', 'Shared'], []]);
});

test('an unreadable entry that two versions share is carried once', async () => {
  const phone = await backedUpPhone([]);
  phone.cloud.json = '[{"version":2,"name":"Newer"}]';
  phone.cloud.conflicts = [phone.cloud.json];
  await phone.save('Dusk');
  await phone.wait();
  expect(cloudNames(phone)).toEqual(['Dusk', 'Newer']);
});

test('a descendant replaces its ancestor, even when the ancestor is written last', async () => {
  const [first, second] = await twoPhones(['Dusk']);
  await renameFirst(first, 'Edited');
  await second.save('Other');
  await second.wait();
  await second.backup.restore();
  expect(cloudNames(second)).toEqual(['Edited', 'Other']);
  expect(second.names()).toEqual(['Edited', 'Other']);
});

test('two edits of one preset on two phones are both kept', async () => {
  const [first, second] = await twoPhones(['Dusk']);
  await renameFirst(first, 'First');
  await renameFirst(second, 'Second');
  await first.backup.restore();
  expect(cloudNames(first)).toEqual(['First', 'Second']);
  expect(first.names()).toEqual(['First', 'Second']);
});

test('starring makes no revision, and a later write from another phone keeps the star', async () => {
  const [first, second] = await twoPhones(['Dusk']);
  const [{ id, revision }] = first.collection.custom;
  await first.collection.setFavorite(id, true);
  await first.wait();
  await second.save('Other');
  await second.wait();
  await second.backup.restore();
  expect(cloudEntries(first)).toMatchObject([{ ...revision, favorite: true }, { name: 'Other' }]);
  expect(second.collection.favorites).toMatchObject([{ name: 'Dusk' }]);
});

test('an edit from another phone keeps the name, and a star given here since', async () => {
  const [first, second] = await twoPhones(['Dusk']);
  const recipe = { effects: { grain: 30 } };
  const [{ id }] = second.collection.custom;
  await first.collection.setRecipe(first.collection.custom[0].id, recipe);
  await first.wait();
  await second.collection.setFavorite(id, true);
  await second.backup.restore();
  expect(second.collection.custom).toMatchObject([{ id, name: 'Dusk', recipe, favorite: true }]);
});

test('a third phone with the old preset gets both edits of it', async () => {
  const [first, second] = await twoPhones(['Dusk']);
  const third = await anotherPhone(first);
  await third.backup.restore();
  await renameFirst(first, 'First');
  await renameFirst(second, 'Second');
  await third.backup.restore();
  expect(third.names()).toEqual(['First', 'Second']);
});

test('a long backup lets other work through before it ends', async () => {
  const phone = await backedUpPhone([]);
  await phone.save('Dusk');
  let slowTime = 0;
  const now = vi.spyOn(performance, 'now').mockImplementation(() => (slowTime += 10));
  const seenByTouch = setTimeout(0).then(() => cloudNames(phone));
  await phone.backup.setOn(true);
  now.mockRestore();
  expect([await seenByTouch, cloudNames(phone)]).toEqual([[], ['Dusk']]);
});

test('a deleted preset leaves the backup, and Undo puts it back', async () => {
  const phone = await backedUpPhone(['Dusk']);
  const ids = phone.collection.custom.map(({ id }) => id);
  await phone.collection.rename(ids[0], 'Renamed');
  await phone.collection.delete(ids);
  await phone.wait();
  expect(cloudNames(phone)).toEqual([]);
  await phone.collection.recover(ids);
  await phone.wait();
  expect(cloudNames(phone)).toEqual(['Renamed']);
});

test('a preset that has lost its LUT does not push out the entry that holds it', async () => {
  const phone = await backedUpPhone([]);
  await phone.import({ name: 'Swap.cube', bytes: swapCube });
  await phone.wait();
  phone.services.files.stored.clear();
  await renameFirst(phone, 'Renamed');
  await phone.backup.restore();
  expect(phone.names()).toEqual(['Renamed']);
  expect([...phone.services.files.stored.values()]).toEqual([swapCube]);
});

test('a preset that has lost its LUT holds up the backup of no other', async () => {
  const phone = await backedUpPhone([]);
  await phone.import({ name: 'Swap.cube', bytes: swapCube });
  phone.services.files.stored.clear();
  await phone.save('Dusk');
  await phone.wait();
  expect(cloudNames(phone)).toEqual(['Dusk']);
});

test('however two phones take turns, every edit that was not edited over survives', async () => {
  const step = fc.tuple(fc.nat(1), fc.constantFrom('save', 'edit', 'backUp', 'restore'), fc.nat());
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 16 }),
    async (steps) => {
      const phones = await twoPhones(['Start']);
      const latest = new Set(['Start']);
      for (const [index, [which, action, pick]] of steps.entries()) {
        const { collection, backup, save } = phones[which];
        const chosen = collection.custom[pick % collection.custom.length];
        const name = `Step ${index}`;
        if (action === 'backUp') await backup.setOn(true);
        if (action === 'restore') await backup.restore();
        if (action === 'save') latest.add((await save(name)).name);
        if (action === 'edit') {
          await collection.rename(chosen.id, name);
          latest.add(name).delete(chosen.name);
        }
      }
      for (const { backup } of phones) await backup.setOn(true);
      const fresh = await anotherPhone(phones[0]);
      await fresh.backup.restore();
      expect(fresh.names()).toEqual([...latest].sort());
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
