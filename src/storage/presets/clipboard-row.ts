import { type } from 'arktype';
import type { PartialLook } from '../../domain/recipe/recipe';
import { partialLookSchema } from '../../domain/recipe/schema';
import type { Connection } from '../connection';
import type { SweptTable } from '../swept-table';

const clipboardRow = type({ recipe: type('string.json.parse').to(partialLookSchema) });

export async function readClipboardRow(connection: Connection): Promise<PartialLook | null> {
  const [row] = await connection.query('SELECT recipe FROM clipboard');
  const copied = clipboardRow(row);
  return copied instanceof type.errors ? null : copied.recipe;
}

export async function writeClipboardRow(
  connection: Connection,
  look: PartialLook,
  copiedAt: number,
): Promise<void> {
  await connection.query('REPLACE INTO clipboard (id, recipe, copiedAt) VALUES (1, ?, ?)', [
    JSON.stringify(look),
    copiedAt,
  ]);
}

export const clipboardTable: SweptTable = {
  name: 'clipboard',
  isReadable: (row) => !(clipboardRow(row) instanceof type.errors),
};
