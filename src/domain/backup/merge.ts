import { lineageOf, type EntryHeader } from './revision';

/**
 * Decides what the next backup holds while the old one streams past, an entry at a time. An entry
 * is left out only if it is a repeat, has a descendant, or was deleted on this device.
 */
export class BackupMerge<Local extends EntryHeader> {
  private readonly unwritten: Map<string, Local>;
  private readonly settled: Set<string>;

  constructor(local: readonly Local[], deletedIds: readonly string[]) {
    this.unwritten = new Map(local.map((preset) => [preset.revision.id, preset]));
    const outdated = [...deletedIds, ...local.flatMap((preset) => preset.revision.earlier)];
    this.settled = new Set(outdated.filter((id) => !this.unwritten.has(id)));
  }

  /** Whether an entry from the cloud goes into the next backup as it is. */
  carries({ revision, starredAt }: EntryHeader): boolean {
    const local = this.unwritten.get(revision.id);
    if (this.settled.has(revision.id) || (local && local.starredAt > starredAt)) return false;
    for (const id of lineageOf(revision)) {
      this.settled.add(id);
      this.unwritten.delete(id);
    }
    return true;
  }

  /** An entry that cannot be read is left out only if it repeats another byte for byte. */
  carriesUnreadable(hash: string): boolean {
    const isRepeat = this.settled.has(hash);
    this.settled.add(hash);
    return !isRepeat;
  }

  /** The local presets that no carried entry stands for. */
  remaining(): Local[] {
    return [...this.unwritten.values()];
  }
}
