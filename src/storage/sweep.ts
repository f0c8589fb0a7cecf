import { checkpoint } from '../domain/work';
import type { Database, Row } from '../ports/database';
import { editTables } from './edits/edit-tables';
import type { FileKind, StoredFile } from './file-store';
import { clipboardTable } from './presets/clipboard-row';
import { presetsTable } from './presets/preset-rows';
import type { Storage } from './storage';
import type { SweptTable } from './swept-table';

const tables: readonly SweptTable[] = [...editTables, presetsTable, clipboardTable];

/** Nothing is lost with one of these. */
const DISPOSABLE: readonly FileKind[] = ['outbox', 'thumbnail'];
const HASHES = /[0-9a-f]{64}/g;
/** Rows looked at between two chances for a touch to get through. */
const ROWS_AT_A_TIME = 50;

interface TableRow {
  readonly table: SweptTable;
  readonly row: Row;
}

async function readLivingRows(database: Database, now: number): Promise<TableRow[]> {
  const living: TableRow[][] = [];
  for (const table of tables) {
    await table.expire?.(database, now);
    const rows = await database.run(`SELECT * FROM ${table.name}`);
    living.push(rows.map((row) => ({ table, row })));
  }
  return living.flat();
}

async function mapGently<Result>(
  rows: readonly TableRow[],
  map: (row: TableRow) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
    if (start > 0) await checkpoint({}, start / rows.length);
    results.push(...rows.slice(start, start + ROWS_AT_A_TIME).map(map));
  }
  return results;
}

const hashesIn = ({ row }: TableRow): string[] => Object.values(row).join().match(HASHES) ?? [];

async function leftoversOf(storage: Storage, rows: readonly TableRow[]): Promise<StoredFile[]> {
  const named = new Set((await mapGently(rows, hashesIn)).flat());
  const files = await storage.files.listAll();
  const unnamed = files.filter(({ name }) => !named.has(name.split('.')[0]));
  const disposable = unnamed.filter(({ kind }) => DISPOSABLE.includes(kind));
  if (disposable.length === unnamed.length) return disposable;
  // A row that cannot be read may have lost the name of a file that it needs.
  const readable = await mapGently(rows, ({ table, row }) => table.isReadable(row));
  return readable.includes(false) ? disposable : unnamed;
}

/**
 * Removes expired rows, and the files that no row names. Start it before the user can change
 * anything: it notes the rows at once, and does the rest while the app is in use.
 */
export async function sweep(storage: Storage, now: number): Promise<void> {
  try {
    const rows = await storage.transaction((database) => readLivingRows(database, now));
    for (const { kind, name } of await leftoversOf(storage, rows)) {
      await storage.files.removeLeftover(kind, name);
    }
  } catch {
    // Leftovers do no harm, and the next start sweeps again.
  }
}
