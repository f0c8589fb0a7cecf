import { readFile } from 'node:fs/promises';

/** Every other file in this folder exports `check(run: SampleRun): Promise<void>`. */
export interface SampleRun {
  /** The samples' folder. */
  readonly folder: string;
  /** An empty folder, deleted afterwards. */
  readonly scratch: string;
  /** A sample with no faults has passed. `note` is a figure worth showing either way. */
  readonly report: (sample: string, faults: readonly string[], note?: string) => void;
}

/** The rows of an `EXPECTED.tsv`, by column name. */
export async function readTable(path: string): Promise<Record<string, string>[]> {
  const lines = (await readFile(path, 'utf8')).split(/\r?\n/).filter((line) => line !== '');
  const [columns, ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(columns.map((name, at) => [name, row.at(at) ?? ''])));
}
