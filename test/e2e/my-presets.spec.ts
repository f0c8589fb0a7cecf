import type { AppDriver } from '../../dev/drive/app-driver';
import { gridOf } from '../../src/domain/color/lut-grid';
import { writeCube } from '../../src/formats/cube/write-cube';
import { colorAt, levelsApart, paintedPhoto } from './support/photos';
import { expect, test } from './support/test';

const CLAY = [150, 90, 50] as const;
const MINT = [51, 204, 153] as const;

const clayPhoto = (name: string) => paintedPhoto(name, () => CLAY, 300, 200);
const file = (name: string, bytes: Uint8Array) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(bytes),
});
/** Turns every color to mint. */
const mintCube = writeCube(
  'Untitled',
  gridOf(33, () => [0.2, 0.8, 0.6]),
);

const toggle = (app: AppDriver, name: string) => app.page.getByRole('switch', { name });
const nameField = (app: AppDriver) => app.page.getByRole('textbox', { name: 'Name' });
const previewColor = async (app: AppDriver) => colorAt(await app.pixels());

const expectPreview = (app: AppDriver, color: readonly number[]) =>
  expect.poll(async () => levelsApart(await previewColor(app), color)).toBeLessThanOrEqual(1);

async function press(app: AppDriver, ...buttons: (string | RegExp)[]) {
  for (const name of buttons) await app.button(name).click();
}

async function takeShared(app: AppDriver) {
  const [shared] = await app.waitForFiles('shared', 1);
  await app.phone.data.remove(`shared/${shared.name}`);
  return shared;
}

async function savePreset(app: AppDriver, name: string) {
  await app.tab('Presets').click();
  await press(app, 'Save Preset');
  await nameField(app).fill(name);
  await press(app, 'Save');
}

test('Acceptance check 4: a saved preset, and Acceptance check 8: pasted adjustments, reach another photo', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pickPhotos(await clayPhoto('a.png'));
  await app.tab('Adjust').click();
  await app.slider('Exposure').press('PageUp');
  await expect.poll(async () => levelsApart(await previewColor(app), CLAY)).toBeGreaterThan(20);
  const adjusted = await previewColor(app);

  await test.step('a preset needs a name of 1 to 40 characters', async () => {
    await savePreset(app, ' ');
    await expect(page.getByText('Enter a name')).toBeVisible();
    await nameField(app).fill('a'.repeat(41));
    await press(app, 'Save', 'Close');
    await expect(page.getByText('Use 40 characters or fewer')).toBeVisible();
    expect(await app.accessibilityViolations()).toEqual([]);
    await press(app, 'Discard');
  });

  await test.step('"Warm Dusk" appears under My Presets and applies to another photo', async () => {
    await savePreset(app, 'Warm Dusk');
    await press(app, 'Copy adjustments', 'Copy', 'Back');
    await app.pickPhotos(await clayPhoto('b.png'));
    await press(app, 'My Presets', 'Warm Dusk');
    await expectPreview(app, adjusted);
    await press(app, 'None');
    await expectPreview(app, CLAY);
  });

  await test.step('Paste brings the adjustments and leaves the crop', async () => {
    await app.tab('Crop').click();
    await press(app, '1:1');
    await app.tab('Presets').click();
    await press(app, 'Paste adjustments');
    await expectPreview(app, adjusted);
    const { width, height } = await app.pixels();
    expect(width / height).toBeCloseTo(1, 1);
  });

  await test.step('a preset made from the copy holds only the groups that are on', async () => {
    await press(app, 'Undo', 'Manage', 'More', 'New preset from copied adjustments');
    await nameField(app).fill('No tone');
    await toggle(app, 'Tone').uncheck();
    await toggle(app, 'Favorite').check();
    await press(app, 'Save', 'Back', 'Favorites', 'No tone');
    await app.tab('Adjust').click();
    await expect(app.slider('Exposure')).toHaveAttribute('aria-valuenow', '0');
  });
});

test('Acceptance check 5: a LUT imports, Acceptance check 6: a short one is refused, and Acceptance check 7: a .mypreset comes back the same', async ({
  app,
  page,
}) => {
  const rows = app.button(/^Actions for/);
  await app.open();
  await app.pickPhotos(await clayPhoto('a.png'));
  await press(app, 'My Presets', 'Manage');

  await test.step('a .cube with missing rows adds nothing', async () => {
    const lines = Buffer.from(mintCube).toString().trim().split('\n');
    await app.choose(
      app.button('Import'),
      file('Short.cube', Buffer.from(lines.slice(0, -937).join('\n'))),
    );
    await expect(page.getByText('Unsupported LUT')).toBeVisible();
    await expect(page.getByText('35,937 rows expected, 35,000 found')).toBeVisible();
    await press(app, 'Done');
    await expect(page.getByRole('heading', { name: 'No presets yet' })).toBeVisible();
  });

  await test.step('a 33-point .cube appears, and its thumbnail shows the LUT', async () => {
    await app.choose(app.button('Import'), file('Mint.cube', mintCube));
    await press(app, 'Done');
    const thumbnail = async () => colorAt(await app.pixels(app.button('Mint')), 0.1, 0.5);
    await expect.poll(async () => levelsApart(await thumbnail(), MINT)).toBeLessThanOrEqual(3);
    expect(await app.accessibilityViolations()).toEqual([]);
  });

  await test.step('deleting the preset leaves a photo edited with it unchanged', async () => {
    await press(app, 'Back', 'Mint', 'Manage', 'Mint', 'Export .mypreset');
    await press(app, 'Mint', 'Delete');
    await expect(rows).toHaveCount(0);
    await press(app, 'Back');
    await expectPreview(app, MINT);
  });

  await test.step('its .mypreset imports with an identical recipe', async () => {
    const exported = await takeShared(app);
    await press(app, 'Manage');
    await app.choose(app.button('Import'), file(exported.name, exported.bytes));
    await press(app, 'Done', 'Mint', 'Export .mypreset');
    expect((await takeShared(app)).bytes.equals(exported.bytes)).toBe(true);
  });

  await test.step('a built-in is duplicated, and the copy renamed, found and edited', async () => {
    await press(app, 'Built-in', 'Clean');
    await expect(app.button(/^(Edit|Rename|Delete|Duplicate)$/)).toHaveText(['Duplicate']);
    await press(app, 'Duplicate', 'All', 'Clean (2)', 'Rename');
    await nameField(app).fill('Fresh');
    await press(app, 'Save');
    await page.getByRole('textbox', { name: 'Search presets' }).fill('fre');
    await expect(rows).toHaveCount(1);
    await press(app, 'Fresh');
    await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
    await app.slider('Exposure').press('End');
    await expect(app.slider('Exposure')).toHaveAttribute('aria-valuenow', '5');
    await press(app, 'Done', 'Fresh', 'Export .mypreset');
    const edited = await takeShared(app);
    expect(JSON.parse(edited.bytes.toString())).toMatchObject({
      name: 'Fresh',
      recipe: { basic: { exposure: 5 } },
    });
  });

  await test.step('Recently deleted gives a preset back', async () => {
    await page.getByRole('textbox', { name: 'Search presets' }).clear();
    await press(app, 'More', 'Recently deleted', 'Recover', 'Back');
    await expect(app.button('Mint (2)')).toBeVisible();
  });
});

test('Acceptance check 12: a backed-up preset returns after a reinstall', async ({ app, page }) => {
  const backedUp = async () => (await app.files('cloud')).map(({ bytes }) => bytes).join();
  await app.phone.set({ cloud: 'signed out' });
  await app.open();

  await test.step('without a cloud, the toggle is disabled', async () => {
    await press(app, 'Settings');
    await expect(page.getByText('Cloud not available')).toBeVisible();
    await expect(toggle(app, 'Cloud backup')).toBeDisabled();
    expect(await app.accessibilityViolations()).toEqual([]);
  });

  await test.step('Appearance switches between dark and light', async () => {
    const ground = async () => colorAt(await app.pixels(app.button('Back')), 0, 0)[0];
    await page.getByRole('radio', { name: 'Dark' }).click();
    await expect.poll(ground).toBeLessThan(40);
    await page.getByRole('radio', { name: 'Light' }).click();
    await expect.poll(ground).toBeGreaterThan(215);
  });

  await test.step('a failing cloud leaves the backup pending', async () => {
    await app.phone.set({ cloud: 'failing' });
    await press(app, 'Back', 'Settings');
    await toggle(app, 'Cloud backup').check();
    await expect(page.getByText('The cloud cannot be reached')).toBeVisible();
    await expect(page.getByText('Backup pending')).toBeVisible();
    await app.phone.set({ cloud: 'working' });
  });

  await press(app, 'Back');
  await app.pickPhotos(await clayPhoto('a.png'));
  await savePreset(app, 'Warm Dusk');
  await expect.poll(backedUp, { timeout: 30_000 }).toContain('Warm Dusk');

  await app.reinstall();
  await press(app, 'Settings');
  await expect(app.button('My Presets')).toContainText('0 presets');
  await press(app, 'Restore', 'My Presets');
  await expect(app.button('Warm Dusk')).toBeVisible();
});
