import { aligned, passOf, withSteps, type Step } from './layer';
import type { StageContext } from './stage';
import { copyStep } from './stages/geometry';

/**
 * A number for each pixel that depends on the unedited photo and on no amount: its detail, say, or
 * the pattern of the grain. Its SkSL defines `float $measure(Place at)`.
 */
export interface Signal extends Step {
  /** It lies within this much of 0. */
  readonly range: number;
}

/** Level 128 stands for 0 exactly. */
const PACK = `
  float4 $apply(float4 color, Place at) {
    return float4(float3((128.0 + 127.0 * $measure(at) / $range) / 255.0), 1.0);
  }
`;

const UNPACK = `float $measure(Place at) { return ($packed.r * 255.0 - 128.0) * ($range / 127.0); }`;

/**
 * The step after which a signal can be read, as a `float` of its own name. During a drag the signal
 * is measured once, into an image, and each frame only reads that.
 */
export function signalStep(
  context: StageContext,
  signal: Signal,
  isHeld: boolean = context.isDragging,
): Step {
  const { name } = signal;
  const publish = `
    float ${name};
    float4 $apply(float4 color, Place at) {
      ${name} = $measure(at);
      return color;
    }
  `;
  if (!isHeld) return { ...signal, sksl: signal.sksl + publish };
  const range = `const float $range = ${signal.range};`;
  const pack = { ...signal, name: `${name}Packed`, sksl: range + signal.sksl + PACK };
  const packed = withSteps(passOf(context.size, copyStep(context.unedited)), pack);
  return {
    name: `${name}Held`,
    sksl: range + UNPACK + publish,
    samples: { packed: aligned(packed) },
  };
}
