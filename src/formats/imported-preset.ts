import type { Lut } from '../domain/color/lut';
import type { PartialLook } from '../domain/recipe/recipe';
import type { Problem } from '../domain/refusal';

/** What became of each setting of a preset from another app, a line for each. */
export interface ImportReport {
  readonly carried: readonly ReportLine[];
  readonly approximated: readonly ReportLine[];
  readonly leftOut: readonly ReportLine[];
}

export interface ReportLine {
  readonly setting: string;
  /** How it was approximated, or why it was left out. */
  readonly note?: string;
}

export interface ImportedLut {
  /** A `.cube` file, to be stored as it is. */
  readonly bytes: Uint8Array;
  readonly table: Lut;
  readonly amount: number;
}

export interface ImportedPreset {
  /** As the file gives it: the collection cuts it to length and settles clashes. */
  readonly name: string;
  /** Names no LUT yet, since a LUT is known by the hash that it is stored under. */
  readonly recipe: PartialLook;
  readonly lut: ImportedLut | null;
  readonly favorite: boolean;
  readonly pack: string | null;
  readonly report: ImportReport | null;
}

interface Outcome<Name extends string> {
  readonly outcome: Name;
  /** The file's name, or its path inside a zip. */
  readonly file: string;
}

export type ReadFile = Outcome<'read'> & { readonly preset: ImportedPreset };
export type RefusedFile = Outcome<'refused'> & { readonly problem: Problem };
export type SkippedFile = Outcome<'skipped'> & { readonly reason: string };
export type FileResult = ReadFile | RefusedFile | SkippedFile;

/** The preset's whole look, once `store` has kept its LUT and given the hash. */
export async function lookOf(
  { recipe, lut }: ImportedPreset,
  store: (lut: ImportedLut) => Promise<string>,
): Promise<PartialLook> {
  return lut ? { ...recipe, lut: { hash: await store(lut), amount: lut.amount } } : recipe;
}
