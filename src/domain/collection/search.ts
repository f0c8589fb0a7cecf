import type { Preset } from '../preset';
import { isCustom } from './custom-preset';

const withoutAccents = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The presets whose name, pack or built-in category holds every word of the query. */
export function searchPresets<Found extends Preset>(
  presets: readonly Found[],
  query: string,
): readonly Found[] {
  const words = withoutAccents(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return presets;
  return presets.filter((preset) => {
    const shelf = isCustom(preset) ? (preset.pack ?? '') : preset.category;
    const text = withoutAccents(`${preset.name} ${shelf}`);
    return words.every((word) => text.includes(word));
  });
}
