import { base64 } from '@scure/base';
import { type } from 'arktype';
import type { PartialLook } from '../../domain/recipe/recipe';
import { groupsOf, valuesOf, withValues } from '../../domain/recipe/values';
import { Refusal } from '../../domain/refusal';
import { checkpoint, partOf, type Work } from '../../domain/work';
import { lutFromCube, lutRecipe } from '../cube/cube-format';
import type { ImportedLut, ImportedPreset } from '../imported-preset';
import type { PresetFormat } from '../preset-format';
import { invalidPreset } from '../refusals';
import { firstFaultOf, readSharedRecipe } from './shared-recipe';

export const FORMAT = 'mypreset';
export const VERSION = 1;
/** A multiple of four, so that each piece of base64 is whole. */
const PIECE_LENGTH = 128 * 1024;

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

/** Hermes decodes text and base64 in JavaScript, and a LUT may be 10 MB of either. */
async function inPieces(
  length: number,
  work: Work,
  take: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < length; start += PIECE_LENGTH) {
    if (start > 0) await checkpoint(work, start / length);
    take(start, start + PIECE_LENGTH);
  }
}

function decodeBase64(text: string): Uint8Array {
  try {
    return base64.decode(text);
  } catch {
    throw invalidPreset('Its LUT is not base64');
  }
}

async function readLut(wrapped: string, work: Work): Promise<ImportedLut> {
  // Command-line and mail encoders wrap their lines.
  const text = wrapped.includes('\n') ? wrapped.replace(/\s/g, '') : wrapped;
  const bytes = new Uint8Array(text.length);
  let length = 0;
  await inPieces(text.length, partOf(work, 0, 0.8), (start, end) => {
    const piece = decodeBase64(text.slice(start, end));
    bytes.set(piece, length);
    length += piece.length;
  });
  try {
    return await lutFromCube(bytes.slice(0, length), partOf(work, 0.8, 1));
  } catch (error) {
    throw error instanceof Refusal
      ? invalidPreset(`Its LUT is unsupported. ${error.detail}`)
      : error;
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
  // Our own files name their LUT's amount, and keep just the groups that they were saved with.
  const needsTone = Boolean(file.lut) && !lutUse && !groupsOf(look).includes('tone');
  return { file, look: needsTone ? withValues(look, valuesOf(lutRecipe)) : look };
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
export async function presetFromMypreset(
  json: unknown,
  pack: string | null = null,
  work: Work = {},
): Promise<ImportedPreset> {
  const { file, look } = readEnvelope(json);
  const lut = file.lut ? await readLut(file.lut, work) : null;
  return {
    name: file.name,
    recipe: look,
    lut: lut && { ...lut, amount: file.recipe.lut?.amount ?? lut.amount },
    favorite: file.favorite ?? false,
    pack: file.pack === undefined ? pack : file.pack,
    report: null,
  };
}

async function parseJson(bytes: Uint8Array, work: Work): Promise<unknown> {
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  await inPieces(bytes.length, work, (start, end) => {
    pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  });
  try {
    return JSON.parse(pieces.join(''));
  } catch {
    throw invalidPreset('It is not JSON, or it was cut short');
  }
}

export async function readMypreset(
  bytes: Uint8Array,
  pack: string | null = null,
  work: Work = {},
): Promise<ImportedPreset> {
  const json = await parseJson(bytes, partOf(work, 0, 0.2));
  return presetFromMypreset(json, pack, partOf(work, 0.2, 1));
}

export const mypresetFormat: PresetFormat = {
  extensions: [FORMAT],
  signature: /^\W*\{\s*"/,
  sizeLimit: 'presetBytes',
  refuse: invalidPreset,
  read: (bytes, origin, work) => readMypreset(bytes, origin.pack, work),
};
