import type { SkImage } from '@shopify/react-native-skia';
import { identityMatrix, scaling, type Matrix } from '../domain/matrix';
import type { Point, Rect, Size } from '../domain/plane';
import type { SkiaApi } from './skia';

/** Pixels that can be had for any region. A plan is a pass, with the layers that it reads. */
export type Layer = Pass | Bitmap | Generated;

/** Steps fused into one shader. */
export interface Pass {
  readonly kind: 'pass';
  readonly size: Size;
  readonly steps: readonly Step[];
  /** The sigma, in pixels, of a Gaussian blur over the result. */
  readonly blur?: number;
  /** Compiles the uniforms in as constants: faster for each pixel, but a new shader for each value. */
  readonly isFixed?: boolean;
}

export interface Bitmap {
  readonly kind: 'bitmap';
  readonly size: Size;
  readonly image: SkImage;
}

/** Made on the CPU when first needed, and kept until a layer of the same name has another key. */
export interface Generated {
  readonly kind: 'generated';
  readonly size: Size;
  readonly name: string;
  readonly key: string;
  readonly generate: (skia: SkiaApi, region: Rect) => SkImage;
}

/** A `float`, a `float2` to `float4`, or the nine numbers of a `Matrix` for `project`. */
export type Uniform = number | readonly number[];

/**
 * One per-pixel operation. Its SkSL defines `float4 $apply(float4 color, Place at)` on sRGB that is
 * not premultiplied. `$` stands for the step's name, so that a step can be in a pass twice.
 * Uniforms and inputs are declared for it: `uniforms: { gain }` is `$gain`.
 */
export interface Step {
  /** An identifier, unique in its pass. Steps of one name have the same SkSL. */
  readonly name: string;
  readonly sksl: string;
  /** SkSL functions that other steps use too. Each text enters a shader once. */
  readonly includes?: readonly string[];
  readonly uniforms?: Readonly<Record<string, Uniform>>;
  readonly inputs?: Readonly<Record<string, Input>>;
  /** Inputs that are read only at the pixel itself, which is cheaper. Each is a `float4`. */
  readonly samples?: Readonly<Record<string, Input>>;
  /** Whole pixels that the step leaves as they are, and that are drawn without it. */
  readonly spares?: Rect;
  /** Set by a step that makes a smooth falloff, which would band in eight bits. */
  readonly dithers?: boolean;
}

/** A layer as a step samples it. Samples are premultiplied, and its edge pixels go on outwards. */
export interface Input {
  readonly layer: Layer;
  /** From the point that the step gives to `eval`, to the layer's pixels. */
  readonly matrix: Matrix;
  readonly filter: 'nearest' | 'linear' | 'cubic';
  /** How far from `at.pixel` the step samples: the overlap of tiles. Without it, anywhere. */
  readonly reach?: Point;
  /** Where the step itself takes `at.pixel` before it samples, if anywhere. */
  readonly detour?: Matrix;
}

/** The first step gets transparent black, so it takes its color from an input. */
export const passOf = (size: Size, ...steps: Step[]): Pass => ({ kind: 'pass', size, steps });

/** A step that the pass has already, such as one that measures detail, is not taken twice. */
export function withSteps(pass: Pass, ...steps: Step[]): Pass {
  const all = [...pass.steps, ...steps];
  const isFirst = (step: Step): boolean => all.find(({ name }) => name === step.name) === step;
  return passOf(pass.size, ...all.filter(isFirst));
}

export const inputsOf = (pass: Pass): Input[] =>
  pass.steps.flatMap((step) => Object.values({ ...step.inputs, ...step.samples }));

/** For proxies: the pass is drawn past its edges first, so that they do not darken. */
export const blurred = (pass: Pass, sigma: number): Layer => ({ ...pass, blur: sigma });

export const bitmapOf = (image: SkImage): Bitmap => ({
  kind: 'bitmap',
  size: { width: image.width(), height: image.height() },
  image,
});

/** All of a small layer, sampled in 0…1: `$proxy.eval(at.frame)`. */
export const whole = (layer: Layer): Input => ({
  layer,
  matrix: scaling(layer.size.width, layer.size.height),
  filter: 'linear',
});

/** All of a small layer, sampled in its own pixels with no blending between them. */
export const texels = (layer: Layer): Input => ({
  layer,
  matrix: identityMatrix,
  filter: 'nearest',
});

/** A proxy, enlarged to cover a pass of `size`. */
export const stretched = (layer: Layer, size: Size): Input => ({
  layer,
  matrix: scaling(layer.size.width / size.width, layer.size.height / size.height),
  filter: 'linear',
});

/** A layer of the pass's own size, pixel for pixel. */
export const aligned = (layer: Layer): Input => ({ ...texels(layer), reach: { x: 0, y: 0 } });

/** A layer of the pass's own size, sampled up to `across` and `down` pixels from `at.pixel`. */
export const around = (layer: Layer, across: number, down: number = across): Input => ({
  ...texels(layer),
  filter: 'linear',
  reach: { x: across, y: down },
});
