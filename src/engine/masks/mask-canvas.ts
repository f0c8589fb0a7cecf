import type { SkImage } from '@shopify/react-native-skia';
import type { Brush } from '../../domain/brush';
import { longEdge, type Point, type Rect } from '../../domain/plane';
import { around, bitmapOf, passOf, texels, whole, type Bitmap, type Step } from '../layer';
import { allOf, footprintOf, union } from '../regions';
import type { Renderer } from '../renderer';
import type { Scene } from '../scene';
import type { SkiaApi } from '../skia';
import { Coverage } from './coverage';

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

    float before = $mask.eval(at.frame).a;
    return float4(0.0, 0.0, 0.0, mix(max(before, paint), min(before, 1.0 - paint), $erases));
  }
`;

const COPY = `float4 $apply(float4 color, Place at) { return $mask.eval(at.frame); }`;

const INVERT = `
  float4 $apply(float4 color, Place at) { return float4(0.0, 0.0, 0.0, 1.0 - $mask.eval(at.frame).a); }
`;

/** A piece of a stroke. Its ends are 0…1 of the source, and its radius is in long edges. */
export interface Dash {
  readonly from: Point;
  readonly to: Point;
  readonly radius: number;
}

/** A copy of a scene's mask that can be painted on, at the size of the photo's preview copy. */
export class MaskCanvas {
  /** Replaced by every change. */
  image: SkImage;
  private readonly photo: Bitmap;
  private readonly coverage: Coverage;

  constructor(
    skia: SkiaApi,
    private readonly renderer: Renderer,
    { source, mask }: Pick<Scene, 'source' | 'mask'>,
  ) {
    this.photo = bitmapOf(source.preview);
    this.coverage = new Coverage(skia, this.photo.size);
    const fits =
      mask?.width() === this.photo.size.width && mask.height() === this.photo.size.height;
    if (fits) this.coverage.pasteImage(mask);
    this.image = this.coverage.toImage();
    if (mask && !fits)
      this.apply({ name: 'resizeMask', sksl: COPY, inputs: { mask: whole(bitmapOf(mask)) } });
  }

  /** Only the pixels near the dash are drawn again, so a long stroke gets no slower. */
  paint(dash: Dash, brush: Brush): void {
    const { size } = this.photo;
    const radius = dash.radius * longEdge(size);
    const [from, to] = [dash.from, dash.to].map(({ x, y }) => ({
      x: x * size.width,
      y: y * size.height,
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
    const step = { name: 'brush', sksl: BRUSH, uniforms, inputs: { photo: texels(this.photo) } };
    this.apply(step, footprintOf(around(this.photo, radius), union(from, to)));
  }

  invert(): void {
    this.apply({ name: 'invertMask', sksl: INVERT });
  }

  dispose(): void {
    this.image.dispose();
  }

  private apply(step: Step, region: Rect = allOf(this.photo.size)): void {
    const inputs = { mask: whole(bitmapOf(this.image)), ...step.inputs };
    const pixels = this.renderer.paint(passOf(this.photo.size, { ...step, inputs }), region);
    const next = this.coverage.pastePixels(pixels, region).toImage();
    this.image.dispose();
    this.image = next;
  }
}
