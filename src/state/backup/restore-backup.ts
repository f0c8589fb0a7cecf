import type { BackedUpPreset } from '../../domain/backup/restore';
import type { PresetDraft } from '../../domain/collection/custom-preset';
import { Refusal } from '../../domain/refusal';
import { UnreadableBackup } from '../../formats/backup/json-array';
import type { ImportedPreset } from '../../formats/imported-preset';
import { presetFromMypreset } from '../../formats/mypreset/mypreset';
import type { Collection } from '../collection/collection';
import { intactAmong } from '../collection/portable';
import type { Core } from '../core';
import { openCloudFile } from './cloud-file';

export interface RestoreResult {
  readonly restoredCount: number;
  readonly unreadableCount: number;
  /** Set when the file broke off. The presets before the break are restored all the same. */
  readonly damage: UnreadableBackup | null;
}

function presetOrNull(mypreset: object): ImportedPreset | null {
  try {
    return presetFromMypreset(mypreset);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

export async function restoreBackup(
  { services, storage }: Pick<Core, 'services' | 'storage'>,
  collection: Collection,
  { signal, onRead }: { readonly signal: AbortSignal; readonly onRead: (count: number) => void },
): Promise<RestoreResult> {
  const backedUp: BackedUpPreset[] = [];
  const inCloud = await openCloudFile(services, {
    signal,
    onProgress: () => onRead(backedUp.length),
  });
  if (!inCloud) {
    throw new Refusal('No backup found', 'Check that this is the account that you backed up to.');
  }
  const intact = await intactAmong(storage, collection.custom);
  const alreadyHere = new Map(intact.map((preset) => [preset.revision.id, preset]));
  const draftOf = async (mypreset: object): Promise<PresetDraft | null> => {
    const imported = presetOrNull(mypreset);
    return imported && (await collection.draftOf(imported));
  };

  let unreadableCount = 0;
  let damage = null;
  try {
    for await (const { entry } of inCloud) {
      const draft =
        entry && (alreadyHere.get(entry.revision.id) ?? (await draftOf(entry.mypreset)));
      if (entry && draft) {
        const { revision, favorite, starredAt } = entry;
        backedUp.push({ ...draft, revision, favorite, starredAt });
      } else unreadableCount += 1;
    }
  } catch (error) {
    if (!(error instanceof UnreadableBackup)) throw error;
    damage = error;
  }
  const restored = await collection.restore(backedUp);
  return { restoredCount: restored.length, unreadableCount, damage };
}
