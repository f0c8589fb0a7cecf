import type { ReactElement } from 'react';
import { invert, mapPoint, placing } from '../../../../domain/matrix';
import { clamp } from '../../../../domain/numbers';
import {
  nearestWithin,
  offsetBetween,
  shifted,
  type Point,
  type Rect,
} from '../../../../domain/plane';
import type { ValuePath, Values } from '../../../../domain/recipe/recipe';
import { Handle, HANDLE_REACH } from '../../../../ui/handle';
import { usePhotoTouch, type Drag, type PhotoTouch } from '../../photo-touch';
import type { OverlayProps } from '../../tool';

/** Points that one press of an arrow key moves a pin. */
const NUDGE = 4;

/** A handle on the photo, and the values that put it at another point of the overlay. */
export interface Pin {
  readonly label: string;
  readonly at: Point;
  readonly valuesFor: (to: Point) => Values;
}

interface Props extends OverlayProps, Pick<PhotoTouch, 'pinch'> {
  readonly control: ValuePath;
  readonly pins: readonly Pin[];
}

/** A point of the overlay as 0…1 of the photo, kept on it. */
export function placeOnPhoto(photo: Rect, point: Point): Point {
  const { x, y } = mapPoint(invert(placing(photo)), point);
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** The pins that place an effect. A touch away from them is left to the photo. */
export function Placement({ editor, photo, control, pins, pinch }: Props): ReactElement[] {
  const drag = (start: Point): Drag | null => {
    const index = nearestWithin(
      pins.map((pin) => pin.at),
      start,
      HANDLE_REACH,
    );
    if (index === null) return null;
    const { at, valuesFor } = pins[index];
    editor.beginGesture(control);
    return {
      move: (finger) => editor.set(valuesFor(shifted(at, offsetBetween(start, finger)))),
      end: () => editor.endGesture(),
    };
  };
  usePhotoTouch({ drag, pinch });

  return pins.map(({ label, at, valuesFor }) => (
    <Handle
      key={label}
      label={label}
      at={at}
      value={placeOnPhoto(photo, at)}
      onNudge={(direction) => editor.set(valuesFor(shifted(at, direction, NUDGE)))}
    />
  ));
}
