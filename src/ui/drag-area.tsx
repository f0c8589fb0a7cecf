import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import type { Point } from '../domain/plane';

/** Points of travel that tell a sideways drag from a scroll, and either from a tap. */
const SIDEWAYS_SLOP = 4;
const SCROLL_SLOP = 12;
const DOUBLE_TAP_MS = 260;

/** One touch, from down to up. Points are measured from where the area's corner was at first. */
export interface Drag {
  readonly move: (point: Point) => void;
  /** `completed` is false when a second finger took the touch over. */
  readonly end?: (completed: boolean) => void;
}

interface Handlers {
  /** Called at touch-down. Null leaves the touch alone. */
  readonly onDrag: (start: Point) => Drag | null;
  readonly onTap?: (point: Point) => void;
  readonly onDoubleTap?: () => void;
}

interface Props extends Handlers, ViewProps {
  /** Leaves up-and-down touches to the list around it, and tells taps from drags. */
  readonly sideways?: boolean;
}

/** Builds the gestures once and hands each event to the handlers of the latest render. */
class Recognizer {
  private handlers: Handlers | null = null;

  listen(handlers: Handlers): void {
    this.handlers = handlers;
  }

  anyDirection(): PanGesture {
    return this.pan().minDistance(0);
  }

  sideways(): ComposedGesture {
    const pan = this.pan()
      .activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP]);
    const [single, double] = [1, 2].map((taps) =>
      Gesture.Tap().runOnJS(true).numberOfTaps(taps).maxDelay(DOUBLE_TAP_MS),
    );
    single.maxDistance(SIDEWAYS_SLOP).onStart(({ x, y }) => this.handlers?.onTap?.({ x, y }));
    double.onStart(() => this.handlers?.onDoubleTap?.());
    return Gesture.Race(pan, Gesture.Exclusive(double, single));
  }

  private pan(): PanGesture {
    let drag: Drag | null | undefined;
    let corner: Point;
    const pan = Gesture.Pan().runOnJS(true).maxPointers(1);
    pan.onBegin(({ x, y, absoluteX, absoluteY }) => {
      corner = { x: absoluteX - x, y: absoluteY - y };
      drag = this.handlers?.onDrag({ x, y });
    });
    pan.onUpdate(({ absoluteX, absoluteY }) =>
      drag?.move({ x: absoluteX - corner.x, y: absoluteY - corner.y }),
    );
    return pan.onFinalize(({ numberOfPointers }) => {
      drag?.end?.(numberOfPointers <= 1);
      drag = null;
    });
  }
}

/** A view that follows one finger or the mouse. */
export function DragArea({ onDrag, onTap, onDoubleTap, sideways, ...view }: Props): ReactElement {
  const [recognizer] = useState(() => new Recognizer());
  useLayoutEffect(() => {
    recognizer.listen({ onDrag, onTap, onDoubleTap });
  });
  const gesture = useMemo(
    () => (sideways ? recognizer.sideways() : recognizer.anyDirection()),
    [recognizer, sideways],
  );
  return (
    <GestureDetector gesture={gesture} touchAction={sideways ? 'pan-y' : 'none'}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
