import { chain, mapPoint, rotation, scaling, translation, type Matrix } from '../matrix';
import type { Point, Rect, Size } from '../plane';
import { cropParameters } from '../recipe/parameters';
import type { Crop } from '../recipe/recipe';

/** At full perspective, one edge of the picture is this much further away than the other. */
const FULL_DEPTH = 0.5;
const QUARTER_TURN: Matrix = [0, -1, 0, 1, 0, 0, 0, 0, 1];

export const wholeEasel: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** The easel is the turned source's own rectangle: the space in which a crop's frame is placed. */
export const easelSize = (crop: Crop, source: Size): Size =>
  crop.turns % 2 === 0 ? source : { width: source.height, height: source.width };

export const isTilted = (crop: Crop): boolean =>
  crop.angle !== 0 || crop.perspV !== 0 || crop.perspH !== 0;

/** From 0…1 of the source to 0…1 of the easel. */
export function sourceToEasel(crop: Crop, source: Size): Matrix {
  const { width, height } = easelSize(crop, source);
  const depth = FULL_DEPTH / cropParameters.perspV.max;
  return chain(
    translation(-0.5, -0.5),
    ...Array.from({ length: crop.turns }, () => QUARTER_TURN),
    scaling(crop.flip ? -1 : 1, 1),
    [1, 0, 0, 0, 1, 0, crop.perspH * depth, crop.perspV * depth, 1],
    scaling(width, height),
    rotation(crop.angle),
    scaling(1 / width, 1 / height),
    translation(0.5, 0.5),
  );
}

/** Clockwise from the top left. */
export const cornersOf = ({ x, y, width, height }: Rect): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

/** The picture's four corners on the easel. */
export function pictureOutline(crop: Crop, source: Size): Point[] {
  const toEasel = sourceToEasel(crop, source);
  return cornersOf(wholeEasel).map((corner) => mapPoint(toEasel, corner));
}
