import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { EditSummary } from '../../domain/library/edit';
import { TOUCH_TARGET } from '../../ui/theme';
import { gridRowsOf, TILE_GAP } from './grid-rows';

const shapes = fc.array(fc.constantFrom(1 / 5000, 9 / 16, 0.8, 1, 1.5, 16 / 9, 4), {
  minLength: 1,
  maxLength: 30,
});

test('every edit gets one tile, in order, that fits the width and is large enough for a thumb', () => {
  fc.assert(
    fc.property(shapes, fc.integer({ min: 288, max: 1600 }), (all, width) => {
      const edits = all.map((shape, index) => ({ id: `${index}`, shape }) as EditSummary);
      const rows = gridRowsOf([{ seriesId: 'trip', edits }], width).flatMap((row) =>
        row.kind === 'tiles' ? [row.tiles] : [],
      );
      expect(rows.flat().map(({ edit }) => edit)).toEqual(edits);
      for (const tiles of rows) {
        const widths = tiles.map(({ size }) => size.width);
        const taken = widths.reduce((a, b) => a + TILE_GAP + b);
        expect(Math.min(...widths)).toBeGreaterThan(TOUCH_TARGET);
        expect(taken).toBeLessThan(width + 0.01);
        if (tiles !== rows.at(-1)) expect(taken).toBeCloseTo(width);
      }
    }),
  );
});
