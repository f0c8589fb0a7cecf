import { laterStar, type Revision, type Star } from './revision';

interface Revised extends Star {
  readonly revision: Revision;
}

/**
 * Decides what the next backup holds while the old one streams past, an entry at a time. An entry
 * is left out only if it has been seen already, has a descendant, or was deleted on this device.
 */
export class BackupMerge<Local extends Revised> {
  private readonly unwritten: Map<string, Local>;
  private readonly settled: Set<string>;

  constructor(local: readonly Local[], deletedIds: readonly string[]) {
    this.unwritten = new Map(local.map((preset) => [preset.revision.id, preset]));
    const outdated = [...deletedIds, ...local.flatMap((preset) => preset.revision.earlier)];
    this.settled = new Set(outdated.filter((id) => !this.unwritten.has(id)));
  }

  /** The star to carry a cloud entry on with, or null to leave the entry out. */
  carry(entry: Revised): Star | null {
    const { id, earlier } = entry.revision;
    if (this.settled.has(id)) return null;
    const local = this.unwritten.get(id);
    for (const covered of [id, ...earlier]) {
      this.settled.add(covered);
      this.unwritten.delete(covered);
    }
    return laterStar(entry, local);
  }

  /** Whether to carry an entry that cannot be read: only a byte-for-byte repeat is left out. */
  carryUnreadable(hash: string): boolean {
    const isRepeat = this.settled.has(hash);
    this.settled.add(hash);
    return !isRepeat;
  }

  /** The local presets that no carried entry stands for. */
  remaining(): Local[] {
    return [...this.unwritten.values()];
  }
}
