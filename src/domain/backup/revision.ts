/** One state of a preset, as backups know it. */
export interface Revision {
  readonly id: string;
  /** The ids of the revisions that led to this one. */
  readonly earlier: readonly string[];
}

export const lineageOf = (revision: Revision): string[] => [...revision.earlier, revision.id];

/** Starring makes no revision, so two stars of one revision are settled by time. */
export interface Star {
  readonly favorite: boolean;
  /** When `favorite` last changed; 0 if it never has. */
  readonly starredAt: number;
}

export function laterStar(first: Star, second: Star = first): Star {
  const { favorite, starredAt } = second.starredAt > first.starredAt ? second : first;
  return { favorite, starredAt };
}

/** All that merging needs to know of a preset or of a backup's entry. */
export interface EntryHeader extends Star {
  readonly revision: Revision;
  readonly createdAt: number;
}
