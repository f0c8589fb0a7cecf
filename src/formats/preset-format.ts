import type { Limits } from '../domain/limits';
import type { Refusal } from '../domain/refusal';
import type { Work } from '../domain/work';
import type { ImportedPreset } from './imported-preset';

/** What a preset takes from the file around it, unless it says otherwise itself. */
export type Origin = Pick<ImportedPreset, 'name' | 'pack'>;

export interface PresetFormat {
  readonly extensions: readonly string[];
  /** Matches the start of such a file, read a character for each byte. */
  readonly signature: RegExp;
  readonly sizeLimit: keyof Limits;
  /** Most such files in a pack are pictures, not presets. */
  readonly isPhoto?: boolean;
  readonly refuse: (cause: string) => Refusal;
  /** Throws a `Refusal`. */
  readonly read: (
    bytes: Uint8Array,
    origin: Origin,
    work: Work,
  ) => ImportedPreset | Promise<ImportedPreset>;
}
