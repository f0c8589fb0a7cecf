import { textureKinds } from '../../src/domain/recipe/parameters';
import type { Values } from '../../src/domain/recipe/recipe';
import { recordOf } from '../../src/domain/records';

/** Everything whose result depends on the size of the picture, at full strength. */
export const strongestEffects: Readonly<Record<string, Values>> = {
  'shadows and highlights': { 'basic.shadows': 100, 'basic.highlights': -100 },
  clarity: { 'effects.clarity': 100 },
  sharpness: { 'effects.sharpness': 100 },
  'fine grain': { 'effects.grain': 100, 'effects.grainSize': 0 },
  'coarse grain': { 'effects.grain': 100, 'effects.grainSize': 100 },
  vignette: { 'effects.vignette': -100 },
  glow: { 'effects.glow': 100 },
  gradient: { 'gradient.on': true, 'gradient.exposure': -5 },
  spotlight: { 'spotlight.on': true, 'spotlight.strength': 100 },
  'motion blur': { 'motionBlur.amount': 100, 'motionBlur.angle': 5 },
  ...recordOf(textureKinds, (kind) => ({ 'texture.kind': kind, 'texture.opacity': 100 })),
};
