import { areaOf, type Size } from '../../domain/plane';

/** What a photo's bytes say before any pixel is decoded. */
export interface PhotoHeader {
  /** As a photographer knows it, and in lower case the file's extension: `JPEG`, `HEIC`, `DNG`. */
  readonly format: string;
  /** As stored, before any turn. Null when the header does not give it. */
  readonly size: Size | null;
  /** False when the file ends before its picture does. */
  readonly isWhole: boolean;
}

/** Null for another format's bytes. Throws a RangeError when the header itself is cut short. */
export type HeaderReader = (bytes: Uint8Array) => PhotoHeader | null;

/** The main picture of a file that also holds previews or tiles. */
export const largestOf = (sizes: readonly Size[]): Size | null =>
  sizes.reduce<Size | null>(
    (largest, size) => (largest && areaOf(largest) >= areaOf(size) ? largest : size),
    null,
  );
