import { chain, invert, mapPoint } from '../matrix';
import { FINE_STEP, roundTo } from '../numbers';
import type { Size } from '../plane';
import type { cropParameters } from '../recipe/parameters';
import type { Crop } from '../recipe/recipe';
import { otherWayUp } from './aspect';
import { sourceToEasel } from './picture';

/** Gives 0 for 0, where a minus sign gives −0. */
const opposite = (value: number): number => 0 - value;

/** Turns what the user sees a quarter clockwise, frame and all. */
export const turnClockwise = (crop: Crop): Crop => ({
  ...crop,
  // The flip comes after the turns, and so reverses them.
  turns: (crop.turns + (crop.flip ? 3 : 1)) % 4,
  x: 1 - crop.y - crop.h,
  y: crop.x,
  w: crop.h,
  h: crop.w,
  aspect: otherWayUp(crop.aspect),
  perspH: opposite(crop.perspV),
  perspV: crop.perspH,
});

/** Mirrors what the user sees from left to right, frame and all. */
export const mirror = (crop: Crop): Crop => ({
  ...crop,
  flip: !crop.flip,
  x: 1 - crop.x - crop.w,
  angle: opposite(crop.angle),
  perspH: opposite(crop.perspH),
});

/** Straightens or tilts the picture, keeping the same spot of it in the middle of the frame. */
export function tilt(
  crop: Crop,
  name: keyof typeof cropParameters,
  value: number,
  source: Size,
): Crop {
  const tilted = { ...crop, [name]: value };
  const follow = chain(invert(sourceToEasel(crop, source)), sourceToEasel(tilted, source));
  const middle = mapPoint(follow, { x: crop.x + crop.w / 2, y: crop.y + crop.h / 2 });
  return {
    ...tilted,
    x: roundTo(middle.x - crop.w / 2, FINE_STEP),
    y: roundTo(middle.y - crop.h / 2, FINE_STEP),
  };
}
