import { lineageOf, type EntryHeader } from '../backup/revision';
import type { Preset } from '../preset';
import type { PartialLook } from '../recipe/recipe';
import { DAY } from '../units';

export const DAYS_IN_RECENTLY_DELETED = 30;
export const TIME_IN_RECENTLY_DELETED = DAYS_IN_RECENTLY_DELETED * DAY;

/** A preset on its way into My Presets. Its LUT, if it has one, is already stored. */
export interface PresetDraft {
  readonly name: string;
  readonly recipe: PartialLook;
  readonly favorite: boolean;
  readonly pack: string | null;
}

/** What is stored of a preset. Times are milliseconds since 1970. */
export interface PresetRecord extends PresetDraft, EntryHeader {
  readonly id: string;
  readonly updatedAt: number;
  readonly deletedAt: number | null;
}

export type CustomPreset = Preset & PresetRecord;

export const customPreset = (record: PresetRecord): CustomPreset => ({
  ...record,
  kind: record.recipe.lut ? 'lut' : 'custom',
  category: 'My Presets',
});

export const isCustom = (preset: Preset): preset is CustomPreset => preset.kind !== 'builtin';

/** A fresh id and the time of a change. */
export interface Stamp {
  readonly id: string;
  readonly now: number;
}

export const newPreset = (draft: PresetDraft, { id, now }: Stamp): CustomPreset =>
  customPreset({
    ...draft,
    id,
    revision: { id, earlier: [] },
    starredAt: 0,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  });

export const revise = (
  preset: CustomPreset,
  change: Partial<Pick<PresetDraft, 'name' | 'recipe'>>,
  { id, now }: Stamp,
): CustomPreset =>
  customPreset({
    ...preset,
    ...change,
    revision: { id, earlier: lineageOf(preset.revision) },
    updatedAt: now,
  });

export const daysLeft = (deletedAt: number, now: number): number =>
  Math.max(1, Math.ceil((deletedAt + TIME_IN_RECENTLY_DELETED - now) / DAY));
