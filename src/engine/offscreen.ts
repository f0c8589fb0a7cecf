import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { Pixels } from '../domain/pixels';
import type { Rect } from '../domain/plane';
import { blankPixels, pastePixels } from './raster';
import { tilesOf } from './regions';
import { ClipOp, ColorType, type AlphaType, type SkiaApi } from './skia';

export type Draw = (canvas: SkCanvas) => void;

/**
 * The one GPU surface that everything off screen is drawn on, a tile at a time. A browser has only
 * 16 contexts to give, and never takes one back.
 */
export class Offscreen {
  private surface: SkSurface | null = null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly edge: number,
  ) {}

  capture(region: Rect, alphaType: AlphaType, draw: Draw): Pixels {
    const tiles = tilesOf(region, this.edge);
    if (tiles.length === 1) return this.captureTile(region, alphaType, draw);
    const pixels = blankPixels(region);
    for (const tile of tiles) {
      const at = { x: tile.x - region.x, y: tile.y - region.y };
      pastePixels(pixels, this.captureTile(tile, alphaType, draw), at);
    }
    return pixels;
  }

  dispose(): void {
    this.surface?.dispose();
    this.surface = null;
  }

  private captureTile(tile: Rect, alphaType: AlphaType, draw: Draw): Pixels {
    this.surface ??= this.skia.Surface.MakeOffscreen(this.edge, this.edge);
    if (!this.surface) throw new Error('The graphics processor is not available');
    const canvas = this.surface.getCanvas();
    canvas.save();
    try {
      canvas.translate(-tile.x, -tile.y);
      canvas.clipRect(tile, ClipOp.Intersect, false);
      canvas.clear(this.skia.Color('transparent'));
      draw(canvas);
    } finally {
      canvas.restore();
    }
    const { width, height } = tile;
    const colorType = ColorType.RGBA_8888;
    const data = canvas.readPixels(0, 0, { width, height, alphaType, colorType });
    if (data instanceof Uint8Array) return { width, height, data };
    // The system has taken the GPU context away. The next render makes a new one.
    this.dispose();
    throw new Error('The graphics processor stopped responding');
  }
}
