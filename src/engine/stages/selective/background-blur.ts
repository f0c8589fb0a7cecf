import { clamp, smoothstep } from '../../../domain/numbers';
import { around, passOf, stretched, withSteps, type Step } from '../../layer';
import { maskedStep, type MaskedContext } from './masked-step';

/** The radius of the blur at 100, in long edges. */
const WIDEST = 0.024;
/** A wider blur takes more samples, and can do with a smaller proxy. Each of these costs alike. */
const COARSEST = { edge: 320, mostRadius: 8 };
const PROXIES = [{ edge: 640, mostRadius: 3.5 }, { edge: 448, mostRadius: 5.5 }, COARSEST];
const SAMPLES = { least: 8, most: 72, perSquareRadius: 1.2 };
/** In proxy pixels: how far from the subject its color may have bled, through a mask's error. */
const SUBJECT_MARGIN = 1.5;

/** Makes the subject transparent, so that it lends the blur no color and leaves no halo. */
const CUT_OUT = `
  float4 $apply(float4 color, Place at) {
    float2 across = float2($margin.x, -$margin.y);
    float near = max(max($subjectAt(at.frame + $margin), $subjectAt(at.frame - $margin)),
                     max($subjectAt(at.frame + across), $subjectAt(at.frame - across)));
    float subject = max(near, $subjectAt(at.frame));
    return float4(color.rgb, color.a * (1.0 - smoothstep(0.0, 0.5, subject)));
  }
`;

/** A lens spreads each point evenly over a disc, and bright points outshine those around them. */
const DISC = `
  const float2x2 $goldenTurn = float2x2(-0.737369, 0.675490, -0.675490, -0.737369);

  float4 $apply(float4 color, Place at) {
    float4 light = float4(0.0);
    float2 direction = float2(1.0, 0.0);
    for (int i = 0; i < ${SAMPLES.most}; i++) {
      if (float(i) >= $samples) break;
      direction *= $goldenTurn;
      float reach = $radius * sqrt((float(i) + 0.5) / $samples);
      float4 point = unpremultiplied($background.eval(at.pixel + direction * reach));
      float glare = 1.0 + 4.0 * smoothstep(0.75, 1.0, brightest(point.rgb));
      light += float4(point.rgb * point.rgb, 1.0) * point.a * glare;
    }
    return float4(sqrt(unpremultiplied(light).rgb), light.a);
  }
`;

const BLEND = `
  float4 $apply(float4 color, Place at) {
    float4 soft = unpremultiplied($blurred);
    float softness = (1.0 - $subjectAt(at.frame)) * soft.a * $onset;
    toneSlope *= 1.0 - softness;
    return float4(mix(color.rgb, soft.rgb, softness), color.a);
  }
`;

export function backgroundBlurStep(context: MaskedContext): Step {
  const width = (WIDEST * context.recipe.selective.bgBlur) / 100;
  const { edge, mostRadius } =
    PROXIES.find((each) => width * each.edge <= each.mostRadius) ?? COARSEST;
  const [proxy, radius] = [context.proxy(edge), width * edge];
  const margin = [SUBJECT_MARGIN / proxy.size.width, SUBJECT_MARGIN / proxy.size.height];
  const cutOut = maskedStep(context, { name: 'cutOut', sksl: CUT_OUT, uniforms: { margin } });
  const blurred = passOf(proxy.size, {
    name: 'disc',
    sksl: DISC,
    uniforms: {
      radius,
      samples: Math.round(
        clamp(SAMPLES.perSquareRadius * radius ** 2, SAMPLES.least, SAMPLES.most),
      ),
    },
    inputs: { background: around(withSteps(proxy, cutOut), mostRadius) },
  });
  return maskedStep(context, {
    name: 'backgroundBlur',
    sksl: BLEND,
    // The proxy is soft in itself, so a blur finer than its pixels fades in from the sharp photo.
    uniforms: { onset: smoothstep(0, 1, radius) },
    samples: { blurred: stretched(blurred, context.size) },
    dithers: true,
  });
}
