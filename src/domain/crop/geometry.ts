import { chain, invert, placing, type Matrix } from '../matrix';
import { clamp } from '../numbers';
import { scaleSize, type Rect, type Size } from '../plane';
import type { Crop } from '../recipe/recipe';
import { advance } from './containment';
import { easelSize, isTilted, pictureOutline, sourceToEasel } from './picture';

const EASEL_MIDDLE: Rect = { x: 0.5, y: 0.5, width: 0, height: 0 };

/**
 * The frame in force: the stored one, drawn towards the middle until it lies inside the picture.
 * The stored one stays as it is, so straightening and straightening back loses nothing.
 */
export const frameOf = (crop: Crop, source: Size): Rect =>
  advance(
    EASEL_MIDDLE,
    { x: crop.x, y: crop.y, width: crop.w, height: crop.h },
    pictureOutline(crop, source),
  );

export const withFrame = (crop: Crop, { x, y, width, height }: Rect): Crop => ({
  ...crop,
  x,
  y,
  w: width,
  h: height,
});

/** In whole pixels, at the source's own resolution. */
export function croppedSize(crop: Crop, source: Size): Size {
  const [frame, easel] = [frameOf(crop, source), easelSize(crop, source)];
  return scaleSize({ width: frame.width * easel.width, height: frame.height * easel.height }, 1);
}

/** An untilted frame is cut along pixel edges, so that it needs no resampling. */
function frameOnPixels(crop: Crop, source: Size): Rect {
  const [frame, easel] = [frameOf(crop, source), easelSize(crop, source)];
  const size = croppedSize(crop, source);
  return {
    x: clamp(Math.round(frame.x * easel.width), 0, easel.width - size.width) / easel.width,
    y: clamp(Math.round(frame.y * easel.height), 0, easel.height - size.height) / easel.height,
    width: size.width / easel.width,
    height: size.height / easel.height,
  };
}

/** From 0…1 of the cropped frame to 0…1 of the source. */
export function frameToSource(crop: Crop, source: Size): Matrix {
  const frame = isTilted(crop) ? frameOf(crop, source) : frameOnPixels(crop, source);
  return chain(placing(frame), invert(sourceToEasel(crop, source)));
}
