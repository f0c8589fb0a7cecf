import { chain, translation } from '../domain/matrix';
import { longEdge } from '../domain/plane';
import { blurred, stretched, withSteps, type Input, type Step } from './layer';
import { signalStep } from './signal';
import type { StageContext } from './stage';

// Detail is measured on the unedited photo, and `toneSlope` carries it through the color stages.
// Measuring the edited picture would take more passes, and all of them again in every frame.

const PROXY_EDGE = 128;
/** In long edges: how wide a patch must be to count as a region, and not as detail inside one. */
const REGION_SIGMA = 0.027;
/** In long edges: a pixel and a third of a 12 MP photo. */
const FINE_RADIUS = 1 / 3000;

/** Squares are taken about middle gray, where eight bits hold them four times as finely. */
const moments: Step = {
  name: 'moments',
  sksl: `
    float4 $apply(float4 color, Place at) {
      return float4(uneditedTone, 4.0 * (uneditedTone - 0.5) * (uneditedTone - 0.5), 0.0, color.a);
    }
  `,
};

/** Lee's filter. Beside a strong edge it finds nothing, so nothing spills over as a halo. */
const BROAD = `
  float $measure(Place at) {
    const float edgeVariance = 0.012;
    float2 moments = unpremultiplied($moments).rg - float2(0.5, 0.0);
    float variance = max(0.25 * moments.y - moments.x * moments.x, 0.0);
    float detail = uneditedTone - 0.5 - moments.x;
    return detail * edgeVariance / (variance + 0.5 * detail * detail + edgeVariance);
  }
`;

/** Hard edges count for less: they are sharp already, and would only grow a bright line. */
const FINE = `
  float $measure(Place at) {
    float4 around = $left + $right + $above + $below;
    float edge = 0.25 * (uneditedTone * around.a - luma(around.rgb));
    return $weight * edge / (1.0 + 14.0 * abs(edge));
  }
`;

/** Gives `broadDetail`: how much lighter a pixel is than the region that it belongs to. */
export function broadDetailStep(context: StageContext): Step {
  const proxy = withSteps(context.uneditedProxy(PROXY_EDGE), moments);
  const samples = { moments: stretched(blurred(proxy, REGION_SIGMA * PROXY_EDGE), context.size) };
  return signalStep(context, { name: 'broadDetail', range: 0.08, sksl: BROAD, samples });
}

/** Gives `fineDetail`: how much lighter a pixel is than those next to it. */
export function fineDetailStep(context: StageContext): Step {
  const radius = FINE_RADIUS * longEdge(context.size);
  // Whole pixels cost half as much to read. The weight makes up for the rounding.
  const offset = Math.max(1, Math.round(radius));
  const { unedited } = context;
  const beside = (across: number, down: number): Input => ({
    ...unedited,
    matrix: chain(translation(across * offset, down * offset), unedited.matrix),
  });
  return signalStep(context, {
    name: 'fineDetail',
    range: 0.11,
    sksl: FINE,
    uniforms: { weight: radius / offset },
    samples: {
      left: beside(-1, 0),
      right: beside(1, 0),
      above: beside(0, -1),
      below: beside(0, 1),
    },
  });
}
