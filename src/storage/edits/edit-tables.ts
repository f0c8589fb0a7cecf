import type { Database } from '../../ports/database';
import type { SweptTable } from '../swept-table';
import { stepOf } from './batch-rows';
import { editOf } from './edit-schema';

async function eraseExpiredBatch(database: Database, now: number): Promise<void> {
  await database.run('DELETE FROM lastBatch WHERE expiresAt <= ?', [now]);
  await database.run('DELETE FROM batchSteps WHERE NOT EXISTS (SELECT 1 FROM lastBatch)');
}

/** A deleted edit outlives a restart only while the last batch's Undo can bring it back. */
async function eraseDeletedEdits(database: Database): Promise<void> {
  const expired = `deletedAt IS NOT NULL
    AND id NOT IN (SELECT editId FROM batchSteps WHERE recipeBefore IS NULL)`;
  await database.run(`DELETE FROM recipes WHERE editId IN (SELECT id FROM edits WHERE ${expired})`);
  await database.run(`DELETE FROM edits WHERE ${expired}`);
}

export const editTables: readonly SweptTable[] = [
  { name: 'batchSteps', expire: eraseExpiredBatch, isReadable: (row) => stepOf(row) !== null },
  {
    name: 'edits LEFT JOIN recipes ON editId = id',
    expire: eraseDeletedEdits,
    isReadable: (row) => editOf(row) !== null,
  },
];
