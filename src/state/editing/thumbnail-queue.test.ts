import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { openEditor } from '../../../test/support/open-editor';
import { picture } from '../../../test/support/photo-files';
import { neutralRecipe, type Values } from '../../domain/recipe/recipe';
import { withValues } from '../../domain/recipe/values';

async function openQueue(photo = picture()) {
  const { app, services, editor } = await openEditor(photo);
  const delivered = new Map<string, string | null>();
  const request = (name: string, values: Values = {}) => {
    const recipe = withValues(neutralRecipe, values);
    const order = { photo: editor.subject.photo, recipe, size: { width: 8, height: 8 }, zoom: 1 };
    return app.editing.thumbnails.request(order, (uri) => delivered.set(name, uri));
  };
  const wait = (name: string) =>
    vi.waitFor(
      () => {
        services.clock.advance(1000);
        expect(delivered.has(name)).toBe(true);
        return delivered.get(name);
      },
      { interval: 5, timeout: 10_000 },
    );
  return { services, editor, delivered, request, wait, opened: vi.spyOn(app.scenes, 'open') };
}

const firstPixelOf = async (uri?: string | null) => {
  const image = sharp(Buffer.from(uri!.split(',')[1], 'base64'));
  return [...(await image.ensureAlpha().raw().toBuffer()).subarray(0, 4)];
};

test('a thumbnail is the middle of the photo under its recipe, transparency included', async () => {
  const banded = picture(64, 16, (x) =>
    x > 0.25 && x < 0.75 ? [200, 40, 40, 128] : [0, 0, 0, 255],
  );
  const { request, wait } = await openQueue(banded);
  request('gray', { 'basic.saturation': -100 });
  const [red, green, blue, alpha] = await firstPixelOf(await wait('gray'));
  expect([green, blue, alpha]).toEqual([red, red, 128]);
  expect(red).toBeGreaterThan(50);
});

test('orders are served in turn, and one that is withdrawn is never rendered', async () => {
  const { request, wait, delivered, opened } = await openQueue();
  request('first', { 'basic.tint': 1 });
  request('scrolled away', { 'basic.tint': 2 })();
  request('last', { 'basic.tint': 3 });
  await wait('last');
  expect([...delivered.keys()]).toEqual(['first', 'last']);
  expect(opened).toHaveBeenCalledTimes(2);
});

test('a thumbnail that was made before comes at once', async () => {
  const { request, wait, delivered } = await openQueue();
  request('first');
  const uri = await wait('first');
  request('again');
  expect(delivered.get('again')).toBe(uri);
});

test('nothing is rendered while a finger is down', async () => {
  const { services, editor, request, wait, opened } = await openQueue();
  request('waiting');
  editor.beginGesture();
  services.clock.advance(60_000);
  await setImmediate();
  expect(opened).not.toHaveBeenCalled();
  editor.endGesture();
  expect(await wait('waiting')).toMatch(/^data:image\/jpeg/);
});

test('nothing is rendered in the background, where iOS would give black', async () => {
  const { services, request, wait, opened } = await openQueue();
  request('waiting');
  services.device.emit('background');
  services.clock.advance(60_000);
  await setImmediate();
  expect(opened).not.toHaveBeenCalled();
  services.device.emit('foreground');
  expect(await wait('waiting')).toMatch(/^data:/);
});

test('a preset whose LUT is missing fails alone', async () => {
  const { request, wait, delivered } = await openQueue();
  request('broken', { lut: { hash: 'a'.repeat(64), amount: 100 } });
  request('sound');
  expect(await wait('sound')).toMatch(/^data:/);
  expect(delivered.get('broken')).toBeNull();
});
