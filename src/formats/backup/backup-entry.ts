import { base64 } from '@scure/base';
import { type } from 'arktype';
import type { EntryHeader } from '../../domain/backup/revision';
import { isMypreset, mypresetObject, type PortablePreset } from '../mypreset/mypreset';

const QUOTE = '"'.charCodeAt(0);
/** No text in an entry but a LUT is this long. */
const LONG_TEXT = 1024;
/** A multiple of 3, so that the base64 of the pieces joins up without padding. */
const LUT_PIECE = 3 * 16 * 1024;

/** What a backup adds to a `.mypreset` object. A plain `.mypreset` object is an entry too. */
const backupFields = type({
  'id?': 'string > 0',
  'earlier?': 'string[]',
  'favorite?': 'boolean',
  'starredAt?': 'number',
  'createdAt?': 'number',
});
const entryText = type('string.json.parse').to(backupFields);

const decoder = new TextDecoder();
const encoder = new TextEncoder();

/** The entry's text with its LUT cut out: decoding a hundred of them takes Hermes many seconds. */
function abridged(bytes: Uint8Array): string {
  let open = bytes.indexOf(QUOTE);
  while (open >= 0) {
    const close = bytes.indexOf(QUOTE, open + 1);
    if (close - open > LONG_TEXT) {
      const head = decoder.decode(bytes.subarray(0, open));
      if (!/"lut"\s*:\s*$/.test(head)) break;
      return `${head}"…${decoder.decode(bytes.subarray(close))}`;
    }
    open = close;
  }
  return decoder.decode(bytes);
}

/** Null for an entry that this version cannot read. One without an id is known by its hash. */
export async function readEntryHeader(
  bytes: Uint8Array,
  hash: (bytes: Uint8Array) => Promise<string>,
): Promise<EntryHeader | null> {
  const json = entryText(abridged(bytes));
  if (json instanceof type.errors || !isMypreset(json)) return null;
  const {
    id = await hash(bytes),
    earlier = [],
    favorite = false,
    starredAt = 0,
    createdAt = 0,
  } = json;
  return { revision: { id, earlier }, favorite, starredAt, createdAt };
}

/** In pieces, so that the caller can pause in the middle of a LUT. */
export function* writeEntry(header: EntryHeader, preset: PortablePreset): Generator<Uint8Array> {
  const { revision, favorite, starredAt, createdAt } = header;
  const lut = preset.lut && { ...preset.lut, bytes: new Uint8Array() };
  const mypreset = mypresetObject({ ...preset, lut, favorite });
  const json = JSON.stringify({ ...mypreset, ...revision, starredAt, createdAt, lut: undefined });
  if (!preset.lut) {
    yield encoder.encode(json);
    return;
  }
  const { bytes } = preset.lut;
  yield encoder.encode(`${json.slice(0, -1)},"lut":"`);
  for (let from = 0; from < bytes.length; from += LUT_PIECE) {
    yield encoder.encode(base64.encode(bytes.subarray(from, from + LUT_PIECE)));
  }
  yield encoder.encode('"}');
}
