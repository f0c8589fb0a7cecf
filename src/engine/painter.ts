import type { SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import type { Limits } from '../domain/limits';
import type { Pixels } from '../domain/pixels';
import type { Rect } from '../domain/plane';
import { inputsOf, type Generated, type Input, type Pass } from './layer';
import { LayerCache, type Piece } from './layer-cache';
import { Offscreen, type Draw } from './offscreen';
import { partsOf, type Part } from './parts';
import { Programs } from './programs';
import { imageFromPixels } from './raster';
import { allOf, footprintOf, union, widened } from './regions';
import { samplerOf } from './sampler';
import { AlphaType, BlendMode, TileMode, type SkiaApi } from './skia';

/** A Gaussian has faded to nothing at this many sigmas. */
const BLUR_REACH = 3;

export type RenderLimits = Pick<Limits, 'textureEdge' | 'tileEdge'>;

/** Draws any region of a pass, after making the pieces of other layers that it reads. */
export class Painter {
  private readonly cache = new LayerCache();
  private readonly programs: Programs;
  private readonly offscreen: Offscreen;

  constructor(
    private readonly skia: SkiaApi,
    private readonly limits: RenderLimits,
  ) {
    this.programs = new Programs(skia);
    this.offscreen = new Offscreen(skia, Math.min(limits.tileEdge, limits.textureEdge));
  }

  draw(canvas: SkCanvas, pass: Pass, region: Rect, blendMode: BlendMode): void {
    this.cache.startRender();
    this.withDrawing(pass, region, blendMode, (draw) => draw(canvas));
  }

  pixelsOf(pass: Pass, region: Rect, alphaType: AlphaType = AlphaType.Premul): Pixels {
    this.cache.startRender();
    return this.capture(pass, region, alphaType);
  }

  forget(): void {
    this.cache.clear();
  }

  /** The next render starts afresh. */
  dispose(): void {
    this.cache.clear();
    this.programs.dispose();
    this.offscreen.dispose();
  }

  private capture(pass: Pass, region: Rect, alphaType: AlphaType): Pixels {
    const { blur = 0 } = pass;
    const padding = Math.ceil(BLUR_REACH * blur);
    const padded = widened(region, { x: padding, y: padding });
    return this.withDrawing(pass, padded, BlendMode.Src, (draw) =>
      this.offscreen.capture(region, alphaType, blur ? this.blurring(draw, blur) : draw),
    );
  }

  private blurring(draw: Draw, sigma: number): Draw {
    return (canvas) => {
      const paint = this.skia.Paint();
      const filter = this.skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null);
      paint.setImageFilter(filter);
      canvas.saveLayer(paint);
      draw(canvas);
      canvas.restore();
      filter.dispose();
      paint.dispose();
    };
  }

  /** Every input is ready before anything is drawn, because making one takes the surface. */
  private withDrawing<Result>(
    pass: Pass,
    region: Rect,
    blendMode: BlendMode,
    job: (draw: Draw) => Result,
  ): Result {
    const parts = partsOf(pass, region, this.limits.textureEdge).map((part) => ({
      ...part,
      paint: this.skia.Paint(),
    }));
    try {
      for (const part of parts) {
        part.paint.setAntiAlias(false);
        part.paint.setBlendMode(blendMode);
        this.load(part.paint, part);
      }
      return job((canvas) => parts.forEach((part) => canvas.drawRect(part.region, part.paint)));
    } finally {
      parts.forEach(({ paint }) => paint.dispose());
    }
  }

  private load(paint: SkPaint, { pass, region }: Part): void {
    const inputs = inputsOf(pass);
    const samplers: SkShader[] = [];
    try {
      for (const input of inputs) {
        samplers.push(samplerOf(this.skia, input, this.pieceFor(input, inputs, region)));
      }
      const shader = this.programs.shaderOf(pass, samplers);
      paint.setShader(shader);
      shader.dispose();
    } finally {
      samplers.forEach((sampler) => sampler.dispose());
    }
  }

  /** Steps that read the same layer share one piece of it. */
  private pieceFor({ layer }: Input, inputs: readonly Input[], region: Rect): Piece {
    if (layer.kind === 'bitmap') return { image: layer.image, region: allOf(layer.size) };
    const needed = inputs
      .filter((input) => input.layer === layer)
      .map((input) => footprintOf(input, region))
      .reduce(union);
    return this.cache.pieceOf(layer, needed, () => this.imageOf(layer, needed));
  }

  private imageOf(layer: Pass | Generated, region: Rect): SkImage {
    if (layer.kind === 'generated') return layer.generate(this.skia, region);
    const pixels = this.capture(layer, region, AlphaType.Premul);
    return imageFromPixels(this.skia, pixels, AlphaType.Premul);
  }
}
