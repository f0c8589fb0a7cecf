import type { SkImage } from '@shopify/react-native-skia';
import type { Lut, LutTable } from '../domain/color/lut';
import type { Size } from '../domain/plane';
import { toHalfFloat } from './half-float';
import { CHANNELS, imageFromHalfFloats } from './raster';
import type { SkiaApi } from './skia';

/** Raised whenever the layout changes, so that an atlas cached by an older version is refused. */
const LAYOUT_VERSION = 1;
/** A size, then the least and the greatest input of each channel. */
const SHAPE_FLOATS = 7;
const HEADER_BYTES = 64;
const TEXEL_BYTES = CHANNELS * Uint16Array.BYTES_PER_ELEMENT;
const SHAPER_ROW_LENGTH = 256;
const OPAQUE = toHalfFloat(1);

type Shape = Omit<LutTable, 'values'>;

export interface TableImage extends Shape {
  readonly image: SkImage;
}

/** A LUT as the GPU reads it. */
export interface LutAtlas {
  /** Its entries run on from one row of the image to the next. */
  readonly shaper: TableImage | null;
  /** A grid of slices, one for each blue, with red across and green down. */
  readonly cube: TableImage;
  dispose(): void;
}

const noShaper: Shape = { size: 0, min: [0, 0, 0], max: [1, 1, 1] };

const shaperImageSize = ({ size }: Shape): Size => ({
  width: SHAPER_ROW_LENGTH,
  height: Math.ceil(size / SHAPER_ROW_LENGTH),
});

function cubeImageSize({ size }: Shape): Size {
  const columns = Math.ceil(Math.sqrt(size));
  return { width: size * columns, height: size * Math.ceil(size / columns) };
}

const bytesOf = ({ width, height }: Size): number => width * height * TEXEL_BYTES;

function packRun(values: Float32Array, texels: Uint16Array, firstTexel: number): void {
  for (let from = 0, to = firstTexel * CHANNELS; from < values.length; from += 3, to += CHANNELS) {
    texels[to] = toHalfFloat(values[from]);
    texels[to + 1] = toHalfFloat(values[from + 1]);
    texels[to + 2] = toHalfFloat(values[from + 2]);
    texels[to + 3] = OPAQUE;
  }
}

function packCube(cube: LutTable, texels: Uint16Array): void {
  const { size, values } = cube;
  const { width } = cubeImageSize(cube);
  for (let blue = 0; blue < size; blue++) {
    const left = (blue * size) % width;
    const top = Math.floor((blue * size) / width) * size;
    for (let green = 0; green < size; green++) {
      const start = (blue * size + green) * size * 3;
      packRun(values.subarray(start, start + size * 3), texels, (top + green) * width + left);
    }
  }
}

/** Bytes worth caching: loading them takes no work for each entry, as parsing a `.cube` does. */
export function packLut({ shaper, cube }: Lut): Uint8Array {
  const cubeStart = HEADER_BYTES + bytesOf(shaperImageSize(shaper ?? noShaper));
  const buffer = new ArrayBuffer(cubeStart + bytesOf(cubeImageSize(cube)));
  const shapes = [shaper ?? noShaper, cube].flatMap(({ size, min, max }) => [size, ...min, ...max]);
  new Float32Array(buffer).set([LAYOUT_VERSION, ...shapes]);
  if (shaper) packRun(shaper.values, new Uint16Array(buffer, HEADER_BYTES), 0);
  packCube(cube, new Uint16Array(buffer, cubeStart));
  return new Uint8Array(buffer);
}

/** Skia on a phone reads a view's whole buffer, so each part needs a buffer of its own. */
const copyOf = (bytes: Uint8Array, start: number, end: number): Uint8Array =>
  new Uint8Array(bytes.subarray(start, end));

function shapeAt(header: Float32Array, start: number): Shape {
  const [size, minRed, minGreen, minBlue, maxRed, maxGreen, maxBlue] = header.subarray(start);
  return { size, min: [minRed, minGreen, minBlue], max: [maxRed, maxGreen, maxBlue] };
}

/** Throws for bytes that this version's `packLut` did not write. */
export function loadLut(skia: SkiaApi, bytes: Uint8Array): LutAtlas {
  const header = new Float32Array(new ArrayBuffer(HEADER_BYTES));
  new Uint8Array(header.buffer).set(bytes.subarray(0, HEADER_BYTES));
  const [shaperShape, cubeShape] = [shapeAt(header, 1), shapeAt(header, 1 + SHAPE_FLOATS)];
  const cubeStart = HEADER_BYTES + bytesOf(shaperImageSize(shaperShape));
  const length = cubeStart + bytesOf(cubeImageSize(cubeShape));
  if (header[0] !== LAYOUT_VERSION || bytes.length !== length) {
    throw new Error('The cached LUT is damaged or out of date');
  }
  const tableAt = (start: number, shape: Shape, size: Size): TableImage => ({
    ...shape,
    image: imageFromHalfFloats(skia, size, copyOf(bytes, start, start + bytesOf(size))),
  });
  const cube = tableAt(cubeStart, cubeShape, cubeImageSize(cubeShape));
  const shaper =
    shaperShape.size > 0 ? tableAt(HEADER_BYTES, shaperShape, shaperImageSize(shaperShape)) : null;
  return { shaper, cube, dispose: () => [shaper, cube].forEach((table) => table?.image.dispose()) };
}
