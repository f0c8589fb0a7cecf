import { base64 } from '@scure/base';
import { type } from 'arktype';
import type { PartialLook } from '../../domain/recipe/recipe';
import { groupsOf } from '../../domain/recipe/values';
import { problemOf } from '../../domain/refusal';
import { lutFromCube, lutRecipe } from '../cube/cube-format';
import type { ImportedLut, ImportedPreset } from '../imported-preset';
import type { PresetFormat } from '../preset-format';
import { invalidPreset } from '../refusals';
import { firstFaultOf, readSharedRecipe } from './shared-recipe';

const FORMAT = 'mypreset';
const VERSION = 1;

const envelope = type({
  format: type.unit(FORMAT),
  version: type.unit(VERSION),
  name: type(/\S/).describe('text that is not blank'),
  recipe: { 'lut?': type({ 'amount?': '0 <= number <= 100' }).or('null') },
  'lut?': 'string | null',
  'favorite?': 'boolean',
  'pack?': 'string | null',
});

const newerEnvelope = type({ format: type.unit(FORMAT), version: type.number.moreThan(VERSION) });

/** A preset on its way out. Leave out `favorite` and `pack` of one that goes to somebody else. */
export interface PortablePreset extends Partial<Pick<ImportedPreset, 'favorite' | 'pack'>> {
  readonly name: string;
  readonly recipe: PartialLook;
  readonly lut: Pick<ImportedLut, 'bytes' | 'amount'> | null;
}

export function mypresetObject({ name, recipe, lut, favorite, pack }: PortablePreset): object {
  const shared = lut ? { ...recipe, lut: { amount: lut.amount } } : recipe;
  const cube = lut ? base64.encode(lut.bytes) : undefined;
  return { format: FORMAT, version: VERSION, name, favorite, pack, recipe: shared, lut: cube };
}

export const writeMypreset = (preset: PortablePreset): Uint8Array =>
  new TextEncoder().encode(`${JSON.stringify(mypresetObject(preset), null, 2)}\n`);

function decodeCube(text: string): Uint8Array {
  try {
    // Command-line and mail encoders wrap their lines.
    return base64.decode(text.includes('\n') ? text.replace(/\s/g, '') : text);
  } catch {
    throw invalidPreset('Its LUT is not base64');
  }
}

function readLut(text: string, amount: number | undefined): ImportedLut {
  const bytes = decodeCube(text);
  try {
    return lutFromCube(bytes, amount);
  } catch (error) {
    throw invalidPreset(`Its LUT is unsupported. ${problemOf(error, '').detail}`);
  }
}

/** Checks all but the LUT, which is by far the largest part. Unknown fields are passed over. */
function readEnvelope(json: unknown): { file: typeof envelope.infer; look: PartialLook } {
  if (newerEnvelope.allows(json)) {
    throw invalidPreset('It was made by a newer version of this app. Update, then try again.');
  }
  const file = envelope(json);
  if (file instanceof type.errors) throw invalidPreset(firstFaultOf(file));
  if (Array.isArray(file.recipe)) throw invalidPreset('recipe must be an object (was an array)');

  const { lut: lutUse, ...sliders } = file.recipe;
  if (lutUse && !file.lut) throw invalidPreset('Its recipe uses a LUT that is not in the file');
  const look = readSharedRecipe(file.lut ? sliders : file.recipe);
  const isBareLut = Boolean(file.lut) && !lutUse && groupsOf(look).length === 0;
  return { file, look: isBareLut ? lutRecipe : look };
}

/** Quick, since it does not decode the LUT. */
export function isMypreset(json: unknown): boolean {
  try {
    readEnvelope(json);
    return true;
  } catch {
    return false;
  }
}

/** `pack` is for a file that says nothing of packs. */
export function presetFromMypreset(json: unknown, pack: string | null = null): ImportedPreset {
  const { file, look } = readEnvelope(json);
  return {
    name: file.name,
    recipe: look,
    lut: file.lut ? readLut(file.lut, file.recipe.lut?.amount) : null,
    favorite: file.favorite ?? false,
    pack: file.pack === undefined ? pack : file.pack,
    report: null,
  };
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw invalidPreset('It is not JSON, or it was cut short');
  }
}

export const readMypreset = (bytes: Uint8Array, pack: string | null = null): ImportedPreset =>
  presetFromMypreset(parseJson(bytes), pack);

export const mypresetFormat: PresetFormat = {
  extensions: [FORMAT],
  signature: /^\W*\{\s*"/,
  sizeLimit: 'presetBytes',
  refuse: invalidPreset,
  read: (bytes, origin) => readMypreset(bytes, origin.pack),
};
