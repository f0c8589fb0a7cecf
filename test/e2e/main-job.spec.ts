import { readPixels } from '../../dev/drive/read-pixels';
import { STAND_INS } from '../../dev/protocol';
import { colorAt, paintedPhoto } from './support/photos';
import { expect, test } from './support/test';

test('the main job sends no request off the machine', async ({ app, page, context }) => {
  const hosts = new Set<string>();
  context.on('request', (request) => {
    if (!/^(blob|data):/.test(request.url())) hosts.add(new URL(request.url()).host);
  });
  await app.open();
  const home = new URL(page.url());

  await test.step('a photo is picked, given a look and saved', async () => {
    await app.pickPhotos(await paintedPhoto('ramps.jpg'));
    await page.getByText('Black & White').click();
    await page.getByText('Silver').click();
    // A headless screenshot looks right even when the canvas is tagged Display P3.
    const colorSpace = await page
      .locator('canvas')
      .first()
      .evaluate(
        (canvas: HTMLCanvasElement) => canvas.getContext('webgl2')?.drawingBufferColorSpace,
      );
    expect(colorSpace).toBe('srgb');
    await app.button('Export').click();
    await app.button('Save').click();
    const [{ bytes }] = await app.waitForFiles('library', 1);
    const [red, , blue] = colorAt(await readPixels(bytes), 0.9);
    expect(Math.abs(red - blue)).toBeLessThan(4);
    expect([...hosts]).toEqual([home.host]);
  });

  const otherTab = await context.newPage();

  await test.step('a second tab says why it waits', async () => {
    await otherTab.goto(home.href);
    await expect(otherTab.getByRole('status')).toContainText('open in another tab');
  });

  await test.step('the dev page shows the library, switches the stand-ins and reinstalls', async () => {
    await otherTab.goto(home.origin + STAND_INS);
    await expect(otherTab.getByRole('link', { name: 'ramps-edit.jpg' })).toBeVisible();
    await otherTab.getByRole('radio', { name: 'signed out' }).check();
    await expect.poll(() => app.phone.switches.cloud).toBe('signed out');
    await otherTab.getByRole('button', { name: 'Delete original' }).click();
    await expect(otherTab.getByRole('link', { name: 'ramps.jpg' })).toBeHidden();
    await otherTab.getByRole('button', { name: 'Reinstall' }).click();
    await expect(page.getByText('Pick a photo to start')).toBeVisible();
  });
});
