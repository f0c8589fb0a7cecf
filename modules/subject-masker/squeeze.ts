import type { SkImage } from '@shopify/react-native-skia';
import type { Pixels } from '../../src/domain/pixels';
import { bitmapOf, passOf, whole } from '../../src/engine/layer';
import type { Renderer } from '../../src/engine/renderer';
import { MODEL_EDGE, modelSize } from './model';

/** The two sides shrink by different amounts, so each pixel averages a grid over its own area. */
const SQUEEZE = `
  const int $grid = 4;

  float4 $apply(float4 color, Place at) {
    float3 sum = float3(0.0);
    for (int x = 0; x < $grid; x++) {
      for (int y = 0; y < $grid; y++) {
        float2 offset = (float2(x, y) + 0.5) / float($grid) - 0.5;
        sum += $photo.eval((at.pixel + offset) / $edge).rgb;
      }
    }
    return float4(sum / float($grid * $grid), 1.0);
  }
`;

/** The photo as the model sees it, over black where it is transparent. */
export function squeeze(renderer: Renderer, photo: SkImage): Pixels {
  const inputs = { photo: whole(bitmapOf(photo)) };
  const step = { name: 'squeeze', sksl: SQUEEZE, uniforms: { edge: MODEL_EDGE }, inputs };
  return renderer.paint(passOf(modelSize, step));
}
