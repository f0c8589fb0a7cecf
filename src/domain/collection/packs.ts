import type { CustomPreset } from './custom-preset';

/** Presets that were imported together from one zip. */
export interface Pack {
  readonly name: string;
  readonly presets: readonly CustomPreset[];
}

/** In the order of each pack's first preset. */
export function packsOf(presets: readonly CustomPreset[]): Pack[] {
  const members = new Map<string, CustomPreset[]>();
  for (const preset of presets) {
    if (preset.pack === null) continue;
    const pack = members.get(preset.pack) ?? [];
    pack.push(preset);
    members.set(preset.pack, pack);
  }
  return Array.from(members, ([name, inPack]) => ({ name, presets: inPack }));
}
