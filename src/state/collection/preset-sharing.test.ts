import { unzipSync } from 'fflate';
import { when } from 'mobx';
import { expect, test } from 'vitest';
import {
  presetDraft,
  presetPhone,
  swapCube,
  type PresetPhone,
} from '../../../test/support/preset-phone';
import { parseCube } from '../../formats/cube/parse-cube';

const swap = { name: 'Swap.cube', bytes: swapCube };

const sharedFiles = (phone: PresetPhone) => phone.services.sharing.sheets.flat();

const contentsOf = ({ collection }: PresetPhone) =>
  collection.custom.map(({ name, recipe, favorite, pack }) => ({ name, recipe, favorite, pack }));

test('a shared .mypreset imports with the same recipe and LUT, a new id and no star', async () => {
  const phone = await presetPhone();
  const [preset] = await phone.import(swap);
  await phone.collection.setFavorite(preset.id, true);
  await phone.presetSharing.shareMypreset(phone.collection.custom[0]);

  const [imported] = await (await presetPhone()).import(sharedFiles(phone)[0]);
  expect(imported).toMatchObject({ name: 'Swap', favorite: false });
  expect(imported.recipe).toEqual(preset.recipe);
  expect(imported.revision.id).not.toBe(preset.revision.id);
});

test('a name cannot change the path of a shared file', async () => {
  const phone = await presetPhone();
  await phone.presetSharing.shareMypreset(await phone.save('../../a\\b%2F#?[^]'));
  expect([...phone.services.files.stored.keys()]).toEqual([
    'cache/outbox/__.._a_b_2F_____.mypreset',
  ]);
});

test('a shared .cube holds the colors of the preset at 33 points', async () => {
  const phone = await presetPhone();
  const [{ recipe }] = await phone.import(swap);
  const preset = await phone.save('Grainy', { recipe: { ...recipe, effects: { grain: 40 } } });
  await phone.presetSharing.shareCube(preset);

  const [{ name, bytes }] = sharedFiles(phone);
  const { size, values } = (await parseCube(bytes)).cube;
  const fromPureRed = [...values.subarray(3 * (size - 1), 3 * size)];
  expect([name, size, fromPureRed.map(Math.round)]).toEqual(['Grainy.cube', 33, [0, 0, 1]]);
});

test('Export all restores everything on a fresh install', async () => {
  const phone = await presetPhone();
  await phone.import(swap);
  await phone.save('a/b', { favorite: true });
  await phone.save('a:b', { pack: 'Lisbon' });
  await phone.save('._夕暮れ');
  await phone.presetSharing.shareAll(phone.collection.custom);

  const [zip] = sharedFiles(phone);
  const fresh = await presetPhone();
  await fresh.import(zip);
  expect(contentsOf(fresh)).toEqual(contentsOf(phone));
  expect(Object.keys(unzipSync(zip.bytes))).toEqual(
    ['__夕暮れ', 'a_b', 'a_b (2)', 'Swap'].map((stem) => `${stem}.mypreset`),
  );
});

test('Export all writes no zip that Import would refuse for its count', async () => {
  const limits = { zipPresets: 2 };
  const phone = await presetPhone({ limits });
  await phone.collection.add(['A', 'B', 'C'].map((name) => presetDraft(name)));
  await phone.presetSharing.shareAll(phone.collection.custom);

  const fresh = await presetPhone({ limits });
  for (const zip of sharedFiles(phone)) await fresh.import(zip);
  expect(fresh.names()).toEqual(['A', 'B', 'C']);
});

test('a preset that has lost its LUT is not shared without it', async () => {
  const phone = await presetPhone();
  const [lost] = await phone.import(swap);
  await phone.save('Sound');
  phone.services.files.stored.clear();
  await phone.presetSharing.shareMypreset(lost);
  await phone.presetSharing.shareAll(phone.collection.custom);

  expect(sharedFiles(phone).map(({ bytes }) => Object.keys(unzipSync(bytes)))).toEqual([
    ['Sound.mypreset'],
  ]);
  expect(phone.shown.map(({ message }) => message)).toEqual(['LUT missing', 'LUT missing']);
});

test('a cancelled Export all shares nothing', async () => {
  const phone = await presetPhone();
  await phone.collection.add(Array.from({ length: 200 }, () => presetDraft('Dusk')));
  const sharing = phone.presetSharing.shareAll(phone.collection.custom);
  await when(() => phone.presetSharing.isExporting);
  phone.presetSharing.progress?.cancel();
  await sharing;
  expect([sharedFiles(phone), phone.shown, phone.presetSharing.progress]).toEqual([[], [], null]);
});
