import { strengthParameter } from '../../domain/recipe/parameters';
import { exposureIncludes, gainOf } from '../exposure';
import { withSteps } from '../layer';
import type { Stage } from '../stage';

const MATCH = `
  float4 $apply(float4 color, Place at) {
    toneSlope *= $gain.g;
    return float4(saturate(gained(color.rgb, $gain)), color.a);
  }
`;

/** Plain gains in linear light, as if the camera had been set otherwise. */
export const matchStage: Stage = (picture, { recipe: { match }, isTouched }) => {
  if (!match || (match.amount === 0 && !isTouched('match'))) return picture;
  const gain = match.stops.map((stops) => gainOf((stops * match.amount) / strengthParameter.max));
  return withSteps(picture, {
    name: 'match',
    sksl: MATCH,
    includes: exposureIncludes,
    uniforms: { gain },
  });
};
