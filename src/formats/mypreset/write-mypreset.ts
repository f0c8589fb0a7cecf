import { base64 } from '@scure/base';
import type { PartialLook } from '../../domain/recipe/recipe';
import { joinBytes } from '../binary';
import type { ImportedLut, ImportedPreset } from '../imported-preset';
import { FORMAT, VERSION } from './mypreset';

/** About 20 ms on Hermes. A multiple of 3, so that the pieces' base64 joins up without padding. */
const LUT_PIECE = 3 * 16 * 1024;

/** A preset on its way out. Leave out `favorite` and `pack` of one that goes to somebody else. */
export interface PortablePreset extends Partial<Pick<ImportedPreset, 'favorite' | 'pack'>> {
  readonly name: string;
  readonly recipe: PartialLook;
  readonly lut: Pick<ImportedLut, 'bytes' | 'amount'> | null;
}

/** A `.mypreset` in pieces, so that the caller can pause in the middle of its LUT. */
export function* mypresetPieces(
  { name, recipe, lut, favorite, pack }: PortablePreset,
  extraFields: object = {},
): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  const json = JSON.stringify({
    format: FORMAT,
    version: VERSION,
    name,
    favorite,
    pack,
    recipe: lut ? { ...recipe, lut: { amount: lut.amount } } : recipe,
    ...extraFields,
  });
  if (!lut) {
    yield encoder.encode(json);
    return;
  }
  yield encoder.encode(`${json.slice(0, -1)},"lut":"`);
  for (let from = 0; from < lut.bytes.length; from += LUT_PIECE) {
    yield encoder.encode(base64.encode(lut.bytes.subarray(from, from + LUT_PIECE)));
  }
  yield encoder.encode('"}');
}

export const writeMypreset = (preset: PortablePreset): Uint8Array =>
  joinBytes(...mypresetPieces(preset));
