import { blurred, stretched, withSteps, type Step } from '../../layer';
import { scaled } from '../../sliders';
import type { Stage } from '../../stage';

const PROXY_EDGE = 112;
/** In long edges. */
const GLOW_SIGMA = 0.018;

/** Roughly linear light, in which bright things outshine dark ones as they spread. */
const light: Step = {
  name: 'light',
  sksl: `float4 $apply(float4 color, Place at) { return float4(color.rgb * color.rgb, color.a); }`,
};

/** A diffusion filter: some light is scattered from everywhere, and bright areas bloom. */
const GLOW = `
  float4 $apply(float4 color, Place at) {
    float3 scattered = unpremultiplied($scattered).rgb;
    float3 light = mix(color.rgb * color.rgb, scattered, $haze);
    light += (1.0 - light) * scattered * (luma(scattered) * $bloom);
    return float4(sqrt(light), color.a);
  }
`;

export const glowStage: Stage = (picture, context) => {
  const { glow } = context.recipe.effects;
  if (glow === 0 && !context.isTouched('effects.glow')) return picture;
  const scattered = blurred(withSteps(context.proxy(PROXY_EDGE), light), GLOW_SIGMA * PROXY_EDGE);
  return withSteps(picture, {
    name: 'glow',
    sksl: GLOW,
    uniforms: { haze: scaled(glow, 0.35), bloom: scaled(glow, 0.85) },
    samples: { scattered: stretched(scattered, picture.size) },
    dithers: true,
  });
};
