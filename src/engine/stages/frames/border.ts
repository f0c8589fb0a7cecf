import type { Material } from '../materials/material';

/** Painted over the photo's edge and the margin round it. It is opaque, so JPEG can hold it. */
export interface Border extends Material {
  /** How far it reaches out on each side, in short edges of the photo. */
  readonly margin: number;
  /** How far at most it reaches in over the photo, in the same unit. */
  readonly overlap: number;
}
