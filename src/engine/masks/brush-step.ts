import type { Brush } from '../../domain/masking/brush';
import { longEdge, type Point, type Rect } from '../../domain/plane';
import { around, texels, type Bitmap, type Step } from '../layer';
import { footprintOf, union } from '../regions';

const BRUSH = `
  // Averaged over a little patch, so that grain under the finger does not count as an edge.
  float3 $colorAround(float2 middle) {
    float reach = 0.1 * $radius;
    float4 sum = $photo.eval(middle + float2(reach, 0.0)) + $photo.eval(middle - float2(reach, 0.0))
               + $photo.eval(middle + float2(0.0, reach)) + $photo.eval(middle - float2(0.0, reach));
    return sum.rgb / 4.0;
  }

  // Light and shade vary across one object, so they count for less than a change of color.
  float $likeness(float3 a, float3 b) {
    float shade = luma(a - b);
    return 1.0 - smoothstep(0.1, 0.2, length(float4(1.4 * (a - b - shade), 0.7 * shade)));
  }

  float4 $apply(float4 color, Place at) {
    float2 along = $to - $from;
    float way = saturate(dot(at.pixel - $from, along) / max(dot(along, along), 0.001));
    float2 middle = $from + along * way;
    float core = $radius * (1.0 - $softness);
    float paint = 1.0 - smoothstep(core - 0.5, $radius + 0.5, distance(at.pixel, middle));
    paint *= mix(1.0, $likeness($photo.eval(at.pixel).rgb, $colorAround(middle)), $snaps);

    float before = $mask.eval(at.pixel).a;
    return float4(0.0, 0.0, 0.0, mix(max(before, paint), min(before, 1.0 - paint), $erases));
  }
`;

/** A piece of a stroke. Its ends are 0…1 of the source, and its radius is in long edges. */
export interface Dash {
  readonly from: Point;
  readonly to: Point;
  readonly radius: number;
}

/** The step that paints a dash on its `mask` input, and the pixels that it can change. */
export function brushStep(photo: Bitmap, dash: Dash, brush: Brush): { step: Step; region: Rect } {
  const { width, height } = photo.size;
  const radius = dash.radius * longEdge(photo.size);
  const [from, to] = [dash.from, dash.to].map(({ x, y }) => ({
    x: x * width,
    y: y * height,
    width: 0,
    height: 0,
  }));
  const uniforms = {
    from: [from.x, from.y],
    to: [to.x, to.y],
    radius,
    softness: brush.softness / 100,
    erases: Number(brush.erases),
    snaps: Number(brush.snaps),
  };
  return {
    step: { name: 'brush', sksl: BRUSH, uniforms, inputs: { photo: texels(photo) } },
    region: footprintOf(around(photo, radius), union(from, to)),
  };
}
