import type { SkImage } from '@shopify/react-native-skia';
import type { Brush } from '../../domain/masking/brush';
import type { Pixels } from '../../domain/pixels';
import type { Rect, Size } from '../../domain/plane';
import { around, bitmapOf, passOf, whole, type Bitmap, type Generated, type Step } from '../layer';
import { serialOf } from '../layer-cache';
import { blankPixels, CHANNELS, imageFromPixels, pastePixels, pixelsOfImage } from '../raster';
import { reducedImage, reducedSize } from '../reduce';
import { allOf, overlap, widened } from '../regions';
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

const SKETCH_REDUCTION = 2;

/** The pixels of the sketch that a region of the mask falls on. */
function covering(region: Rect, sketch: Size): Rect {
  const [x, y] = [region.x, region.y].map((at) => Math.floor(at / SKETCH_REDUCTION));
  const part = { x, y, ...reducedSize(region, SKETCH_REDUCTION) };
  return overlap(widened(part, { x: 1, y: 1 }), allOf(sketch));
}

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
  private readonly small: Pixels;
  private readonly lent = new Map<Pixels, SkImage>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly renderer: Renderer,
    source: Source,
  ) {
    this.photo = bitmapOf(source.preview);
    this.pixels = blankPixels(this.photo.size);
    this.small = blankPixels(reducedSize(this.photo.size, SKETCH_REDUCTION));
  }

  /** Lent until the next change. */
  get image(): SkImage {
    return this.lend(this.pixels);
  }

  /** For the frames of a stroke, where sending the whole mask to the GPU would take too long. */
  get sketch(): SkImage {
    return this.lend(this.small);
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

  /** Frees the lent images. */
  dispose(): void {
    this.lent.forEach((image) => image.dispose());
    this.lent.clear();
  }

  private apply(step: Step, region: Rect): void {
    const inputs = { mask: around(this.asLayer(), 0), ...step.inputs };
    const pass = passOf(this.photo.size, { ...step, inputs });
    pastePixels(this.pixels, this.renderer.paint(pass, region), region);

    const part = covering(region, this.small);
    const reduced = reducedImage(
      this.skia,
      { size: this.photo.size, readRegion: this.read },
      SKETCH_REDUCTION,
      part,
    );
    pastePixels(this.small, pixelsOfImage(reduced), part);
    reduced.dispose();
    this.dispose();
  }

  private readonly read = (part: Rect): SkImage =>
    imageFromPixels(this.skia, cutOut(this.pixels, part), AlphaType.Premul);

  private asLayer(): Generated {
    const generate: Generated['generate'] = (_, part) => this.read(part);
    return {
      kind: 'generated',
      size: this.photo.size,
      name: 'maskCanvas',
      key: serialOf(generate),
      generate,
    };
  }

  private lend(pixels: Pixels): SkImage {
    const image = this.lent.get(pixels) ?? imageFromPixels(this.skia, pixels, AlphaType.Premul);
    this.lent.set(pixels, image);
    return image;
  }
}
