import { openAsync, type DB } from '@op-engineering/op-sqlite';
import type { Database } from '../ports/database';

let connection: Promise<DB> | undefined;

/** Opens at its first use, so that the app can show a failure and try again. */
export const database: Database = {
  async run(sql, params = []) {
    connection ??= openAsync({ name: 'editor.sqlite' }).catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    const { rows } = await (await connection).execute(sql, [...params]);
    return rows;
  },
};
