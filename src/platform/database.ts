import { openAsync, type DB } from '@op-engineering/op-sqlite';
import type { Database } from '../ports/database';

let connection: Promise<DB> | undefined;

/** Opens at its first use, so that a failure reaches the screen that the app has for it. */
export const database: Database = {
  async run(sql, params = []) {
    connection ??= openAsync({ name: 'editor.sqlite' });
    const { rows } = await (await connection).execute(sql, [...params]);
    return rows;
  },
};
