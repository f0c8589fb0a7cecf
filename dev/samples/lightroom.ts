import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { defaultLimits } from '../../src/domain/limits';
import { fileFromBytes } from '../../src/domain/readable-file';
import type { ImportedPreset } from '../../src/formats/imported-preset';
import { readPreset } from '../../src/formats/read-preset';
import { readTable, type SampleRun } from './sample-check';

type Row = Record<string, string>;

const sliderColumns = {
  Exposure2012: 'exposure',
  Contrast2012: 'contrast',
  Highlights2012: 'highlights',
} as const;

/** The report's line for each family of the table, where the two names differ. */
const lineOfFamily: Partial<Record<string, string>> = {
  'grey-mixer': 'black-and-white mix',
  hsl: 'color mixer',
  'local-masks': 'masks',
  look: 'camera profile',
  'non-standard-grading-keys': 'split toning',
  'point-curve': 'tone curve',
  'rgb-table': 'camera profile',
  'shadow-highlight-grading-luminance': 'grading luminance',
  'white-balance-absolute': 'white balance in kelvin',
  none: 'not a develop preset',
};

const USELESS = ['masks', 'camera profile', 'not a develop preset'];

const linesDueFor = (row: Row): string[] =>
  row.families
    .split(', ')
    .map((entry) => entry.split(':')[0])
    .map((family) => lineOfFamily[family] ?? family.replaceAll('-', ' '));

function faultsOf({ name, recipe, report }: ImportedPreset, row: Row): string[] {
  const lines = report ? [...report.carried, ...report.approximated, ...report.leftOut] : [];
  const isMonochrome = recipe.basic?.saturation === -100;
  const misread = Object.entries(sliderColumns).filter(
    ([column, slider]) => String(recipe.basic?.[slider] ?? 'absent') !== row[column],
  );
  const unreported = linesDueFor(row).filter(
    (due) => !lines.some(({ setting }) => setting.toLowerCase().startsWith(due)),
  );
  return [
    ...(linesDueFor(row).every((due) => USELESS.includes(due)) ? ['should be refused'] : []),
    ...(name === row.name ? [] : [`named ${name}`]),
    ...(isMonochrome === (row.black_and_white === 'yes') ? [] : ['wrong monochrome flag']),
    ...misread.map(([column]) => `wrong ${column}`),
    ...unreported.map((due) => `no line in the report for ${due}`),
  ];
}

/** Names, values and the monochrome flag, and a line in the report for every setting in use. */
export async function check({ folder, report }: SampleRun): Promise<void> {
  for (const row of await readTable(join(folder, 'lightroom', 'EXPECTED.tsv'))) {
    const file = fileFromBytes(row.file, await readFile(join(folder, 'lightroom', row.file)));
    const result = await readPreset(file, defaultLimits, null, {});
    if (result.outcome === 'read') {
      report(row.file, faultsOf(result.preset, row));
    } else {
      const { detail } = result.problem;
      const isRight = linesDueFor(row).every(
        (due) => USELESS.includes(due) && detail.toLowerCase().includes(due),
      );
      report(row.file, isRight ? [] : ['wrongly refused'], detail);
    }
  }
}
