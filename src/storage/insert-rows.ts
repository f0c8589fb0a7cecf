import type { Database, SqlValue } from '../ports/database';

/**
 * The rows travel as one JSON array, so that thousands cost one trip to the database's thread.
 * With a `key` column, a row whose key is taken updates the row that has it.
 */
export async function insertRows(
  database: Database,
  table: string,
  columns: readonly string[],
  rows: readonly (readonly SqlValue[])[],
  { key }: { readonly key?: string } = {},
): Promise<void> {
  const cells = columns.map((_, index) => `value ->> ${index}`);
  const insert = `INSERT INTO ${table} (${columns.join()}) SELECT ${cells.join()} FROM json_each(?)`;
  const updates = columns.map((name) => `${name} = excluded.${name}`);
  // Without a WHERE, SQLite reads the ON as part of a join.
  const orUpdate = key ? ` WHERE true ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}` : '';
  await database.run(insert + orUpdate, [JSON.stringify(rows)]);
}
