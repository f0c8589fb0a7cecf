// Version 1.0 wrote these files, and users hold others like them. Never write them again.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { cloudNames, presetPhone } from '../../../test/support/preset-phone';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { groupValuesOf, valuesOf } from '../../domain/recipe/values';

const fixture = (name: string) => ({
  name,
  bytes: readFileSync(`test/fixtures/version-1/${name}`),
});

const warmDusk = {
  ...valuesOf(neutralRecipe),
  lut: { amount: 60 },
  'basic.exposure': 0.35,
  'basic.temperature': 18,
  'curves.luma': [
    { x: 0, y: 0.05 },
    { x: 0.5, y: 0.55 },
    { x: 1, y: 1 },
  ],
  'mixer.1.sat': 12,
  'grading.shadows': { hue: 200, sat: 20 },
  'effects.grain': 25,
  'spotlight.on': true,
  'spotlight.strength': 30,
  'texture.kind': 'filmDust',
  'texture.opacity': 40,
};

const bothPresets = [
  { name: 'Warm Dusk', favorite: true, pack: 'Lisbon' },
  { name: 'Swap', kind: 'lut', favorite: false, pack: null },
];

test('a .mypreset from version 1 imports', async () => {
  const [preset] = await (await presetPhone()).import(fixture('warm-dusk.mypreset'));
  expect(preset.name).toBe('Warm Dusk');
  expect(groupValuesOf(preset.recipe)).toMatchObject(warmDusk);
});

test('an "Export all presets" zip from version 1 imports', async () => {
  expect(await (await presetPhone()).import(fixture('my-presets.zip'))).toMatchObject(bothPresets);
});

test('a backup from version 1 restores, and merges with the next', async () => {
  const phone = await presetPhone();
  phone.cloud.json = fixture('presets-backup.json').bytes.toString();
  await phone.backup.restore();
  const [preset] = phone.collection.custom;
  expect(phone.collection.custom).toMatchObject(bothPresets);
  expect(groupValuesOf(preset.recipe)).toMatchObject(warmDusk);

  await phone.collection.rename(preset.id, 'Warmer');
  await phone.backup.setOn(true);
  expect(cloudNames(phone)).toEqual(['Swap', 'Warmer']);
});
