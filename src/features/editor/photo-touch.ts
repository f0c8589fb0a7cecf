import { createContext, use, useEffect } from 'react';
import type { Point } from '../../domain/plane';

/** Points are in the overlay's own coordinates, like `OverlayProps.photo`. */
export interface Drag {
  move?(point: Point): void;
  /** `interrupted` when a second finger landed, or the system took the touch. */
  end(interrupted: boolean): void;
}

export interface Pinch {
  /** 1 where the pinch began. */
  scale(factor: number): void;
  end(): void;
}

/** Return null to leave a touch to the photo: hold for the original, pan and zoom. */
export interface PhotoTouch {
  drag?(start: Point): Drag | null;
  pinch?(): Pinch | null;
}

export const PhotoTouchContext = createContext<((touch: PhotoTouch) => () => void) | null>(null);

/** Gives an overlay first refusal of every touch on the photo. */
export function usePhotoTouch(touch: PhotoTouch): void {
  const offerTouchesTo = use(PhotoTouchContext);
  useEffect(() => offerTouchesTo?.(touch), [offerTouchesTo, touch]);
}
