import { when } from 'mobx';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { picture } from '../../../test/support/photo-files';
import { testServices } from '../../../test/support/services';
import { tweak } from '../../domain/recipe/applying';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { openApp } from '../app-state';
import type { Notice } from '../notices';
import { openExport } from './open-export';

const limits = { previewEdge: 24, tileEdge: 32, lowMemoryExportEdge: 30 };

async function phoneWith(...names: string[]) {
  const services = testServices({ limits });
  const app = await openApp(services);
  for (const [index, name] of names.entries()) {
    services.photoLibrary.willPick(
      name,
      await picture(48, 32 + index)
        .jpeg()
        .toBuffer(),
    );
  }
  const ids = await app.library.pick();
  const open = async () => {
    const sheet = await openExport(app, ids);
    return { ...sheet, save: () => sheet.run.save(sheet.form.chosen) };
  };
  const removeBackground = async (id: string) => {
    const mask = await picture(8, 8, (x) => [0, 0, 0, x < 0.5 ? 255 : 0])
      .png()
      .toBuffer();
    const maskId = await app.storage.files.add('mask', mask);
    const selective = { ...neutralRecipe.selective, maskId, bgRemoved: true };
    app.library.change(id, { ...neutralRecipe, selective });
    return { mask, maskId };
  };
  const { saved } = services.photoLibrary;
  const savedNames = () => saved.map(({ name }) => name);
  return { services, app, ids, open, removeBackground, saved, savedNames };
}

describe('one photo', () => {
  test('is saved at full size with its latest change, and can then be shared', async () => {
    const { app, services, ids, open, saved } = await phoneWith('walk.jpeg');
    app.library.change(ids[0], tweak(neutralRecipe, { 'basic.saturation': -100 }));
    const { save, run } = await open();
    await save();
    const { data, info } = await sharp(saved[0].bytes).raw().toBuffer({ resolveWithObject: true });
    expect([saved[0].name, info.width, data[0] - data[1]]).toEqual(['walk-edit.jpg', 48, 0]);
    await run.share();
    expect(services.sharing.sheets).toEqual([saved]);
  });

  test('leaves a copy behind only for an app that it was shared with', async () => {
    const { app, open } = await phoneWith('a.jpg');
    const [shared, unshared] = [await open(), await open()];
    await shared.save();
    await unshared.save();
    await shared.run.share();
    await Promise.all([shared.run.close(), unshared.run.close()]);
    expect(await app.storage.files.list('outbox')).toMatchObject([{ name: 'a-edit.jpg' }]);
  });

  test('makes one file however often Save is tapped', async () => {
    const { open, saved } = await phoneWith('a.jpg');
    const { save } = await open();
    await Promise.all([save(), save()]);
    await save();
    expect(saved).toHaveLength(1);
  });

  test('has a name that cannot change a path', async () => {
    const { open, savedNames } = await phoneWith('../..\\a?%2f#.jpg');
    await (await open()).save();
    expect(savedNames()).toEqual(['a__2f_-edit.jpg']);
  });

  test('remembers its quality over a restart, and no other choice', async () => {
    const { services, ids, open } = await phoneWith('a.jpg');
    const { form } = await open();
    form.choose({ quality: 72, edge: 1080, frame: 'vintage', includeLocation: true });
    await form.rememberQuality();
    const next = await openExport(await openApp(services), ids);
    expect(next.form.chosen).toMatchObject({
      quality: 72,
      edge: null,
      frame: 'none',
      includeLocation: false,
    });
  });

  test('warns of low memory, and is saved at the size that the sheet shows', async () => {
    const { services, open, saved } = await phoneWith('a.jpg');
    services.device.freeBytes = 0;
    const { form, run, save } = await open();
    await save();
    expect([form.isMemoryLow, run.wasMemoryLow]).toEqual([true, true]);
    expect(form.sizeOf(form.edits[0])).toEqual({ width: 30, height: 20 });
    expect(await sharp(saved[0].bytes).metadata()).toMatchObject({ width: 30, height: 20 });
  });

  test('that fails gives the cause and saves nothing, and the next try works', async () => {
    const { services, open, saved } = await phoneWith('a.jpg');
    const { run, save } = await open();
    const encode = vi.spyOn(services.codecs, 'encode').mockRejectedValue(new Error('No memory'));
    await save();
    expect(run.failures).toMatchObject([{ message: 'Export failed', detail: 'No memory' }]);
    expect(saved).toEqual([]);
    encode.mockRestore();
    await save();
    expect([saved.length, run.failures]).toEqual([1, []]);
  });

  test('with its background removed can only be a PNG', async () => {
    const { ids, open, removeBackground, saved } = await phoneWith('a.jpg');
    await removeBackground(ids[0]);
    const { form, save } = await open();
    expect([form.isPngForced, form.chosen.format]).toEqual([true, 'png']);
    await save();
    expect([...(await sharp(saved[0].bytes).raw().toBuffer()).subarray(-4)]).toEqual([0, 0, 0, 0]);
  });

  test('is rendered again if the app went to the background, where the GPU draws nothing', async () => {
    const { app, services, open, saved } = await phoneWith('a.jpg');
    const { run, save } = await open();
    const render = vi.spyOn(app.renderer, 'eachTile');
    when(
      () => (run.progress?.fraction ?? 0) > 0,
      () => services.device.emit('background'),
    );
    const saving = save();
    await vi.waitFor(() =>
      expect(render.mock.settledResults).toMatchObject([{ type: 'rejected' }]),
    );
    services.device.emit('foreground');
    await saving;
    expect([render.mock.calls.length, saved.length]).toEqual([2, 1]);
  });

  test('is not saved when the user leaves part-way, and the user is told', async () => {
    const { app, open, saved } = await phoneWith('a.jpg');
    const notices: Notice[] = [];
    app.notices.listen((notice) => notices.push(notice));
    const { run, save } = await open();
    void save();
    await when(() => (run.progress?.fraction ?? 0) > 0);
    await run.close();
    expect(saved).toEqual([]);
    expect(notices).toEqual([{ message: 'Export stopped', detail: '0 of 1 photo saved.' }]);
  });
});

describe('a batch', () => {
  test('goes on past a photo that fails, and a retry makes no duplicates', async () => {
    const { app, ids, open, removeBackground, savedNames } = await phoneWith(
      'a.jpg',
      'b.jpg',
      'a.jpg',
    );
    const { mask, maskId } = await removeBackground(ids[1]);
    await app.storage.files.remove('mask', maskId);
    const { run, save } = await open();
    await save();
    expect(run.failures).toMatchObject([
      { id: ids[1], message: 'This edit’s selection is missing' },
    ]);
    await app.storage.files.add('mask', mask);
    await save();
    expect(savedNames()).toEqual(['a-edit.jpg', 'a-edit (2).jpg', 'b-edit.png']);
  });

  test('keeps what was saved before a cancel, goes on from there, and shares all at once', async () => {
    const { services, open, saved } = await phoneWith('a.jpg', 'b.jpg', 'c.jpg');
    const { run, save } = await open();
    when(
      () => run.progress?.place === 2,
      () => run.cancel(),
    );
    await save();
    expect([saved.length, run.failures]).toEqual([1, []]);
    await save();
    await run.share();
    expect(saved).toHaveLength(3);
    expect(services.sharing.sheets).toEqual([saved]);
  });

  test('stops at a denied save or a full disk, and leaves no file behind', async () => {
    const { app, services, open, saved } = await phoneWith('a.jpg', 'b.jpg');
    const { run, save } = await open();
    const asked = vi.spyOn(services.photoLibrary, 'save');
    services.photoLibrary.allowsSaving = false;
    await save();
    expect(run.obstacle?.message).toBe('Saving is not allowed');
    expect(asked).toHaveBeenCalledOnce();
    services.photoLibrary.allowsSaving = true;
    services.files.isFull = true;
    await save();
    expect([run.obstacle?.message, saved]).toEqual(['Storage is full', []]);
    services.files.isFull = false;
    await save();
    await run.close();
    expect([saved.length, await app.storage.files.list('outbox')]).toEqual([2, []]);
  });
});
