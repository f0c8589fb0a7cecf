import { convertLabToLch, convertRgbToLab65 } from 'culori/fn';
import { expect, test } from 'vitest';
import { builtInPresets, type BuiltInPreset } from '../../src/domain/built-ins';
import { colorAt, deltaE } from '../../src/domain/color/color-difference';
import { mapRgb } from '../../src/domain/color/srgb';
import { exampleNames } from '../../src/domain/example-names';
import { meanOf } from '../../src/domain/numbers';
import type { Rgb } from '../../src/domain/pixels';
import { valuesOf } from '../../src/domain/recipe/values';
import { examplePixels, mapped } from '../../test/support/rendering';
import { skinTones } from './skin-chart';

const SAMPLE = { width: 9, height: 7 };
const skin = skinTones.map((tone) => mapRgb(tone, (level) => level / 255));

const under = ({ recipe }: BuiltInPreset, colors: Rgb[]) => mapped(valuesOf(recipe), ...colors);
const lchOf = ([r, g, b]: Rgb) => convertLabToLch(convertRgbToLab65({ r, g, b }));
const namesOf = (isFaulty: (look: BuiltInPreset) => boolean) =>
  builtInPresets.filter(isFaulty).map(({ name }) => name);

test('on tone and color alone, every look is a mean ΔE of 2 from the original and from every other', async () => {
  const photos = await Promise.all(exampleNames.map((name) => examplePixels(name, SAMPLE)));
  const original = photos.flatMap((photo) =>
    Array.from({ length: SAMPLE.width * SAMPLE.height }, (_, pixel) => colorAt(photo, pixel)),
  );
  const versions = [
    { name: 'Original', colors: original },
    ...builtInPresets.map((look) => ({ name: look.name, colors: under(look, original) })),
  ];
  const apart = (a: Rgb[], b: Rgb[]) => meanOf(a.map((color, index) => deltaE(color, b[index])));
  const alike = versions.flatMap((one, index) =>
    versions
      .slice(index + 1)
      .filter((other) => apart(one.colors, other.colors) < 2)
      .map((other) => `${one.name} and ${other.name}`),
  );
  expect(alike).toEqual([]);
});

test('every look keeps skin tones apart, and neither burns out the lightest nor crushes the darkest', () => {
  const losesTones = (look: BuiltInPreset) => {
    const steps = [100, ...under(look, skin).map((color) => lchOf(color).l), 0];
    return steps.slice(1).some((lightness, index) => steps[index] - lightness < 3);
  };
  expect(namesOf(losesTones)).toEqual([]);
});

test('no color look turns any skin tone green or a fake-tan orange', () => {
  const isSickly = ({ c, h = 0 }: { c: number; h?: number }) =>
    c > 48 || (c > 4 && h > 95 && h < 270);
  const spoilsSkin = (look: BuiltInPreset) =>
    look.category !== 'Black & White' && under(look, skin).map(lchOf).some(isSickly);
  expect(namesOf(spoilsSkin)).toEqual([]);
});

test('a black-and-white look leaves no more than a toner’s worth of the strongest colors', () => {
  const primaries: Rgb[] = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  const keepsColor = (look: BuiltInPreset) =>
    look.category === 'Black & White' &&
    under(look, primaries).some((color) => lchOf(color).c > 12);
  expect(namesOf(keepsColor)).toEqual([]);
});
