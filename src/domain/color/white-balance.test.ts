import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chromaOf, mapped } from '../../../test/support/rendering';
import type { Rgb } from '../pixels';
import { balanceFor } from './white-balance';

test('the eyedropper’s sliders turn the color that it read gray', () => {
  const cast = fc.double({ min: 0.88, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.double({ min: 0.2, max: 0.95, noNaN: true }),
      cast,
      cast,
      cast,
      (tone, red, green, blue) => {
        const color: Rgb = [tone * red, tone * green, tone * blue];
        expect(chromaOf(mapped(balanceFor(color), color)[0])).toBeLessThan(1.5 / 255);
      },
    ),
  );
});

test.each([0, 0.5, 1])('a gray of %d needs no correction', (tone) => {
  expect(balanceFor([tone, tone, tone])).toEqual({ 'basic.temperature': 0, 'basic.tint': 0 });
});

test('a color too strong to cancel takes the sliders to their ends', () => {
  expect(balanceFor([1, 0, 0])).toEqual({ 'basic.temperature': -100, 'basic.tint': -150 });
});
