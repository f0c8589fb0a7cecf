import { Refusal } from '../domain/refusal';

export const unsupportedLut = (cause: string): Refusal => new Refusal('Unsupported LUT', cause);

export const invalidPreset = (cause: string): Refusal =>
  new Refusal('File is not a valid preset', cause);

/** The file is sound, but holds nothing that a recipe can carry. */
export const nothingToImport = (cause: string): Refusal => new Refusal('Nothing to import', cause);

export const unsupportedZip = (cause: string): Refusal => new Refusal('Unsupported zip', cause);

const QUOTED_LENGTH = 24;

/** A piece of the file, short enough to stand in a sentence. */
export const quote = (text: string): string =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;

/** 35937 reads as "35,937". */
export const withCommas = (count: number): string => count.toLocaleString('en-US');
