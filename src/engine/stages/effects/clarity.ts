import { broadDetailStep } from '../../detail';
import { withSteps } from '../../layer';
import { scaled } from '../../sliders';
import type { Stage } from '../../stage';

const CLARITY = `
  float4 $apply(float4 color, Place at) {
    float tone = luma(color.rgb);
    // Strongest in the midtones, and nothing at either end, so that it clips nothing.
    float change = $amount * broadDetail * toneSlope * 4.0 * tone * (1.0 - tone);
    // Half as a gain and half as a lift, which leaves colors looking as strong as they were.
    return float4(saturate(color.rgb + 0.5 * change * (1.0 + color.rgb / (tone + 0.01))), color.a);
  }
`;

export const clarityStage: Stage = (picture, context) => {
  const { clarity } = context.recipe.effects;
  if (clarity === 0 && !context.isTouched('effects.clarity')) return picture;
  const uniforms = { amount: scaled(clarity, 1.9, -0.8) };
  return withSteps(picture, broadDetailStep(context), { name: 'clarity', sksl: CLARITY, uniforms });
};
