import { expect, test } from 'vitest';
import { relit, relitFrames, shrunk, thinned } from '../../../test/support/relit-frames';
import { examplePixels } from '../../../test/support/rendering';
import { meanDeltaE } from '../color/color-difference';
import { meanOf } from '../numbers';
import type { Pixels } from '../pixels';
import { LIGHT_SAMPLE_EDGE, lightOf, matchLight } from './match-light';

const seriesOf = (name: string, count = 0) =>
  relitFrames(`assets/examples/${name}.jpg`, count, 400);
const light = async (pixels: Pixels) => lightOf(await shrunk(pixels, LIGHT_SAMPLE_EDGE));
const plain = (...color: number[]) =>
  lightOf({ width: 1, height: 1, data: Uint8Array.from(color) });

test('frames in other light, some with a new color in them, land within ΔE 1 of the truth', async () => {
  const errors: number[] = [];
  for (const name of ['dogs', 'fig', 'mountains', 'stream']) {
    const { reference, frames } = await seriesOf(name, 4);
    const wanted = await light(reference);
    for (const { shot, truth } of frames) {
      const gains = matchLight(await light(shot), wanted).map((stops) => 2 ** stops);
      errors.push(meanDeltaE(thinned(relit(shot, gains)), thinned(truth)));
    }
  }
  expect(meanOf(errors)).toBeLessThan(1);
});

test('matching a photo to itself changes nothing, however little is in it', async () => {
  const photo = await light((await seriesOf('sunset')).reference);
  const odd = [
    plain(0, 0, 0, 255),
    plain(255, 255, 255, 255),
    plain(90, 60, 30, 255),
    plain(0, 0, 0, 0),
  ];
  for (const same of [photo, ...odd]) expect(matchLight(same, same)).toEqual([0, 0, 0]);
});

test.each([2, 4, 6])('a shot %i stops darker stays dark, and takes on no cast', async (stops) => {
  const { reference } = await seriesOf('interior');
  const night = relit(reference, Array<number>(3).fill(2 ** -stops));
  const [red, green, blue] = matchLight(await light(night), await light(reference));
  expect(green).toBeGreaterThan(0);
  expect(green).toBeLessThanOrEqual(1.5);
  expect(Math.max(Math.abs(red - green), Math.abs(blue - green))).toBeLessThan(0.16);
});

test('a green scene is not turned blue to match a blue one', () => {
  const [red, green, blue] = matchLight(plain(60, 140, 50, 255), plain(60, 110, 220, 255));
  expect(Math.max(Math.abs(red - green), Math.abs(blue - green))).toBeLessThan(0.16);
});

test('a sunset is not blown out to line up with the browns of a lamp-lit room', async () => {
  const [sunset, room] = await Promise.all(
    (['sunset', 'interior'] as const).map(async (name) =>
      lightOf(await examplePixels(name, { width: 128, height: 85 })),
    ),
  );
  expect(Math.max(...matchLight(sunset, room))).toBeLessThan(0.5);
});
