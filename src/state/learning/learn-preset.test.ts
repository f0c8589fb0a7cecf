import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { imageOf, pixelsOf } from '../../../test/support/libvips';
import { testServices } from '../../../test/support/services';
import { colorAt, meanDeltaE } from '../../domain/color/color-difference';
import { luminanceOf, mapRgb, toEncoded, toLinear } from '../../domain/color/srgb';
import { mix, smoothstep } from '../../domain/numbers';
import type { Pixels, Rgb } from '../../domain/pixels';
import { Cancelled } from '../../domain/work';
import { Renderer } from '../../engine/renderer';
import { learnPreset, redraw } from './learn-preset';

const services = testServices();
const host = { services, renderer: new Renderer(services.skia, services.limits) };
afterAll(() => host.renderer.dispose());

const example = (name: string, width = 240, height = 160) =>
  pixelsOf(sharp(`assets/examples/${name}.jpg`).resize(width, height));

/** Warm, contrasty and faded, with muted colors. */
function filmLook(color: Rgb): Rgb {
  const warm = mapRgb(color, (value, channel) =>
    toEncoded(toLinear(value) * [1.25, 1.1, 0.9][channel]),
  );
  const curved = mapRgb(warm, (value) => mix(0.07, 0.95, mix(value, smoothstep(0, 1, value), 0.6)));
  return mapRgb(curved, (value) => mix(luminanceOf(curved), value, 0.75));
}

function edited(photo: Pixels): Pixels {
  const data = new Uint8ClampedArray(photo.data);
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    data.set(
      filmLook(colorAt(photo, pixel)).map((value) => value * 255),
      pixel * 4,
    );
  }
  return { ...photo, data: new Uint8Array(data) };
}

test('a look learned from a smaller JPEG of an edit matches it, and carries to other photos', async () => {
  const before = await example('autumn');
  const shared = await imageOf(edited(before)).resize(201).jpeg({ quality: 85 }).toBuffer();
  const { lut, deltaE } = await learnPreset(host, 'Film', {
    before,
    after: await pixelsOf(sharp(shared)),
  });
  const missOn = (photo: Pixels) =>
    meanDeltaE(redraw(host, photo, photo, lut.table), edited(photo));

  expect(missOn(await example('autumn', 60, 40))).toBeLessThan(1);
  for (const other of ['brushes', 'mountains', 'fig']) {
    expect(missOn(await example(other, 60, 40))).toBeLessThan(2);
  }
  expect(deltaE).toBeGreaterThan(0);
  expect(deltaE).toBeLessThan(1.5);
});

test('another picture, a shifted crop and another shape are all refused', async () => {
  const before = await example('autumn');
  const cropped = imageOf(before).extract({ left: 24, top: 16, width: 216, height: 144 });
  for (const after of [
    await example('stream'),
    await pixelsOf(cropped),
    await example('autumn', 160, 160),
  ]) {
    await expect(learnPreset(host, 'Film', { before, after })).rejects.toThrow(
      'two different pictures',
    );
  }
});

test('learning can be cancelled', async () => {
  const before = await example('autumn', 60, 40);
  const learning = learnPreset(
    host,
    'Film',
    { before, after: edited(before) },
    { signal: AbortSignal.abort() },
  );
  await expect(learning).rejects.toThrow(Cancelled);
});
