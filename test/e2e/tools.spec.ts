import type { AppDriver } from '../../dev/drive/app-driver';
import { readPixels } from '../../dev/drive/read-pixels';
import { drag, pinch, type Spot } from './support/gestures';
import { colorAt, levelsApart, paintedPhoto } from './support/photos';
import { expect, test } from './support/test';

const GRAY = [128, 128, 128] as const;
const RED = [200, 40, 40] as const;
const BLUE = [40, 80, 200] as const;
const SHADE = [50, 50, 50] as const;
const [red, blue, shade]: Spot[] = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.1, 0.7],
];

const patches = (x: number, y: number) => {
  if (x < 0.2) return y < 0.5 ? RED : SHADE;
  return x > 0.8 && y < 0.5 ? BLUE : GRAY;
};

/** Expects something of the preview's color at a spot: by default, of its red. */
const expectAt = (app: AppDriver, spot: Spot, measure = (color: number[]) => color[0]) =>
  expect.poll(async () => measure(colorAt(await app.pixels(), ...spot)));

const expectColor = (app: AppDriver, spot: Spot, expected: readonly number[]) =>
  expectAt(app, spot, (color) => levelsApart(color, expected)).toBeLessThan(3);

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.pickPhotos(await paintedPhoto('patches.png', patches));
});

test('Curves and Color follow the finger', async ({ app, page }) => {
  await test.step('a mouse drags a row along without choosing from it, and wheels it back', async () => {
    await drag(app.button('Cinema'), [0.5, 0.5], [-3, 0.5]);
    await expect(app.button('My Presets')).toBeInViewport();
    await expect(app.button('Basics')).toHaveAttribute('aria-pressed', 'true');
    await page.mouse.wheel(0, -500);
    await expect(app.button('Basics')).toBeInViewport();
  });

  await test.step('a tap adds a curve point, a drag moves it, and dragging it off deletes it', async () => {
    await app.tab('Curves').click();
    const graph = page.getByRole('group', { name: 'Curve' });
    await drag(graph, [0.5, 0.5]);
    await expect(graph.getByRole('slider')).toHaveCount(3);
    await drag(graph, [0.5, 0.5], [0.5, 0.28]);
    await expectAt(app, [0.5, 0.5]).toBeGreaterThan(180);
    await drag(graph, [0.5, 0.28], [0.5, -0.4]);
    await expect(graph.getByRole('slider')).toHaveCount(2);
    await expectColor(app, [0.5, 0.5], GRAY);
  });

  await test.step('a tap above the black point lifts it', async () => {
    const graph = page.getByRole('group', { name: 'Curve' });
    await drag(graph, [0.04, 0.5]);
    await expectAt(app, shade).toBeGreaterThan(140);
    await expect(graph.getByRole('slider')).toHaveCount(2);
    await app.button('Undo').click();
  });

  await test.step('the B curve moves blue alone, and one Undo takes the whole drag back', async () => {
    await app.button('B').click();
    await drag(page.getByRole('group', { name: 'Curve' }), [0.5, 0.5], [0.5, 0.72]);
    await expectAt(app, [0.5, 0.5], (color) => color[2]).toBeLessThan(80);
    await expectColor(app, [0.5, 0.5], [128, 128]);
    expect(await app.accessibilityViolations()).toEqual([]);
    await app.button('Undo').click();
    await expectColor(app, [0.5, 0.5], GRAY);
  });

  await test.step('the mixer drains one band and leaves the others', async () => {
    await app.tab('Color').click();
    await app.button('Blue').click();
    await drag(app.slider('Saturation'), [0.6, 0.5], [0, 0.5]);
    await expectAt(app, blue, (color) => color[2] - color[0]).toBeLessThan(10);
    await expectColor(app, red, RED);
  });

  await test.step('the shadows wheel tints the shadows', async () => {
    await app.button('Color Grading').click();
    await drag(page.getByRole('img', { name: 'Shadows wheel' }), [0.5, 0.5], [0.15, 0.5]);
    await expect(app.slider('Shadows hue')).toHaveAttribute('aria-valuenow', /^1(79|80|81)$/);
    await expectAt(app, shade, (color) => color[2] - color[0]).toBeGreaterThan(15);
  });
});

test('Specials and Crop are placed on the photo itself', async ({ app }) => {
  await test.step('a gradient goes where its handles are dragged', async () => {
    await app.tab('Specials').click();
    await app.button('Add gradient').click();
    await expectAt(app, [0.3, 0.05]).toBeLessThan(105);
    await drag(app.preview, [0.5, 0.6], [0.5, 0.4]);
    await drag(app.preview, [0.5, 0.15], [0.5, 0.6]);
    await expectColor(app, [0.3, 0.05], GRAY);
    await expectAt(app, [0.3, 0.75]).toBeLessThan(105);
  });

  await test.step('with no drag, a tapped handle goes where the next tap falls', async () => {
    await drag(app.preview, [0.5, 0.6]);
    await drag(app.preview, [0.5, 0.2]);
    await expectColor(app, [0.3, 0.75], GRAY);
    await expectAt(app, [0.3, 0.05]).toBeLessThan(105);
    await app.button('Reset Specials').click();
  });

  await test.step('a spotlight is moved by a drag and widened by a pinch', async () => {
    await app.button('Spotlight').click();
    await app.button('Add spotlight').click();
    await drag(app.preview, [0.5, 0.5], [0.3, 0.5]);
    await expectAt(app, [0.7, 0.4]).toBeLessThan(120);
    await expectAt(app, [0.3, 0.4]).toBeGreaterThan(128);
    await pinch(app.preview, [0.5, 0.8], 40, 340);
    await expectAt(app, [0.7, 0.4]).toBeGreaterThan(128);
    await app.button('Reset Specials').click();
  });

  await test.step('motion blur smears an edge, and a texture marks plain gray', async () => {
    await app.button('Motion Blur').click();
    await drag(app.slider('Amount'), [0.02, 0.5], [1, 0.5]);
    await expectAt(app, [0.205, 0.2]).toBeGreaterThan(140);
    await app.button('Textures').click();
    await app.button('Film Burn').click();
    await expectAt(app, [0.98, 0.75], (color) => color[0] - color[2]).toBeGreaterThan(5);
    await app.button('Reset Specials').click();
  });

  await test.step('a dragged, turned and straightened crop exports with no empty corner', async () => {
    await app.tab('Crop').click();
    await app.button('1:1').click();
    await drag(app.preview, [5 / 6, 1], [2 / 3, 0.75]);
    await drag(app.preview, [0.4, 0.4], [0, 0.4]);
    await app.button('Rotate').click();
    await app.slider('Straighten').press('PageUp');
    expect(await app.accessibilityViolations()).toEqual([]);
    await app.tab('Effects').click();
    await expectColor(app, [0.8, 0.1], RED);
    await app.button('Export').click();
    await app.button('Save').click();
    const saved = await readPixels((await app.waitForFiles('library', 1))[0].bytes);
    expect(saved.width).toBe(saved.height);
    expect(Math.abs(saved.width - 295)).toBeLessThan(8);
    const corners = [
      colorAt(saved, 0, 0),
      colorAt(saved, 1, 0),
      colorAt(saved, 0, 1),
      colorAt(saved, 1, 1),
    ];
    [SHADE, RED, GRAY, GRAY].forEach((color, at) =>
      expect(levelsApart(corners[at], color)).toBeLessThan(6),
    );
  });
});
