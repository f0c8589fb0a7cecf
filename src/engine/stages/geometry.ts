import { cornersOf } from '../../domain/crop/picture';
import { chain, identityMatrix, mapPoint, scaling, type Matrix } from '../../domain/matrix';
import { distance, type Size } from '../../domain/plane';
import { aligned, bitmapOf, passOf, type Input, type Layer, type Step } from '../layer';
import { serialOf } from '../layer-cache';
import { reducedImage, reducedSize } from '../reduce';
import { allOf } from '../regions';
import type { Original, Source } from '../scene';

/** Densities are pixels of the source across one pixel drawn. */
const LEAST_PREVIEW_DENSITY = 1.5;
/** Past this a cubic skips pixels, and fine patterns alias. */
const MOST_CUBIC_DENSITY = 1.2;
/** Past this the samples of `SHRINK` leave gaps. */
const MOST_SHRINK_DENSITY = 2.4;
/** In pixels. A frame that is this close to the source's grid is copied, not resampled. */
const GRID_TOLERANCE = 0.01;
/** In pixels drawn. */
const OUTER_RING = 1.3;

const COPY = `
  float4 $apply(float4 color, Place at) {
    color = unpremultiplied($photo);
    uneditedTone = luma(color.rgb);
    return color;
  }
`;

/** Points are rounded, so that they do not depend on the tile that a pixel is drawn in. */
const INTERPOLATE = `
  float4 $apply(float4 color, Place at) {
    float2 point = project($matrix, floor(at.pixel) + 0.5);
    return unpremultiplied($photo.eval(floor(point * 64.0 + 0.5) / 64.0));
  }
`;

/** The mean over the pixel, less a little of the ring round it: nearly a Lanczos filter. */
const SHRINK = `
  float4 $ringOf(float2 middle, float2 spoke) {
    float2 turned = float2(-spoke.y, spoke.x);
    return 0.25 * ($photo.eval(middle + spoke) + $photo.eval(middle - spoke)
                 + $photo.eval(middle + turned) + $photo.eval(middle - turned));
  }

  float4 $apply(float4 color, Place at) {
    float4 inner = $ringOf(at.pixel, float2(0.27, 0.27));
    float4 outer = $ringOf(at.pixel, float2(${OUTER_RING}, 0.0));
    return unpremultiplied(inner + 0.22 * (inner - outer));
  }
`;

export const copyStep = (photo: Input): Step => ({ name: 'copy', sksl: COPY, samples: { photo } });

/** The original is read a piece at a time. The preview and its halves are kept whole. */
const through = (
  layer: Layer,
  matrix: Matrix,
  filter: Input['filter'],
  reach: number = 0,
): Input => ({
  layer,
  matrix,
  filter,
  reach: layer.kind === 'generated' ? { x: reach, y: reach } : undefined,
});

const interpolateStep = (layer: Layer, matrix: Matrix): Step => ({
  name: 'interpolate',
  sksl: INTERPOLATE,
  uniforms: { matrix },
  inputs: { photo: { ...through(layer, identityMatrix, 'cubic'), detour: matrix } },
});

const shrinkStep = (layer: Layer, matrix: Matrix): Step => ({
  name: 'shrink',
  sksl: SHRINK,
  inputs: { photo: through(layer, matrix, 'linear', OUTER_RING) },
});

/** The greatest anywhere in the frame: perspective packs the far edge more tightly. */
function densityOf(matrix: Matrix, size: Size): number {
  const steps = cornersOf(allOf(size)).flatMap(({ x, y }) => [
    distance(mapPoint(matrix, { x, y }), mapPoint(matrix, { x: x + 1, y })),
    distance(mapPoint(matrix, { x, y }), mapPoint(matrix, { x, y: y + 1 })),
  ]);
  return Math.max(...steps);
}

function snappedToGrid(matrix: Matrix, size: Size): Matrix | null {
  const snapped = matrix.map(Math.round);
  const isOnGrid = cornersOf(allOf(size)).every(
    (corner) => distance(mapPoint(matrix, corner), mapPoint(snapped, corner)) < GRID_TOLERANCE,
  );
  return isOnGrid && densityOf(snapped, size) === 1 ? snapped : null;
}

/** One sample between four pixels is their exact mean. */
function halved(layer: Layer): Layer {
  const size = { width: Math.ceil(layer.size.width / 2), height: Math.ceil(layer.size.height / 2) };
  return passOf(size, copyStep(through(layer, scaling(2, 2), 'linear')));
}

/** Resampling is a pass of its own, so that it is done once and not in every frame of a drag. */
function resampled(layer: Layer, matrix: Matrix, size: Size, isMoving: boolean = false): Input {
  const snapped = snappedToGrid(matrix, size);
  if (snapped) return through(layer, snapped, 'nearest');
  const density = densityOf(matrix, size);
  if (density > MOST_SHRINK_DENSITY) {
    return resampled(halved(layer), chain(matrix, scaling(0.5, 0.5)), size, isMoving);
  }
  if (isMoving) return through(layer, matrix, 'linear');
  const stepOf = density > MOST_CUBIC_DENSITY ? shrinkStep : interpolateStep;
  return aligned(passOf(size, stepOf(layer, matrix)));
}

function croppedOriginal(original: Original, toOriginal: Matrix, size: Size): Input {
  const halvings = Math.ceil(Math.log2(densityOf(toOriginal, size) / MOST_SHRINK_DENSITY));
  const factor = 2 ** Math.max(0, halvings);
  const layer: Layer = {
    kind: 'generated',
    size: reducedSize(original.size, factor),
    name: 'original',
    key: serialOf(original.readRegion),
    generate: (skia, region) => reducedImage(skia, original, factor, region),
  };
  return resampled(layer, chain(toOriginal, scaling(1 / factor, 1 / factor)), size);
}

/**
 * The cropped frame at `size`: from the preview copy where that is fine enough. While the crop
 * `isMoving`, no frame is seen twice, and one sample for each pixel has to do.
 */
export function croppedPhoto(
  source: Source,
  toSource: Matrix,
  size: Size,
  isMoving: boolean,
): Input {
  const toPixelsOf = ({ width, height }: Size): Matrix =>
    chain(scaling(1 / size.width, 1 / size.height), toSource, scaling(width, height));
  const isCoarse = (copy: Size): boolean =>
    densityOf(toPixelsOf(copy), size) < LEAST_PREVIEW_DENSITY;
  const { readRegion } = source;
  // The first test spares a source that makes its preview only when asked.
  if (readRegion && (isCoarse(source.size) || isCoarse(bitmapOf(source.preview).size))) {
    return croppedOriginal({ size: source.size, readRegion }, toPixelsOf(source.size), size);
  }
  const preview = bitmapOf(source.preview);
  return resampled(preview, toPixelsOf(preview.size), size, isMoving);
}
