import { shortEdge, type Size } from '../../../domain/plane';
import type { Step } from '../../layer';
import { marks } from './marks';
import { noise } from './noise';

/** A texture or a frame, made by its shader alone, so that it is sharp at any size. */
export interface Material {
  /** Defines `float4 $paint(float4 under, Spot spot)`, on premultiplied colors. */
  readonly sksl: string;
}

const APPLY = `
  float4 $apply(float4 color, Place at) {
    Spot spot = Spot(at.shortEdges - $corner, $corner, $pixel);
    return unpremultiplied($paint(float4(saturate(color.rgb) * color.a, color.a), spot));
  }
`;

export function materialStep(name: string, material: Material, size: Size): Step {
  const pixel = 1 / shortEdge(size);
  return {
    name,
    sksl: material.sksl + APPLY,
    includes: [noise, marks],
    uniforms: { corner: [(size.width * pixel) / 2, (size.height * pixel) / 2], pixel },
  };
}
