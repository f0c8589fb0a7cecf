import type { Point, Rect, Size } from '../plane';
import type { Crop } from '../recipe/recipe';
import { advance, slide } from './containment';
import { frameOf, withFrame } from './geometry';
import { pictureOutline } from './picture';

/** The smallest frame, as a share of the picture's width or height. */
const SMALLEST = 0.08;

/** Where the frame is held: −1 is its left or top, 1 its right or bottom, and 0, 0 its middle. */
export interface Grip {
  readonly x: -1 | 0 | 1;
  readonly y: -1 | 0 | 1;
}

export const gripPoint = (frame: Rect, grip: Grip): Point => ({
  x: frame.x + (frame.width * (grip.x + 1)) / 2,
  y: frame.y + (frame.height * (grip.y + 1)) / 2,
});

/** The side opposite the grip stays where it is. */
const resized = (frame: Rect, grip: Grip, width: number, height: number): Rect => ({
  x: frame.x + ((frame.width - width) * (1 - grip.x)) / 2,
  y: frame.y + ((frame.height - height) * (1 - grip.y)) / 2,
  width,
  height,
});

function resizeFreely(frame: Rect, grip: Grip, offset: Point, outline: readonly Point[]): Rect {
  const width = Math.max(SMALLEST, frame.width + grip.x * offset.x);
  const height = Math.max(SMALLEST, frame.height + grip.y * offset.y);
  // When one side meets the picture's edge, the other goes on.
  const both = advance(frame, resized(frame, grip, width, height), outline);
  const wide = advance(both, resized(both, grip, width, both.height), outline);
  return advance(wide, resized(wide, grip, wide.width, height), outline);
}

function resizeInProportion(
  frame: Rect,
  grip: Grip,
  offset: Point,
  outline: readonly Point[],
): Rect {
  const pull = (grip.x * offset.x) / frame.width + (grip.y * offset.y) / frame.height;
  const scale = Math.max(
    SMALLEST / Math.max(frame.width, frame.height),
    1 + pull / (Math.abs(grip.x) + Math.abs(grip.y)),
  );
  return advance(frame, resized(frame, grip, frame.width * scale, frame.height * scale), outline);
}

/** Pulls a grip by `offset` on the easel, as far as the frame stays inside the picture. */
export function dragFrame(crop: Crop, grip: Grip, offset: Point, source: Size): Crop {
  const [frame, outline] = [frameOf(crop, source), pictureOutline(crop, source)];
  if (grip.x === 0 && grip.y === 0) return withFrame(crop, slide(frame, offset, outline));
  const resize = crop.aspect === 'free' ? resizeFreely : resizeInProportion;
  return withFrame(crop, resize(frame, grip, offset, outline));
}
