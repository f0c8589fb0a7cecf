import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Brush } from '../../domain/brush';
import type { Rect } from '../../domain/plane';
import { around, bitmapOf, passOf, type Bitmap, type Generated, type Step } from '../layer';
import { serialOf } from '../layer-cache';
import { imageFromPixels } from '../raster';
import { allOf } from '../regions';
import type { Renderer } from '../renderer';
import type { Scene } from '../scene';
import { BlendMode, FilterMode, MipmapMode, type SkiaApi } from '../skia';
import { brushStep, type Dash } from './brush-step';

const INVERT = `
  float4 $apply(float4 color, Place at) {
    return float4(0.0, 0.0, 0.0, 1.0 - $mask.eval(at.pixel).a);
  }
`;

/** A copy of a scene's mask that can be painted on, at the size of the photo's preview copy. */
export class MaskCanvas {
  private readonly photo: Bitmap;
  private readonly surface: SkSurface;
  private snapshot: SkImage | null = null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly renderer: Renderer,
    { source, mask }: Pick<Scene, 'source' | 'mask'>,
  ) {
    this.photo = bitmapOf(source.preview);
    const surface = skia.Surface.Make(this.photo.size.width, this.photo.size.height);
    if (!surface) throw new Error('No memory for the mask');
    this.surface = surface;
    if (mask) this.paste(mask, allOf(this.photo.size));
    else surface.getCanvas().clear(skia.Color('transparent'));
  }

  /** Lent until the next change. */
  get image(): SkImage {
    this.snapshot ??= this.surface.makeImageSnapshot();
    return this.snapshot;
  }

  /** Only the pixels near the dash are drawn again, so a long stroke gets no slower. */
  paint(dash: Dash, brush: Brush): void {
    const { step, region } = brushStep(this.photo, dash, brush);
    this.apply(step, region);
  }

  invert(): void {
    this.apply({ name: 'invertMask', sksl: INVERT }, allOf(this.photo.size));
  }

  dispose(): void {
    this.snapshot?.dispose();
    this.surface.dispose();
  }

  private apply(step: Step, region: Rect): void {
    const { size } = this.photo;
    const before: Generated = {
      kind: 'generated',
      size,
      name: 'maskCanvas',
      key: serialOf(step),
      generate: (_, part) => this.surface.makeImageSnapshot(part),
    };
    const pass = passOf(size, { ...step, inputs: { ...step.inputs, mask: around(before, 0) } });
    const patch = imageFromPixels(this.skia, this.renderer.paint(pass, region));
    this.paste(patch, region);
    patch.dispose();
  }

  private paste(image: SkImage, region: Rect): void {
    this.snapshot?.dispose();
    this.snapshot = null;
    const [paint, whole] = [this.skia.Paint(), allOf(bitmapOf(image).size)];
    paint.setBlendMode(BlendMode.Src);
    this.surface
      .getCanvas()
      .drawImageRectOptions(image, whole, region, FilterMode.Linear, MipmapMode.None, paint);
    paint.dispose();
  }
}
