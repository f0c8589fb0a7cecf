import type { SkImage } from '@shopify/react-native-skia';
import type { Pixels } from '../../domain/pixels';
import type { Point, Size } from '../../domain/plane';
import { imageFromPixels, imageOf } from '../raster';
import { AlphaType, ColorType, type SkiaApi } from '../skia';

const ONE_BYTE = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
const TOP_LEFT = { x: 0, y: 0 };

/** A mask in the making, one byte a pixel. It starts empty. */
export class Coverage {
  private readonly bytes: Uint8Array;

  constructor(
    private readonly skia: SkiaApi,
    readonly size: Size,
  ) {
    this.bytes = new Uint8Array(size.width * size.height);
  }

  /** Takes the image's alpha. */
  pasteImage(image: SkImage, at: Point = TOP_LEFT): this {
    const [width, height] = [image.width(), image.height()];
    const rows = image.readPixels(0, 0, { width, height, ...ONE_BYTE });
    if (!rows) throw new Error('The mask could not be read');
    // CanvasKit leaves room for four bytes a pixel in each row, and native Skia for one.
    const stride = rows.length / height;
    for (let row = 0; row < height; row++) {
      const line = rows.subarray(row * stride, row * stride + width);
      this.bytes.set(line, (at.y + row) * this.size.width + at.x);
    }
    return this;
  }

  pastePixels(pixels: Pixels, at?: Point): this {
    const image = imageFromPixels(this.skia, pixels);
    try {
      return this.pasteImage(image, at);
    } finally {
      image.dispose();
    }
  }

  /** The caller disposes of it. */
  toImage(): SkImage {
    return imageOf(this.skia, { ...this.size, ...ONE_BYTE }, this.bytes);
  }
}
