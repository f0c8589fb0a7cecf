import sharp from 'sharp';
import { readPixels } from '../../dev/drive/read-pixels';
import { meanDeltaE } from '../../src/domain/color/color-difference';
import { pngOf, relit, shrunk } from '../support/relit-frames';
import { expect, test } from './support/test';

const COUNT = 12;
const heightOf = (index: number) => 160 + 8 * index;

/** One scene in twelve lights. Each shot has a size of its own, and the same square at its center. */
async function shot(index: number) {
  const height = heightOf(index);
  const scene = sharp('assets/examples/stream.jpg').resize(height + 16 * (1 + (index % 3)), height);
  const exposure = 2 ** (-index / COUNT);
  const cast = 0.15 * Math.sin(index);
  const gains = [1 + cast, 1, 1 - cast].map((gain) => gain * exposure);
  const bytes = await pngOf(relit(await readPixels(await scene.png().toBuffer()), gains));
  return { name: `shot-${index}.png`, mimeType: 'image/png', buffer: Buffer.from(bytes) };
}

test('twelve photos in different light become twelve matched exports, each with its own crop', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pickPhotos(await Promise.all(Array.from({ length: COUNT }, (_, index) => shot(index))));
  await expect(page.getByRole('heading', { name: '12 selected' })).toBeVisible();

  await test.step('the series is cropped, given a look and matched', async () => {
    await app.button('Crop').click();
    await app.button('1:1').click();
    await app.button('Apply preset').click();
    await app.button('Cinema').click();
    await app.button('Marquee').click();
    await app.button('Apply to 12 photos').click();
    await app.button('Match').click();
    await app.button('Apply match').waitFor();
    await expect(page.getByRole('radio', { name: 'shot-0.png' })).toBeChecked();
    expect(await app.accessibilityViolations()).toEqual([]);
    await app.button('Apply match').click();
    await expect(page.getByText('Matched 12 photos')).toBeVisible();
  });

  await test.step('deleting the series is undone after a restart', async () => {
    await app.button('Delete').click();
    await expect(page.getByText('Pick a photo to start')).toBeVisible();
    await app.open();
    await app.button('Undo').click();
    await app.button('Select series').click();
    expect(await app.accessibilityViolations()).toEqual([]);
  });

  await app.button('Export').click();
  await app.button('Save').click();
  const files = await app.waitForFiles('library', COUNT);
  const exports = await Promise.all(files.map(({ bytes }) => readPixels(bytes)));
  expect(exports.map(({ width, height }) => [width, height])).toEqual(
    exports.map((_, index) => [heightOf(index), heightOf(index)]),
  );

  const [reference, ...others] = await Promise.all(exports.map((pixels) => shrunk(pixels, 8)));
  for (const other of others) expect(meanDeltaE(other, reference)).toBeLessThan(1);
  const asShot = await sharp((await shot(0)).buffer)
    .resize(8, 8, { kernel: 'linear' })
    .toBuffer();
  expect(meanDeltaE(reference, await readPixels(asShot))).toBeGreaterThan(2);
});
