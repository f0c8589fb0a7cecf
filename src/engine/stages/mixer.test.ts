import { convertHsvToRgb, convertRgbToHsv } from 'culori/fn';
import { describe, expect, test } from 'vitest';
import { chromaOf, gray, mapped } from '../../../test/support/rendering';
import { deltaE } from '../../domain/color/color-difference';
import { luminanceOf } from '../../domain/color/srgb';
import type { Rgb } from '../../domain/pixels';
import { hueBands } from '../../domain/recipe/parameters';

function colorOf(hue: number): Rgb {
  const { r, g, b } = convertHsvToRgb({ h: hue, s: 0.5, v: 0.7 });
  return [r, g, b];
}

const turnedBy = (hue: number, [r, g, b]: Rgb) =>
  ((convertRgbToHsv({ r, g, b }).h! - hue + 540) % 360) - 180;

describe.each(hueBands.map((row, band) => ({ ...row, band })))(
  'the $name band',
  ({ hue, band }) => {
    const own = colorOf(hue);
    const ends = (name: string) =>
      [-100, 100].map((value) => mapped({ [`mixer.${band}.${name}`]: value }, own)[0]);

    test('turns, drains and lightens its own color', () => {
      const [back, on] = ends('hue').map((color) => turnedBy(hue, color));
      expect(Math.min(-back, on)).toBeGreaterThan(20);
      const [drained, vivid] = ends('sat').map(chromaOf);
      expect(drained).toBeLessThan(0.002);
      expect(vivid).toBeGreaterThan(1.5 * chromaOf(own));
      const [dark, light] = ends('lum').map((color) => luminanceOf(color) - luminanceOf(own));
      expect(Math.min(-dark, light)).toBeGreaterThan(0.1);
    });

    test('leaves grays and the other bands alone', () => {
      const others = [
        gray(0),
        gray(0.5),
        gray(1),
        ...hueBands.filter((other) => other.hue !== hue).map((other) => colorOf(other.hue)),
      ];
      const all = {
        [`mixer.${band}.hue`]: 100,
        [`mixer.${band}.sat`]: 100,
        [`mixer.${band}.lum`]: -100,
      };
      mapped(all, ...others).forEach((color, index) =>
        expect(deltaE(color, others[index])).toBeLessThan(0.1),
      );
    });
  },
);

test('bands overlap smoothly, and red wraps round', () => {
  const hues = Array.from({ length: 101 }, (_, step) => step - 50);
  const chromas = mapped({ 'mixer.0.sat': -100 }, ...hues.map(colorOf)).map(chromaOf);
  chromas
    .slice(1)
    .forEach((chroma, index) => expect(Math.abs(chroma - chromas[index])).toBeLessThan(0.025));
  expect(Math.max(chromas[45], chromas[55])).toBeLessThan(0.04);
});

test('at saturation −100, luminance still shapes the black-and-white by color', () => {
  const [sky, grass] = mapped({ 'basic.saturation': -100 }, colorOf(225), colorOf(120));
  const filtered = mapped(
    { 'basic.saturation': -100, 'mixer.5.lum': -100, 'mixer.5.hue': 50 },
    colorOf(225),
    colorOf(120),
  );
  expect(sky[0] - filtered[0][0]).toBeGreaterThan(0.15);
  expect(chromaOf(filtered[0])).toBeLessThan(0.001);
  expect(filtered[1][0]).toBeCloseTo(grass[0], 3);
});
