import { Renderer } from '../engine/renderer';
import type { Services } from '../ports/services';
import { openStorage } from '../storage/storage';
import { sweep } from '../storage/sweep';
import { BackupStore } from './backup/backup-store';
import { openCollection, type Collection } from './collection/collection';
import { PresetSharing } from './collection/preset-sharing';
import type { Core } from './core';
import { Editing } from './editing/editing';
import { ExportStore } from './export/export-store';
import { Importing } from './importing/importing';
import { openLibrary, type Library } from './library/library';
import { Notices } from './notices';
import { Scenes } from './scenes/scenes';
import { openSettings } from './settings/settings';

export interface AppState extends Core {
  readonly library: Library;
  readonly collection: Collection;
  readonly backup: BackupStore;
  readonly presetSharing: PresetSharing;
  readonly importing: Importing;
  readonly editing: Editing;
  readonly exports: ExportStore;
}

export async function openCore(services: Services): Promise<Core> {
  const storage = await openStorage(services);
  const renderer = new Renderer(services.skia, services.limits);
  const scenes = new Scenes({ services, storage, renderer });
  const settings = await openSettings(storage);
  return { services, storage, renderer, scenes, settings, notices: new Notices() };
}

/** Builds every store, once. */
export async function openApp(services: Services): Promise<AppState> {
  const core = await openCore(services);
  const [library, collection] = await Promise.all([openLibrary(core), openCollection(core)]);
  void sweep(core.storage, services.clock.now());
  return {
    ...core,
    library,
    collection,
    backup: new BackupStore(core, collection),
    presetSharing: new PresetSharing(core),
    importing: new Importing(core, collection),
    editing: new Editing(core, library, collection),
    exports: new ExportStore(core, library),
  };
}
