import { expect, test } from 'vitest';
import { bytesOf, cubeText, identityRows, presetIn } from '../../../test/support/preset-files';
import { identityGrid } from '../../domain/color/lut-grid';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { MEGABYTE } from '../../domain/units';
import { cubeLossesOf, lookAsCube } from './look-as-cube';
import { parseCube } from './parse-cube';
import { writeCube } from './write-cube';

test('a name cannot add a line to a .cube or end its title', () => {
  const text = new TextDecoder().decode(writeCube('Café"\r\nDOMAIN_MAX 2 2 2\0', identityGrid(2)));
  expect(text.split('\n').slice(0, 2)).toEqual(['TITLE "Café DOMAIN_MAX 2 2 2"', 'LUT_3D_SIZE 2']);
});

test('a shared look has 33 points, with red changing fastest', async () => {
  const { cube } = await parseCube(
    lookAsCube('Swap', (colors) => colors.map(([r, g, b]) => [b, g, r])),
  );
  expect(cube.size).toBe(33);
  expect([...cube.values.slice(3, 6)]).toEqual([0, 0, 1 / 32]);
});

test('a .cube too long to share inside a .mypreset is kept in a short form of the same LUT', async () => {
  const header = 'LUT_1D_SIZE 2\nDOMAIN_MAX 1 2 3\nLUT_3D_SIZE 2\nLUT_3D_INPUT_RANGE 0 4';
  const text = cubeText(header, ['0 0 0', '4 3 2', ...identityRows(2)]);
  const { lut } = await presetIn('long.cube', `${text}#${'-'.repeat(21 * MEGABYTE)}`);
  expect(lut!.bytes.length).toBeLessThan(1000);
  expect(await parseCube(lut!.bytes)).toEqual(await parseCube(bytesOf(text)));
});

test('the effects that a LUT cannot hold are named, and only those in use', () => {
  expect(cubeLossesOf(neutralRecipe)).toEqual({ leftOut: [], approximated: [] });
  expect(
    cubeLossesOf({
      basic: { exposure: 1, shadows: 20 },
      effects: { grain: 30, vignette: -10, vignetteMid: 70 },
      gradient: { on: false, exposure: -1 },
      texture: { kind: 'dust', opacity: 40 },
    }),
  ).toEqual({ leftOut: ['Grain', 'Vignette', 'Texture'], approximated: ['Shadows'] });
});
