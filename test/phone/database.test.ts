import { expect, test } from '@jest/globals';
import { database } from '../../src/platform/database';
import { native } from './support/native-modules';

test('a database that failed to open is tried again, and then stays open', async () => {
  native.openDatabase.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(database.run('SELECT 1')).rejects.toThrow('unable to open');

  await database.run('PRAGMA user_version = 7');
  expect(await database.run('PRAGMA user_version')).toEqual([{ user_version: 7 }]);
  expect(await database.run('SELECT ? AS name', ['Dusk'])).toEqual([{ name: 'Dusk' }]);
});
