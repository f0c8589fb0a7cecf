import { type } from 'arktype';
import type { PartialLook } from '../../domain/recipe/recipe';
import { partialLookSchema } from '../../domain/recipe/schema';
import type { Database } from '../../ports/database';

const clipboardRow = type({ recipe: type('string.json.parse').to(partialLookSchema) });

export async function readClipboardRow(database: Database): Promise<PartialLook | null> {
  const [row] = await database.run('SELECT recipe FROM clipboard');
  const copied = clipboardRow(row);
  return copied instanceof type.errors ? null : copied.recipe;
}

export async function writeClipboardRow(
  database: Database,
  look: PartialLook,
  copiedAt: number,
): Promise<void> {
  await database.run('REPLACE INTO clipboard (id, recipe, lut, copiedAt) VALUES (1, ?, ?, ?)', [
    JSON.stringify(look),
    look.lut?.hash ?? null,
    copiedAt,
  ]);
}
