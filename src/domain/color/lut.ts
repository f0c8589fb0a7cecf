import type { Rgb } from '../pixels';

/** Rows of red, green and blue outputs for inputs spread evenly from `min` to `max`. */
export interface LutTable {
  readonly size: number;
  readonly min: Rgb;
  readonly max: Rgb;
  readonly values: Float32Array;
}

export interface Lut {
  /** `size` rows, applied to each channel before the cube. */
  readonly shaper: LutTable | null;
  /** `size`³ rows, with red changing fastest. Values may lie outside 0…1. */
  readonly cube: LutTable;
}
