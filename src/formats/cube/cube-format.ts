import { lutOfGrid, type ColorGrid } from '../../domain/color/lut-grid';
import { strengthParameter } from '../../domain/recipe/parameters';
import { MEGABYTE } from '../../domain/units';
import type { Work } from '../../domain/work';
import type { ImportedLut, ImportedPreset } from '../imported-preset';
import type { Origin, PresetFormat } from '../preset-format';
import { unsupportedLut } from '../refusals';
import { parseCube } from './parse-cube';
import { writeLut } from './write-cube';

/** A longer file is rewritten: as base64 in a `.mypreset`, it could pass the limit on imports. */
const LONGEST_KEPT_FILE = 20 * MEGABYTE;

const FULL_AMOUNT = strengthParameter.max;

export async function lutFromCube(bytes: Uint8Array, work: Work): Promise<ImportedLut> {
  const table = await parseCube(bytes, work);
  const kept = bytes.length > LONGEST_KEPT_FILE ? writeLut('Imported', table) : bytes;
  return { bytes: kept, table, amount: FULL_AMOUNT };
}

export function lutFromGrid(title: string, grid: ColorGrid): ImportedLut {
  const table = lutOfGrid(grid);
  return { bytes: writeLut(title, table), table, amount: FULL_AMOUNT };
}

/** A LUT is a whole look, so its recipe holds the tone group as well as the color group. */
export const lutRecipe = { basic: { exposure: 0 } } as const;

async function readCube(bytes: Uint8Array, origin: Origin, work: Work): Promise<ImportedPreset> {
  const lut = await lutFromCube(bytes, work);
  return { ...origin, recipe: lutRecipe, lut, favorite: false, report: null };
}

export const cubeFormat: PresetFormat = {
  extensions: ['cube'],
  signature: /^\W*LUT_[13]D_SIZE\s/m,
  sizeLimit: 'presetBytes',
  refuse: unsupportedLut,
  read: readCube,
};
