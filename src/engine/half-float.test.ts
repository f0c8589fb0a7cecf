import { expect, test } from 'vitest';
import { toHalfFloat } from './half-float';

test.each([
  [0, 0x0000],
  [1, 0x3c00],
  [-2, 0xc000],
  [1 / 3, 0x3555],
  [0.9999, 0x3c00],
  [2 ** -24, 0x0001],
  [65_504, 0x7bff],
  [1e30, 0x7bff],
])('%d becomes the nearest finite half float', (value, bits) => {
  expect(toHalfFloat(value)).toBe(bits);
});
