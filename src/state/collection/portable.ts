import type { Preset } from '../../domain/preset';
import { Refusal } from '../../domain/refusal';
import type { PortablePreset } from '../../formats/mypreset/write-mypreset';
import type { Storage } from '../../storage/storage';

/** The preset with its LUT's bytes in place of their hash. */
export async function portable(
  storage: Storage,
  { name, recipe }: Preset,
): Promise<PortablePreset> {
  if (!recipe.lut) return { name, recipe, lut: null };
  const bytes = await storage.files.read('lut', recipe.lut.hash);
  if (bytes) return { name, recipe, lut: { bytes, amount: recipe.lut.amount } };
  throw new Refusal('LUT missing', `Import the file of “${name}” again, or restore your backup.`);
}

/** The presets that have not lost their LUT file. */
export async function intactAmong<Kept extends Preset>(
  storage: Storage,
  presets: readonly Kept[],
): Promise<Kept[]> {
  const stored = new Set((await storage.files.list('lut')).map(({ name }) => name));
  return presets.filter(({ recipe }) => !recipe.lut || stored.has(recipe.lut.hash));
}
