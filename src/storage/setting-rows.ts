import { type } from 'arktype';
import type { Connection } from './connection';

const settingRow = type({ key: 'string', value: 'string.json.parse' });

/** Leaves out a row that cannot be read. */
export async function readSettings(connection: Connection): Promise<Map<string, unknown>> {
  const rows = await connection.query('SELECT key, value FROM settings');
  return new Map(
    rows.flatMap((row) => {
      const setting = settingRow(row);
      return setting instanceof type.errors ? [] : [[setting.key, setting.value]];
    }),
  );
}

export async function writeSetting(
  connection: Connection,
  key: string,
  value: unknown,
): Promise<void> {
  await connection.query('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
