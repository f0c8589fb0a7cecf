import ExifReader from 'exifreader';
import { readPixels } from '../../dev/drive/read-pixels';
import { cameraExif, picture } from '../support/photo-files';
import { colorAt, levelsApart } from './support/photos';
import { expect, test } from './support/test';

const SEA = [20, 90, 140];
const SIZE = { width: 1200, height: 400 };

test.use({ limits: { previewEdge: 512, tileEdge: 512, lowMemoryExportEdge: 600 } });

test('Acceptance check 10: a JPEG exported with Torn paper has its frame', async ({
  app,
  page,
}) => {
  const buffer = await picture(SIZE.width, SIZE.height, () => SEA)
    .withExif(cameraExif)
    .jpeg()
    .toBuffer();
  const photo = { name: 'sea.png', mimeType: 'image/png', buffer };
  const option = (name: string) => page.getByRole('radio', { name, exact: true });
  const save = async (count: number) => {
    await app.button('Save').click();
    await app.button('Done').click();
    const { name, bytes } = (await app.waitForFiles('library', count))[count - 1];
    return { name, pixels: await readPixels(bytes), tags: ExifReader.load(bytes) };
  };
  const logged: string[] = [];
  page.on('console', (message) => logged.push(message.text()));
  await app.open();

  await test.step('a file that is cut short, or no photo, is refused and leaves no edit', async () => {
    await app.pickPhotos({ ...photo, buffer: buffer.subarray(0, -200) });
    await expect(page.getByText(/cut short/)).toBeVisible();
    await app.pickPhotos({ ...photo, buffer: Buffer.from('Dear diary') });
    await expect(page.getByText(/This file is not a photo/)).toBeVisible();
    await expect(page.getByText('Pick a photo to start')).toBeVisible();
  });

  await test.step('the sheet previews the frame', async () => {
    await app.pickPhotos(photo);
    await app.button('Export').click();
    const preview = page.getByRole('img', { name: 'Export preview' });
    const edge = async () => levelsApart(colorAt(await app.pixels(preview), 0.005), SEA);
    await expect.poll(edge).toBeLessThan(4);
    await option('Torn paper').click();
    await expect.poll(edge).toBeGreaterThan(80);
    expect(await app.accessibilityViolations()).toEqual([]);
  });

  await test.step('a denied save stays on the sheet with an error', async () => {
    await app.phone.set({ saving: 'denied' });
    await app.button('Save').click();
    await expect(page.getByText('Saving is not allowed')).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
    expect(await app.files('library')).toEqual([]);
    await app.phone.set({ saving: 'allowed' });
  });

  await test.step('a double tap saves one framed JPEG with no location, and offers sharing', async () => {
    await app.slider('Quality').press('ArrowLeft');
    await app.button('Save').dblclick();
    await app.button('Share').click();
    const [shared] = await app.waitForFiles('shared', 1);
    const [{ name, bytes }] = await app.waitForFiles('library', 1);
    const pixels = await readPixels(bytes);
    expect([name, shared.bytes.equals(bytes)]).toEqual(['sea-edit.jpg', true]);
    expect(pixels.width).toBeGreaterThan(SIZE.width);
    expect(levelsApart(colorAt(pixels), SEA)).toBeLessThan(4);
    for (const [x, y] of [
      [0, 0.5],
      [1, 0.5],
      [0.5, 0],
      [0.5, 1],
    ]) {
      expect(levelsApart(colorAt(pixels, x, y), SEA)).toBeGreaterThan(80);
    }
    expect(ExifReader.load(bytes).GPSLatitude).toBeUndefined();
    await app.button('Done').click();
  });

  await test.step('the quality is remembered; a smaller PNG can carry the location', async () => {
    await app.button('Export').click();
    await expect(app.slider('Quality')).toHaveAttribute('aria-valuenow', '89');
    await option('PNG').click();
    await option('1080').click();
    await page.getByRole('switch', { name: 'Include location' }).click();
    const { name, pixels, tags } = await save(2);
    expect([name.slice(-4), pixels.width, pixels.height]).toEqual(['.png', 1080, 360]);
    expect(tags.GPSLatitude?.description).toBe(33.5);
  });

  await test.step('low memory warns and saves a smaller photo', async () => {
    await app.phone.set({ memory: 'low' });
    await app.button('Export').click();
    await expect(page.getByText('Memory is low')).toBeVisible();
    expect((await save(3)).pixels.width).toBe(600);
  });

  await test.step('closed sheets, once collected, leave the renderer’s context alone', async () => {
    await page.requestGC();
    await app.button('Export').click();
    expect(levelsApart(colorAt((await save(4)).pixels), SEA)).toBeLessThan(4);
    expect(logged.filter((line) => line.includes('INVALID_OPERATION'))).toEqual([]);
  });
});
