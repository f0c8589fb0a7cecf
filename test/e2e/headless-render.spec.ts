import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { readPixels } from '../../dev/drive/read-pixels';
import { gridOf } from '../../src/domain/color/lut-grid';
import { writeCube } from '../../src/formats/cube/write-cube';
import { colorAt, levelsApart, paintedPhoto } from './support/photos';

function render(value: string) {
  const command = [require.resolve('tsx/cli'), require.resolve('../../dev/render/main.ts'), value];
  const { status, stdout } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  return { status, lines: stdout.trimEnd().split('\n') };
}

test('the headless render gives a line for each job, and a failure stops no other', async () => {
  const path = (name: string) => test.info().outputPath(name);
  const pixelsOf = async (name: string) => readPixels(await readFile(path(name)));
  const colorOf = async (name: string) => colorAt(await pixelsOf(name), 0.25, 0.5);
  const warmer = { basic: { exposure: 0.3, temperature: 15 } };
  const good = [
    { out: 'half.png', preset: 'swap.cube', strength: 50 },
    { out: 'half.mypreset', preset: 'swap.cube', strength: 50 },
    { out: 'half.cube', preset: 'half.mypreset' },
    { out: 'again.png', preset: 'half.cube' },
    { out: 'square.jpg', preset: 'Silver', recipe: { crop: { aspect: '1:1' } }, frame: 'vintage' },
    { out: 'warm.png', recipe: warmer, frame: null },
    { out: 'learned.png', lookFrom: { before: 'in.png', after: 'warm.png' } },
    { out: 'matched.png', photo: 'warm.png', matchTo: 'in.png' },
  ];
  const bad = [
    { out: 'bad.png', preset: 'short.cube' },
    { out: 'bad.png', recipe: { basic: { exposure: 9 } } },
    { out: 'bad.png', recipe: { mixer: [{ sat: 1 }, { hew: 1 }] } },
    { out: 'bad.png', photo: 'absent.jpg' },
    { out: 'in.png' },
  ];
  await writeFile(path('in.png'), (await paintedPhoto('in.png', undefined, 150, 100)).buffer);
  await writeFile(
    path('swap.cube'),
    writeCube(
      'Swap',
      gridOf(2, ([r, g, b]) => [b, g, r]),
    ),
  );
  await writeFile(path('short.cube'), 'LUT_3D_SIZE 2\n0 0 0\n');
  const jobs = [...bad, ...good].map((job) => ({ photo: 'in.png', ...job }));
  await writeFile(path('jobs.json'), JSON.stringify(jobs));

  const { status, lines } = render(path('jobs.json'));

  expect(lines.map((line): unknown => JSON.parse(line))).toEqual([
    { error: 'Unsupported LUT', detail: '8 rows expected, 1 found' },
    { error: 'Invalid job', detail: expect.stringContaining('recipe.basic.exposure') },
    { error: 'Invalid job', detail: 'No such field: recipe.mixer.1.hew' },
    { error: 'File could not be read', detail: expect.stringContaining('absent.jpg') },
    { error: 'Invalid job', detail: 'out must not be the photo itself' },
    ...good.map(({ out }) => ({ out, ms: expect.any(Number) })),
  ]);
  expect([status, existsSync(path('bad.png'))]).toEqual([1, false]);
  const [red, green, blue] = await colorOf('in.png');
  const halfway = [(red + blue) / 2, green, (red + blue) / 2];
  expect(levelsApart(await colorOf('half.png'), halfway)).toBeLessThanOrEqual(1);
  expect(levelsApart(await colorOf('again.png'), halfway)).toBeLessThanOrEqual(1);
  expect(levelsApart(await colorOf('warm.png'), [red, green, blue])).toBeGreaterThan(10);
  expect(levelsApart(await colorOf('learned.png'), await colorOf('warm.png'))).toBeLessThan(4);
  expect(levelsApart(await colorOf('matched.png'), [red, green, blue])).toBeLessThan(5);
  const { width, height } = await pixelsOf('square.jpg');
  expect([width > 100, width]).toEqual([true, height]);
});

test('the headless render lists the built-in presets', () => {
  const { status, lines } = render('--presets');
  expect([status, lines.length, lines[0]]).toEqual([0, 40, 'Basics\tClean']);
});
