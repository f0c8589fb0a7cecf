import type { Grip } from '../../../../domain/crop/dragging';
import type { Point, Rect } from '../../../../domain/plane';
import { HANDLE_REACH } from '../../../../ui/handle';

export const grips = [
  { label: 'Crop frame', x: 0, y: 0, knob: 'none' },
  { label: 'Top left corner', x: -1, y: -1, knob: 'corner' },
  { label: 'Top edge', x: 0, y: -1, knob: 'flat' },
  { label: 'Top right corner', x: 1, y: -1, knob: 'corner' },
  { label: 'Right edge', x: 1, y: 0, knob: 'upright' },
  { label: 'Bottom right corner', x: 1, y: 1, knob: 'corner' },
  { label: 'Bottom edge', x: 0, y: 1, knob: 'flat' },
  { label: 'Bottom left corner', x: -1, y: 1, knob: 'corner' },
  { label: 'Left edge', x: -1, y: 0, knob: 'upright' },
] as const;

/** However small the frame, its middle third still moves it. */
function sideAt(along: number, length: number): Grip['x'] | null {
  if (along < -HANDLE_REACH || along > length + HANDLE_REACH) return null;
  const band = Math.min(HANDLE_REACH, length / 3);
  if (along < band) return -1;
  return along > length - band ? 1 : 0;
}

/** What a touch takes hold of: a corner, any part of an edge, or the frame as a whole. */
export function gripAt(frame: Rect, touch: Point): Grip | null {
  const [x, y] = [sideAt(touch.x - frame.x, frame.width), sideAt(touch.y - frame.y, frame.height)];
  return x === null || y === null ? null : { x, y };
}
