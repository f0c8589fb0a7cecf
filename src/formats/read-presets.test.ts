import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bytesOf,
  cubeText,
  dngWith,
  identityRows,
  jpegWith,
  lrtemplateText,
  mypresetText,
  presetIn,
  refusalIn,
  resultsOf,
  xmpList,
  xmpMask,
  xmpText,
  zipOf,
} from '../../test/support/preset-files';
import { defaultLimits } from '../domain/limits';
import { partialLookSchema } from '../domain/recipe/schema';
import { MEGABYTE } from '../domain/units';
import { readMypreset } from './mypreset/mypreset';
import { writeMypreset } from './mypreset/write-mypreset';
import { readPresets } from './read-presets';

const xmp = xmpText(
  {
    Exposure2012: '+0.50',
    ParametricDarks: 20,
    ParametricShadowSplit: 20,
    ColorGradeMidtoneSat: 9,
    ColorGradeMidtoneHue: 40,
    SplitToningShadowSaturation: 10,
    SplitToningShadowHue: 200,
  },
  xmpList('ToneCurvePV2012', ['0, 10', '128, 140', '255, 250']) + xmpMask,
);

const files = {
  'a.cube': cubeText('TITLE "A"\nLUT_1D_SIZE 2\nLUT_3D_SIZE 2\nDOMAIN_MAX 1 1 1.5', [
    '0 0 0',
    '1.0 1e0 0.95',
    ...identityRows(2),
  ]),
  'b.mypreset': mypresetText({
    recipe: { basic: { exposure: 1.5 }, curves: { r: [{ x: 0.5, y: 0.6 }] }, mixer: [{ hue: 5 }] },
    lut: btoa(cubeText()),
  }),
  'c.xmp': xmp,
  'd.lrtemplate': lrtemplateText(
    'Exposure = -0.5, Brightness = 60, ToneCurve = { 0, 9, 64, 56, 255, 255 }, AutoTone = true',
  ),
  'e.dng': dngWith(xmp),
  'f.jpg': jpegWith(xmp),
  'g.zip': zipOf({ 'a.cube': cubeText(), 'in.zip': zipOf({ 'b.mypreset': mypresetText() }) }),
};

test.each(Object.entries(files))(
  '%s is known by its content when it has lost its extension',
  async (_, content) => {
    await expect(presetIn('download', content)).resolves.toBeDefined();
  },
);

test('a file is refused in the words of the format that its name claims', async () => {
  expect(await refusalIn('photo.cube', jpegWith(xmpText({})))).toMatch(/^Unsupported LUT/);
  expect(await refusalIn('lut.mypreset', 'LUT_3D_SIZE 2\n')).toMatch(/^File is not a valid preset/);
  expect(await refusalIn('manual.pdf', '%PDF-1.7')).toMatch(
    /^File is not a valid preset: .*\.cube/,
  );
});

test.each([
  ['big.cube', 33, 'The file is 33 MB; the limit is 32 MB'],
  ['big.dng', 129, 'The file is 129 MB; the limit is 128 MB'],
])('%s of %d MB is refused without being read', async (name, megabytes, detail) => {
  const read = async (_?: number, length = Infinity) => new Uint8Array(length);
  const { value } = (await readPresets(
    { name, size: megabytes * MEGABYTE, read },
    defaultLimits,
  ).next()) as { value: unknown };
  expect(value).toMatchObject({ outcome: 'refused', problem: { detail } });
});

const tokens = [
  '',
  '-',
  '.',
  '9999999999',
  '1e308',
  '1e999',
  'NaN',
  'null',
  '"',
  '\n',
  '{',
  '}',
  '[',
  '<',
  '&',
  '\0',
  '__proto__',
];
const edits = fc.array(
  fc.record({
    at: fc.noBias(fc.nat()),
    atNumber: fc.boolean(),
    removed: fc.constantFrom(0, 0, 1, 1, 4, 40),
    added: fc.oneof(
      fc.constantFrom(...tokens).map(bytesOf),
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
    ),
  }),
  { minLength: 1, maxLength: 3 },
);
const expectedRefusals: Partial<Record<string, RegExp>> = {
  'a.cube': /^Unsupported LUT$/,
  'b.mypreset': /^File is not a valid preset$/,
};

test.each(Object.entries(files))(
  'a mutated %s imports whole or is refused with a cause',
  async (name, content) => {
    const property = fc.asyncProperty(edits, async (changes) => {
      const bytes = [...bytesOf(content)];
      const digits = [...bytes.keys()].filter((at) => /\d/.test(String.fromCharCode(bytes[at])));
      for (const { at, atNumber, removed, added } of changes) {
        const start = atNumber ? digits[at % digits.length] : at % bytes.length;
        // Binary formats hold offsets, so only an overwrite gets past their first check.
        bytes.splice(start, typeof content === 'string' ? removed : added.length, ...added);
      }
      for (const result of await resultsOf(name, Uint8Array.from(bytes))) {
        if (result.outcome === 'refused') {
          expect(result.problem.message).toMatch(
            expectedRefusals[name] ?? /^(File is not|Nothing to|Unsupported)/,
          );
          expect(result.problem.detail).not.toBe('');
        } else if (result.outcome === 'read') {
          const { recipe, lut } = result.preset;
          partialLookSchema.assert(recipe);
          expect(lut?.table.cube.values.every(Number.isFinite)).not.toBe(false);
          expect((await readMypreset(writeMypreset(result.preset))).recipe).toEqual(recipe);
        }
      }
    });
    await fc.assert(property, { numRuns: 150 });
  },
);
