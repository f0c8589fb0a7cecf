import { fileNameOf, stemOf } from '../file-name';
import type { ImportedPreset } from '../imported-preset';
import type { PresetFormat } from '../preset-format';
import type { PackFile } from './list-pack';

/** Words with which sellers mark one look's copies for each app. */
const EDITION_WORDS = /\b(mobile|desktop|dng|xmp|lrtemplate|lut|cube|lightroom|preset)\b/g;

/** "01_Warm-Dusk (Mobile)" and "01 Warm Dusk" name one look. */
const lookName = (name: string): string =>
  name
    .toLowerCase()
    .replace(/[\s_.()[\]–-]+/g, ' ')
    .replace(EDITION_WORDS, '')
    .replace(/ /g, '');

interface KeptLook {
  readonly file: PackFile;
  /** A look has one copy in each format, so a second file of that format is another look. */
  readonly formats: Set<PresetFormat>;
}

/** The looks taken from a pack so far, to tell which later files only repeat one of them. */
export class KeptLooks {
  private readonly byName = new Map<string, KeptLook[]>();

  add(file: PackFile, preset: ImportedPreset): void {
    const look = { file, formats: new Set([file.format]) };
    for (const name of new Set([stemOf(file.path), preset.name].map(lookName))) {
      this.byName.set(name, [...(this.byName.get(name) ?? []), look]);
    }
  }

  /** The name of the kept file that `file`, known as `name`, is a copy of. */
  claimCopy(file: PackFile, name: string): string | null {
    const namesakes = this.byName.get(lookName(name)) ?? [];
    const original =
      namesakes.find((look) => look.file.checksum === file.checksum) ??
      namesakes.find((look) => !look.formats.has(file.format));
    original?.formats.add(file.format);
    return original ? fileNameOf(original.file.path) : null;
  }
}
