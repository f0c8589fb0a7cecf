import type { SkCanvas } from '@shopify/react-native-skia';
import { croppedSize } from '../domain/crop/geometry';
import { scaling } from '../domain/matrix';
import type { Pixels, Rgb } from '../domain/pixels';
import type { Rect, Size } from '../domain/plane';
import { checkpoint, type Work } from '../domain/work';
import { mapColors, type ColorLook } from './color-list';
import { passOf, type Pass } from './layer';
import { Painter, type RenderLimits } from './painter';
import { planOf } from './plan';
import { blankPixels, pastePixels } from './raster';
import { allOf, tilesOf } from './regions';
import type { Original, Scene } from './scene';
import type { SkiaApi } from './skia';
import { copyStep, croppedOriginal } from './stages/geometry';

/** What to show of a scene. */
export interface View {
  /** The whole output in pixels: `outputSize(scene)` at any scale. */
  readonly size: Size;
  /** The whole pixels of it that are wanted; all of them by default. */
  readonly region?: Rect;
}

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
  outputSize(
    scene: Pick<Scene, 'recipe' | 'frame'> & { readonly source: { readonly size: Size } },
  ): Size {
    return croppedSize(scene.recipe.crop, scene.source.size);
  }

  /** A unit of the canvas is a pixel, and its origin is the top left of the whole output. */
  draw(canvas: SkCanvas, scene: Scene, { size, region = allOf(size) }: View): void {
    this.painter.draw(canvas, planOf(scene, size), region);
  }

  render(scene: Scene, { size, region = allOf(size) }: View): Pixels {
    return this.painter.pixelsOf(planOf(scene, size), region);
  }

  /** For exports: lets touches through between tiles, and can be cancelled. */
  async renderInTiles(scene: Scene, size: Size, work: Work): Promise<Pixels> {
    return this.paintInTiles(planOf(scene, size), allOf(size), work);
  }

  /** Makes the preview copy of a photo that has none yet. */
  async shrink(original: Original, size: Size, work: Work): Promise<Pixels> {
    const plan = passOf(size, copyStep(croppedOriginal(original, scaling(1, 1), size)));
    return this.paintInTiles(plan, allOf(size), work);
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

  private async paintInTiles(plan: Pass, region: Rect, work: Work): Promise<Pixels> {
    const pixels = blankPixels(region);
    const tiles = tilesOf(region, this.limits.tileEdge);
    for (const [index, tile] of tiles.entries()) {
      await checkpoint(work, index / tiles.length);
      const at = { x: tile.x - region.x, y: tile.y - region.y };
      pastePixels(pixels, this.painter.pixelsOf(plan, tile), at);
    }
    return pixels;
  }
}
