import { expect, test } from 'vitest';
import { openEditor } from '../../../test/support/open-editor';
import { picture } from '../../../test/support/photo-files';
import { testServices } from '../../../test/support/services';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { Preview } from './preview';

const box = { width: 50, height: 50 };
const fittedPlace = { x: 0, y: 12.5, width: 50, height: 25 };

/** A 400 px photo with a 100 px preview copy, on a screen that is 100 px wide. */
async function openPreview() {
  const phone = await openEditor(picture(400, 200), testServices({ limits: { previewEdge: 100 } }));
  const preview = new Preview(phone.editor, 2);
  preview.frame(box, {});
  return { ...phone, preview };
}

test('a double tap goes to 100% around the finger, and another comes back', async () => {
  const { preview } = await openPreview();
  preview.toggleZoom({ x: 10, y: 25 });
  expect(preview.magnification).toBe(1);
  expect(preview.place).toEqual({
    x: expect.closeTo(-30) as number,
    y: -25,
    width: 200,
    height: 100,
  });
  preview.toggleZoom();
  expect(preview.place).toEqual(fittedPlace);
});

test('a pan stops at the edge of the picture, and turns back at once', async () => {
  const { preview } = await openPreview();
  preview.toggleZoom();
  preview.panBy({ x: 500, y: 0 });
  preview.panBy({ x: -5, y: 0 });
  expect(preview.place.x).toBeCloseTo(-5);
});

test('the original is decoded only once a zoom has come to rest', async () => {
  const { preview } = await openPreview();
  preview.zoomBy(3, { x: 25, y: 25 });
  expect(preview.needsOriginal).toBe(false);
  preview.rest();
  await expect.poll(() => preview.scene?.source.readRegion).toBeDefined();
});

test('with low memory a zoom stays on the preview copy, and says so', async () => {
  const { app, services, preview } = await openPreview();
  services.device.freeBytes = 0;
  const notice = new Promise((resolve) => app.notices.listen(resolve));
  preview.toggleZoom();
  expect(await notice).toMatchObject({ message: 'Couldn’t show the full detail' });
  expect(preview.scene?.source.readRegion).toBeUndefined();
});

test('the original keeps the crop and nothing else, and gives way to the next change', async () => {
  const { editor, preview } = await openPreview();
  const crop = { ...neutralRecipe.crop, w: 0.5 };
  editor.set({ 'basic.exposure': 1 });
  editor.change((recipe) => ({ ...recipe, crop, match: { stops: [1, 1, 1], amount: 100 } }));
  preview.showOriginal(true);
  expect(preview.scene?.recipe).toEqual({ ...neutralRecipe, crop });
  editor.set({ 'basic.exposure': 2 });
  expect(preview.scene?.recipe).toBe(editor.recipe);
});

test('a tool that asks for a margin gets the whole picture, and no zoom', async () => {
  const { preview } = await openPreview();
  preview.toggleZoom();
  preview.frame(box, { margin: 5 });
  preview.zoomBy(2, { x: 0, y: 0 });
  expect(preview.place).toEqual({ x: 5, y: 15, width: 40, height: 20 });
});
