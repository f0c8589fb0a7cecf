import { convertRgbToHsv } from 'culori/fn';
import { expect, test } from 'vitest';
import { gray, mapped } from '../../../test/support/rendering';
import { luminanceOf, mapRgb, toEncoded, toLinear } from '../../domain/color/srgb';

const split = {
  'grading.shadows': { hue: 200, sat: 60 },
  'grading.highlights': { hue: 30, sat: 60 },
};

test('each wheel gives its hue to its own end of the tones', () => {
  const hues = mapped(split, gray(0.14), gray(0.86)).map(([r, g, b]) =>
    Math.round(convertRgbToHsv({ r, g, b }).h!),
  );
  expect(hues).toEqual([200, 30]);
});

test.each([0, 60, 120, 240, 300])(
  'a full tint of hue %i keeps luminance, black and white',
  (hue) => {
    const tint = { hue, sat: 100 };
    const tones = [0, 0.2, 0.5, 0.7, 1];
    mapped({ 'grading.shadows': tint, 'grading.highlights': tint }, ...tones.map(gray)).forEach(
      (color, index) =>
        expect(
          Math.abs(toEncoded(luminanceOf(mapRgb(color, toLinear))) - tones[index]),
        ).toBeLessThan(0.025),
    );
  },
);

test('balance hands the midtones to one wheel or the other', () => {
  const [cool, warm] = [-100, 100].map(
    (balance) => mapped({ ...split, 'grading.balance': balance }, gray(0.5))[0],
  );
  expect(cool[2] - cool[0]).toBeGreaterThan(0.2);
  expect(warm[0] - warm[2]).toBeGreaterThan(0.2);
});
