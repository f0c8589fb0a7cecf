import type { SkRuntimeEffect, SkShader } from '@shopify/react-native-skia';
import { shortEdge } from '../domain/plane';
import type { Pass, Step, Uniform } from './layer';
import { prelude } from './prelude';
import type { SkiaApi } from './skia';

const MATRIX_LENGTH = 9;

/** Interleaved gradient noise of under half a level, so that an untouched pixel keeps its value. */
const DITHER = `
  float noise = fract(52.9829189 * fract(dot(floor(pixel), float2(0.06711056, 0.00583715))));
  color.rgb += (noise - 0.5) * (0.9 / 255.0);
`;

function typeOf(uniform: Uniform): string {
  if (typeof uniform === 'number') return 'float';
  return uniform.length === MATRIX_LENGTH ? 'float3x3' : `float${uniform.length}`;
}

function textOfStep({ name, sksl, uniforms = {}, inputs = {} }: Step): string {
  return [
    ...Object.entries(uniforms).map(([key, value]) => `uniform ${typeOf(value)} $${key};`),
    ...Object.keys(inputs).map((key) => `uniform shader $${key};`),
    sksl,
  ]
    .join('\n')
    .replaceAll('$', `${name}_`);
}

const textOf = (steps: readonly Step[]): string => `
  uniform float2 framesPerPixel;
  uniform float shortEdgesPerPixel;
  ${prelude}
  ${[...new Set(steps.flatMap((step) => step.includes ?? []))].join('\n')}
  ${steps.map(textOfStep).join('\n')}

  half4 main(float2 pixel) {
    Place at = Place(pixel, pixel * framesPerPixel, pixel * shortEdgesPerPixel);
    float4 color = float4(0.0);
    ${steps.map((step) => `color = ${step.name}_apply(color, at);`).join('\n')}
    ${steps.some((step) => step.dithers) ? DITHER : ''}
    color = saturate(color);
    return half4(color.rgb * color.a, color.a);
  }
`;

const uniformsOf = ({ size, steps }: Pass): number[] => [
  1 / size.width,
  1 / size.height,
  1 / shortEdge(size),
  ...steps.flatMap((step) => Object.values(step.uniforms ?? {}).flat()),
];

/** Fuses the steps of a pass into one shader, compiled once for each set of steps. */
export class Programs {
  private readonly compiled = new Map<string, SkRuntimeEffect>();

  constructor(private readonly skia: SkiaApi) {}

  /** `inputs` are those of all the steps, in order. */
  shaderOf(pass: Pass, inputs: SkShader[]): SkShader {
    return this.programOf(pass.steps).makeShaderWithChildren(uniformsOf(pass), inputs);
  }

  dispose(): void {
    this.compiled.forEach((program) => program.dispose());
    this.compiled.clear();
  }

  private programOf(steps: readonly Step[]): SkRuntimeEffect {
    const names = steps.map((step) => step.name).join(', ');
    const program = this.compiled.get(names) ?? this.skia.RuntimeEffect.Make(textOf(steps));
    if (!program) throw new Error(`The shader for ${names} does not compile`);
    this.compiled.set(names, program);
    return program;
  }
}
