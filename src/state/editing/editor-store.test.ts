import { autorun } from 'mobx';
import { describe, expect, test, vi } from 'vitest';
import { openEditor } from '../../../test/support/open-editor';
import { builtInPresets } from '../../domain/built-ins';
import { identityGrid } from '../../domain/color/lut-grid';
import { applyPreset, paste, takeOffPreset } from '../../domain/recipe/applying';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { groupsOf } from '../../domain/recipe/values';
import { writeCube } from '../../formats/cube/write-cube';
import { openApp } from '../app-state';
import type { EditorStore } from './editor-store';

function slide(editor: EditorStore, ...values: number[]) {
  editor.beginGesture('basic.contrast');
  for (const value of values) editor.set({ 'basic.contrast': value });
}

async function afterRestart({ app, services, id }: Awaited<ReturnType<typeof openEditor>>) {
  await app.library.saved();
  return (await openApp(services)).editing.openEdit(id);
}

describe('undo', () => {
  test('one gesture is one step', async () => {
    const { editor } = await openEditor();
    slide(editor, 10, 20, 30);
    editor.endGesture();
    editor.undo();
    expect([editor.recipe.basic.contrast, editor.canUndo]).toEqual([0, false]);
    editor.redo();
    expect([editor.recipe.basic.contrast, editor.canRedo]).toEqual([30, false]);
  });

  test('a gesture that is cancelled, or ends where it began, is no step', async () => {
    const { editor } = await openEditor();
    slide(editor, 10, 0);
    editor.endGesture();
    slide(editor, 40);
    editor.cancelGesture();
    expect([editor.recipe, editor.canUndo]).toEqual([neutralRecipe, false]);
  });

  test('it covers presets, paste and crop, and a new change drops what was undone', async () => {
    const { editor } = await openEditor();
    editor.change((recipe) => applyPreset(recipe, builtInPresets[0]));
    editor.change((recipe) => paste(recipe, { effects: { grain: 40 } }));
    editor.change((recipe) => ({ ...recipe, crop: { ...recipe.crop, turns: 1 } }));
    for (let step = 0; step < 3; step++) editor.undo();
    expect(editor.recipe).toEqual(neutralRecipe);
    editor.set({ 'basic.tint': 5 });
    expect(editor.canRedo).toBe(false);
  });

  test('it goes back 50 steps and no further', async () => {
    const { editor } = await openEditor();
    for (let value = 1; value <= 60; value++) editor.set({ 'basic.contrast': value });
    for (let step = 0; step < 60; step++) editor.undo();
    expect(editor.recipe.basic.contrast).toBe(10);
  });

  test('it outlasts leaving the photo, unless the edit was changed elsewhere', async () => {
    const { app, id, editor } = await openEditor();
    editor.set({ 'basic.contrast': 10 });
    editor.close();
    expect((await app.editing.openEdit(id)).canUndo).toBe(true);
    app.library.change(id, applyPreset(neutralRecipe, builtInPresets[0]));
    const reopened = await app.editing.openEdit(id);
    expect([reopened.recipe.presetId, reopened.canUndo]).toEqual([builtInPresets[0].id, false]);
  });
});

describe('storing', () => {
  test('a change and its undo are both stored, and the steps are not', async () => {
    const phone = await openEditor();
    phone.editor.set({ 'basic.contrast': 10 });
    phone.editor.set({ 'basic.contrast': 20 });
    phone.editor.undo();
    const editor = await afterRestart(phone);
    expect([editor.recipe.basic.contrast, editor.canUndo]).toEqual([10, false]);
  });

  test.each(['closing', 'the background'])('%s stores a drag that is under way', async (cause) => {
    const phone = await openEditor();
    slide(phone.editor, 25);
    if (cause === 'closing') phone.editor.close();
    else phone.services.device.emit('background');
    expect((await afterRestart(phone)).recipe.basic.contrast).toBe(25);
  });

  test('a change that arrives after closing is stored too', async () => {
    const phone = await openEditor();
    phone.editor.close();
    phone.editor.set({ 'basic.contrast': 25 });
    expect((await afterRestart(phone)).recipe.basic.contrast).toBe(25);
  });

  test('after a restart, None brings back the values that the preset replaced', async () => {
    const phone = await openEditor();
    phone.editor.set({ 'basic.contrast': -77 });
    const byHand = phone.editor.recipe;
    phone.editor.change((recipe) => applyPreset(recipe, builtInPresets[0]));
    const editor = await afterRestart(phone);
    editor.change(takeOffPreset);
    expect(editor.recipe).toEqual(byHand);
  });
});

describe('the scene', () => {
  test('follows a drag at once, while all that is settled stays still', async () => {
    const { editor } = await openEditor();
    const readSettled = vi.fn(() => [editor.settled, editor.canUndo]);
    editor.onClose(autorun(readSettled));
    slide(editor, 10, 20);
    expect(editor.scene).toMatchObject({
      recipe: { basic: { contrast: 20 } },
      touched: 'basic.contrast',
    });
    expect(readSettled).toHaveBeenCalledOnce();
    editor.endGesture();
    expect(editor.scene?.touched).toBeNull();
  });

  test('names a missing LUT, keeps the recipe, and comes back with Undo', async () => {
    const { editor } = await openEditor();
    const lut = { hash: 'a'.repeat(64), amount: 100 };
    editor.set({ lut });
    await expect.poll(() => editor.live.problem?.message).toMatch(/LUT is missing/);
    expect([editor.scene, editor.recipe.lut]).toEqual([null, lut]);
    editor.undo();
    expect([editor.scene?.recipe, editor.live.problem]).toEqual([neutralRecipe, null]);
  });

  test('ignores a LUT that arrives after the user has moved on', async () => {
    const { app, editor } = await openEditor();
    const hash = await app.storage.files.add('lut', writeCube('Plain', identityGrid(2)));
    editor.set({ lut: { hash, amount: 100 } });
    const withLut = editor.recipe;
    editor.undo();
    await app.scenes.use(app.library.all[0].photo, withLut, () => null);
    expect(editor.scene?.recipe.lut).toBeNull();
  });
});

describe('editing a preset', () => {
  test('a partial preset gains only the groups that were used', async () => {
    const { app } = await openEditor();
    const draft = {
      name: 'Grain',
      recipe: { effects: { grain: 30 } },
      favorite: false,
      pack: null,
    };
    const [{ id }] = await app.collection.add([draft]);
    const editor = await app.editing.openPreset(id);
    const stored = () => app.collection.find(id)!.recipe;
    editor.set({ 'basic.contrast': 15 });
    await expect.poll(() => groupsOf(stored())).toEqual(['tone', 'effects']);
    expect(stored()).toMatchObject({ basic: { contrast: 15 }, effects: { grain: 30 } });
    editor.undo();
    await expect.poll(() => groupsOf(stored())).toEqual(['effects']);
  });

  test('a built-in is refused', async () => {
    const { app } = await openEditor();
    await expect(app.editing.openPreset(builtInPresets[0].id)).rejects.toThrow(/Built-in/);
  });
});
