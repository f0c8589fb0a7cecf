import type { SkCanvas } from '@shopify/react-native-skia';
import type { Pixels, Rgb } from '../domain/pixels';
import type { Point, Rect, Size } from '../domain/plane';
import type { Work } from '../domain/work';
import { mapColors, type ColorLook } from './color-list';
import type { Pass } from './layer';
import { Painter, type RenderLimits } from './painter';
import { outputSizeOf, planOf, type Layout, type Plan } from './plan';
import { allOf, visitTiles } from './regions';
import type { Scene } from './scene';
import { AlphaType, BlendMode, type SkiaApi } from './skia';

/** An export of more tiles than this repays compiling a shader with its own numbers in it. */
const TILES_WORTH_A_SHADER = 6;

/** What to show of a scene. */
export interface View {
  /** The whole output in pixels: `outputSize(scene)` at any scale. */
  readonly size: Size;
  /** The whole pixels of it that are wanted; all of them by default. */
  readonly region?: Rect;
}

/** A pass counts its pixels from the photo's corner, inside any border. */
const inPass = ({ margin }: Plan, region: Rect): Rect => ({
  ...region,
  x: region.x - margin,
  y: region.y - margin,
});

/** Preview, zoom, thumbnails and export all come from here, so they cannot differ. */
export class Renderer {
  private readonly painter: Painter;

  constructor(
    skia: SkiaApi,
    private readonly limits: RenderLimits,
  ) {
    this.painter = new Painter(skia, limits);
  }

  /** At the source's own resolution, cropped, and with the frame round it. */
  outputSize(scene: Layout): Size {
    return outputSizeOf(scene);
  }

  /** A unit of the canvas is a pixel, and its origin is the top left of the whole output. */
  draw(canvas: SkCanvas, scene: Scene, { size, region = allOf(size) }: View): void {
    const plan = planOf(scene, size);
    canvas.save();
    try {
      canvas.translate(plan.margin, plan.margin);
      const blendMode = plan.isOpaque ? BlendMode.Src : BlendMode.SrcOver;
      this.painter.draw(canvas, plan.pass, inPass(plan, region), blendMode);
    } finally {
      canvas.restore();
    }
  }

  render(scene: Scene, { size, region = allOf(size) }: View): Pixels {
    return this.pixelsOf(planOf(scene, size), region);
  }

  /** For exports: lets touches through between tiles, and can be cancelled. */
  async eachTile(
    scene: Scene,
    size: Size,
    work: Work,
    take: (tile: Pixels, at: Point) => void,
  ): Promise<void> {
    const plan = planOf(scene, size);
    const { tileEdge } = this.limits;
    const isFixed = size.width * size.height > TILES_WORTH_A_SHADER * tileEdge ** 2;
    const pass = { ...plan.pass, isFixed };
    // A smaller export reads several pixels of the source for each of its own.
    const edge = size.width < outputSizeOf(scene).width ? Math.ceil(tileEdge / 2) : tileEdge;
    await visitTiles(size, edge, work, (tile) =>
      take(this.pixelsOf({ ...plan, pass }, tile), tile),
    );
  }

  /** For a picture that no recipe describes, such as a mask. The pixels are premultiplied. */
  paint(pass: Pass, region: Rect = allOf(pass.size)): Pixels {
    return this.painter.pixelsOf(pass, region);
  }

  /**
   * What the LUT, basic, curves, mixer and grading stages make of each color (0…1), taken as a
   * wide patch of its own. Good to far better than eight bits.
   */
  mapColors(look: ColorLook, colors: readonly Rgb[]): Rgb[] {
    return mapColors(this.painter, look, colors);
  }

  /** Frees the images kept from earlier renders. */
  forget(): void {
    this.painter.forget();
  }

  dispose(): void {
    this.painter.dispose();
  }

  /** Opaque pixels are the same premultiplied or not, and Skia takes a whole pass to convert. */
  private pixelsOf(plan: Plan, region: Rect): Pixels {
    const alphaType = plan.isOpaque ? AlphaType.Premul : AlphaType.Unpremul;
    const pixels = this.painter.pixelsOf(plan.pass, inPass(plan, region), alphaType);
    // Short of memory, a GPU drops a draw and reports nothing.
    if (plan.isOpaque && pixels.data[pixels.data.length - 1] === 0) {
      this.painter.dispose();
      throw new Error('The graphics processor drew nothing');
    }
    return pixels;
  }
}
