import { useState } from 'react';
import { distance, nearestWithin, offsetBetween, shifted, type Point } from '../../domain/plane';
import type { ValuePath } from '../../domain/recipe/recipe';
import { useApp } from '../../state/app-context';
import { HANDLE_REACH } from '../../ui/handle';
import { usePhotoTouch, type Drag, type PhotoTouch } from './photo-touch';
import type { PanelProps } from './tool';

/** Points that a finger may wander and still have tapped. */
const TAP_SLOP = 4;
/** Points that one press of an arrow key moves a handle. */
export const NUDGE = 4;

export interface PhotoHandle {
  readonly label: string;
  readonly at: Point;
  readonly moveTo: (to: Point) => void;
}

interface Options extends PanelProps, Pick<PhotoTouch, 'pinch'> {
  readonly handles: readonly PhotoHandle[];
  readonly control?: ValuePath;
  /** What a drag from this point takes hold of, where that is not just the nearest handle. */
  readonly grabbedAt?: (start: Point) => PhotoHandle | undefined;
}

/**
 * Moves handles on the photo by a drag, or by a tap on one and a tap where it should go. Gives the
 * label of the handle that waits for that second tap.
 */
export function useHandles({ editor, handles, control, grabbedAt, pinch }: Options): string | null {
  const [chosen, setChosen] = useState<string | null>(null);
  const { hints } = useApp().editing;
  const places = handles.map(({ at }) => at);

  const drag = (start: Point): Drag | null => {
    const index = nearestWithin(places, start, HANDLE_REACH);
    const nearest = index === null ? undefined : handles[index];
    const sent = nearest ? undefined : handles.find(({ label }) => label === chosen);
    const held = sent ?? (grabbedAt ? grabbedAt(start) : nearest);
    if (!held) return null;

    let chooses = held === nearest && held.label !== chosen;
    editor.beginGesture(control);
    sent?.moveTo(start);
    return {
      move(finger): void {
        chooses &&= distance(start, finger) <= TAP_SLOP;
        held.moveTo(sent ? finger : shifted(held.at, offsetBetween(start, finger)));
      },
      end(interrupted): void {
        editor.endGesture();
        chooses &&= !interrupted;
        setChosen(chooses ? held.label : null);
        if (chooses) hints.offer('place');
      },
    };
  };
  usePhotoTouch({ drag, pinch });
  return chosen;
}
