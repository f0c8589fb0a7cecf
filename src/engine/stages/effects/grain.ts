import { longEdge, type Size } from '../../../domain/plane';
import { withSteps } from '../../layer';
import { signalStep, type Signal } from '../../signal';
import { scaled } from '../../sliders';
import type { Stage } from '../../stage';

/** Grains along the long edge at size 0, and how many times larger they are at size 100. */
const MOST_GRAINS = 1500;
const SIZE_RANGE = 3;
/** A clump is this many grains wide. */
const CLUMP_WIDTH = 1.9;
const CLUMP_STRENGTH = 0.6;

const PATTERN = `
  // Gradient noise, with the four corners of a cell worked out side by side.
  float $noise(float2 point) {
    float2 cell = floor(point);
    float2 inside = point - cell;
    float4 lines = fract((cell.xxyy + float4(0.0, 1.0, 0.0, 1.0)) * 0.1031) + 0.31;
    float4 seed = lines.xyxy * (lines.zzww + 33.33) + lines.zzww * 17.17;
    seed = fract(seed * (seed + lines.xyxy));
    float4 slopes = (seed - 0.5) * (inside.x - float4(0.0, 1.0, 0.0, 1.0))
                  + (fract(seed * 29.0) - 0.5) * (inside.y - float4(0.0, 0.0, 1.0, 1.0));
    float2 eased = inside * inside * (3.0 - 2.0 * inside);
    float2 columns = mix(slopes.xy, slopes.zw, eased.y);
    return 2.0 * mix(columns.x, columns.y, eased.x);
  }

  // Two lattices, turned so that neither lines up with the other or with the pixels.
  float $measure(Place at) {
    float2 point = at.pixel * $grainsPerPixel;
    float grains = $noise(float2x2(0.8, 0.6, -0.6, 0.8) * point);
    float clumps = $noise(float2x2(0.28, 0.96, -0.96, 0.28) * point / ${CLUMP_WIDTH});
    return dot($strengths, float2(grains, clumps));
  }
`;

const GRAIN = `
  float4 $apply(float4 color, Place at) {
    float tone = luma(color.rgb);
    float midtones = 0.12 + 3.52 * tone * (1.0 - tone);
    return float4(saturate(color.rgb + $amount * midtones * grainPattern), color.a);
  }
`;

/** What is left of noise when a pixel averages this many of its cells across. */
const visibility = (cellsPerPixel: number): number => 1 / (1 + 0.85 * cellsPerPixel ** 3);

function patternOf(grainSize: number, size: Size): Signal {
  const grainsPerPixel = MOST_GRAINS / SIZE_RANGE ** scaled(grainSize, 1) / longEdge(size);
  const strengths = [
    visibility(grainsPerPixel),
    CLUMP_STRENGTH * visibility(grainsPerPixel / CLUMP_WIDTH),
  ];
  return { name: 'grainPattern', range: 1, sksl: PATTERN, uniforms: { grainsPerPixel, strengths } };
}

export const grainStage: Stage = (picture, context) => {
  const { grain, grainSize } = context.recipe.effects;
  if (grain === 0 && !context.isTouched('effects.grain')) return picture;
  const isHeld = context.isDragging && !context.isTouched('effects.grainSize');
  return withSteps(picture, signalStep(context, patternOf(grainSize, picture.size), isHeld), {
    name: 'grain',
    sksl: GRAIN,
    uniforms: { amount: scaled(grain, 0.3) },
  });
};
