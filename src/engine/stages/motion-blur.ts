import { shortEdge, type Point } from '../../domain/plane';
import { motionBlurParameters } from '../../domain/recipe/parameters';
import { around, passOf, type Pass } from '../layer';
import type { Stage } from '../stage';

/** The streak at full amount, in short edges. */
const LONGEST_STREAK = 0.12;
/** Each pass fills the gaps between the samples of the one before: 3 × n samples do for n³. */
const PASSES = 3;
/** In pixels. Samples further apart than this would show as separate ghosts. */
const WIDEST_GAP = 1.25;

/** Squaring is near enough to linear light for highlights to streak as they do in a camera. */
const smearOf = (samples: number): string => `
  float4 $apply(float4 color, Place at) {
    const float SAMPLES = ${samples}.0;
    float4 sum = float4(0.0);
    for (float index = 0.5; index < SAMPLES; index++) {
      float4 seen = $picture.eval(at.pixel + $stride * (index - SAMPLES / 2.0));
      sum += float4(seen.rgb * unpremultiplied(seen).rgb, seen.a);
    }
    return float4(sqrt(unpremultiplied(sum).rgb), sum.a / SAMPLES);
  }
`;

function smeared(picture: Pass, samples: number, stride: Point): Pass {
  const strides = (samples - 1) / 2;
  return passOf(picture.size, {
    name: `smear${samples}`,
    sksl: smearOf(samples),
    uniforms: { stride: [stride.x, stride.y] },
    inputs: {
      picture: around(picture, Math.abs(stride.x) * strides, Math.abs(stride.y) * strides),
    },
    dithers: true,
  });
}

/** The angle runs counterclockwise from level. */
export const motionBlurStage: Stage = (picture, { recipe, isTouched }) => {
  const { amount, angle } = recipe.motionBlur;
  if (amount === 0 && !isTouched('motionBlur')) return picture;
  const longest = LONGEST_STREAK * shortEdge(picture.size);
  // Counted for the longest streak, so that dragging the amount compiles no shader.
  const samples = Math.ceil((longest / WIDEST_GAP) ** (1 / PASSES));
  const streak = (longest * amount) / motionBlurParameters.amount.max;
  const radians = (angle * Math.PI) / 180;
  const gaps = Array.from({ length: PASSES }, (_, pass) => streak / samples ** (pass + 1));
  return gaps
    .map((gap) => ({ x: gap * Math.cos(radians), y: -gap * Math.sin(radians) }))
    .reduce((sharper, stride) => smeared(sharper, samples, stride), picture);
};
