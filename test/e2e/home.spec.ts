import type { AppDriver } from '../../dev/drive/app-driver';
import { colorAt, levelsApart, paintedPhoto } from './support/photos';
import { expect, test } from './support/test';

const GRAY = [100, 100, 100] as const;
const HOLD = { delay: 700 };

const tilesOf = (app: AppDriver) => app.button(/^gray\.png, /);

test('Acceptance check 1: a fresh install is empty, and Acceptance check 11: denied access is explained', async ({
  app,
  page,
}) => {
  await app.phone.set({ access: 'denied' });
  await app.open();
  await expect(page.getByText('Pick a photo to start')).toBeVisible();
  expect(await app.accessibilityViolations()).toEqual([]);

  await test.step('a denied pick leads to the explanation, whose button opens Settings', async () => {
    await app.button('Pick a photo').click();
    await expect(page.getByText('Photo access is off')).toBeVisible();
    expect(await app.accessibilityViolations()).toEqual([]);
    const [settings] = await Promise.all([
      page.waitForEvent('popup'),
      app.button('Open Settings').click(),
    ]);
    await settings.close();
  });

  await test.step('back with limited access, Home explains that, and the picker works', async () => {
    await app.phone.set({ access: 'limited' });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText('Photo access is limited')).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
    await app.pickPhotos(await paintedPhoto('gray.png', () => GRAY));
    await expect.poll(async () => levelsApart(colorAt(await app.pixels()), GRAY)).toBe(0);
  });
});

test('Home shows each edit as it stands, and keeps it when its photo goes', async ({
  app,
  page,
}) => {
  const photo = await paintedPhoto('gray.png', () => GRAY);
  const tiles = tilesOf(app);
  const brightness = async (picture = app.preview) => colorAt(await app.pixels(picture))[1];
  await app.open();
  await app.pickPhotos(photo);

  await test.step('the thumbnail carries the change', async () => {
    await app.tab('Adjust').click();
    await app.slider('Exposure').press('End');
    await app.button('Back').click();
    await expect.poll(() => brightness(tiles)).toBeGreaterThan(235);
  });

  await test.step('a long press duplicates, and deletes with Undo', async () => {
    await tiles.click(HOLD);
    await app.button('Duplicate').click();
    await expect(tiles).toHaveCount(2);
    await tiles.first().click(HOLD);
    await app.button('Delete').click();
    await expect(tiles).toHaveCount(1);
    await app.button('Undo').click();
    await expect(tiles).toHaveCount(2);
  });

  await test.step('a copy that was freed and cannot be fetched comes back by Find photos', async () => {
    await app.button('Settings').click();
    await app.button('Free up space').click();
    await app.button(/^Free up \d/).click();
    await expect(page.getByText('Photo copies take 0 KB')).toBeVisible();
    await app.phone.set({ access: 'limited' });
    await app.button('Back').click();
    await tiles.first().click();
    await app.choose(app.button('Find photos'), { ...photo, name: 'renamed.png' });
    await expect.poll(brightness).toBeGreaterThan(235);
    await app.button('Back').click();
  });

  await test.step('a deleted original leaves only Delete', async () => {
    await app.phone.set({ access: 'full' });
    await app.phone.deleteOriginal((await app.phone.originals())[0].assetId);
    await tiles.first().click();
    await expect(page.getByRole('heading', { name: 'Original missing' })).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['', 'Delete']);
    await app.button('Delete').click();
    await expect(tiles).toHaveText(['Original missing']);
  });
});
