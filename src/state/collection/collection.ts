import { type } from 'arktype';
import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import { restoredPresets, type BackedUpPreset } from '../../domain/backup/restore';
import { builtInPresets } from '../../domain/built-ins';
import {
  isCustom,
  newPreset,
  revise,
  type CustomPreset,
  type PresetDraft,
  type Stamp,
} from '../../domain/collection/custom-preset';
import { nameGiver } from '../../domain/collection/names';
import { packsOf, type Pack } from '../../domain/collection/packs';
import type { Preset } from '../../domain/preset';
import { groups } from '../../domain/recipe/parameters';
import type { PartialLook } from '../../domain/recipe/recipe';
import { pickGroups } from '../../domain/recipe/values';
import { Refusal } from '../../domain/refusal';
import { SerialQueue } from '../../domain/serial-queue';
import { lookOf, type ImportedPreset } from '../../formats/imported-preset';
import { readClipboardRow } from '../../storage/presets/clipboard-row';
import {
  erasePresetRows,
  readDeletedIds,
  readPresetRows,
  removeDamagedRows,
  writePresetRows,
  type StoredPresets,
} from '../../storage/presets/preset-rows';
import type { Core } from '../core';
import { defineSetting } from '../settings/setting';
import { Clipboard } from './clipboard';

type CollectionCore = Pick<Core, 'services' | 'storage' | 'settings'>;

const starredBuiltIns = defineSetting('starredBuiltIns', type('string[]'), []);

/** Every preset, built-in or the user's own. A change shows only once it is stored. */
export class Collection {
  readonly builtIns = builtInPresets;
  private readonly changes = new SerialQueue();

  constructor(
    private readonly core: CollectionCore,
    public stored: StoredPresets,
    readonly clipboard: Clipboard,
  ) {
    makeObservable(this, {
      stored: observableRef,
      custom: computed,
      deleted: computed,
      favorites: computed,
      packs: computed,
      byId: computed({ keepAlive: true }),
    });
  }

  /** Newest first. */
  get custom(): readonly CustomPreset[] {
    return this.stored.presets.filter((preset) => preset.deletedAt === null);
  }

  /** Last deleted first. */
  get deleted(): readonly CustomPreset[] {
    return this.stored.presets
      .filter((preset) => preset.deletedAt !== null)
      .sort((a, b) => Number(b.deletedAt) - Number(a.deletedAt));
  }

  get favorites(): readonly Preset[] {
    return [...this.byId.values()].filter(({ id }) => this.isFavorite(id));
  }

  get packs(): readonly Pack[] {
    return packsOf(this.custom);
  }

  get byId(): ReadonlyMap<string, Preset> {
    return new Map([...this.custom, ...this.builtIns].map((preset) => [preset.id, preset]));
  }

  find(id: string): Preset | undefined {
    return this.byId.get(id);
  }

  /** Refuses a built-in and a deleted preset. */
  editable(id: string): CustomPreset {
    const preset = this.find(id);
    if (!preset) throw new Refusal('Preset not found', 'Look for it in Recently deleted.');
    if (isCustom(preset)) return preset;
    throw new Refusal('Built-in presets cannot be changed', 'Duplicate it, then change the copy.');
  }

  /** The preset as it stands once the changes under way are stored. */
  async latest(preset: Preset): Promise<Preset> {
    await this.changes.settled();
    return this.find(preset.id) ?? preset;
  }

  isFavorite(id: string): boolean {
    const preset = this.find(id);
    if (preset && isCustom(preset)) return preset.favorite;
    return this.core.settings.get(starredBuiltIns).includes(id);
  }

  async setFavorite(id: string, favorite: boolean): Promise<void> {
    const { settings, services } = this.core;
    if (this.find(id)?.kind === 'builtin') {
      const others = settings.get(starredBuiltIns).filter((other) => other !== id);
      await settings.set(starredBuiltIns, favorite ? [...others, id] : others);
    } else {
      await this.write(() => [{ ...this.editable(id), favorite, starredAt: services.clock.now() }]);
    }
  }

  /** Stores the LUT now, so that a pack waits for `add` without its LUTs in memory. */
  async draftOf(imported: ImportedPreset): Promise<PresetDraft> {
    const { name, favorite, pack } = imported;
    const recipe = await lookOf(imported, ({ bytes }) => this.core.storage.files.add('lut', bytes));
    return { name, recipe, favorite, pack };
  }

  /** Adds all of them or none, each with a new id and a name of its own. */
  add(drafts: readonly PresetDraft[]): Promise<CustomPreset[]> {
    return this.write(() => {
      const giveName = this.nameGiver();
      return drafts.map((draft) =>
        newPreset({ ...draft, name: giveName(draft.name) }, this.stamp()),
      );
    });
  }

  async duplicate(id: string): Promise<CustomPreset> {
    const original = await this.latest(this.find(id) ?? this.editable(id));
    const name = nameGiver([original.name])(original.name);
    const pack = isCustom(original) ? original.pack : null;
    const [copy] = await this.add([{ name, recipe: original.recipe, favorite: false, pack }]);
    return copy;
  }

  async rename(id: string, name: string): Promise<void> {
    await this.write(() => [
      revise(this.editable(id), { name: this.nameGiver(id)(name) }, this.stamp()),
    ]);
  }

  async setRecipe(id: string, look: PartialLook): Promise<void> {
    const recipe = pickGroups(look, groups);
    await this.write(() => [revise(this.editable(id), { recipe }, this.stamp())]);
  }

  /** Moves presets to Recently deleted. */
  async delete(ids: readonly string[]): Promise<void> {
    await this.write(() => this.marked(ids, this.core.services.clock.now()));
  }

  async recover(ids: readonly string[]): Promise<void> {
    await this.write(() => {
      const giveName = this.nameGiver();
      const gone = ids.filter((id) => !this.find(id));
      return this.marked(gone, null).map((preset) => ({ ...preset, name: giveName(preset.name) }));
    });
  }

  /** Deletes presets for good. */
  erase(ids: readonly string[]): Promise<void> {
    return this.changes.run(async () => {
      await erasePresetRows(this.core.storage, ids);
      const erased = new Set(ids);
      this.show(this.stored.presets.filter(({ id }) => !erased.has(id)));
    });
  }

  async removeDamaged(): Promise<void> {
    await removeDamagedRows(this.core.storage, this.stored.damagedIds);
    runInAction(() => (this.stored = { ...this.stored, damagedIds: [] }));
  }

  /** Takes in what a backup holds, and returns the presets that this added or changed. */
  restore(backedUp: readonly BackedUpPreset[]): Promise<CustomPreset[]> {
    return this.write(async () => {
      const deletedIds = await readDeletedIds(this.core.storage);
      return restoredPresets(backedUp, { presets: this.custom, deletedIds }, () => this.stamp());
    });
  }

  /** `change` runs in its turn, so that it sees every earlier change. */
  private write(change: () => CustomPreset[] | Promise<CustomPreset[]>): Promise<CustomPreset[]> {
    return this.changes.run(async () => {
      const changed = await change();
      if (changed.length === 0) return changed;
      await writePresetRows(this.core.storage, changed);
      const known = new Map(this.stored.presets.map((preset) => [preset.id, preset]));
      const added = changed.filter(({ id }) => !known.has(id));
      for (const preset of changed) if (known.has(preset.id)) known.set(preset.id, preset);
      this.show([...added, ...known.values()]);
      return changed;
    });
  }

  private show(presets: readonly CustomPreset[]): void {
    const changeCount = this.stored.changeCount + 1;
    runInAction(() => (this.stored = { ...this.stored, presets, changeCount }));
  }

  private marked(ids: readonly string[], deletedAt: number | null): CustomPreset[] {
    const wanted = new Set(ids);
    const presets = this.stored.presets.filter(({ id }) => wanted.has(id));
    return presets.map((preset) => ({ ...preset, deletedAt }));
  }

  private nameGiver(exceptId?: string): (wanted: string) => string {
    return nameGiver(this.custom.filter(({ id }) => id !== exceptId).map(({ name }) => name));
  }

  private stamp(): Stamp {
    return { id: this.core.services.identity.newId(), now: this.core.services.clock.now() };
  }
}

export async function openCollection(core: CollectionCore): Promise<Collection> {
  const clipboard = new Clipboard(core, await readClipboardRow(core.storage));
  const stored = await readPresetRows(core.storage, core.services.clock.now());
  return new Collection(core, stored, clipboard);
}
