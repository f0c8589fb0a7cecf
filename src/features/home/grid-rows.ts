import type { EditSummary } from '../../domain/edit';
import type { EditGroup } from '../../domain/series';

export type GridRow =
  | { readonly kind: 'heading'; readonly key: string; readonly group: EditGroup }
  | { readonly kind: 'tiles'; readonly key: string; readonly edits: readonly EditSummary[] };

/** Single photos get a heading only where it parts them from a series above. */
export function gridRowsOf(groups: readonly EditGroup[], columns: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const group of groups) {
    if (group.seriesId !== null || rows.length > 0) {
      rows.push({ kind: 'heading', key: `heading ${group.edits[0].id}`, group });
    }
    for (let start = 0; start < group.edits.length; start += columns) {
      const edits = group.edits.slice(start, start + columns);
      rows.push({ kind: 'tiles', key: edits[0].id, edits });
    }
  }
  return rows;
}
