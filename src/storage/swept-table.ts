import type { Database, Row } from '../ports/database';

/** A table whose rows name stored files. A hash anywhere in a row's text keeps its file. */
export interface SweptTable {
  /** As it stands after FROM, so it may be a join. */
  readonly name: string;
  /** Removes the rows whose time is up. */
  readonly expire?: (database: Database, now: number) => Promise<unknown>;
  readonly isReadable: (row: Row) => boolean;
}
