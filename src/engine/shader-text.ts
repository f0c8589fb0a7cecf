import { shortEdge } from '../domain/plane';
import type { Pass, Step, Uniform } from './layer';
import { prelude } from './prelude';

const MATRIX_LENGTH = 9;
/** Enough to give back any 32-bit float. */
const FLOAT_DIGITS = 9;

/** Interleaved gradient noise of under half a level, so that an untouched pixel keeps its value. */
const DITHER = `
  float noise = fract(52.9829189 * fract(dot(floor(pixel), float2(0.06711056, 0.00583715))));
  color.rgb += (noise - 0.5) * (0.9 / 255.0);
`;

type Uniforms = NonNullable<Step['uniforms']>;

const placeUniforms = ({ size }: Pass): Uniforms => ({
  framesPerPixel: [1 / size.width, 1 / size.height],
  shortEdgesPerPixel: 1 / shortEdge(size),
});

/** In the order in which `shaderTextOf` declares them. */
export const uniformsOf = (pass: Pass): number[] =>
  [placeUniforms(pass), ...pass.steps.map((step) => step.uniforms ?? {})].flatMap((uniforms) =>
    Object.values(uniforms).flat(),
  );

function typeOf(uniform: Uniform): string {
  if (typeof uniform === 'number') return 'float';
  return uniform.length === MATRIX_LENGTH ? 'float3x3' : `float${uniform.length}`;
}

const declarationsOf = ({ isFixed }: Pass, uniforms: Uniforms, prefix: string): string[] =>
  Object.entries(uniforms).map(([key, value]) => {
    const type = typeOf(value);
    if (!isFixed) return `uniform ${type} ${prefix}${key};`;
    const numbers = [value].flat().map((number) => number.toPrecision(FLOAT_DIGITS));
    return `const ${type} ${prefix}${key} = ${type}(${numbers.join(', ')});`;
  });

const named = ({ name }: Step, lines: string[]): string =>
  lines.join('\n').replaceAll('$', `${name}_`);

const definitionOf = (pass: Pass, step: Step): string =>
  named(step, [
    ...declarationsOf(pass, step.uniforms ?? {}, '$'),
    ...Object.keys(step.inputs ?? {}).map((key) => `uniform shader $${key};`),
    ...Object.keys(step.samples ?? {}).map((key) => `uniform shader $${key}Layer; float4 $${key};`),
    step.sksl,
  ]);

/** Skia moves a sampler's matrix to the vertex shader only for `eval(pixel)` in `main` itself. */
const callOf = (step: Step): string =>
  named(step, [
    ...Object.keys(step.samples ?? {}).map((key) => `$${key} = $${key}Layer.eval(pixel);`),
    'color = $apply(color, at);',
  ]);

/** The SkSL of one shader that takes all the steps of a pass. */
export const shaderTextOf = (pass: Pass): string => `
  ${declarationsOf(pass, placeUniforms(pass), '').join('\n')}
  ${prelude}
  ${[...new Set(pass.steps.flatMap((step) => step.includes ?? []))].join('\n')}
  ${pass.steps.map((step) => definitionOf(pass, step)).join('\n')}

  half4 main(float2 pixel) {
    Place at = Place(pixel, pixel * framesPerPixel, pixel * shortEdgesPerPixel);
    float4 color = float4(0.0);
    ${pass.steps.map(callOf).join('\n')}
    ${pass.steps.some((step) => step.dithers) ? DITHER : ''}
    color = saturate(color);
    return half4(color.rgb * color.a, color.a);
  }
`;
