import type { SkCanvas } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Rect } from '../domain/plane';
import { isSeeThrough } from '../domain/see-through';
import { imageFromPixels } from '../engine/raster';
import type { View } from '../engine/renderer';
import type { Scene } from '../engine/scene';
import { FilterMode, MipmapMode, TileMode, type SkiaApi } from '../engine/skia';
import type { Core } from '../state/core';

/** Points on a side of one square. */
const CHECK = 8;
const LIGHT = [236, 236, 236, 255];
const DARK = [196, 196, 196, 255];
const CHECKS = { width: 2, height: 2, data: Uint8Array.from([LIGHT, DARK, DARK, LIGHT].flat()) };

function drawCheckerboard(skia: SkiaApi, canvas: SkCanvas, region: Rect): void {
  const side = PixelRatio.getPixelSizeForLayoutSize(CHECK);
  const image = imageFromPixels(skia, CHECKS);
  const matrix = skia.Matrix().scale(side, side);
  const { Repeat } = TileMode;
  const shader = image.makeShaderOptions(
    Repeat,
    Repeat,
    FilterMode.Nearest,
    MipmapMode.None,
    matrix,
  );
  const paint = skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(region, paint);
  for (const made of [paint, shader, matrix, image]) made.dispose();
}

/** Like `Renderer.draw`, with a checkerboard wherever the picture is transparent. */
export function drawScene(
  { services, renderer }: Pick<Core, 'services' | 'renderer'>,
  canvas: SkCanvas,
  scene: Scene,
  view: Required<View>,
): void {
  if (isSeeThrough(scene.source, scene.recipe)) {
    drawCheckerboard(services.skia, canvas, view.region);
  }
  renderer.draw(canvas, scene, view);
}
