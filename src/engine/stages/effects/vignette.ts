import { withSteps } from '../../layer';
import { scaled } from '../../sliders';
import type { Stage } from '../../stage';

/** Distances run from 0 at the middle of the cropped frame to 1 at its corners. */
const FALLOFF_WIDTH = 0.68;
const LATEST_START = 0.66;

const VIGNETTE = `
  float4 $apply(float4 color, Place at) {
    float falloff = smoothstep($start, $start + ${FALLOFF_WIDTH}, 1.4142 * length(at.frame - 0.5));
    // A burn: colors deepen and highlights shine through, where a plain multiply would go gray.
    float kept = (1.0 - $darken * falloff) * (1.0 - $darken * falloff);
    float3 shine = 0.55 * luma(color.rgb) + 0.3 * color.rgb;
    float3 rgb = color.rgb * kept / (1.0 - (1.0 - kept) * shine);
    return float4(mix(rgb, float3(1.0), $lighten * falloff), color.a);
  }
`;

export const vignetteStage: Stage = (picture, { recipe, isTouched }) => {
  const { vignette, vignetteMid } = recipe.effects;
  if (vignette === 0 && !isTouched('effects.vignette')) return picture;
  return withSteps(picture, {
    name: 'vignette',
    sksl: VIGNETTE,
    uniforms: {
      start: scaled(vignetteMid, LATEST_START),
      darken: scaled(vignette, 0, 0.75),
      lighten: scaled(vignette, 0.95, 0),
    },
    dithers: true,
  });
};
