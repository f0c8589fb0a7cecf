import { describe, expect, test } from 'vitest';
import { gridOf } from '../../src/domain/color/lut-grid';
import { presetAction } from '../../src/domain/library/batch-actions';
import { fileFromBytes } from '../../src/domain/readable-file';
import { Refusal } from '../../src/domain/refusal';
import { writeCube } from '../../src/formats/cube/write-cube';
import { appearanceSetting } from '../../src/state/appearance';
import { adoptMask } from '../../src/state/masking/adopt-mask';
import { openStorage } from '../../src/storage/storage';
import { sweep } from '../../src/storage/sweep';
import { firstVersionDisk } from '../support/first-version-disk';
import { exposed, libraryPhone, type LibraryPhone } from '../support/library-phone';
import { picture } from '../support/photo-files';
import { testServices } from '../support/services';
import { failingDisk, type Fault } from './failing-disk';

const faults: Fault[] = ['killed', 'full disk'];

const cubes = [0.5, 0.8].map((gain) => ({
  name: `Dim ${gain}.cube`,
  bytes: writeCube(
    'Dim',
    gridOf(2, ([red, green, blue]) => [red * gain, green, blue]),
  ),
}));
const mask = new Uint8Array(
  await picture(4, 4, (x) => [0, 0, 0, 255 * x])
    .png()
    .toBuffer(),
);
const otherPhone = await libraryPhone();
for (const cube of cubes) await otherPhone.import(cube);
await otherPhone.backup.setOn(true);

const seriesOf = ({ library }: LibraryPhone) => library.groups[0].edits.map(({ id }) => id);
const presetOf = ({ collection }: LibraryPhone) => collection.custom[0];

const operations: Record<string, (phone: LibraryPhone) => Promise<unknown>> = {
  'a new edit': (phone) => phone.pick(1),
  'a change': (phone) => phone.change(seriesOf(phone)[0], exposed(1)),
  'a mask': async (phone) => {
    const editor = await phone.editing.openEdit(seriesOf(phone)[0]);
    await adoptMask(editor, mask).finally(() => editor.close());
    await phone.library.saved();
  },
  'duplicating a series': (phone) => phone.library.duplicate(seriesOf(phone)),
  'deleting an edit': (phone) => phone.library.delete([seriesOf(phone)[0]]),
  'deleting a series': (phone) => phone.library.delete(seriesOf(phone)),
  'a batch': (phone) =>
    phone.library.batches.apply(seriesOf(phone), presetAction(presetOf(phone), 70)),
  'undoing a batch': (phone) => phone.library.batches.undo(),
  'a new preset': (phone) => phone.save('Morning'),
  'editing a preset': (phone) => phone.collection.setRecipe(presetOf(phone).id, exposed(1)),
  'deleting a preset': (phone) => phone.collection.delete([presetOf(phone).id]),
  'erasing a preset': (phone) => phone.collection.erase([phone.collection.deleted[0].id]),
  'copying adjustments': (phone) => phone.collection.clipboard.copy(exposed(2), ['tone']),
  'a setting': (phone) => phone.settings.set(appearanceSetting, 'light'),
  'an import': async ({ importing }) => {
    await importing.run(cubes.map(({ name, bytes }) => fileFromBytes(name, bytes)));
    if (importing.step.name === 'idle')
      throw new Refusal(String(importing.step.failure?.message), '');
  },
  'a restore': (phone) => {
    phone.cloud.json = otherPhone.cloud.json;
    return phone.backup.restore();
  },
};

/** All that the user has, and every file that is kept for it, after a restart. */
async function contentsOf(disk: Parameters<typeof libraryPhone>[0]) {
  const { library, collection, settings, services } = await libraryPhone(disk);
  return {
    edits: await Promise.all(library.all.map(({ id }) => library.open(id))),
    lastBatch: library.batches.last,
    presets: collection.stored,
    clipboard: collection.clipboard.look,
    appearance: settings.get(appearanceSetting),
    files: [...services.files.stored.keys()].filter((path) => !path.startsWith('cache/')).sort(),
  };
}

async function interrupt(operation: (typeof operations)[string], fault: Fault, writes: number) {
  const disk = await firstVersionDisk();
  const failing = failingDisk(disk, fault);
  let lastId = 0;
  const identity = { ...otherPhone.services.identity, newId: () => `id-${++lastId}` };
  const phone = await libraryPhone({ ...disk, ...failing.ports, identity });
  failing.failAfter(writes);
  await operation(phone).catch((error: unknown) => phone.notices.fail(error, 'Failed'));
  const failure = phone.shown.find(({ isFailure }) => isFailure)?.message;
  if (fault === 'killed') await failing.recover();
  return { hasFailed: failing.hasFailed(), failure, contents: await contentsOf(disk) };
}

describe.each(faults)('%s at each write', (fault) => {
  let before: Awaited<ReturnType<typeof contentsOf>> | undefined;

  test.each(Object.entries(operations))(
    '%s is stored whole or not at all',
    async (_, operation) => {
      before ??= await contentsOf(await firstVersionDisk());
      let writes = 0;
      let run = await interrupt(operation, fault, writes);
      for (; run.hasFailed; run = await interrupt(operation, fault, ++writes)) {
        expect(run.contents, `after ${writes} writes`).toEqual(before);
        expect(run.failure).toEqual(fault === 'full disk' ? 'Storage is full' : expect.any(String));
      }
      expect(run.failure).toBeUndefined();
      expect(run.contents).not.toEqual(before);
    },
  );

  test('a migration starts again from where the database stood', async () => {
    for (let writes = 0, hasFailed = true; hasFailed; writes++) {
      const services = testServices();
      const failing = failingDisk(services, fault);
      failing.failAfter(writes);
      await openStorage({ ...services, ...failing.ports }).catch(failing.recover);
      hasFailed = failing.hasFailed();
      if (hasFailed) expect(await services.database.run('SELECT * FROM sqlite_schema')).toEqual([]);
      await expect((await libraryPhone(services)).save('First')).resolves.toBeDefined();
    }
  });
});

test('a sweep that is killed at any write is finished by the next', async () => {
  const results = [];
  for (let writes = 0, hasFailed = true; hasFailed; writes++) {
    const disk = await firstVersionDisk();
    const { library } = await libraryPhone(disk);
    await library.delete([library.groups[1].edits[0].id]);
    const failing = failingDisk(disk, 'killed');
    failing.failAfter(writes);
    await sweep(await openStorage({ ...otherPhone.services, ...failing.ports }), 0);
    await failing.recover();
    hasFailed = failing.hasFailed();
    results.push(await contentsOf(disk));
  }
  for (const result of results) expect(result).toEqual(results.at(-1));
  expect(results[0].files.filter((path) => path.startsWith('kept/masks'))).toEqual([]);
});
