import { join } from 'node:path';
import { clamp } from '../../src/domain/numbers';
import type { Rgb } from '../../src/domain/pixels';
import { withHeadlessPage } from '../render/headless-page';
import type * as LutPage from './presets/lut-page';
import { readTable, type SampleRun } from './sample-check';

const PROBE_PREFIX = 'out_';
const MOST_LEVELS_OFF = 1;

const toRgb = ([red, green, blue]: readonly string[]): Rgb => [
  Number(red),
  Number(green),
  Number(blue),
];

/** Each LUT gets its verdict, and renders OpenColorIO's values for the table's probe colors. */
export async function check({ folder, report }: SampleRun): Promise<void> {
  const rows = await readTable(join(folder, 'cube', 'EXPECTED.tsv'));
  const columns = Object.keys(rows[0]).filter((column) => column.startsWith(PROBE_PREFIX));
  const probes = columns.map((column) => toRgb(column.split('_').slice(1)));

  await withHeadlessPage<typeof LutPage>(require.resolve('./presets/lut-page.ts'), async (page) => {
    for (const row of rows) {
      page.files.set(row.file, join(folder, 'cube', row.file));
      const result = await page.call('mapThrough', row.file, probes);
      if ('message' in result) {
        const isRight = row.verdict.startsWith('reject') && result.message === 'Unsupported LUT';
        report(row.file, isRight ? [] : [`refused: ${result.message}`], result.detail);
        continue;
      }
      const expected = columns.flatMap((column) => toRgb(row[column].split(' ')));
      const misses = result.colors
        .flat()
        .map((value, at) => Math.abs(value - clamp(expected[at], 0, 1)));
      const levels = 255 * Math.max(...misses);
      const faults = [
        ...(row.verdict === 'accept' ? [] : ['should be refused']),
        ...(result.size === Number(row.size) ? [] : [`size ${result.size}`]),
        ...(levels <= MOST_LEVELS_OFF ? [] : ['differs from OpenColorIO']),
      ];
      report(row.file, faults, `${levels.toFixed(2)} levels off`);
    }
  });
}
