import { shortEdge } from '../../domain/plane';
import { exposureIncludes } from '../exposure';
import { withSteps } from '../layer';
import { scaled } from '../sliders';
import type { Stage } from '../stage';

/** In short edges. Even the hardest edge is this soft, so that it shows no stair steps. */
const NARROWEST_FADE = 0.004;

const GRADIENT = `
  float4 $apply(float4 color, Place at) {
    float along = dot(at.shortEdges - $middle, $heading) / $fade;
    float weight = 1.0 - smoothstep(-0.5, 0.5, along);
    return float4(exposed(color.rgb, $stops * weight), color.a);
  }
`;

/** At full softness the shift fades from one handle to the other; at none it ends midway. */
export const gradientStage: Stage = (picture, { recipe, isTouched }) => {
  const { on, exposure, softness, x1, y1, x2, y2 } = recipe.gradient;
  if ((!on || exposure === 0) && !isTouched('gradient')) return picture;
  const width = picture.size.width / shortEdge(picture.size);
  const height = picture.size.height / shortEdge(picture.size);
  const [across, down] = [(x2 - x1) * width, (y2 - y1) * height];
  const bearing = Math.atan2(down, across);
  // The square root spends most of the slider on soft edges, which are the useful ones.
  const fade = Math.hypot(across, down) * Math.sqrt(scaled(softness, 1));
  return withSteps(picture, {
    name: 'gradient',
    sksl: GRADIENT,
    includes: exposureIncludes,
    uniforms: {
      middle: [((x1 + x2) / 2) * width, ((y1 + y2) / 2) * height],
      heading: [Math.cos(bearing), Math.sin(bearing)],
      fade: Math.max(fade, NARROWEST_FADE),
      stops: on ? exposure : 0,
    },
    dithers: true,
  });
};
