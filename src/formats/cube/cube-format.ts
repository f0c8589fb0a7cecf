import { strengthParameter } from '../../domain/recipe/parameters';
import type { ImportedLut, ImportedPreset } from '../imported-preset';
import type { Origin, PresetFormat } from '../preset-format';
import { unsupportedLut } from '../refusals';
import { parseCube } from './parse-cube';

export const lutFromCube = (
  bytes: Uint8Array,
  amount: number = strengthParameter.max,
): ImportedLut => ({
  bytes,
  table: parseCube(bytes),
  amount,
});

/** A LUT is a whole look, so its recipe holds the tone group as well as the color group. */
export const lutRecipe = { basic: { exposure: 0 } } as const;

export const readCube = (bytes: Uint8Array, origin: Origin): ImportedPreset => ({
  ...origin,
  recipe: lutRecipe,
  lut: lutFromCube(bytes),
  favorite: false,
  report: null,
});

export const cubeFormat: PresetFormat = {
  extensions: ['cube'],
  signature: /^\W*LUT_[13]D_SIZE\s/m,
  sizeLimit: 'presetBytes',
  refuse: unsupportedLut,
  read: readCube,
};
