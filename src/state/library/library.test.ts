import { setImmediate } from 'node:timers/promises';
import { when } from 'mobx';
import { describe, expect, test, vi } from 'vitest';
import { exposed, libraryPhone, plainPhoto } from '../../../test/support/library-phone';
import { testServices } from '../../../test/support/services';
import { RETRY_TIME } from './autosave';

describe('picking', () => {
  test('a photo’s own bytes are stored once, outside device backups', async () => {
    const phone = await libraryPhone();
    const ids = [...(await phone.pick(1)), ...(await phone.pick(1))];
    const { photo } = await phone.library.open(ids[1]);
    expect(phone.library.all).toHaveLength(2);
    expect(photo).toMatchObject({ size: { width: 12, height: 8 }, hasAlpha: false });
    expect(await phone.storage.files.list('photo')).toHaveLength(1);
    expect(await phone.services.files.read(`local/photos/${photo.hash}`)).toEqual(
      await plainPhoto(1),
    );
  });

  test('a file that is cut short says so, and leaves nothing behind', async () => {
    const phone = await libraryPhone();
    phone.services.photoLibrary.willPick('cut.png', (await plainPhoto()).slice(0, 60));
    expect(await phone.library.pick()).toEqual([]);
    expect(phone.shown).toMatchObject([{ isFailure: true }]);
    expect(phone.services.files.stored.size).toBe(0);
  });

  test('photos picked together stay together, and one that fails is named', async () => {
    const phone = await libraryPhone();
    const [single] = await phone.pick(9);
    phone.services.photoLibrary.willPick('notes.txt', new TextEncoder().encode('No photo'));
    const ids = await phone.pick(3, 1, 2);
    await phone.change(ids[2], exposed(1));
    expect(phone.messages()).toEqual(['1 photo left out']);
    expect(phone.shown[0].detail).toMatch(/^notes\.txt: /);

    const { library } = await libraryPhone(phone.disk);
    expect(library.groups.map(({ edits }) => edits.map(({ id }) => id))).toEqual([ids, [single]]);
    expect(library.seriesOf(ids[1])).toHaveLength(3);
    expect(library.seriesOf(single)).toEqual([]);
  });

  test('cancelling keeps the photos that are already in', async () => {
    const phone = await libraryPhone();
    when(
      () => phone.library.all.length === 2,
      () => phone.library.picker.cancel(),
    );
    expect(await phone.pick(1, 2, 3, 4)).toHaveLength(2);
    expect(phone.library.picker.progress).toBeNull();
  });

  test.each([
    ['full', 1],
    ['limited', 1],
    ['denied', 0],
  ] as const)('the first pick asks for access, and "%s" gives %i edits', async (answer, count) => {
    const services = testServices();
    Object.assign(services.photoLibrary, { granted: 'undetermined', answer });
    const phone = await libraryPhone(services);
    expect(services.photoLibrary.granted).toBe('undetermined');
    expect(await phone.pick(1)).toHaveLength(count);
    expect(phone.library.picker.access).toBe(answer);
  });

  test('a pick that the system interrupted is finished at the next start', async () => {
    const services = testServices();
    services.photoLibrary.interrupted = [
      services.photoLibrary.willPick('late.png', await plainPhoto()),
    ];
    const { library } = await libraryPhone(services);
    await when(() => library.all.length > 0);
    expect(library.all).toMatchObject([{ name: 'late.png' }]);
  });
});

describe('changing', () => {
  test('of many quick changes, the last is what a restart finds', async () => {
    const phone = await libraryPhone();
    const [id] = await phone.pick(1);
    for (const stops of [1, 2, 3]) phone.library.change(id, exposed(stops));
    await setImmediate();
    expect(await (await libraryPhone(phone.disk)).recipeOf(id)).toEqual(exposed(3));
  });

  test('a change made while the one before is being written is stored too', async () => {
    const phone = await libraryPhone();
    const [id] = await phone.pick(1);
    const { database } = phone.services;
    const run = database.run.bind(database);
    vi.spyOn(database, 'run').mockImplementationOnce((...statement) => {
      phone.library.change(id, exposed(2));
      return run(...statement);
    });
    await phone.change(id, exposed(1));
    await phone.library.saved();
    expect(await (await libraryPhone(phone.disk)).recipeOf(id)).toEqual(exposed(2));
  });

  test.each(['in the background', 'after a while'])(
    'a change that failed is told once, kept, and stored %s',
    async (moment) => {
      const phone = await libraryPhone();
      const { database, device, clock } = phone.services;
      const [id] = await phone.pick(1);
      await database.run('PRAGMA query_only = ON');
      for (const stops of [1, 2]) await expect(phone.change(id, exposed(stops))).rejects.toThrow();
      expect(phone.messages()).toEqual(['Couldn’t save your changes']);
      expect(await phone.recipeOf(id)).toEqual(exposed(2));

      await database.run('PRAGMA query_only = OFF');
      if (moment === 'after a while') clock.advance(RETRY_TIME);
      else device.emit('background');
      await setImmediate();
      expect(await (await libraryPhone(phone.disk)).recipeOf(id)).toEqual(exposed(2));
    },
  );

  test('a duplicate starts as its source, follows it in the series, and goes its own way', async () => {
    const phone = await libraryPhone();
    const [first, second] = await phone.pick(1, 2);
    await phone.change(first, exposed(1));
    const [copy] = await phone.library.duplicate([first]);
    await phone.change(first, exposed(2));
    expect(await phone.recipeOf(copy)).toEqual(exposed(1));
    expect(phone.library.seriesOf(copy).map(({ id }) => id)).toEqual([first, copy, second]);
  });
});

describe('deleting', () => {
  test('Undo brings an edit back as it was', async () => {
    const phone = await libraryPhone();
    const [id] = await phone.pick(1);
    await phone.change(id, exposed(1));
    const before = await phone.library.open(id);
    await phone.library.delete([id]);
    expect(phone.library.all).toEqual([]);
    await expect(phone.library.open(id)).rejects.toMatchObject({ fault: 'deleted' });
    await phone.shown[0].action?.run();
    expect(phone.library.all).toHaveLength(1);
    expect(await (await libraryPhone(phone.disk)).library.open(id)).toEqual(before);
  });

  test('a photo’s files go at the first start after its last edit is deleted', async () => {
    let phone = await libraryPhone();
    const [id] = await phone.pick(1);
    await phone.library.thumbnails.refresh(id);
    const [copy] = await phone.library.duplicate([id]);
    await phone.library.delete([id]);
    phone = await libraryPhone(phone.disk);
    expect(await phone.storage.files.listAll()).toHaveLength(3);
    await phone.library.delete([copy]);
    expect(await (await libraryPhone(phone.disk)).storage.files.listAll()).toEqual([]);
  });
});
