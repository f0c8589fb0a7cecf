import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { testServices } from '../../../test/support/services';
import { defaultBrush, type Brush } from '../../domain/masking/brush';
import { noSubject } from '../../domain/masking/no-subject';
import type { SubjectMasker } from '../../ports/subject-masker';
import { openApp } from '../app-state';
import { MaskEditor } from './mask-editor';
import { SubjectDetection } from './subject-detection';

const flat = (background: string) =>
  sharp({ create: { width: 50, height: 100, channels: 4, background } });

/** An editor on a photo of 100 × 100, green on the left and blue on the right. */
async function openEditor(subjectMasker?: SubjectMasker) {
  const services = testServices(subjectMasker && { subjectMasker });
  const app = await openApp(services);
  const messages: string[] = [];
  app.notices.listen(({ message }) => messages.push(message));
  services.photoLibrary.willPick(
    'halves.png',
    await flat('green').extend({ right: 50, background: 'blue' }).png().toBuffer(),
  );
  const [id] = await app.library.add(await services.photoLibrary.pick({ multiple: false }));
  const editor = await app.editing.openEdit(id);
  const masks = new MaskEditor(editor);

  const strokeDown = (x: number, brush: Partial<Brush> = {}) => {
    const stroke = masks.beginStroke({ ...defaultBrush, softness: 0, ...brush }, 0.15, {
      x,
      y: 0.2,
    })!;
    [0.4, 0.6, 0.8].forEach((y) => stroke.reach({ x, y }));
    return stroke;
  };
  /** The stored mask's alpha, halfway down. */
  const storedAt = async (...columns: number[]) => {
    await masks.saved();
    await app.library.saved();
    const { maskId } = (await app.library.read(id)).recipe.selective;
    if (!maskId) return null;
    const alpha = await sharp((await app.storage.files.read('mask', maskId))!)
      .ensureAlpha()
      .extractChannel('alpha')
      .raw()
      .toBuffer();
    return columns.map((x) => alpha[50 * 100 + x]);
  };
  return { services, editor, masks, messages, strokeDown, storedAt };
}

test('quick strokes build on each other, and each is one undo step', async () => {
  const { editor, strokeDown, storedAt } = await openEditor();
  strokeDown(0.2).finish();
  strokeDown(0.8).finish();
  strokeDown(0.35, { erases: true }).finish();
  expect(await storedAt(10, 25, 50, 80)).toEqual([255, 0, 0, 255]);
  editor.undo();
  expect(await storedAt(10, 25, 50, 80)).toEqual([255, 255, 0, 255]);
});

test('Clear takes away a stroke that is still being stored', async () => {
  const { masks, strokeDown, storedAt } = await openEditor();
  strokeDown(0.2).finish();
  await masks.clear();
  expect(await storedAt(20)).toBeNull();
});

test('a snapping brush stops at an edge that a plain one crosses', async () => {
  const { strokeDown, storedAt } = await openEditor();
  strokeDown(0.45, { snaps: true }).finish();
  expect(await storedAt(49, 50, 55)).toEqual([255, 0, 0]);
  strokeDown(0.45).finish();
  expect(await storedAt(49, 50, 55)).toEqual([255, 255, 255]);
});

test('a soft brush fades towards its rim, and Invert turns that over', async () => {
  const { masks, strokeDown, storedAt } = await openEditor();
  strokeDown(0.5, { softness: 100 }).finish();
  const [middle, halfway, outside] = (await storedAt(50, 57, 70))!;
  expect([middle > 245, Math.abs(halfway - 128) < 10, outside]).toEqual([true, true, 0]);
  masks.invert();
  expect(await storedAt(50, 57, 70)).toEqual([255 - middle, 255 - halfway, 255]);
});

test('a stroke made just before leaving is stored, and a discarded one is not', async () => {
  const { editor, strokeDown, storedAt } = await openEditor();
  strokeDown(0.8).discard();
  strokeDown(0.2).finish();
  editor.close();
  expect(await storedAt(20, 80)).toEqual([255, 0]);
});

test('on a full disk a stroke is taken back, and the user is told', async () => {
  const { services, masks, messages, strokeDown, storedAt } = await openEditor();
  services.files.isFull = true;
  strokeDown(0.2).finish();
  expect([await storedAt(20), masks.draft, messages]).toEqual([null, null, ['Storage is full']]);
});

test('when the GPU fails in mid-stroke, that stroke is dropped and the next one works', async () => {
  const { editor, messages, strokeDown, storedAt } = await openEditor();
  const stroke = strokeDown(0.2);
  vi.spyOn(editor.core.renderer, 'paint').mockImplementationOnce(() => {
    throw new Error('The context was lost');
  });
  stroke.reach({ x: 0.5, y: 0.5 });
  stroke.finish();
  strokeDown(0.8).finish();
  expect([await storedAt(20, 80), messages]).toEqual([
    [0, 255],
    ['The selection could not be drawn'],
  ]);
});

test('a masker that fails leads to touch selection', async () => {
  const { editor, messages } = await openEditor({
    mask: () => Promise.reject(new Error('No memory')),
  });
  await new SubjectDetection(editor).run();
  expect(messages).toEqual([noSubject.message]);
});

test('a subject found after the user has left changes nothing', async () => {
  const { editor, messages, storedAt } = await openEditor({
    mask: () => flat('black').png().toBuffer(),
  });
  const running = new SubjectDetection(editor).run({ bgRemoved: true });
  editor.close();
  await running;
  expect([await storedAt(20), messages]).toEqual([null, []]);
});
