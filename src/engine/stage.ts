import type { Matrix } from '../domain/matrix';
import type { Size } from '../domain/plane';
import type { Input, Pass } from './layer';
import type { Scene } from './scene';

export interface StageContext extends Omit<Scene, 'source' | 'touched'> {
  /** Of the cropped frame, in pixels at the scale being drawn. */
  readonly size: Size;
  /** From `at.frame` to 0…1 of the source, where masks live: `project($toSource, at.frame)`. */
  readonly toSource: Matrix;
  /** The cropped photo before any other stage, sampled at `at.pixel`. */
  readonly unedited: Input;
  /** Set while a list of colors is mapped, where pixels side by side have nothing in common. */
  readonly isColorList?: boolean;
  /** Whether a finger is on a control at or under this path: `basic`, or `effects.grain`. */
  readonly isTouched: (path: string) => boolean;
  /** Whether many frames of this very view are about to follow. */
  readonly isDragging: boolean;
  /** What the earlier stages make of the whole frame, `edge` pixels long, for wide blurs. */
  readonly proxy: (edge: number) => Pass;
  readonly uneditedProxy: (edge: number) => Pass;
}

/**
 * Takes the picture so far, whose `size` is that of the cropped frame at the scale being drawn, and
 * gives the picture after it. A stage is pure, and at neutral it gives back what it got.
 *
 * `withSteps(picture, step)` fuses a step into the same shader. A stage that reads neighboring
 * pixels starts a new pass: `passOf(picture.size, step)`, with `around(picture, reach)` as an input.
 */
export type Stage = (picture: Pass, context: StageContext) => Pass;
