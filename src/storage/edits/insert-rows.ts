import type { Database, SqlValue } from '../../ports/database';

/** The rows travel as one JSON array, so that thousands cost one trip to the database's thread. */
export async function insertRows(
  database: Database,
  table: string,
  columns: readonly string[],
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  const cells = columns.map((_, index) => `value ->> ${index}`);
  await database.run(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${cells.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
