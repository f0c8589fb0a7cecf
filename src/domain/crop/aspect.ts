import type { Size } from '../plane';
import type { Crop } from '../recipe/recipe';
import { withFrame } from './geometry';
import { easelSize } from './picture';

export const aspects = ['free', 'original', '1:1', '4:5', '3:2', '16:9'] as const;

/** `4:5` becomes `5:4`; `free` and `original` stay as they are. */
export const otherWayUp = (aspect: string): string => aspect.split(':').reverse().join(':');

/** The largest centered frame whose width over height, in pixels, is `ratio`. */
function withRatio(crop: Crop, ratio: number, source: Size): Crop {
  const easel = easelSize(crop, source);
  const stretch = (ratio * easel.height) / easel.width;
  const [width, height] = [Math.min(1, stretch), Math.min(1, 1 / stretch)];
  return withFrame(crop, { x: (1 - width) / 2, y: (1 - height) / 2, width, height });
}

export function cropToAspect(crop: Crop, aspect: string, source: Size): Crop {
  if (aspect === 'free') return { ...crop, aspect };
  const easel = easelSize(crop, source);
  const [width, height] =
    aspect === 'original' ? [easel.width, easel.height] : aspect.split(':').map(Number);
  return withRatio({ ...crop, aspect }, width / height, source);
}

/** Swaps the frame between landscape and portrait; the picture stays as it is. */
export function swapOrientation(crop: Crop, source: Size): Crop {
  const easel = easelSize(crop, source);
  const swapped = (crop.h * easel.height) / (crop.w * easel.width);
  return withRatio({ ...crop, aspect: otherWayUp(crop.aspect) }, swapped, source);
}
