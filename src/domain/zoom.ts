import { clamp } from './numbers';
import { scaleSize, type Point, type Rect, type Size } from './plane';

export interface Zoom {
  /** 1 fits the whole picture into its box. */
  readonly scale: number;
  /** The spot of the picture, in 0…1, that lies at the middle of the box. */
  readonly center: Point;
}

export const fitted: Zoom = { scale: 1, center: { x: 0.5, y: 0.5 } };

/** A side that fits is centered. One that overflows never leaves a gap at either end. */
const placeSide = (side: number, room: number, center: number): number =>
  side <= room ? (room - side) / 2 : clamp(room / 2 - center * side, room - side, 0);

/** Where the picture lies in the box, `margin` away from its edges when it is fitted. */
export function placePicture(picture: Size, box: Size, zoom = fitted, margin = 0): Rect {
  const fit = Math.min(
    (box.width - 2 * margin) / picture.width,
    (box.height - 2 * margin) / picture.height,
  );
  const scale = Math.max(0, fit) * zoom.scale;
  const [width, height] = [picture.width * scale, picture.height * scale];
  return {
    x: placeSide(width, box.width, zoom.center.x),
    y: placeSide(height, box.height, zoom.center.y),
    width,
    height,
  };
}

/** The zoom that puts the picture at `place`, or as near to it as the box allows. */
export const zoomFor = (place: Rect, box: Size): Zoom => ({
  scale: Math.max(place.width / box.width, place.height / box.height),
  center: {
    x: (box.width / 2 - place.x) / place.width,
    y: (box.height / 2 - place.y) / place.height,
  },
});

/** Whatever lies under `focus` stays there. */
export const growAbout = (place: Rect, focus: Point, factor: number): Rect => ({
  x: focus.x + (place.x - focus.x) * factor,
  y: focus.y + (place.y - focus.y) * factor,
  width: place.width * factor,
  height: place.height * factor,
});

/** The part of `place` that the box shows. */
export function visiblePart(place: Rect, box: Size): Rect {
  const [x, y] = [Math.max(0, place.x), Math.max(0, place.y)];
  return {
    x,
    y,
    width: Math.min(box.width, place.x + place.width) - x,
    height: Math.min(box.height, place.y + place.height) - y,
  };
}

/** A placed picture on the screen's own pixels, so that it is drawn without resampling. */
export interface PixelPlace {
  readonly origin: Point;
  readonly size: Size;
  /** What the box shows, measured from the picture's top left. */
  readonly region: Rect;
}

export function inPixels(place: Rect, box: Size, pixelRatio: number): PixelPlace {
  const origin = { x: Math.round(place.x * pixelRatio), y: Math.round(place.y * pixelRatio) };
  const size = scaleSize(place, pixelRatio);
  const shown = visiblePart({ ...origin, ...size }, scaleSize(box, pixelRatio));
  return { origin, size, region: { ...shown, x: shown.x - origin.x, y: shown.y - origin.y } };
}
