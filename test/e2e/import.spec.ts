import sharp from 'sharp';
import { cubeText, xmpMask, xmpText, zipOf } from '../support/preset-files';
import { colorAt, examplePhoto, levelsApart, paintedPhoto } from './support/photos';
import { expect, test } from './support/test';

const pack = {
  name: 'Nordic.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(
    zipOf({
      'Desktop/Slate.xmp': xmpText(
        { Name: 'Slate', ConvertToGrayscale: 'True', Dehaze: 20 },
        xmpMask,
      ),
      'Desktop/Sky mask.xmp': xmpText({}, xmpMask),
      'LUTs/Slate.cube': cubeText(),
      'LUTs/Moss.cube': cubeText(),
      'Guide.pdf': '%PDF',
    }),
  ),
};

test('a bought pack and a before and after both become presets', async ({ app, page }) => {
  const sheet = page.getByRole('dialog');
  const middleOfPreview = async () => colorAt(await app.pixels());
  await app.open();
  await app.pickPhotos(await paintedPhoto('clay.png', () => [170, 120, 90]));
  await app.button('My Presets').click();

  await test.step('each file has a result, and each Lightroom preset a report', async () => {
    await app.choose(app.button('Import'), pack);
    await expect(sheet).toContainText('2 presets imported');
    await expect(sheet).toContainText('None of its settings can be carried over: Masks');
    await expect(sheet).toContainText('Same look as Slate.xmp');
    await sheet.getByRole('button', { name: 'Slate' }).click();
    await expect(sheet).toContainText(/Black and white.*Approximated.*Dehaze.*Left out.*Masks/);
    expect(await app.accessibilityViolations()).toEqual([]);
  });

  await test.step('one Undo takes the pack back', async () => {
    await app.button('Undo import').click();
    await expect(sheet).toBeHidden();
    await expect(app.button('Moss')).toBeHidden();
  });

  await test.step('the pack has a chip of its own, and its presets apply', async () => {
    await app.choose(app.button('Import'), pack);
    await app.button('Done').click();
    await app.button('Nordic').click();
    await app.button('Slate').click();
    await expect
      .poll(() => middleOfPreview().then(([red, , blue]) => Math.abs(red - blue)))
      .toBeLessThan(3);
  });

  const before = await examplePhoto('autumn', 300);
  await test.step('two different pictures are refused', async () => {
    await app.button('My Presets').click();
    await app.button('Manage').click();
    await app.button('More').click();
    await page.getByLabel('New preset from before and after').click();
    await app.choose(app.button('Pick the original'), [before, await examplePhoto('fig', 300)]);
    await expect(page.getByRole('alert')).toContainText('two different pictures');
  });

  await test.step('an edit of the original becomes a preset that carries to another photo', async () => {
    const buffer = await sharp(before.buffer).linear([0.8, 0.9, 1], [0, 10, 30]).png().toBuffer();
    await app.choose(app.button('Pick your edit'), {
      name: 'cool.png',
      mimeType: 'image/png',
      buffer,
    });
    await expect(page.getByText(/Near-perfect match · ΔE 0\.\d/)).toBeVisible();
    expect(await app.accessibilityViolations()).toEqual([]);
    await page.getByRole('textbox', { name: 'Name' }).fill('Cool');
    await app.button('Save Preset').click();
    await expect(page.getByText('“Cool” saved')).toBeVisible();
    await app.button('Back').click();
    await app.button('Cool').click();
    await expect
      .poll(async () => levelsApart(await middleOfPreview(), [136, 118, 120]))
      .toBeLessThan(4);
  });
});
