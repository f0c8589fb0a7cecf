import { identityGrid } from '../../domain/color/lut-grid';
import type { Rgb } from '../../domain/pixels';
import { basicParameters, effectParameters } from '../../domain/recipe/parameters';
import { neutralRecipe, type PartialLook } from '../../domain/recipe/recipe';
import { valuesOf, withValues } from '../../domain/recipe/values';
import { keysOf } from '../../domain/records';
import { writeCube } from './write-cube';

/** The size that video editors and cameras all take. */
const SHARED_SIZE = 33;

/** What a look loses as a LUT, which sees one pixel's color and nothing round it. */
export interface CubeLosses {
  readonly leftOut: readonly string[];
  /** Kept as a plain tone curve, without their care for local detail. */
  readonly approximated: readonly string[];
}

export function cubeLossesOf(partial: PartialLook): CubeLosses {
  const { basic, effects, gradient, spotlight, motionBlur, texture } = withValues(
    neutralRecipe,
    valuesOf(partial),
  );
  const specials = {
    'Linear Gradient': gradient.on && gradient.exposure !== 0,
    Spotlight: spotlight.on && spotlight.strength !== 0,
    'Motion Blur': motionBlur.amount !== 0,
    Texture: texture.kind !== null && texture.opacity !== 0,
  };
  const usedEffects = keysOf(effectParameters).filter(
    (name) => effectParameters[name].fades && effects[name] !== 0,
  );
  const usedLocalTones = (['highlights', 'shadows'] as const).filter((name) => basic[name] !== 0);
  return {
    leftOut: [
      ...usedEffects.map((name) => effectParameters[name].label),
      ...keysOf(specials).filter((name) => specials[name]),
    ],
    approximated: usedLocalTones.map((name) => basicParameters[name].label),
  };
}

/** `mapColors` runs colors through the look, as `Renderer.mapColors` does. */
export const lookAsCube = (
  name: string,
  mapColors: (colors: readonly Rgb[]) => readonly Rgb[],
): Uint8Array =>
  writeCube(name, { size: SHARED_SIZE, colors: mapColors(identityGrid(SHARED_SIZE).colors) });
