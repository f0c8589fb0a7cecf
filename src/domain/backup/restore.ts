import {
  customPreset,
  newPreset,
  type CustomPreset,
  type PresetDraft,
  type Stamp,
} from '../collection/custom-preset';
import { nameGiver } from '../collection/names';
import { laterStar, type EntryHeader } from './revision';

export type BackedUpPreset = PresetDraft & EntryHeader;

/** Each revision once, with its latest star, less those that are deleted or have a descendant. */
function latestOf(
  backedUp: readonly BackedUpPreset[],
  local: readonly CustomPreset[],
  deletedIds: readonly string[],
): BackedUpPreset[] {
  const replaced = [...local, ...backedUp].flatMap(({ revision }) => revision.earlier);
  const outdated = new Set([...deletedIds, ...replaced]);
  const latest = new Map<string, BackedUpPreset>();
  for (const entry of backedUp) {
    const seen = latest.get(entry.revision.id);
    if (outdated.has(entry.revision.id) || (seen && seen.starredAt >= entry.starredAt)) continue;
    latest.set(entry.revision.id, entry);
  }
  return [...latest.values()].sort((a, b) => b.createdAt - a.createdAt);
}

/** The presets that Restore writes: new ones, and local ones that the backup has taken further. */
export function restoredPresets(
  backedUp: readonly BackedUpPreset[],
  device: { readonly presets: readonly CustomPreset[]; readonly deletedIds: readonly string[] },
  stamp: () => Stamp,
): CustomPreset[] {
  const kept = new Map(device.presets.map((preset) => [preset.revision.id, preset]));
  const restarred: CustomPreset[] = [];
  const arrived: CustomPreset[] = [];

  for (const entry of latestOf(backedUp, device.presets, device.deletedIds)) {
    const { revision, favorite, starredAt } = entry;
    const same = kept.get(revision.id);
    if (same) {
      if (starredAt > same.starredAt) restarred.push({ ...same, favorite, starredAt });
      continue;
    }
    const ancestor = revision.earlier.map((id) => kept.get(id)).find(Boolean);
    // Of two edits of one preset, the first takes its place and the second becomes a new one.
    if (ancestor) kept.delete(ancestor.revision.id);
    const place = ancestor ?? newPreset(entry, stamp());
    arrived.push(customPreset({ ...place, ...entry, ...laterStar(entry, ancestor) }));
  }

  const giveName = nameGiver(Array.from(kept.values(), ({ name }) => name));
  return [...restarred, ...arrived.map((preset) => ({ ...preset, name: giveName(preset.name) }))];
}
