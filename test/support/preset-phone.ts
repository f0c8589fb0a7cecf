import { setImmediate } from 'node:timers/promises';
import type { PresetDraft } from '../../src/domain/collection/custom-preset';
import { gridOf } from '../../src/domain/color/lut-grid';
import { fileFromBytes } from '../../src/domain/readable-file';
import { writeCube } from '../../src/formats/cube/write-cube';
import { readPresets } from '../../src/formats/read-presets';
import { openApp } from '../../src/state/app-state';
import type { Notice } from '../../src/state/notices';
import { testServices } from './services';

export const presetDraft = (name: string, rest: Partial<PresetDraft> = {}): PresetDraft => ({
  name,
  recipe: { basic: { exposure: 0.5, temperature: 20 } },
  favorite: false,
  pack: null,
  ...rest,
});

/** Swaps red and blue. */
export const swapCube = writeCube(
  'Swap',
  gridOf(2, ([red, green, blue]) => [blue, green, red]),
);

/** The whole app on a phone in memory, with short ways to do what preset tests do most. */
export async function presetPhone(given: Parameters<typeof testServices>[0] = {}) {
  const services = testServices(given);
  const app = await openApp(services);
  const { collection, backup } = app;
  const shown: Notice[] = [];
  app.notices.listen((notice) => shown.push(notice));
  await setImmediate();

  return {
    ...app,
    services,
    shown,
    cloud: services.cloudBackup,
    /** Hand these to `presetPhone` for a restart. */
    disk: { database: services.database, files: services.files, cloudBackup: services.cloudBackup },
    names: () => collection.custom.map(({ name }) => name).sort(),
    save: async (name: string, rest?: Partial<PresetDraft>) =>
      (await collection.add([presetDraft(name, rest)]))[0],

    async import({ name, bytes }: { name: string; bytes: Uint8Array }) {
      const drafts: PresetDraft[] = [];
      for await (const result of readPresets(fileFromBytes(name, bytes), services.limits)) {
        if (result.outcome === 'read') drafts.push(await collection.draftOf(result.preset));
      }
      return collection.add(drafts);
    },

    /** Lets time pass, and the backup that falls due finish. */
    async wait(milliseconds = 5_000) {
      await setImmediate();
      services.clock.advance(milliseconds);
      await backup.settled();
    },
  };
}

export type PresetPhone = Awaited<ReturnType<typeof presetPhone>>;

export const cloudEntries = ({ cloud }: PresetPhone) =>
  JSON.parse(cloud.json ?? 'null') as { name: string }[];

export const cloudNames = (phone: PresetPhone) =>
  cloudEntries(phone)
    .map(({ name }) => name)
    .sort();

/** A phone with backup on, and these presets in the cloud. */
export async function backedUpPhone(
  names: readonly string[],
  given?: Parameters<typeof testServices>[0],
) {
  const phone = await presetPhone(given);
  await phone.collection.add(names.map((name) => presetDraft(name)));
  await phone.backup.setOn(true);
  return phone;
}

/** A fresh install on the same cloud account. */
export const anotherPhone = ({ cloud, services }: PresetPhone) =>
  presetPhone({ cloudBackup: cloud, clock: services.clock });
