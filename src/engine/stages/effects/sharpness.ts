import { longEdge } from '../../../domain/plane';
import { withSteps } from '../../layer';
import { scaled } from '../../sliders';
import type { Stage } from '../../stage';

/** In long edges: a pixel and a third of a 12 MP photo. */
const RADIUS = 1 / 3000;
const FULL_AMOUNT = 3.2;

/**
 * An unsharp mask. The edited neighbors would take a second pass, so the edges are found in the
 * unedited photo and carried through the color stages by their slope.
 */
const SHARPNESS = `
  float $edgeAt(float2 pixel) {
    float2 across = float2($offset, 0.0);
    float4 around = $photo.eval(pixel - across) + $photo.eval(pixel + across)
                  + $photo.eval(pixel - across.yx) + $photo.eval(pixel + across.yx);
    return uneditedTone - luma(around.rgb) / max(around.a, 0.0001);
  }

  float4 $apply(float4 color, Place at) {
    float edge = $edgeAt(at.pixel) * toneSlope;
    // Hard edges are sharp already, and would only grow a bright line.
    return float4(saturate(color.rgb + $amount * edge / (1.0 + 14.0 * abs(edge))), color.a);
  }
`;

export const sharpnessStage: Stage = (picture, { recipe, unedited, isTouched }) => {
  const { sharpness } = recipe.effects;
  if (sharpness === 0 && !isTouched('effects.sharpness')) return picture;
  const radius = RADIUS * longEdge(picture.size);
  // Whole pixels are half the cost to read. The amount makes up for the rounding.
  const offset = Math.max(1, Math.round(radius));
  return withSteps(picture, {
    name: 'sharpness',
    sksl: SHARPNESS,
    uniforms: { offset, amount: (scaled(sharpness, FULL_AMOUNT) * radius) / offset },
    inputs: { photo: { ...unedited, reach: { x: offset, y: offset } } },
  });
};
