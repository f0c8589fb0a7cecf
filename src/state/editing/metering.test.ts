import { expect, test } from 'vitest';
import { openEditor } from '../../../test/support/open-editor';
import { picture } from '../../../test/support/photo-files';
import { meterHistogram, meterLight, meterWhite } from './metering';

test('the eyedropper turns its spot gray, wherever the crop and the sliders stand', async () => {
  const { app, editor } = await openEditor(
    picture(48, 32, (x) => (x < 0.5 ? [160, 140, 115] : [40, 90, 200])),
  );
  editor.change((recipe) => ({ ...recipe, crop: { ...recipe.crop, flip: true } }));
  editor.set({ 'basic.temperature': 60 });
  const values = meterWhite(app.renderer, editor.scene!, { x: 1.2, y: 0.5 }, 12);
  expect(Object.keys(values)).toEqual(['basic.temperature', 'basic.tint']);
  editor.set(values);
  const { data } = app.renderer.render(editor.scene!, { size: editor.sourceSize });
  const corner = data.subarray(-4, -1);
  expect(Math.max(...corner) - Math.min(...corner)).toBeLessThanOrEqual(2);
});

test('Auto brightens a dark photo, and a second tap changes nothing', async () => {
  const { app, editor } = await openEditor(picture(48, 32, (x) => [70 * x, 70 * x, 70 * x]));
  const values = meterLight(app.renderer, editor.scene!);
  expect(values['basic.exposure']).toBeGreaterThan(1);
  editor.set(values);
  expect(meterLight(app.renderer, editor.scene!)).toEqual(values);
});

test('the histogram counts what is visible, and clipping does not flatten the rest', async () => {
  const [clipped, orange, hidden] = [
    [255, 255, 255, 255],
    [200, 100, 40, 255],
    [0, 0, 0, 0],
  ];
  const { app, editor } = await openEditor(
    picture(40, 8, (x) => (x < 0.6 ? clipped : x < 0.7 ? orange : hidden)),
  );
  const { r, g, b } = meterHistogram(app.renderer, editor.scene!);
  const peaks = [r, g, b].map((bins) => bins.flatMap((height, bin) => (height === 1 ? [bin] : [])));
  expect(peaks).toEqual([
    [50, 63],
    [25, 63],
    [10, 63],
  ]);
});
