import { type } from 'arktype';
import { BATCH_UNDO_TIME, type BatchStep } from '../../domain/library/batch';
import type { Database, Row } from '../../ports/database';
import { insertRows } from '../insert-rows';
import { storedRecipe } from './edit-schema';

const labelRow = type({ label: 'string' });

/** Null when the row is damaged. */
export function stepOf({ editId, recipeBefore, recipeAfter }: Row): BatchStep | null {
  const id = String(editId);
  if (recipeBefore === null) return { id, change: null };
  const [before, after] = [storedRecipe(recipeBefore), storedRecipe(recipeAfter)];
  if (before instanceof type.errors || after instanceof type.errors) return null;
  return { id, change: { before, after } };
}

export async function readBatchLabel(database: Database, now: number): Promise<string | null> {
  const rows = await database.run('SELECT label FROM lastBatch WHERE expiresAt > ?', [now]);
  return rows.find((row) => labelRow.allows(row))?.label ?? null;
}

export async function readBatchSteps(database: Database): Promise<BatchStep[]> {
  const rows = await database.run('SELECT * FROM batchSteps');
  return rows.flatMap((row) => stepOf(row) ?? []);
}

export async function clearBatch(database: Database): Promise<void> {
  await database.run('DELETE FROM lastBatch');
  await database.run('DELETE FROM batchSteps');
}

export async function replaceBatch(
  database: Database,
  label: string,
  steps: readonly BatchStep[],
  now: number,
): Promise<void> {
  await clearBatch(database);
  await database.run('INSERT INTO lastBatch (label, expiresAt) VALUES (?, ?)', [
    label,
    now + BATCH_UNDO_TIME,
  ]);
  const rows = steps.map(({ id, change }) => [
    id,
    change && JSON.stringify(change.before),
    change && JSON.stringify(change.after),
  ]);
  await insertRows(database, 'batchSteps', ['editId', 'recipeBefore', 'recipeAfter'], rows);
}
