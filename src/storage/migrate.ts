import { type } from 'arktype';
import { Refusal } from '../domain/refusal';
import type { Connection } from './connection';
import { editsMigration } from './migrations/001-edits';
import { presetsMigration } from './migrations/002-presets';

/** The database's version is how many of these it has had. Never change one that has shipped. */
export const migrations: readonly (readonly string[])[] = [editsMigration, presetsMigration];

const versionRows = type([{ user_version: 'number.integer >= 0' }]);

export async function migrate(connection: Connection): Promise<void> {
  const [{ user_version: version }] = versionRows.assert(
    await connection.query('PRAGMA user_version'),
  );
  if (version > migrations.length) {
    throw new Refusal(
      'Update the app',
      'Your edits and presets were saved by a newer version. They are safe, and have not been changed.',
    );
  }
  if (version === migrations.length) return;
  await connection.transaction(async (database) => {
    for (const statement of migrations.slice(version).flat()) await database.run(statement);
    await database.run(`PRAGMA user_version = ${migrations.length}`);
  });
}
