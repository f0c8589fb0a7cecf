import {
  Gesture,
  State,
  type ComposedGesture,
  type LongPressGesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import type { Preview } from '../../../state/editing/preview';
import type { Drag, PhotoTouch, Pinch } from '../photo-touch';

const HOLD_MS = 200;
/** Points that the two taps of a double tap may lie apart. */
const TAP_SLOP = 24;

/** Every touch on the photo. The open tool's overlay is asked first, and the preview gets the rest. */
export class PhotoGestures {
  readonly gesture: ComposedGesture;
  private overlay: PhotoTouch | null = null;
  private drag: Drag | null = null;
  private pinch: Pinch | null = null;
  /** Lasts until the next touch begins, since a tap is recognized only after its finger lifts. */
  private isTaken = false;
  private isFingerDown = false;

  constructor(private readonly preview: Preview) {
    this.gesture = Gesture.Simultaneous(
      this.dragging(Gesture.Pan().runOnJS(true)),
      this.pinching(Gesture.Pinch().runOnJS(true)),
      this.holding(Gesture.LongPress().runOnJS(true)),
      this.doubleTapping(Gesture.Tap().runOnJS(true)),
    );
  }

  readonly offerTo = (overlay: PhotoTouch): (() => void) => {
    this.overlay = overlay;
    return () => {
      if (this.overlay === overlay) this.overlay = null;
    };
  };

  private dragging(pan: PanGesture): PanGesture {
    return pan
      .minDistance(0)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        this.drag = this.overlay?.drag?.({ x, y }) ?? null;
        this.isTaken = this.drag !== null;
        this.isFingerDown = true;
      })
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) this.endDrag(true);
      })
      .onChange(({ x, y, changeX, changeY }) => {
        if (this.drag) this.drag.move?.({ x, y });
        else if (!this.pinch) this.preview.panBy({ x: changeX, y: changeY });
      })
      .onFinalize(({ state }) => {
        this.isFingerDown = false;
        this.endDrag(state === State.CANCELLED);
        this.preview.rest();
        this.preview.showOriginal(false);
      });
  }

  private pinching(pinch: PinchGesture): PinchGesture {
    return pinch
      .onStart(() => {
        this.pinch = this.overlay?.pinch?.() ?? null;
      })
      .onChange(({ scale, scaleChange, focalX, focalY }) => {
        if (this.pinch) this.pinch.scale(scale);
        else this.preview.zoomBy(scaleChange, { x: focalX, y: focalY });
      })
      .onFinalize(() => {
        this.pinch?.end();
        this.pinch = null;
        // A trackpad pinches with no finger on the screen.
        if (!this.isFingerDown) this.preview.rest();
      });
  }

  /** The drag ends the hold, so that a finger may wander, or pan a zoomed original. */
  private holding(press: LongPressGesture): LongPressGesture {
    return press.minDuration(HOLD_MS).onStart(() => this.preview.showOriginal(!this.isTaken));
  }

  private doubleTapping(tap: TapGesture): TapGesture {
    return tap
      .numberOfTaps(2)
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => {
        if (!this.isTaken) this.preview.toggleZoom({ x, y });
      });
  }

  private endDrag(interrupted: boolean): void {
    this.drag?.end(interrupted);
    this.drag = null;
  }
}
