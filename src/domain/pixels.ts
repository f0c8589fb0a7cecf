import type { Size } from './plane';

export type Rgb = readonly [red: number, green: number, blue: number];

/** sRGB, four bytes a pixel (RGBA, not premultiplied), row by row. */
export interface Pixels extends Size {
  readonly data: Uint8Array;
}
