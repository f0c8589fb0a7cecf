import { expect, test } from 'vitest';
import {
  edited,
  examplePixels,
  levelsAt,
  painted,
  spreadOf,
} from '../../../test/support/rendering';
import { sliderRows, type SliderPath } from '../recipe/fields';
import { autoTone } from './auto';
import { meanDeltaE } from './color-difference';

const photo = await examplePixels('mountains', { width: 60, height: 40 });

test('a well exposed photo keeps its exposure and its white balance', () => {
  expect(autoTone(photo)['basic.exposure']).toBe(0);
  expect(Object.keys(autoTone(photo))).not.toContain('basic.temperature');
});

test('a photo two stops under comes most of the way back', () => {
  const dark = edited(photo, { 'basic.exposure': -2 });
  expect(meanDeltaE(edited(dark, autoTone(dark)), photo)).toBeLessThan(meanDeltaE(dark, photo) / 2);
});

test('a hazy photo gains contrast', () => {
  const hazy = painted(60, 40, (x, y) => 70 + levelsAt(photo, x, y)[1] / 2);
  expect(spreadOf(edited(hazy, autoTone(hazy)))).toBeGreaterThan(1.2 * spreadOf(hazy));
});

test('transparent pixels do not count', () => {
  const padded = painted(60, 80, (x, y) => (y < 40 ? levelsAt(photo, x, y) : [0, 0, 0, 0]));
  expect(autoTone(padded)).toEqual(autoTone(photo));
  expect(autoTone(painted(2, 2, () => [0, 0, 0, 0]))).toEqual({});
});

test.each([0, 255])(
  'a photo that is all level %i gets values that the sliders can show',
  (level) => {
    for (const [path, value] of Object.entries(autoTone(painted(1, 1, () => level)))) {
      expect(value).toBeGreaterThanOrEqual(sliderRows[path as SliderPath].min);
      expect(value).toBeLessThanOrEqual(sliderRows[path as SliderPath].max);
    }
  },
);
