import { blurred, whole, withSteps, type Input, type Step } from './layer';
import type { StageContext } from './stage';

/** The long edge of the proxy that the wide blurs of tone and effects run on. */
const PROXY_EDGE = 160;

/** The picture so far, through `step`, then blurred. `sigma` is in long edges of the frame. */
export const widelyBlurred = ({ proxy }: StageContext, step: Step, sigma: number): Input =>
  whole(blurred(withSteps(proxy(PROXY_EDGE), step), sigma * PROXY_EDGE));

/** Squares are taken about middle gray, where eight bits hold them four times as finely. */
const moments: Step = {
  name: 'moments',
  sksl: `
    float4 $apply(float4 color, Place at) {
      float tone = luma(color.rgb);
      return float4(tone, 4.0 * (tone - 0.5) * (tone - 0.5), 0.0, color.a);
    }
  `,
};

/** The mean and the spread of the tones round each point, for `localTone`. */
export const surroundingsOf = (context: StageContext, sigma: number): Input =>
  widelyBlurred(context, moments, sigma);

/**
 * Lee's filter. Where a pixel is like those round it, this is their mean. Beside a strong edge it
 * is the pixel's own tone, so nothing that follows it spills over the edge as a halo.
 */
export const localToneSksl = `
  float localTone(float tone, float4 surroundings) {
    const float edgeVariance = 0.012;
    float2 moments = unpremultiplied(surroundings).rg - float2(0.5, 0.0);
    float variance = max(0.25 * moments.y - moments.x * moments.x, 0.0);
    float detail = tone - 0.5 - moments.x;
    return tone - detail * edgeVariance / (variance + 0.5 * detail * detail + edgeVariance);
  }
`;
