import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { shortEdge, type Rect, type Size } from '../domain/plane';
import type { Generated } from './layer';
import type { SkiaApi } from './skia';

/**
 * Shapes drawn in short edges of the frame, so sharp at any size. `name` must tell apart all that
 * `draw` can draw at one size. A step reads the layer through `around(layer, 0)`.
 */
export function drawingOf(
  name: string,
  size: Size,
  draw: (canvas: SkCanvas, skia: SkiaApi) => void,
): Generated {
  function generate(skia: SkiaApi, region: Rect): SkImage {
    const surface = skia.Surface.Make(region.width, region.height);
    if (!surface) throw new Error(`No memory to draw ${name}`);
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    canvas.translate(-region.x, -region.y);
    canvas.scale(shortEdge(size), shortEdge(size));
    draw(canvas, skia);
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
  }
  return { kind: 'generated', size, name, key: '', generate };
}
