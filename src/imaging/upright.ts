import type { SkImage } from '@shopify/react-native-skia';
import { invert, mapPoint, type Matrix } from '../domain/matrix';
import type { Rect, Size } from '../domain/plane';
import { allOf } from '../engine/regions';
import type { Original } from '../engine/scene';
import { BlendMode, FilterMode, MipmapMode, type SkiaApi } from '../engine/skia';
import { unreadablePhoto } from '../formats/photo/inspect-photo';

/** From stored to upright pixels. Null for an EXIF orientation that asks for nothing. */
function turnOf({ width, height }: Size, orientation: number): Matrix | null {
  const topRows: Partial<Record<number, number[]>> = {
    2: [-1, 0, width, 0, 1, 0],
    3: [-1, 0, width, 0, -1, height],
    4: [1, 0, 0, 0, -1, height],
    5: [0, 1, 0, 1, 0, 0],
    6: [0, -1, height, 1, 0, 0],
    7: [0, -1, height, -1, 0, width],
    8: [0, 1, 0, -1, 0, width],
  };
  return topRows[orientation]?.concat(0, 0, 1) ?? null;
}

function mapRect(matrix: Matrix, { x, y, width, height }: Rect): Rect {
  const [a, b] = [mapPoint(matrix, { x, y }), mapPoint(matrix, { x: x + width, y: y + height })];
  const size = { width: Math.abs(a.x - b.x), height: Math.abs(a.y - b.y) };
  return { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y), ...size };
}

/** Takes over the image. */
export function uprightImage(skia: SkiaApi, image: SkImage, orientation: number): SkImage {
  const size = { width: image.width(), height: image.height() };
  const turn = turnOf(size, orientation);
  if (!turn) return image;
  const { width, height } = mapRect(turn, allOf(size));
  const surface = skia.Surface.Make(width, height);
  const paint = skia.Paint();
  try {
    if (!surface) throw unreadablePhoto();
    paint.setAntiAlias(false);
    paint.setBlendMode(BlendMode.Src);
    const canvas = surface.getCanvas();
    canvas.concat([...turn]);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None, paint);
    return surface.makeImageSnapshot();
  } finally {
    for (const made of [surface, paint, image]) made?.dispose();
  }
}

/** Turns a region at a time, as each is read. */
export function uprightPhoto(skia: SkiaApi, stored: Original, orientation: number): Original {
  const turn = turnOf(stored.size, orientation);
  if (!turn) return stored;
  const { width, height } = mapRect(turn, allOf(stored.size));
  return {
    size: { width, height },
    readRegion: (region) =>
      uprightImage(skia, stored.readRegion(mapRect(invert(turn), region)), orientation),
  };
}
