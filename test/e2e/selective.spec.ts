import { readPixels } from '../../dev/drive/read-pixels';
import { drag, pinch, type Spot } from './support/gestures';
import { colorAt, examplePhoto, paintedPhoto } from './support/photos';
import { expect, test } from './support/test';

const MODEL_TIMEOUT = { timeout: 90_000 };

test('Acceptance check 9: a removed background is saved as a PNG with transparency', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pickPhotos(await examplePhoto('fig'));
  await app.tab('Selective').click();
  await app.button('Detect subject').click();
  await expect(page.getByRole('progressbar', { name: 'Finding the subject' })).toBeVisible();
  await expect(app.button('Invert')).toBeEnabled(MODEL_TIMEOUT);
  await page.getByRole('switch', { name: 'Remove background' }).click();
  expect(await app.accessibilityViolations()).toEqual([]);

  await app.button('Export').click();
  await expect(page.getByRole('radio', { name: 'PNG' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'JPEG' })).toBeDisabled();
  await app.button('Save').click();
  const [file] = await app.waitForFiles('library', 1);
  const saved = await readPixels(file.bytes);
  expect(file.name).toMatch(/\.png$/);
  expect(colorAt(saved, 0.08, 0.85)).toEqual([0, 0, 0, 0]);
  expect(colorAt(saved, 0.55, 0.5)[3]).toBe(255);
});

test('an empty sky has no subject, and is painted under the finger through any crop and zoom', async ({
  app,
  page,
}) => {
  const expectPainted = (spot: Spot, isPainted: boolean) =>
    expect
      .poll(async () => {
        const [red, , blue] = colorAt(await app.pixels(), ...spot);
        return red > blue + 40;
      })
      .toBe(isPainted);

  await app.open();
  await app.pickPhotos(await paintedPhoto('sky.png', (_, y) => [90 + 60 * y, 140 + 60 * y, 230]));
  await app.tab('Selective').click();
  await app.button('Detect subject').click();
  await expect(page.getByText('No subject found — use touch selection')).toBeVisible(MODEL_TIMEOUT);

  await app.tab('Crop').click();
  await drag(app.preview, [1, 1], [0.8, 0.9]);
  await drag(app.slider('Straighten'), [0.5, 0.5], [0.66, 0.5]);
  await drag(app.slider('Vertical perspective'), [0.5, 0.5], [0.74, 0.5]);
  await app.button('Rotate').click();
  await app.button('Flip').click();
  await app.tab('Selective').click();
  await drag(app.preview, [0.2, 0.4], [0.2, 0.6], [0.5, 0.6]);
  await expectPainted([0.2, 0.5], true);
  await expectPainted([0.8, 0.5], false);

  await test.step('brushing out is one undo step, and Invert swaps the two sides', async () => {
    await app.button('Brush out').click();
    await drag(app.preview, [0.1, 0.5], [0.3, 0.5]);
    await expectPainted([0.2, 0.5], false);
    await app.button('Undo').click();
    await expectPainted([0.2, 0.5], true);
    await app.button('Invert').click();
    await expectPainted([0.8, 0.5], true);
    await app.button('Clear').click();
    await expectPainted([0.8, 0.5], false);
  });

  await test.step('a pinch zooms without painting, and the brush still lands', async () => {
    await app.button('Brush in').click();
    await pinch(app.preview, [0.5, 0.6], 80, 200);
    await expect(app.button('Clear')).toBeDisabled();
    await drag(app.preview, [0.7, 0.4], [0.7, 0.5]);
    await expectPainted([0.7, 0.45], true);
    await expectPainted([0.5, 0.45], false);
  });
});
