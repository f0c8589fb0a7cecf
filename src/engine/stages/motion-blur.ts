import { shortEdge, type Point } from '../../domain/plane';
import { around, passOf, type Pass } from '../layer';
import { scaled } from '../sliders';
import type { Stage } from '../stage';

/** The streak at full amount, in short edges. */
const LONGEST_STREAK = 0.12;
/** Each pass fills the gaps between the samples of the one before: 3 × n samples do for n³. */
const PASSES = 3;
/** In pixels. Samples further apart than this would show as separate ghosts. */
const WIDEST_GAP = 1;

/** Not in linear light: the GPU blends neighbors in sRGB, and mixing the two beads thin lines. */
const smearOf = (samples: number): string => `
  float4 $apply(float4 color, Place at) {
    const float SAMPLES = ${samples}.0;
    float4 sum = float4(0.0);
    for (float index = 0.5; index < SAMPLES; index++) {
      sum += $picture.eval(at.pixel + $stride * (index - SAMPLES / 2.0));
    }
    return unpremultiplied(sum / SAMPLES);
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
  const streak = scaled(amount, longest);
  // The count is part of the shader, so a drag starts with enough for any amount.
  const covered = isTouched('motionBlur.amount') ? longest : streak;
  const samples = Math.max(1, Math.ceil((covered / WIDEST_GAP) ** (1 / PASSES)));
  const radians = (angle * Math.PI) / 180;
  const gaps = Array.from({ length: PASSES }, (_, pass) => streak / samples ** (pass + 1));
  return gaps
    .map((gap) => ({ x: gap * Math.cos(radians), y: -gap * Math.sin(radians) }))
    .reduce((sharper, stride) => smeared(sharper, samples, stride), picture);
};
