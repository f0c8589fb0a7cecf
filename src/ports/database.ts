export type SqlValue = string | number | null;
export type Row = Readonly<Record<string, unknown>>;

/** One SQLite connection. Transactions are plain `BEGIN` and `COMMIT` statements. */
export interface Database {
  run(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}
