import type { FrameKind } from '../../domain/frame';
import { withSteps } from '../layer';
import type { Stage } from '../stage';
import type { Border } from './frames/border';
import { tornPaper } from './frames/torn-paper';
import { vintage } from './frames/vintage';
import { materialStep } from './materials/material';

const borders: Readonly<Record<Exclude<FrameKind, 'none'>, Border>> = { vintage, tornPaper };

/** What a frame adds on each side, in short edges of the cropped photo. */
export const frameMargin = (frame: FrameKind = 'none'): number =>
  frame === 'none' ? 0 : borders[frame].margin;

/** Paints past the picture's size, as far as `frameMargin`. */
export const frameStage: Stage = (picture, { frame = 'none' }) =>
  frame === 'none'
    ? picture
    : withSteps(picture, materialStep(frame, borders[frame], picture.size));
