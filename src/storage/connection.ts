import { DiskFull } from '../domain/refusal';
import { SerialQueue } from '../domain/serial-queue';
import type { Database, Row, SqlValue } from '../ports/database';

/** SQLite's own text for SQLITE_FULL, which every driver passes on. */
const SQLITE_FULL = 'database or disk is full';

/** The one connection, taken in turns, so that nobody reads or joins another's open transaction. */
export interface Connection {
  readonly query: (sql: string, params?: readonly SqlValue[]) => Promise<Row[]>;
  /** All or nothing. Inside `job`, use `database` only: `query` would wait for the job to end. */
  readonly transaction: <Result>(job: (database: Database) => Promise<Result>) => Promise<Result>;
}

export function connect(database: Database): Connection {
  const turns = new SerialQueue();

  const inTurn = <Result>(job: () => Promise<Result>): Promise<Result> =>
    turns.run(job).catch((error: unknown) => {
      throw String(error).includes(SQLITE_FULL) ? new DiskFull({ cause: error }) : error;
    });

  return {
    query: (sql, params) => inTurn(() => database.run(sql, params)),
    transaction: (job) =>
      inTurn(async () => {
        try {
          await database.run('BEGIN');
          const result = await job(database);
          await database.run('COMMIT');
          return result;
        } catch (error) {
          // After some failures, a full disk among them, SQLite has already rolled back.
          await database.run('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
