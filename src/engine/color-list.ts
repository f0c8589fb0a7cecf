import { identityMatrix } from '../domain/matrix';
import type { Rgb } from '../domain/pixels';
import { passOf, texels, withSteps, type Pass, type Step } from './layer';
import { serialOf } from './layer-cache';
import type { Painter } from './painter';
import { CHANNELS } from './raster';
import { allOf } from './regions';
import { colorStages } from './render-order';
import type { Scene } from './scene';
import type { StageContext } from './stage';
import { copyStep } from './stages/geometry';
import { numbersLayer } from './table';

const LEVELS = 255;

export type ColorLook = Pick<Scene, 'recipe' | 'lut'>;

/** A surface has eight bits, so a color is read twice: whole levels, then what is left over. */
const digitStep = (isRemainder: boolean): Step => ({
  name: 'digit',
  uniforms: { isRemainder: Number(isRemainder) },
  sksl: `
    float4 $apply(float4 color, Place at) {
      float3 levels = saturate(color.rgb) * 255.0;
      return float4(mix(floor(levels) / 255.0, fract(levels), $isRemainder), 1.0);
    }
  `,
});

function planOfColors(look: ColorLook, colors: readonly Rgb[]): Pass {
  const edge = Math.max(1, Math.ceil(Math.sqrt(colors.length)));
  const size = { width: edge, height: edge };
  const shape = { name: 'colorList', key: serialOf(colors), size };
  const unedited = texels(numbersLayer(shape, (index) => colors[index] ?? []));
  const list = passOf(size, copyStep(unedited));
  const context: StageContext = {
    ...look,
    size,
    unedited,
    toSource: identityMatrix,
    isColorList: true,
    isDragging: false,
    isTouched: () => false,
    proxy: () => list,
    uneditedProxy: () => list,
  };
  return colorStages.reduce((picture, stage) => stage(picture, context), list);
}

export function mapColors(painter: Painter, look: ColorLook, colors: readonly Rgb[]): Rgb[] {
  const plan = planOfColors(look, colors);
  const [levels, remainders] = [false, true].map(
    (isRemainder) =>
      painter.pixelsOf(withSteps(plan, digitStep(isRemainder)), allOf(plan.size)).data,
  );
  const valueAt = (byte: number): number => (levels[byte] + remainders[byte] / LEVELS) / LEVELS;
  return colors.map((_, index) => {
    const start = index * CHANNELS;
    return [valueAt(start), valueAt(start + 1), valueAt(start + 2)];
  });
}
