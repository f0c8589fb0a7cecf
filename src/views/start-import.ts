import { router } from 'expo-router';
import type { Importing } from '../state/importing/importing';

/** The picker comes before the sheet: iOS cannot present one while the other is still rising. */
export async function startImport(importing: Importing): Promise<void> {
  if (await importing.choose()) router.navigate('/sheets/import');
}
