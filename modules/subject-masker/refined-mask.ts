import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../src/domain/plane';
import { toHalfFloat } from '../../src/engine/half-float';
import { bitmapOf, passOf, stretched, texels, type Bitmap } from '../../src/engine/layer';
import {
  blankPixels,
  CHANNELS,
  imageFromHalfFloats,
  imageFromPixels,
  pastePixels,
} from '../../src/engine/raster';
import { footprintOf } from '../../src/engine/regions';
import type { Renderer } from '../../src/engine/renderer';
import type { SkiaApi } from '../../src/engine/skia';
import { MODEL_EDGE, MODEL_PIXELS, modelSize } from './model';

/** Below the first a pixel is all background, and above the second all subject. */
const EDGE = { from: 0.2, to: 0.8 };

const REFINE = `
  float4 $apply(float4 color, Place at) {
    float subject = dot($weights.rgb, $photo.rgb) + $weights.a;
    return float4(0.0, 0.0, 0.0, smoothstep(${EDGE.from}, ${EDGE.to}, subject));
  }
`;

function imageOfWeights(skia: SkiaApi, planes: readonly Float32Array[]): SkImage {
  const halves = new Uint16Array(MODEL_PIXELS * CHANNELS);
  planes.forEach((plane, channel) => {
    for (let pixel = 0; pixel < MODEL_PIXELS; pixel++) {
      halves[pixel * CHANNELS + channel] = toHalfFloat(plane[pixel]);
    }
  });
  return imageFromHalfFloats(skia, modelSize, new Uint8Array(halves.buffer));
}

/** Outside these pixels of the photo, no color at all could count as subject. */
function subjectBounds([red, green, blue, offset]: readonly Float32Array[], photo: Bitmap): Rect {
  let [left, top, right, bottom] = [MODEL_EDGE, MODEL_EDGE, 0, 0];
  for (let i = 0; i < MODEL_PIXELS; i++) {
    const most = offset[i] + Math.max(red[i], 0) + Math.max(green[i], 0) + Math.max(blue[i], 0);
    if (most <= EDGE.from) continue;
    left = Math.min(left, i % MODEL_EDGE);
    right = Math.max(right, i % MODEL_EDGE);
    bottom = Math.floor(i / MODEL_EDGE);
    top = Math.min(top, bottom);
  }
  const cells = { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
  return footprintOf({ ...stretched(photo, modelSize), reach: { x: 1, y: 1 } }, cells);
}

/** The large half of the guided filter: a mask of the photo's size, with the photo's own edges. */
export function refinedMask(
  skia: SkiaApi,
  renderer: Renderer,
  photo: SkImage,
  planes: readonly Float32Array[],
): SkImage {
  const weights = imageOfWeights(skia, planes);
  try {
    const guide = bitmapOf(photo);
    const samples = { photo: texels(guide), weights: stretched(bitmapOf(weights), guide.size) };
    const pass = passOf(guide.size, { name: 'refine', sksl: REFINE, samples });
    const [mask, bounds] = [blankPixels(guide.size), subjectBounds(planes, guide)];
    pastePixels(mask, renderer.paint(pass, bounds), bounds);
    return imageFromPixels(skia, mask);
  } finally {
    weights.dispose();
  }
}
