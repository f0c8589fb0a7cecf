import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bytesOf,
  cubeText,
  mypresetText,
  presetIn,
  refusalIn,
} from '../../../test/support/preset-files';
import { sliderRows } from '../../domain/recipe/fields';
import {
  curveChannels,
  MAX_CURVE_POINTS,
  textureKinds,
  wheelParameters,
} from '../../domain/recipe/parameters';
import { neutralRecipe, straightCurve, type Values } from '../../domain/recipe/recipe';
import { groupsOf, withValues } from '../../domain/recipe/values';
import { keysOf, recordOf } from '../../domain/records';
import { lookOf } from '../imported-preset';
import { readMypreset } from './mypreset';
import { writeMypreset } from './write-mypreset';

/** JSON has no −0. */
const within = ({ min, max }: { min: number; max: number }) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const unit = within({ min: 0, max: 1 });
const curve = fc
  .uniqueArray(fc.record({ x: unit, y: unit }), {
    selector: ({ x }) => x,
    minLength: 2,
    maxLength: MAX_CURVE_POINTS,
  })
  .map((points) => points.sort((a, b) => a.x - b.x));
const tint = fc.record({ hue: within(wheelParameters.hue), sat: within(wheelParameters.sat) });
const anyValues = fc.record(
  {
    ...recordOf(keysOf(sliderRows), (path) => within(sliderRows[path])),
    ...Object.fromEntries(curveChannels.map((channel) => [`curves.${channel}`, curve])),
    lut: fc.option(
      fc.record({ hash: fc.constant('stored'), amount: within({ min: 0, max: 100 }) }),
    ),
    'grading.shadows': tint,
    'grading.highlights': tint,
    'gradient.on': fc.boolean(),
    'spotlight.on': fc.boolean(),
    'texture.kind': fc.constantFrom(...textureKinds, null),
  },
  { requiredKeys: [] },
) as fc.Arbitrary<Values>;

const cube = bytesOf(cubeText());
const cubeInBase64 = Buffer.from(cube).toString('base64');
const read = (fields: object) => presetIn('file.mypreset', mypresetText(fields));

test('any valid recipe survives export and import unchanged', async () => {
  const anyName = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 40 })
    .filter((name) => name.trim() !== '');
  await fc.assert(
    fc.asyncProperty(
      anyName,
      anyValues,
      fc.boolean(),
      fc.option(anyName),
      async (name, values, favorite, pack) => {
        const recipe = withValues({}, values);
        const lut = values.lut ? { bytes: cube, amount: values.lut.amount } : null;
        const back = await readMypreset(
          writeMypreset({ name, recipe, lut, favorite, pack }),
          'A zip',
        );
        expect(back).toMatchObject({ name, favorite, pack, lut });
        expect(await lookOf(back, async () => 'stored')).toEqual(recipe);
      },
    ),
  );
});

test('a shared file has only the fields of the spec, and no stored file’s name', () => {
  const recipe = { lut: { hash: 'abc', amount: 60 } };
  const bytes = writeMypreset({ name: 'Dusk', recipe, lut: { bytes: cube, amount: 60 } });
  expect(JSON.parse(new TextDecoder().decode(bytes))).toStrictEqual({
    format: 'mypreset',
    version: 1,
    name: 'Dusk',
    recipe: { lut: { amount: 60 } },
    lut: cubeInBase64,
  });
});

test('a whole recipe imports without its crop, its mask or unknown fields', async () => {
  const { basic, curves, mixer, grading, effects, gradient, spotlight, motionBlur, texture } =
    neutralRecipe;
  const look = { basic, curves, mixer, grading, effects, gradient, spotlight, motionBlur, texture };
  const ofOnePhoto = {
    presetId: null,
    presetStrength: 80,
    crop: { x: 0.5 },
    selective: { maskId: '../x' },
  };
  const preset = await read({
    author: 'Ann',
    recipe: { ...look, ...ofOnePhoto, basic: { ...basic, haze: 1 } },
  });
  expect(preset.recipe).toEqual(look);
});

test.each([
  [6500, 0],
  [5000, -46],
  [8000, 29],
  [2000, -100],
  [50_000, 100],
  [-40, -40],
])('a temperature of %d imports as the offset %d', async (temperature, offset) => {
  expect((await read({ recipe: { basic: { temperature } } })).recipe.basic).toEqual({
    temperature: offset,
  });
});

test('curves may be empty, unsorted or a single point, and a tint may leave out its hue', async () => {
  const [start, end] = straightCurve;
  const lifted = { x: 0.5, y: 0.6 };
  const curves = { luma: [], r: [end, lifted, start], g: [lifted] };
  expect((await read({ recipe: { curves, grading: { shadows: { sat: 9 } } } })).recipe).toEqual({
    curves: { luma: straightCurve, r: [start, lifted, end], g: [start, lifted, end] },
    grading: { shadows: { hue: 0, sat: 9 } },
  });
});

test('a handle outside the frame comes to its edge', async () => {
  const { recipe } = await read({ recipe: { gradient: { y1: -0.2 }, spotlight: { cx: 1.1 } } });
  expect(recipe).toEqual({ gradient: { y1: 0 }, spotlight: { cx: 1 } });
});

test('another app’s LUT is a whole look at full amount, even in wrapped base64', async () => {
  const preset = await read({
    recipe: { effects: { grain: 20 } },
    lut: cubeInBase64.replace(/.{20}/g, '$&\r\n'),
  });
  expect(preset.lut).toMatchObject({ bytes: cube, amount: 100 });
  expect(groupsOf(await lookOf(preset, async () => 'stored'))).toEqual([
    'tone',
    'color',
    'effects',
  ]);
});

test('a long file is read in pieces, and no character or byte is lost between them', async () => {
  const name = '夜'.repeat(50_000);
  const bytes = bytesOf(`LUT_3D_SIZE 25\n${'0.1 0.25 0.5\n'.repeat(25 ** 3)}`);
  const fractions: number[] = [];
  const file = writeMypreset({ name, recipe: {}, lut: { bytes, amount: 100 } });
  const back = await readMypreset(file, null, {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(back.name).toBe(name);
  expect(Buffer.compare(back.lut!.bytes, bytes)).toBe(0);
  expect(fractions.length).toBeGreaterThan(3);
});

const seventeenPoints = Array.from({ length: 17 }, (_, step) => ({ x: step / 16, y: 0 }));

test.each([
  ['not JSON', mypresetText().slice(0, -3)],
  ['must be an object', 'null'],
  ['format must be', mypresetText({ format: 'other' })],
  ['newer version', mypresetText({ version: 2 })],
  ['name must be', mypresetText({ name: '  ' })],
  ['recipe must be', mypresetText({ recipe: undefined })],
  ['recipe must be', mypresetText({ recipe: [] })],
  ['recipe.basic.exposure must be at most 5', mypresetText({ recipe: { basic: { exposure: 6 } } })],
  ['recipe.basic.tint must be a number', mypresetText({ recipe: { basic: { tint: '1' } } })],
  ['recipe.basic.temperature', mypresetText({ recipe: { basic: { temperature: 500 } } })],
  ['recipe.curves.r', mypresetText({ recipe: { curves: { r: seventeenPoints } } })],
  ['not in the file', mypresetText({ recipe: { lut: { hash: 'abc', amount: 100 } } })],
  ['not base64', mypresetText({ lut: '***' })],
  ['8 rows expected, 0 found', mypresetText({ lut: btoa('LUT_3D_SIZE 2') })],
])('"File is not a valid preset" comes with its cause: %s', async (cause, text) => {
  const refusal = await refusalIn('file.mypreset', text);
  expect(refusal).toMatch(/^File is not a valid preset: /);
  expect(refusal).toContain(cause);
});
