import type { EditSummary } from './edit';

/** A run of Home's grid: one series, or the single photos between two series. */
export interface EditGroup {
  readonly seriesId: string | null;
  readonly edits: readonly EditSummary[];
}

/** The order of the pick, with a duplicate just after its source. */
const bySeriesOrder = (a: EditSummary, b: EditSummary): number =>
  a.position - b.position || a.createdAt - b.createdAt;

/** Most recently changed first. A series moves as one, and a series of one is a single photo. */
export function groupEdits(edits: Iterable<EditSummary>): EditGroup[] {
  const picks = new Map<string, EditSummary[]>();
  for (const edit of [...edits].sort((a, b) => b.updatedAt - a.updatedAt)) {
    const key = edit.seriesId ?? edit.id;
    const pick = picks.get(key) ?? [];
    pick.push(edit);
    picks.set(key, pick);
  }
  const groups: { seriesId: string | null; edits: EditSummary[] }[] = [];
  for (const [key, pick] of picks) {
    const previous = groups.at(-1);
    if (pick.length > 1) groups.push({ seriesId: key, edits: pick.sort(bySeriesOrder) });
    else if (previous?.seriesId === null) previous.edits.push(pick[0]);
    else groups.push({ seriesId: null, edits: pick });
  }
  return groups;
}
