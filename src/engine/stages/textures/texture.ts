import type { Material } from '../materials/material';

/** Painted on a clear sheet, which is then laid over the photo. */
export interface Texture extends Material {
  /** At 0 the sheet hides what is under it, like matter. At 1 it only adds to it, like light. */
  readonly luminous: number;
}
