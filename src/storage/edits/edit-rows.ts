import { shapeOf, type Edit, type EditSummary, type Origin } from '../../domain/library/edit';
import { EditUnavailable } from '../../domain/library/edit-fault';
import type { Database, SqlValue } from '../../ports/database';
import { insertRows } from '../insert-rows';
import { columnValuesOf, editColumns, editOf, summaryOf } from './edit-schema';

const COLUMNS = editColumns.join(', ');

/** Each change gives back the rows as they now stand, so that the screen shows what is stored. */
async function update(
  database: Database,
  clauses: string,
  params: readonly SqlValue[],
): Promise<EditSummary[]> {
  const rows = await database.run(`UPDATE edits ${clauses} RETURNING ${COLUMNS}`, params);
  return rows.map(summaryOf);
}

export async function listEdits(database: Database): Promise<EditSummary[]> {
  const rows = await database.run(`SELECT ${COLUMNS} FROM edits WHERE deletedAt IS NULL`);
  return rows.map(summaryOf);
}

export async function readEdit(database: Database, id: string): Promise<Edit | EditUnavailable> {
  const rows = await database.run(
    `SELECT ${COLUMNS}, recipe FROM edits LEFT JOIN recipes ON editId = id
     WHERE id = ? AND deletedAt IS NULL`,
    [id],
  );
  if (rows.length === 0) return new EditUnavailable('deleted');
  return editOf(rows[0]) ?? new EditUnavailable('damaged');
}

export async function insertEdits(
  database: Database,
  edits: readonly Edit[],
): Promise<EditSummary[]> {
  const recipes = edits.map(({ id, recipe }) => [id, JSON.stringify(recipe)]);
  await insertRows(database, 'edits', editColumns, edits.map(columnValuesOf));
  await insertRows(database, 'recipes', ['editId', 'recipe'], recipes);
  return [...edits];
}

export async function writeRecipe(
  database: Database,
  edit: Edit,
  now: number,
): Promise<EditSummary[]> {
  const { id, recipe } = edit;
  await database.run('UPDATE recipes SET recipe = ? WHERE editId = ?', [
    JSON.stringify(recipe),
    id,
  ]);
  return update(
    database,
    'SET revision = revision + 1, updatedAt = ?, shape = ? WHERE id = ? AND deletedAt IS NULL',
    [now, shapeOf(edit), id],
  );
}

export const writeThumbnail = (
  database: Database,
  shown: EditSummary,
  thumbnail: string,
): Promise<EditSummary[]> =>
  update(database, 'SET thumbnail = ?, thumbnailRevision = ? WHERE id = ? AND deletedAt IS NULL', [
    thumbnail,
    shown.revision,
    shown.id,
  ]);

export const relinkEdits = (
  database: Database,
  photoHash: string,
  { assetId, installId }: Origin,
): Promise<EditSummary[]> =>
  update(database, 'SET assetId = ?, installId = ? WHERE photoHash = ? AND deletedAt IS NULL', [
    assetId,
    installId,
    photoHash,
  ]);

/** Null brings the edits back. */
export const setDeletedAt = (
  database: Database,
  ids: readonly string[],
  deletedAt: number | null,
): Promise<EditSummary[]> =>
  update(database, 'SET deletedAt = ? WHERE id IN (SELECT value FROM json_each(?))', [
    deletedAt,
    JSON.stringify(ids),
  ]);
