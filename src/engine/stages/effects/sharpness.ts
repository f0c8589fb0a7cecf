import { fineDetailStep } from '../../detail';
import { withSteps } from '../../layer';
import { scaled } from '../../sliders';
import type { Stage } from '../../stage';

/** An unsharp mask on brightness alone, so that it makes no colored fringes. */
const SHARPNESS = `
  float4 $apply(float4 color, Place at) {
    return float4(saturate(color.rgb + $amount * fineDetail * toneSlope), color.a);
  }
`;

export const sharpnessStage: Stage = (picture, context) => {
  const { sharpness } = context.recipe.effects;
  if (sharpness === 0 && !context.isTouched('effects.sharpness')) return picture;
  const uniforms = { amount: scaled(sharpness, 3.2) };
  return withSteps(picture, fineDetailStep(context), {
    name: 'sharpness',
    sksl: SHARPNESS,
    uniforms,
  });
};
