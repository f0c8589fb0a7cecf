import { reaction, when } from 'mobx';
import { expect, test } from 'vitest';
import { cubeText, mypresetText, xmpText, zipOf } from '../../../test/support/preset-files';
import { presetPhone, type PresetPhone } from '../../../test/support/preset-phone';

const pack = zipOf({
  'Fjord.xmp': xmpText({ Contrast2012: 10, Texture: 10 }),
  'Fjord.cube': cubeText(),
  'Moss.cube': cubeText(),
});

async function importPicked({ importing }: PresetPhone) {
  await importing.choose();
  await when(() => importing.step.name !== 'reading');
  return importing.step;
}

test('each of many files gets a result, and a clash of names counts on', async () => {
  const phone = await presetPhone();
  await phone.save('Dusk');
  phone.services.documents.willPick('a.mypreset', mypresetText({ name: 'Dusk' }));
  phone.services.documents.willPick('short.cube', 'LUT_3D_SIZE 2\n0 0 0');
  phone.services.documents.willPick('Nordic.zip', pack);
  expect(await importPicked(phone)).toMatchObject({
    results: {
      added: [
        { file: 'a.mypreset', preset: { name: 'Dusk (2)', pack: null } },
        {
          preset: { name: 'Fjord', pack: 'Nordic' },
          report: { approximated: [{ setting: 'Texture' }] },
        },
        { preset: { name: 'Moss', pack: 'Nordic', kind: 'lut' } },
      ],
      refused: [{ file: 'short.cube', problem: { message: 'Unsupported LUT' } }],
      skipped: [{ file: 'Fjord.cube', reason: 'Same look as Fjord.xmp' }],
    },
  });
});

test('one Undo takes back a whole pack and nothing else', async () => {
  const phone = await presetPhone();
  await phone.save('Mine');
  phone.services.documents.willPick('Nordic.zip', pack);
  await importPicked(phone);
  expect(phone.names()).toEqual(['Fjord', 'Mine', 'Moss']);
  await phone.importing.undo();
  expect((await presetPhone(phone.disk)).names()).toEqual(['Mine']);
});

test('cancelling halfway through a pack adds nothing', async () => {
  const phone = await presetPhone();
  const { importing } = phone;
  phone.services.documents.willPick('Nordic.zip', pack);
  reaction(
    () => importing.step.name === 'reading' && importing.step.fraction > 0.5,
    (isPastHalf) => isPastHalf && importing.dismiss(),
  );
  expect(await importPicked(phone)).toEqual({ name: 'idle' });
  expect(phone.names()).toEqual([]);
});

test('a full disk is named, and adds nothing', async () => {
  const phone = await presetPhone();
  phone.services.documents.willPick('Nordic.zip', pack);
  phone.services.files.isFull = true;
  expect(await importPicked(phone)).toMatchObject({ failure: { message: 'Storage is full' } });
  expect(phone.names()).toEqual([]);
});

test('a file from another app is only offered, and one that cannot be opened says so', async () => {
  const { importing, services, names } = await presetPhone();
  await importing.offer([services.documents.willPick('Moss.cube', cubeText()).uri]);
  expect(importing.step).toMatchObject({ name: 'offered', files: [{ name: 'Moss.cube' }] });
  expect(names()).toEqual([]);
  await importing.offer(['content://gone']);
  expect(importing.step).toMatchObject({ failure: { message: 'Couldn’t open this file' } });
});
