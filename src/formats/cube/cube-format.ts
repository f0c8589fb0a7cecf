import { MEGABYTE } from '../../domain/limits';
import type { ColorGrid } from '../../domain/lut-grid';
import { strengthParameter } from '../../domain/recipe/parameters';
import type { ImportedLut, ImportedPreset } from '../imported-preset';
import type { Origin, PresetFormat } from '../preset-format';
import { unsupportedLut } from '../refusals';
import { parseCube } from './parse-cube';
import { writeCube, writeLut } from './write-cube';

/** A longer file is rewritten: as base64 in a `.mypreset`, it could pass the limit on imports. */
const LONGEST_KEPT_FILE = 20 * MEGABYTE;

export function lutFromCube(
  bytes: Uint8Array,
  amount: number = strengthParameter.max,
): ImportedLut {
  const table = parseCube(bytes);
  return {
    bytes: bytes.length > LONGEST_KEPT_FILE ? writeLut('Imported', table) : bytes,
    table,
    amount,
  };
}

export const lutFromGrid = (title: string, grid: ColorGrid): ImportedLut =>
  lutFromCube(writeCube(title, grid));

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
