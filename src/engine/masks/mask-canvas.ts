import type { SkImage } from '@shopify/react-native-skia';
import type { Brush } from '../../domain/masking/brush';
import type { Pixels } from '../../domain/pixels';
import type { Rect } from '../../domain/plane';
import { around, bitmapOf, passOf, whole, type Bitmap, type Generated, type Step } from '../layer';
import { serialOf } from '../layer-cache';
import { blankPixels, CHANNELS, imageFromPixels, pastePixels } from '../raster';
import { allOf } from '../regions';
import type { Renderer } from '../renderer';
import type { Source } from '../scene';
import { AlphaType, type SkiaApi } from '../skia';
import { brushStep, type Dash } from './brush-step';

const COPY = `
  float4 $apply(float4 color, Place at) { return float4(0.0, 0.0, 0.0, $mask.eval(at.frame).a); }
`;

const INVERT = `
  float4 $apply(float4 color, Place at) {
    return float4(0.0, 0.0, 0.0, 1.0 - $mask.eval(at.pixel).a);
  }
`;

function cutOut({ width, data }: Pixels, region: Rect): Pixels {
  const part = blankPixels(region);
  const rowBytes = region.width * CHANNELS;
  for (let row = 0; row < region.height; row++) {
    const start = ((region.y + row) * width + region.x) * CHANNELS;
    part.data.set(data.subarray(start, start + rowBytes), row * rowBytes);
  }
  return part;
}

/** A mask that can be painted on, at the size of the photo's preview copy. It starts empty. */
export class MaskCanvas {
  private readonly photo: Bitmap;
  /** Black, so they are the same premultiplied or not. */
  private readonly pixels: Pixels;
  private snapshot: SkImage | null = null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly renderer: Renderer,
    source: Source,
  ) {
    this.photo = bitmapOf(source.preview);
    this.pixels = blankPixels(this.photo.size);
  }

  /** Lent until the next change. */
  get image(): SkImage {
    this.snapshot ??= imageFromPixels(this.skia, this.pixels, AlphaType.Premul);
    return this.snapshot;
  }

  copy(mask: SkImage): void {
    const step = { name: 'copyMask', sksl: COPY, inputs: { mask: whole(bitmapOf(mask)) } };
    this.apply(step, allOf(this.photo.size));
  }

  /** Only the pixels near the dash are drawn again, so a long stroke gets no slower. */
  paint(dash: Dash, brush: Brush): void {
    const { step, region } = brushStep(this.photo, dash, brush);
    this.apply(step, region);
  }

  invert(): void {
    this.apply({ name: 'invertMask', sksl: INVERT }, allOf(this.photo.size));
  }

  /** Frees the lent image. */
  dispose(): void {
    this.snapshot?.dispose();
    this.snapshot = null;
  }

  private apply(step: Step, region: Rect): void {
    const { size } = this.photo;
    const before: Generated = {
      kind: 'generated',
      size,
      name: 'maskCanvas',
      key: serialOf(step),
      generate: (skia, part) => imageFromPixels(skia, cutOut(this.pixels, part), AlphaType.Premul),
    };
    const pass = passOf(size, { ...step, inputs: { mask: around(before, 0), ...step.inputs } });
    pastePixels(this.pixels, this.renderer.paint(pass, region), region);
    this.dispose();
  }
}
