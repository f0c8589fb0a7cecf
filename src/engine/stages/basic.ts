import { balanceStops, BLOWN_EXPONENT } from '../../domain/color/white-balance';
import type { Basic } from '../../domain/recipe/recipe';
import { broadDetailStep } from '../detail';
import { exposureIncludes, gainOf } from '../exposure';
import { withSteps, type Step } from '../layer';
import { scaled } from '../sliders';
import type { Stage, StageContext } from '../stage';

const TONE_OF_REGION = `
  float $regionTone(float3 rgb) { return saturate(luma(rgb) - broadDetail * toneSlope); }
`;

const TONE_OF_PIXEL = `float $regionTone(float3 rgb) { return luma(rgb); }`;

const LIGHT = `
  // Shadows and Highlights dodge and burn whole regions, so the detail inside keeps its contrast.
  float $dodge(float tone) {
    float depth = (1.0 - tone) * (1.0 - tone);
    float height = tone * tone;
    float nearWhite = height * height;
    return 1.0 + $shadows * depth * depth
               + $highlights * height * (1.0 - 0.55 * nearWhite * nearWhite);
  }

  float2 $toneCurve(float2 tones) {
    const float pivot = 0.48;
    tones += $contrast * tones * (1.0 - tones) * (tones - pivot);
    float2 depth = (1.0 - tones) * (1.0 - tones);
    return saturate(tones + $whites * tones * tones * tones + $blacks * depth * depth);
  }

  float3 $gainFor(float3 rgb) {
    float blown = darkest(rgb);
    ${'blown *= blown; '.repeat(Math.log2(BLOWN_EXPONENT))}
    return mix($gain, float3($exposure), blown);
  }

  float4 $apply(float4 color, Place at) {
    float region = $regionTone(color.rgb) * $exposure;
    float dodge = $dodge(rolledOff(float2(region), $exposure).x);
    float3 gain = $gainFor(color.rgb) * dodge;
    float3 lit = gained(color.rgb, gain);
    float2 from = rangeOf(lit);
    float2 to = $toneCurve(rolledOff(from, brightest(gain)));
    toneSlope *= $exposure * dodge * slopeBetween(from, to);
    return float4(withRange(lit, from, to), color.a);
  }
`;

const COLOR = `
  // Vibrance works on muted colors. It spares strong ones, and the oranges of skin.
  float $vibranceFor(float3 rgb, float2 range) {
    float muted = range.x / range.y;
    float skin = saturate(5.0 * min(rgb.r - rgb.g, rgb.g - rgb.b) / (range.y - range.x));
    return 1.0 + $vivid * muted * (1.0 - 0.75 * skin) - $faded * (0.6 + 0.4 * muted);
  }

  float4 $apply(float4 color, Place at) {
    float2 from = rangeOf(color.rgb);
    float saturation = $saturation * $vibranceFor(color.rgb, from);
    float2 to = saturate(mix(float2(grayOf(color.rgb)), from, saturation));
    float3 rgb = withRange(color.rgb, from, to);
    drainedColor = color.rgb - rgb;
    return float4(rgb, color.a);
  }
`;

function lightSteps(name: string, basic: Basic, context: StageContext, isLocal: boolean): Step[] {
  const uniforms = {
    gain: balanceStops(basic).map((stops) => gainOf(stops + basic.exposure)),
    exposure: gainOf(basic.exposure),
    shadows: scaled(basic.shadows, 1.35, -0.55),
    highlights: scaled(basic.highlights, 0.34, -0.34),
    contrast: scaled(basic.contrast, 1.9, -1.3),
    whites: scaled(basic.whites, 0.3, -0.15),
    blacks: scaled(basic.blacks, 0.11, -0.2),
  };
  const light = { includes: exposureIncludes, uniforms };
  if (!isLocal) return [{ ...light, name: `${name}Light`, sksl: TONE_OF_PIXEL + LIGHT }];
  return [
    broadDetailStep(context),
    { ...light, name: `${name}LocalLight`, sksl: TONE_OF_REGION + LIGHT },
  ];
}

const colorStep = (name: string, { vibrance, saturation }: Basic): Step => ({
  name: `${name}Color`,
  sksl: COLOR,
  includes: exposureIncludes,
  uniforms: {
    vivid: scaled(vibrance, 1.3, 0),
    faded: scaled(vibrance, 0, 1),
    saturation: 1 + scaled(saturation, 0.9, -1),
  },
});

/**
 * The ten Adjust sliders, which the subject and the background have too. While `isTouched`, every
 * step stays, whatever the values.
 */
export function basicSteps(
  name: string,
  basic: Basic,
  context: StageContext,
  isTouched: boolean,
): Step[] {
  const { vibrance, saturation, ...light } = basic;
  const isInForce = (...values: number[]): boolean =>
    isTouched || values.some((value) => value !== 0);
  const isLocal = isInForce(basic.highlights, basic.shadows) && !context.isColorList;
  return [
    ...(isInForce(...Object.values(light)) ? lightSteps(name, basic, context, isLocal) : []),
    ...(isInForce(vibrance, saturation) ? [colorStep(name, basic)] : []),
  ];
}

export const basicStage: Stage = (picture, context) =>
  withSteps(
    picture,
    ...basicSteps('basic', context.recipe.basic, context, context.isTouched('basic')),
  );
