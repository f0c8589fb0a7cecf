import { TIME_IN_RECENTLY_DELETED } from '../../domain/collection/custom-preset';
import type { Database } from '../../ports/database';

export async function eraseExpiredPresets(database: Database, now: number): Promise<void> {
  await database.run('DELETE FROM presets WHERE deletedAt <= ?', [now - TIME_IN_RECENTLY_DELETED]);
}

/** The hashes of the LUTs that presets, recently deleted ones and the clipboard hold. */
export async function lutsInUse(database: Database): Promise<string[]> {
  const rows = await database.run('SELECT lut FROM presets UNION SELECT lut FROM clipboard');
  return rows.flatMap(({ lut }) => (typeof lut === 'string' ? [lut] : []));
}
