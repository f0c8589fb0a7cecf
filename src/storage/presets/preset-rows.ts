import { type } from 'arktype';
import { lineageOf } from '../../domain/backup/revision';
import {
  customPreset,
  TIME_IN_RECENTLY_DELETED,
  type CustomPreset,
} from '../../domain/collection/custom-preset';
import { partialLookSchema } from '../../domain/recipe/schema';
import type { SqlValue } from '../../ports/database';
import type { Connection } from '../connection';
import { insertRows } from '../insert-rows';
import type { SweptTable } from '../swept-table';

const revisionText = type('string.json.parse').to({ id: 'string', earlier: 'string[]' });

const presetRow = type({
  id: 'string',
  name: 'string',
  recipe: type('string.json.parse').to(partialLookSchema),
  pack: 'string | null',
  favorite: type('0 | 1').pipe((flag) => flag === 1),
  starredAt: 'number',
  revision: revisionText,
  createdAt: 'number',
  updatedAt: 'number',
  deletedAt: 'number | null',
}).onUndeclaredKey('delete');

const columns: Readonly<Record<string, (preset: CustomPreset) => SqlValue>> = {
  id: (preset) => preset.id,
  name: (preset) => preset.name,
  recipe: (preset) => JSON.stringify(preset.recipe),
  pack: (preset) => preset.pack,
  favorite: (preset) => Number(preset.favorite),
  starredAt: (preset) => preset.starredAt,
  revision: (preset) => JSON.stringify(preset.revision),
  createdAt: (preset) => preset.createdAt,
  updatedAt: (preset) => preset.updatedAt,
  deletedAt: (preset) => preset.deletedAt,
};

const HAS_ID = 'id IN (SELECT value FROM json_each(?))';
const REMEMBER_DELETED = `REPLACE INTO deletedPresets SELECT id, revision FROM presets WHERE ${HAS_ID}`;
const COUNT_CHANGE = 'UPDATE presetChanges SET count = count + 1';

export interface StoredPresets {
  /** Newest first, the recently deleted among them. */
  readonly presets: readonly CustomPreset[];
  /** Rows that cannot be read. They stay until the user removes them. */
  readonly damagedIds: readonly string[];
  readonly changeCount: number;
}

/** Leaves out the rows that the sweep is about to remove. */
export async function readPresetRows(connection: Connection, now: number): Promise<StoredPresets> {
  const rows = await connection.query(
    'SELECT * FROM presets WHERE deletedAt IS NULL OR deletedAt > ? ORDER BY position DESC',
    [now - TIME_IN_RECENTLY_DELETED],
  );
  const presets: CustomPreset[] = [];
  const damagedIds: string[] = [];
  for (const row of rows) {
    const record = presetRow(row);
    if (record instanceof type.errors) damagedIds.push(String(row.id));
    else presets.push(customPreset(record));
  }
  const [changes] = await connection.query('SELECT total(count) AS count FROM presetChanges');
  return {
    presets,
    damagedIds,
    changeCount: Number(changes.count),
  };
}

/** Adds or replaces rows, given newest first, as one change. */
export function writePresetRows(
  connection: Connection,
  presets: readonly CustomPreset[],
): Promise<void> {
  const rows = presets.map((preset) => Object.values(columns).map((valueOf) => valueOf(preset)));
  const idList = JSON.stringify(presets.map(({ id }) => id));
  return connection.transaction(async (database) => {
    await insertRows(database, 'presets', Object.keys(columns), rows.reverse(), { key: 'id' });
    await database.run(`DELETE FROM deletedPresets WHERE ${HAS_ID}`, [idList]);
    await database.run(`${REMEMBER_DELETED} AND deletedAt IS NOT NULL`, [idList]);
    await database.run(COUNT_CHANGE);
  });
}

export function erasePresetRows(connection: Connection, ids: readonly string[]): Promise<void> {
  const idList = JSON.stringify(ids);
  return connection.transaction(async (database) => {
    await database.run(REMEMBER_DELETED, [idList]);
    await database.run(`DELETE FROM presets WHERE ${HAS_ID}`, [idList]);
    await database.run(COUNT_CHANGE);
  });
}

/** These do not count as deleted, so a backup keeps its sound copies of them. */
export async function removeDamagedRows(
  connection: Connection,
  ids: readonly string[],
): Promise<void> {
  await connection.query(`DELETE FROM presets WHERE ${HAS_ID}`, [JSON.stringify(ids)]);
}

/** Every revision of every preset that was deleted on this device. */
export async function readDeletedIds(connection: Connection): Promise<string[]> {
  const rows = await connection.query('SELECT revision FROM deletedPresets');
  return rows.flatMap((row) => {
    const revision = revisionText(row.revision);
    return revision instanceof type.errors ? [] : lineageOf(revision);
  });
}

export const presetsTable: SweptTable = {
  name: 'presets',
  expire: (database, now) =>
    database.run('DELETE FROM presets WHERE deletedAt <= ?', [now - TIME_IN_RECENTLY_DELETED]),
  isReadable: (row) => !(presetRow(row) instanceof type.errors),
};
