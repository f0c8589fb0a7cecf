import { type } from 'arktype';
import type { EntryHeader } from '../../domain/backup/revision';
import { isMypreset } from '../mypreset/mypreset';
import { mypresetPieces, type PortablePreset } from '../mypreset/write-mypreset';

const QUOTE = '"'.charCodeAt(0);
/** No text in an entry but a LUT is this long. */
const LONG_TEXT = 1024;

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

export function writeEntry(header: EntryHeader, preset: PortablePreset): Iterable<Uint8Array> {
  const { revision, favorite, starredAt, createdAt } = header;
  return mypresetPieces({ ...preset, favorite }, { ...revision, starredAt, createdAt });
}
