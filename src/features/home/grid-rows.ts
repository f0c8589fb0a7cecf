import type { EditSummary } from '../../domain/library/edit';
import type { EditGroup } from '../../domain/library/series';
import { clamp } from '../../domain/numbers';
import type { Size } from '../../domain/plane';

export const TILE_GAP = 8;
/** Width over height. A narrower tile has no room for its date, and a wider one swamps the rest. */
const SHAPES = { narrowest: 2 / 3, widest: 2 };
/** A row aims at this share of its width, within these bounds in points. */
const ROW_HEIGHT = { share: 0.26, least: 130, most: 200 };

interface Tile {
  readonly edit: EditSummary;
  readonly size: Size;
}

export type GridRow =
  | { readonly kind: 'heading'; readonly key: string; readonly group: EditGroup }
  | { readonly kind: 'tiles'; readonly key: string; readonly tiles: readonly Tile[] };

const tileShape = ({ shape }: EditSummary): number => clamp(shape, SHAPES.narrowest, SHAPES.widest);

/** The height at which these photos, side by side, fill the width. */
const fittingHeight = (edits: readonly EditSummary[], width: number): number =>
  (width - (edits.length - 1) * TILE_GAP) / edits.reduce((sum, edit) => sum + tileShape(edit), 0);

/** Each photo keeps its shape, so that a crop shows. A row takes photos while that brings it nearer to its aim. */
function tileRowsOf(edits: readonly EditSummary[], width: number): GridRow[] {
  const aim = clamp(width * ROW_HEIGHT.share, ROW_HEIGHT.least, ROW_HEIGHT.most);
  const miss = (row: readonly EditSummary[]): number =>
    Math.abs(Math.log(fittingHeight(row, width) / aim));
  const rows: EditSummary[][] = [];
  for (const edit of edits) {
    const row = rows.at(-1);
    if (row && miss([...row, edit]) < miss(row)) row.push(edit);
    else rows.push([edit]);
  }
  let heightAbove = aim;
  return rows.map((row) => {
    const hasRoom = row === rows.at(-1) && miss([...row, row[0]]) < miss(row);
    const height = Math.min(fittingHeight(row, width), hasRoom ? heightAbove : Infinity);
    heightAbove = height;
    const tiles = row.map((edit) => ({ edit, size: { width: height * tileShape(edit), height } }));
    return { kind: 'tiles', key: row[0].id, tiles };
  });
}

/** Single photos get a heading only where it parts them from a series above. */
export const gridRowsOf = (groups: readonly EditGroup[], width: number): GridRow[] =>
  groups.flatMap((group, index) => {
    const heading: GridRow = { kind: 'heading', key: `heading ${group.edits[0].id}`, group };
    const rows = tileRowsOf(group.edits, width);
    return group.seriesId !== null || index > 0 ? [heading, ...rows] : rows;
  });
