import { type } from 'arktype';
import type { Revision, Star } from '../../domain/backup/revision';
import { isMypreset } from '../mypreset/mypreset';

/** What a backup adds to a `.mypreset` object. A plain `.mypreset` object is an entry too. */
const backupFields = type({
  'id?': 'string > 0',
  'earlier?': 'string[]',
  'favorite?': 'boolean',
  'starredAt?': 'number',
});

export interface BackupEntry extends Star {
  readonly revision: Revision;
  /** A valid `.mypreset` object, but for its LUT, which is too costly to check in passing. */
  readonly mypreset: object;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/** Null for an entry that this version cannot read. One without an id is known by its hash. */
export async function readBackupEntry(
  bytes: Uint8Array,
  hash: (bytes: Uint8Array) => Promise<string>,
): Promise<BackupEntry | null> {
  const json = parseJson(bytes);
  if (!backupFields.allows(json) || !isMypreset(json)) return null;
  return {
    mypreset: json,
    revision: { id: json.id ?? (await hash(bytes)), earlier: json.earlier ?? [] },
    favorite: json.favorite ?? false,
    starredAt: json.starredAt ?? 0,
  };
}

export const writeBackupEntry = (entry: BackupEntry): Uint8Array => {
  const { mypreset, revision, favorite, starredAt } = entry;
  return new TextEncoder().encode(
    JSON.stringify({ ...mypreset, ...revision, favorite, starredAt }),
  );
};
