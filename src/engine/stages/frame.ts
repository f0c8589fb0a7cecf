import type { FrameKind } from '../../domain/frame';
import { shortEdge } from '../../domain/plane';
import { withSteps } from '../layer';
import { allOf, widened } from '../regions';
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
export const frameStage: Stage = (picture, { frame = 'none' }) => {
  if (frame === 'none') return picture;
  const { size } = picture;
  // One more pixel, for the softness of the edge.
  const overlap = Math.ceil(borders[frame].overlap * shortEdge(size)) + 1;
  const spares = widened(allOf(size), { x: -overlap, y: -overlap });
  return withSteps(picture, { ...materialStep(frame, borders[frame], size), spares });
};
