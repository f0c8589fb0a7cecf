import type { BackedUpPreset } from '../../domain/backup/restore';
import type { PresetDraft } from '../../domain/collection/custom-preset';
import { Refusal } from '../../domain/refusal';
import { UnreadableBackup } from '../../formats/backup/json-array';
import type { ImportedPreset } from '../../formats/imported-preset';
import { readMypreset } from '../../formats/mypreset/mypreset';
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

async function draftOrNull(collection: Collection, bytes: Uint8Array): Promise<PresetDraft | null> {
  let imported: ImportedPreset;
  try {
    imported = await readMypreset(bytes);
  } catch {
    return null;
  }
  return collection.draftOf(imported);
}

export async function restoreBackup(
  { services, storage }: Pick<Core, 'services' | 'storage'>,
  collection: Collection,
  { signal, onRead }: { readonly signal: AbortSignal; readonly onRead: (count: number) => void },
): Promise<RestoreResult> {
  const inCloud = await openCloudFile(services, signal);
  if (!inCloud) {
    throw new Refusal('No backup found', 'Check that this is the account that you backed up to.');
  }
  const intact = await intactAmong(storage, collection.custom);
  const here = new Map(intact.map((preset) => [preset.revision.id, preset]));

  const backedUp: BackedUpPreset[] = [];
  let readCount = 0;
  let damage = null;
  try {
    for await (const { header, bytes } of inCloud) {
      const draft =
        header && (here.get(header.revision.id) ?? (await draftOrNull(collection, bytes)));
      if (draft) backedUp.push({ ...draft, ...header });
      onRead(++readCount);
    }
  } catch (error) {
    if (!(error instanceof UnreadableBackup)) throw error;
    damage = error;
  }
  const restored = await collection.restore(backedUp);
  return { restoredCount: restored.length, unreadableCount: readCount - backedUp.length, damage };
}
