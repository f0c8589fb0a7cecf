import { scaling } from '../../domain/matrix';
import { shortEdge, type Point, type Size } from '../../domain/plane';
import { around, passOf, type Input, type Pass } from '../layer';
import { scaled } from '../sliders';
import type { Stage } from '../stage';

/** The streak at full amount, in short edges. */
const LONGEST_STREAK = 0.12;

/** The weights rise by one for each stride in from either end, as far as the plateau. */
const SMEAR = `
  float4 $apply(float4 color, Place at) {
    const int MOST_SAMPLES = 128;  // enough for a streak of 8,000 pixels
    float4 sum = float4(0.0);
    float total = 0.0;
    for (int index = 1; index < MOST_SAMPLES; index++) {
      float strides = float(index) - ceil($reach);
      if (strides >= $reach) break;
      float2 point = at.pixel + strides * $stride;
      float isInside = step(abs(dot(point, $toFrame) - 0.5), 0.5);
      float weight = isInside * min($reach - abs(strides), $plateau);
      sum += weight * $picture.eval(point);
      total += weight;
    }
    return unpremultiplied(sum / total);
  }
`;

/** Blends the two nearest slices along the motion, so that the streaks stay sharp across it. */
const UNSLICE = `
  float4 $apply(float4 color, Place at) {
    float way = fract(dot(at.pixel, $toSlices) - 0.5);
    float2 before = at.pixel - way * $stride;
    return unpremultiplied(mix($slices.eval(before), $slices.eval(before + $stride), way));
  }
`;

/** The picture cut into columns, or into rows if the motion is nearer to upright. */
interface Slicing {
  readonly isInColumns: boolean;
  /** Of a slice, in pixels. */
  readonly thickness: number;
  /** Pixels of the picture to one pixel of the slices. */
  readonly squeeze: Point;
  /** From one slice to the next along the motion, in pixels of the picture. */
  readonly stride: Point;
}

interface Smear {
  /** Samples for each slice. */
  readonly density: number;
  /** In samples. */
  readonly reach: number;
  readonly plateau: number;
}

function slicingOf(streak: number, degrees: number): Slicing {
  const radians = (degrees * Math.PI) / 180;
  const [across, down] = [Math.cos(radians), -Math.sin(radians)];
  const isInColumns = Math.abs(across) >= Math.abs(down);
  // At this thickness, each of the three passes takes two samples for a pixel of the picture.
  const thickness = Math.max(1, Math.round(Math.sqrt(streak / 2)));
  const length = thickness / (isInColumns ? across : down);
  return {
    isInColumns,
    thickness,
    squeeze: isInColumns ? { x: thickness, y: 1 } : { x: 1, y: thickness },
    stride: { x: across * length, y: down * length },
  };
}

/** Its dot product with a point is how many of these lengths the point is through the slices. */
const per = (length: Point, { isInColumns }: Slicing): number[] =>
  isInColumns ? [1 / length.x, 0] : [0, 1 / length.y];

function smeared(picture: Input, size: Size, slicing: Slicing, smear: Smear): Pass {
  const { stride, squeeze } = slicing;
  const { density, reach, plateau } = smear;
  const [x, y] = [stride.x / squeeze.x / density, stride.y / squeeze.y / density];
  const toFrame = per({ x: size.width, y: size.height }, slicing);
  return passOf(size, {
    name: 'smear',
    sksl: SMEAR,
    uniforms: { stride: [x, y], reach, plateau, toFrame },
    inputs: { picture: { ...picture, reach: { x: Math.abs(x) * reach, y: Math.abs(y) * reach } } },
    dithers: true,
  });
}

function sliced(picture: Pass, slicing: Slicing): Pass {
  const { squeeze, thickness } = slicing;
  const { width, height } = picture.size;
  return smeared(
    { ...around(picture, 0), matrix: scaling(squeeze.x, squeeze.y) },
    { width: Math.ceil(width / squeeze.x), height: Math.ceil(height / squeeze.y) },
    slicing,
    { density: thickness, reach: thickness, plateau: thickness },
  );
}

function streaked(slices: Pass, slicing: Slicing, streak: number): Pass {
  const reach = (streak / Math.hypot(slicing.stride.x, slicing.stride.y) + 1) / 2;
  return smeared(around(slices, 0), slices.size, slicing, { density: 1, reach, plateau: 1 });
}

function unsliced(slices: Pass, size: Size, slicing: Slicing): Pass {
  const { stride, squeeze } = slicing;
  const matrix = scaling(1 / squeeze.x, 1 / squeeze.y);
  return passOf(size, {
    name: 'unslice',
    sksl: UNSLICE,
    uniforms: { stride: [stride.x, stride.y], toSlices: per(squeeze, slicing) },
    inputs: { slices: { ...around(slices, Math.abs(stride.x), Math.abs(stride.y)), matrix } },
    dithers: true,
  });
}

/**
 * A streak has no detail along its length, so it is made on a picture squeezed that way, and costs
 * the same however long it is. The angle runs counterclockwise from level.
 */
export const motionBlurStage: Stage = (picture, { recipe, isTouched }) => {
  const { amount, angle } = recipe.motionBlur;
  if (amount === 0 && !isTouched('motionBlur')) return picture;
  const streak = scaled(amount, LONGEST_STREAK) * shortEdge(picture.size);
  const slicing = slicingOf(streak, angle);
  return unsliced(streaked(sliced(picture, slicing), slicing, streak), picture.size, slicing);
};
