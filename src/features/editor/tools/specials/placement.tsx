import type { ReactElement } from 'react';
import { invert, mapPoint, placing } from '../../../../domain/matrix';
import { clamp } from '../../../../domain/numbers';
import { shifted, type Point, type Rect } from '../../../../domain/plane';
import type { ValuePath, Values } from '../../../../domain/recipe/recipe';
import { Handle } from '../../../../ui/handle';
import type { PhotoTouch } from '../../photo-touch';
import type { OverlayProps } from '../../tool';
import { NUDGE, useHandles, type PhotoHandle } from '../../use-handles';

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
  const handles = pins.map(({ valuesFor, ...pin }): PhotoHandle => ({
    ...pin,
    moveTo: (to) => editor.set(valuesFor(to)),
  }));
  const chosen = useHandles({ editor, handles, control, pinch });
  return handles.map(({ label, at, moveTo }) => (
    <Handle
      key={label}
      label={label}
      at={at}
      value={placeOnPhoto(photo, at)}
      isChosen={label === chosen}
      onNudge={(direction) => moveTo(shifted(at, direction, NUDGE))}
    />
  ));
}
