import { mix } from '../../domain/numbers';
import { shortEdge } from '../../domain/plane';
import { spotlightParameters } from '../../domain/recipe/parameters';
import { exposureIncludes } from '../exposure';
import { withSteps } from '../layer';
import { scaled } from '../sliders';
import type { Stage } from '../stage';

/** At full strength. Most of the effect is the dimming, because a lit face would soon burn out. */
const STOPS_INSIDE = 0.7;
const STOPS_OUTSIDE = -2;
/** In radii, to each side of the rim. Even the hardest rim shows no stair steps. */
const NARROWEST_FADE = 0.01;

const SPOTLIGHT = `
  float4 $apply(float4 color, Place at) {
    float dimming = smoothstep($rim.x, $rim.y, distance(at.shortEdges, $center));
    return float4(exposed(color.rgb, mix($stops.x, $stops.y, dimming)), color.a);
  }
`;

export const spotlightStage: Stage = (picture, { recipe, isTouched }) => {
  const { on, strength, softness, cx, cy } = recipe.spotlight;
  if ((!on || strength === 0) && !isTouched('spotlight')) return picture;
  const { size } = picture;
  const amount = on ? scaled(strength, 1) : 0;
  const radius = Math.max(recipe.spotlight.radius, spotlightParameters.radius.step);
  const fade = radius * mix(NARROWEST_FADE, 1, scaled(softness, 1));
  return withSteps(picture, {
    name: 'spotlight',
    sksl: SPOTLIGHT,
    includes: exposureIncludes,
    uniforms: {
      center: [(cx * size.width) / shortEdge(size), (cy * size.height) / shortEdge(size)],
      rim: [radius - fade, radius + fade],
      stops: [STOPS_INSIDE * amount, STOPS_OUTSIDE * amount],
    },
    dithers: true,
  });
};
