import { expect, test } from 'vitest';
import { testServices } from '../../test/support/services';
import { DiskFull } from '../domain/refusal';
import { migrations } from './migrate';
import { writeSetting } from './setting-rows';
import { openStorage } from './storage';
import { sweep } from './sweep';

const SCHEMA = 'SELECT sql FROM sqlite_schema ORDER BY name';

test.each([...migrations.keys()])(
  'a database of version %i reaches the same schema as a new one',
  async (version) => {
    const services = testServices();
    for (const statement of migrations.slice(0, version).flat())
      await services.database.run(statement);
    await services.database.run(`PRAGMA user_version = ${version}`);
    const [old, fresh] = await Promise.all([openStorage(services), openStorage(testServices())]);
    expect(await old.query(SCHEMA)).toEqual(await fresh.query(SCHEMA));
    expect(await old.query('PRAGMA user_version')).toEqual([{ user_version: migrations.length }]);
  },
);

test('a database from a newer version is refused untouched', async () => {
  const services = testServices();
  await services.database.run('PRAGMA user_version = 999');
  await services.database.run('PRAGMA query_only = ON');
  await expect(openStorage(services)).rejects.toThrow('Update the app');
  expect(services.files.stored.size).toBe(0);
});

test('SQLite running out of room is a full disk, and the next transaction works', async () => {
  const storage = await openStorage(testServices());
  await storage.query('PRAGMA max_page_count = 1');
  const fill = storage.transaction((database) =>
    database.run('INSERT INTO settings VALUES (?, ?)', ['large', 'x'.repeat(100_000)]),
  );
  await expect(fill).rejects.toBeInstanceOf(DiskFull);
  expect(await storage.transaction((database) => database.run('SELECT * FROM settings'))).toEqual(
    [],
  );
});

test('a write is not rolled back with another caller’s transaction', async () => {
  const storage = await openStorage(testServices());
  const failing = storage.transaction(async (database) => {
    await database.run("INSERT INTO settings VALUES ('lost', '1')");
    throw new Error('Failed');
  });
  await Promise.allSettled([failing, writeSetting(storage, 'kept', 1)]);
  expect(await storage.query('SELECT key FROM settings')).toEqual([{ key: 'kept' }]);
});

test('the sweep spares a file that is still waiting for its row', async () => {
  const services = testServices();
  const [stale, wanted] = [Uint8Array.of(1), Uint8Array.of(2)];
  const earlier = await openStorage(services);
  await Promise.all([stale, wanted].map((bytes) => earlier.files.add('mask', bytes)));
  await earlier.files.put('outbox', 'Shared photo.jpg', stale);

  const storage = await openStorage(services);
  const [, hash] = await Promise.all([sweep(storage, 0), storage.files.add('mask', wanted)]);
  expect([...services.files.stored.keys()]).toEqual([`kept/masks/${hash}`]);
});
