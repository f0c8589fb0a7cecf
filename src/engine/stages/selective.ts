import type { SelectiveTarget } from '../../domain/recipe/recipe';
import { slidersOf } from '../../domain/recipe/selective';
import { withSteps, type Step } from '../layer';
import type { Stage } from '../stage';
import { basicSteps } from './basic';
import { backgroundBlurStep } from './selective/background-blur';
import { maskedStep, type MaskedContext } from './selective/masked-step';

const UNADJUSTED = `
  float4 unadjusted;
  float unadjustedSlope;
`;

const REMEMBER = `
  float4 $apply(float4 color, Place at) {
    unadjusted = color;
    unadjustedSlope = toneSlope;
    return color;
  }
`;

const CONFINE = `
  float4 $apply(float4 color, Place at) {
    float offTarget = abs($subjectAt(at.frame) - $maskOnTarget);
    toneSlope = mix(toneSlope, unadjustedSlope, offTarget);
    return mix(color, unadjusted, offTarget);
  }
`;

const REMOVE = `
  float4 $apply(float4 color, Place at) { return float4(color.rgb, color.a * $subjectAt(at.frame)); }
`;

/** Gray under the red, so that the mask shows on a red subject too. */
const OVERLAY = `
  const float3 $red = float3(1.0, 0.16, 0.12);

  float4 $apply(float4 color, Place at) {
    float3 muted = mix(color.rgb, float3(luma(color.rgb)), 0.6);
    return float4(mix(muted, $red, 0.5 * $subjectAt(at.frame)), color.a);
  }
`;

function targetSteps(context: MaskedContext, target: SelectiveTarget): Step[] {
  const sliders = slidersOf(context.recipe.selective, target);
  const steps = basicSteps(target, sliders, context, context.isTouched(`selective.${target}`));
  if (steps.length === 0) return [];
  const [includes, uniforms] = [[UNADJUSTED], { maskOnTarget: target === 'subject' ? 1 : 0 }];
  return [
    { name: `${target}Start`, sksl: REMEMBER, includes },
    ...steps,
    maskedStep(context, { name: `${target}End`, sksl: CONFINE, includes, uniforms }),
  ];
}

/** While the mask is being painted, a removed background shows, so that it can be brushed back. */
function finishingSteps(context: MaskedContext): Step[] {
  if (context.showsMask) return [maskedStep(context, { name: 'maskOverlay', sksl: OVERLAY })];
  const removal = maskedStep(context, { name: 'removeBackground', sksl: REMOVE });
  return context.recipe.selective.bgRemoved ? [removal] : [];
}

export const selectiveStage: Stage = (picture, stageContext) => {
  const { mask, recipe, showsMask, isTouched } = stageContext;
  if (!mask) return picture;
  const context = { ...stageContext, mask };
  const { bgBlur, bgRemoved } = recipe.selective;
  // A blur would hide the edges that the brush is meant to follow.
  const blurs = (bgBlur > 0 || isTouched('selective.bgBlur')) && !bgRemoved && !showsMask;
  return withSteps(
    picture,
    ...(blurs ? [backgroundBlurStep(context)] : []),
    ...targetSteps(context, 'subject'),
    ...targetSteps(context, 'background'),
    ...finishingSteps(context),
  );
};
