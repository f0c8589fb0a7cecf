import type { SkShader } from '@shopify/react-native-skia';
import { chain, invert, translation } from '../domain/matrix';
import type { Input } from './layer';
import type { Piece } from './layer-cache';
import { FilterMode, MipmapMode, TileMode, type SkiaApi } from './skia';

/** Catmull-Rom: the sharpest cubic that leaves a pixel sampled at its middle as it is. */
const CUBIC = { b: 0, c: 0.5 } as const;

/** The shader through which a step reads a piece of a layer as if it had the whole. */
export function samplerOf(skia: SkiaApi, input: Input, { image, region }: Piece): SkShader {
  const edges = TileMode.Clamp;
  const filter = input.filter === 'nearest' ? FilterMode.Nearest : FilterMode.Linear;
  const placing = skia.Matrix(chain(translation(region.x, region.y), invert(input.matrix)));
  const sampler =
    input.filter === 'cubic'
      ? image.makeShaderCubic(edges, edges, CUBIC.b, CUBIC.c, placing)
      : image.makeShaderOptions(edges, edges, filter, MipmapMode.None, placing);
  placing.dispose();
  return sampler;
}
