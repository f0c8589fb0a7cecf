import { type } from 'arktype';
import { autorun } from 'mobx';
import { expect, test } from 'vitest';
import { testServices } from '../../../test/support/services';
import { openStorage } from '../../storage/storage';
import { defineSetting } from './setting';
import { openSettings } from './settings';

const quality = defineSetting('quality', type('60 <= number <= 100'), 90);

test('a setting starts at its default, tells its observers, and survives a restart', async () => {
  const storage = await openStorage(testServices());
  const settings = await openSettings(storage);
  const seen: number[] = [];
  autorun(() => seen.push(settings.get(quality)));
  await settings.set(quality, 75);
  expect(seen).toEqual([90, 75]);
  expect((await openSettings(storage)).get(quality)).toBe(75);
});

test.each(['5', '"high"', '{broken'])('the stored value %s gives the default', async (value) => {
  const storage = await openStorage(testServices());
  await storage.query("INSERT INTO settings VALUES ('quality', ?)", [value]);
  expect((await openSettings(storage)).get(quality)).toBe(90);
});

test('a setting that cannot be stored goes back to what is', async () => {
  const storage = await openStorage(testServices());
  const settings = await openSettings(storage);
  await settings.set(quality, 75);
  await storage.query('PRAGMA query_only = ON');
  await expect(settings.set(quality, 60)).rejects.toThrow();
  expect(settings.get(quality)).toBe(75);
});
