import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bytesOf,
  cubeText,
  identityRows,
  presetIn,
  refusalIn,
} from '../../../test/support/preset-files';
import { identityGrid, lutOfGrid } from '../../domain/color/lut-grid';
import { groupsOf } from '../../domain/recipe/values';
import { Cancelled } from '../../domain/work';
import { lookOf } from '../imported-preset';
import { parseCube } from './parse-cube';

const parse = (text: string) => parseCube(bytesOf(text));
const withFirstRow = (row: string) => cubeText(undefined, [row, ...identityRows(2).slice(1)]);

test.each<[string, string | Uint8Array]>([
  ['CRLF line ends', cubeText().replaceAll('\n', '\r\n')],
  ['CR line ends', cubeText().replaceAll('\n', '\r')],
  ['tabs', cubeText().replaceAll(' ', '\t')],
  ['indents and blank lines', cubeText().replaceAll('\n', ' \n\n  ')],
  ['no last line end', cubeText().trim()],
  ['a byte-order mark', `\ufeff${cubeText()}`],
  ['an unquoted title', `TITLE 12 warm nights\n${cubeText()}`],
  ['comments between and after rows', cubeText().replaceAll('\n', ' # note\n# 1 2 3\n')],
  ['a comment in Latin-1', Buffer.from(`# créé par André\n${cubeText()}`, 'latin1')],
  ['its size after the rows', `${cubeText('')}LUT_3D_SIZE 2`],
  ['a keyword of the exporter’s own', `LUT_3D_FORMAT float\n${cubeText()}`],
  [
    'exponents, signs and bare points',
    cubeText().replaceAll('1', '+10.E-1').replace('0 0', '.0 0.'),
  ],
])('a .cube with %s reads like a plain one', async (_, content) => {
  expect(await parseCube(bytesOf(content))).toEqual(lutOfGrid(identityGrid(2)));
});

test('a number reads as JavaScript reads it, however it is written', async () => {
  const number = fc
    .tuple(fc.integer(), fc.nat(20))
    .map(([digits, places]) => digits / 10 ** places);
  const text = fc
    .tuple(number, fc.nat(40))
    .chain(([value, digits]) =>
      fc.constantFrom(
        value.toFixed(digits),
        value.toExponential(digits),
        value.toExponential(digits).replace(/e./, '$&0'),
      ),
    );
  await fc.assert(
    fc.asyncProperty(fc.tuple(text, text, text), async (row) => {
      expect((await parse(withFirstRow(row.join(' ')))).cube.values.slice(0, 3)).toEqual(
        Float32Array.from(row, Number),
      );
    }),
  );
});

test('the largest size is 65', async () => {
  const { cube } = await parse(`LUT_3D_SIZE 65\n${'0 0.5 1\n'.repeat(65 ** 3)}`);
  expect(cube.values).toHaveLength(3 * 65 ** 3);
  expect([...cube.values.slice(-3)]).toEqual([0, 0.5, 1]);
});

test('a long file lets touches through as it is read, and can be cancelled', async () => {
  const bytes = bytesOf(`LUT_3D_SIZE 40\n${'0 0.5 1\n'.repeat(40 ** 3)}`);
  await expect(parseCube(bytes, { signal: AbortSignal.abort() })).rejects.toThrow(Cancelled);
});

test('the domain may differ by channel and come before the size', async () => {
  const { cube } = await parse(cubeText('DOMAIN_MAX 2 3 4\nDOMAIN_MIN -1 0 1\nLUT_3D_SIZE 2'));
  expect(cube).toMatchObject({ min: [-1, 0, 1], max: [2, 3, 4] });
});

test('a shaper’s rows come first, and each table has its own range', async () => {
  const header = 'LUT_3D_SIZE 2\nLUT_3D_INPUT_RANGE 0 4\nLUT_1D_SIZE 2\nLUT_1D_INPUT_RANGE -1 3';
  const { shaper, cube } = await parse(cubeText(header, ['0 0 0', '4 3 2', ...identityRows(2)]));
  expect(shaper).toEqual({
    size: 2,
    min: [-1, -1, -1],
    max: [3, 3, 3],
    values: Float32Array.of(0, 0, 0, 4, 3, 2),
  });
  expect(cube).toEqual({ ...lutOfGrid(identityGrid(2)).cube, max: [4, 4, 4] });
});

test('a LUT for video range looks up black at 64 of 1,023, and its 940 comes out white', async () => {
  const { min, max } = (await parse(`LUT_IN_VIDEO_RANGE\n${cubeText()}`)).cube;
  expect((0 - min[0]) / (max[0] - min[0])).toBeCloseTo(64 / 1023, 6);
  expect((1 - min[0]) / (max[0] - min[0])).toBeCloseTo(940 / 1023, 6);
  const { values } = (
    await parse(`LUT_OUT_VIDEO_RANGE\n${withFirstRow(`${64 / 1023} ${940 / 1023} 0`)}`)
  ).cube;
  expect(values[0]).toBeCloseTo(0, 6);
  expect(values[1]).toBeCloseTo(1, 6);
});

test.each([
  ['35,937 rows expected, 35,000 found', `LUT_3D_SIZE 33\n${'0 0 0\n'.repeat(35_000)}`],
  ['8 rows expected, 9 found', `${cubeText()}1 1 1`],
  ['The size (LUT_3D_SIZE) is missing', cubeText('TITLE "No size"')],
  ['This is a 1D LUT; only 3D LUTs can be imported', cubeText('LUT_1D_SIZE 8')],
  ['The size is 1; it must be 2 to 65', cubeText('LUT_3D_SIZE 1', ['0 0 0'])],
  ['The size is 66; it must be 2 to 65', cubeText('LUT_3D_SIZE 66')],
  ['The size is 2.5; it must be 2 to 65', cubeText('LUT_3D_SIZE 2.5')],
  ['Line 1: “two” is not a number', cubeText('LUT_3D_SIZE two')],
  ['Line 2: “NaN” is not a number', withFirstRow('NaN 0 0')],
  ['Line 2: “0,5” is not a number', withFirstRow('0,5 0,5 0,5')],
  ['Line 2: “0x1” is not a number', withFirstRow('0 0x1 0')],
  ['Line 2: “1e99” is not a number', withFirstRow('0 0 1e99')],
  ['Line 2: “0.1-0.2” is not a number', withFirstRow('0 0.1-0.2')],
  [
    'Line 9: “1.0.0” is not a number',
    cubeText().replace('1 1 1', '1 1.0.0 1').replaceAll('\n', '\r\n'),
  ],
  ['Line 2: 3 values expected, 2 found', withFirstRow('0 0')],
  ['Line 2: 3 values expected, 4 found', withFirstRow('0 0 0 0')],
  ['The domain’s minimum must be below its maximum', `DOMAIN_MIN 0 1 0\n${cubeText()}`],
  ['Line 1,000,001: no LUT has this many lines', '\n'.repeat(2_000_000)],
  ['The file is empty', ''],
])('"Unsupported LUT" comes with its cause: %s', async (cause, text) => {
  expect(await refusalIn('look.cube', text)).toBe(`Unsupported LUT: ${cause}`);
});

test('a LUT is a whole look, named after its file and not its title', async () => {
  const preset = await presetIn('Kodak 2.0.CUBE', `TITLE "Untitled-1"\n${cubeText()}`);
  const look = await lookOf(preset, async () => 'stored');
  expect(preset.name).toBe('Kodak 2.0');
  expect(look.lut).toEqual({ hash: 'stored', amount: 100 });
  expect(groupsOf(look)).toEqual(['tone', 'color']);
});
