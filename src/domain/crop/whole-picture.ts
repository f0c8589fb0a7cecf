import { chain, invert, placing, type Matrix } from '../matrix';
import { scaleSize, type Size } from '../plane';
import type { Crop } from '../recipe/recipe';
import { easelSize, pictureOutline, sourceToEasel } from './picture';

/** The upright box round the whole tilted picture: what the Crop tool shows under its frame. */
export interface WholePicture {
  readonly size: Size;
  /** From 0…1 of the box to 0…1 of the easel, and of the source. */
  readonly toEasel: Matrix;
  readonly toSource: Matrix;
}

export function wholePicture(crop: Crop, source: Size): WholePicture {
  const outline = pictureOutline(crop, source);
  const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const easel = easelSize(crop, source);
  const toEasel = placing({ x: left, y: top, width, height });
  return {
    size: scaleSize({ width: width * easel.width, height: height * easel.height }, 1),
    toEasel,
    toSource: chain(toEasel, invert(sourceToEasel(crop, source))),
  };
}
