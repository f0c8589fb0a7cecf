import { convertHsvToRgb } from 'culori/fn';
import type { Tint } from '../../domain/recipe/recipe';
import { withSteps } from '../layer';
import { scaled } from '../sliders';
import type { Stage } from '../stage';

/** Between the brightest and the darkest channel of a middle gray under a full tint. */
const FULL_CHROMA = 0.5;
/** At full balance, the odds that a tone counts as a highlight go up this many times. */
const FULL_BALANCE_ODDS = 5;

const GRADING = `
  float4 $apply(float4 color, Place at) {
    float gray = min(grayOf(color.rgb), 1.0);
    float height = gray * $odds / (gray * $odds + 1.0 - gray);
    float3 tint = mix($shadows, $highlights, smoothstep(0.15, 0.85, height));
    // There is no room for color in black or in white.
    float middling = gray * (1.0 - gray);
    float3 tinted = max(color.rgb + tint * (1.6 * middling / (middling + 0.15)), 0.0);
    return float4(min(tinted * (gray / (grayOf(tinted) + 0.00001)), 1.0), color.a);
  }
`;

/** What a tint adds to a gray. */
function castOf({ hue, sat }: Tint): number[] {
  const { r, g, b } = convertHsvToRgb({ h: hue, s: 1, v: scaled(sat, FULL_CHROMA) });
  return [r, g, b].map((channel) => channel - (r + g + b) / 3);
}

export const gradingStage: Stage = (picture, { recipe, isTouched }) => {
  const { shadows, highlights, balance } = recipe.grading;
  if (shadows.sat === 0 && highlights.sat === 0 && !isTouched('grading')) return picture;
  return withSteps(picture, {
    name: 'grading',
    sksl: GRADING,
    uniforms: {
      shadows: castOf(shadows),
      highlights: castOf(highlights),
      odds: FULL_BALANCE_ODDS ** scaled(balance, 1),
    },
  });
};
