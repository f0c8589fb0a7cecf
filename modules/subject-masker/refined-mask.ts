import type { SkImage } from '@shopify/react-native-skia';
import { toHalfFloat } from '../../src/engine/half-float';
import { bitmapOf, passOf, texels, whole } from '../../src/engine/layer';
import { CHANNELS, imageFromHalfFloats, imageFromPixels } from '../../src/engine/raster';
import type { Renderer } from '../../src/engine/renderer';
import type { SkiaApi } from '../../src/engine/skia';
import { MODEL_PIXELS, modelSize } from './model';

const REFINE = `
  float4 $apply(float4 color, Place at) {
    float4 weights = $weights.eval(at.frame);
    float subject = dot(weights.rgb, float3($photo.eval(at.pixel).rgb)) + weights.a;
    return float4(0.0, 0.0, 0.0, smoothstep(0.2, 0.8, subject));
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
    const inputs = { photo: texels(guide), weights: whole(bitmapOf(weights)) };
    const pass = passOf(guide.size, { name: 'refine', sksl: REFINE, inputs });
    return imageFromPixels(skia, renderer.paint(pass));
  } finally {
    weights.dispose();
  }
}
