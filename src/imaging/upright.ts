import type { SkImage } from '@shopify/react-native-skia';
import { invert, mapPoint, type Matrix } from '../domain/matrix';
import type { Rect, Size } from '../domain/plane';
import type { Original } from '../engine/scene';
import type { SkiaApi } from '../engine/skia';
import { unreadablePhoto } from '../formats/photo/inspect-photo';

/** From stored to upright pixels, by EXIF orientation: the top two rows of each matrix. */
const turnsOf = ({ width, height }: Size): Partial<Record<number, Matrix>> => ({
  2: [-1, 0, width, 0, 1, 0],
  3: [-1, 0, width, 0, -1, height],
  4: [1, 0, 0, 0, -1, height],
  5: [0, 1, 0, 1, 0, 0],
  6: [0, -1, height, 1, 0, 0],
  7: [0, -1, height, -1, 0, width],
  8: [0, 1, 0, -1, 0, width],
});

function mapRect(matrix: Matrix, { x, y, width, height }: Rect): Rect {
  const [a, b] = [mapPoint(matrix, { x, y }), mapPoint(matrix, { x: x + width, y: y + height })];
  const size = { width: Math.abs(a.x - b.x), height: Math.abs(a.y - b.y) };
  return { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y), ...size };
}

/** Turns a photo by its EXIF orientation, a region at a time. */
export function upright(skia: SkiaApi, stored: Original, orientation: number): Original {
  const rows = turnsOf(stored.size)[orientation];
  if (!rows) return stored;
  const turn = [...rows, 0, 0, 1];
  const { width, height } = mapRect(turn, { x: 0, y: 0, ...stored.size });

  const readRegion = (region: Rect): SkImage => {
    const from = mapRect(invert(turn), region);
    const image = stored.readRegion(from);
    const surface = skia.Surface.Make(region.width, region.height);
    try {
      if (!surface) throw unreadablePhoto();
      const canvas = surface.getCanvas();
      canvas.translate(-region.x, -region.y);
      canvas.concat(turn);
      canvas.drawImage(image, from.x, from.y);
      return surface.makeImageSnapshot();
    } finally {
      surface?.dispose();
      image.dispose();
    }
  };
  return { size: { width, height }, readRegion };
}
