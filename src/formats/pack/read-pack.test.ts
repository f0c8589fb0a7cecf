import { expect, test } from 'vitest';
import {
  cubeText,
  dngWith,
  jpegWith,
  lrtemplateText,
  mypresetText,
  refusalIn,
  resultsOf,
  xmpText,
  zipOf,
} from '../../../test/support/preset-files';
import { defaultLimits } from '../../domain/limits';
import { fileFromBytes } from '../../domain/readable-file';
import { MEGABYTE } from '../../domain/units';
import type { FileResult } from '../imported-preset';
import { readPresets } from '../read-presets';

const look = (Name: string, Contrast2012 = 10) => xmpText({ Name, Contrast2012 });
const outcomes = (results: FileResult[]) =>
  Object.fromEntries(results.map(({ file, outcome }) => [file, outcome]));
const presets = (results: FileResult[]) =>
  results.flatMap((result) => (result.outcome === 'read' ? result.preset : []));

/** Changes the zip's list entry for its first file. */
function withEntry(zip: Uint8Array, change: (entry: Buffer) => void) {
  const copy = Buffer.from(zip);
  change(copy.subarray(copy.indexOf('PK\x01\x02')));
  return copy;
}

test('a pack as it is sold gives each look once, from its best format, under the zip’s name', async () => {
  const results = await resultsOf(
    'Nordic Pack.zip',
    zipOf({
      'Nordic/LUTs/01_Fjord.cube': cubeText(),
      'Nordic/LUTs/Bonus.cube': cubeText(),
      'Nordic/Old/nd1.lrtemplate': lrtemplateText('Contrast2012 = 10', 'title = "Fjord"'),
      'Nordic/Desktop/01 Fjord.xmp': look('Fjord'),
      'Nordic/Windows/01 Fjord.xmp': look('Fjord'),
      'Nordic/Desktop/Broken.xmp': '<x:xmpmeta',
      'Nordic/Mobile.zip': zipOf({
        '01 Fjord (Mobile).dng': dngWith(look('')),
        '02 Moss.dng': dngWith(look('', 20)),
      }),
      'Nordic/cover.jpg': jpegWith(look('')),
      'Nordic/How to install.pdf': '%PDF',
      'Nordic/.DS_Store': '',
      '__MACOSX/Nordic/Desktop/._01 Fjord.xmp': '\0\x05\x16\x07',
    }),
  );
  expect(outcomes(results)).toEqual({
    'Nordic/Desktop/01 Fjord.xmp': 'read',
    'Nordic/Windows/01 Fjord.xmp': 'skipped',
    'Nordic/Desktop/Broken.xmp': 'refused',
    'Nordic/Old/nd1.lrtemplate': 'skipped',
    'Nordic/Mobile.zip/01 Fjord (Mobile).dng': 'skipped',
    'Nordic/Mobile.zip/02 Moss.dng': 'read',
    'Nordic/LUTs/01_Fjord.cube': 'skipped',
    'Nordic/LUTs/Bonus.cube': 'read',
  });
  expect(presets(results).map(({ name, pack }) => `${pack}: ${name}`)).toEqual([
    'Nordic Pack: Fjord',
    'Nordic Pack: 02 Moss',
    'Nordic Pack: Bonus',
  ]);
});

test('different looks of one name are all kept, and a broken copy gives way to a sound one', async () => {
  const zip = zipOf({
    'City/01.xmp': look('01', 10),
    'Forest/01.xmp': look('01', 20),
    '02.xmp': '<',
    '02.cube': cubeText(),
  });
  expect(presets(await resultsOf('pack.zip', zip)).map(({ name }) => name)).toEqual([
    '01',
    '01',
    '02',
  ]);
});

test('a pack of nothing but Lightroom JPEGs imports them', async () => {
  expect(outcomes(await resultsOf('pack.zip', zipOf({ 'a.jpg': jpegWith(look('')) })))).toEqual({
    'a.jpg': 'read',
  });
});

test('a .mypreset that names its pack, or none, keeps that inside any zip', async () => {
  const zip = zipOf({
    'a.mypreset': mypresetText({ pack: 'Film' }),
    'b.mypreset': mypresetText({ pack: null }),
    'c.mypreset': mypresetText(),
  });
  expect(presets(await resultsOf('Gift', zip)).map(({ pack }) => pack)).toEqual([
    'Film',
    null,
    'Gift',
  ]);
});

test.each([0, 6] as const)(
  'two levels of zip inside it are read at compression %d, and three refused',
  async (level) => {
    const wrap = (inner: Uint8Array) => zipOf({ 'in.zip': inner }, { level });
    const twoLevels = wrap(wrap(zipOf({ 'a.cube': cubeText() })));
    expect(outcomes(await resultsOf('pack.zip', twoLevels))).toEqual({
      'in.zip/in.zip/a.cube': 'read',
    });
    expect(await refusalIn('pack.zip', wrap(twoLevels))).toContain('more than 2 levels of zip');
  },
);

test('a large zip inside a zip is never read in one piece', async () => {
  const filler = Uint8Array.from({ length: 400_000 }, (_, at) => (at * at * at) % 65_521);
  const inner = zipOf(
    { 'a.cube': cubeText(), 'manual.pdf': filler, 'b.xmp': look('B') },
    { level: 0 },
  );
  const zip = fileFromBytes('pack.zip', zipOf({ 'in.zip': inner }, { level: 1 }));
  const lengths: number[] = [];
  const read = (offset?: number, length = zip.size) => (
    lengths.push(length),
    zip.read(offset, length)
  );
  const results: FileResult[] = [];
  for await (const result of readPresets({ ...zip, read }, defaultLimits)) results.push(result);
  expect(outcomes(results)).toEqual({ 'in.zip/a.cube': 'read', 'in.zip/b.xmp': 'read' });
  expect(Math.max(...lengths)).toBeLessThan(zip.size / 4);
});

test('past the limit on presets or on bytes, the whole zip is refused', async () => {
  const zip = zipOf({
    'a.cube': cubeText(),
    'more.zip': zipOf({ 'b.cube': cubeText(), 'c.xmp': look('C') }),
  });
  expect(presets(await resultsOf('pack.zip', zip, { zipPresets: 3 }))).toHaveLength(3);
  expect(await refusalIn('pack.zip', zip, { zipPresets: 2 })).toBe(
    'Unsupported zip: It holds more than 2 presets',
  );
  const bomb = withEntry(zipOf({ 'a.dng': '0', 'b.cube': cubeText() }), (entry) =>
    entry.writeUInt32LE(2 ** 32 - 2, 24),
  );
  expect(await refusalIn('pack.zip', bomb)).toBe('Unsupported zip: It unpacks to more than 4 GB');
});

test.each<[string, (entry: Buffer) => void]>([
  ['the limit is 32 MB', (entry) => entry.writeUInt32LE(33 * MEGABYTE, 24)],
  ['damaged', (entry) => entry.writeUInt32LE(10, 24)],
  ['damaged', (entry) => entry.writeUInt32LE(1234, 16)],
  ['password', (entry) => entry.writeUInt16LE(1, 8)],
  ['rare compression', (entry) => entry.writeUInt16LE(14, 10)],
])('one entry is refused (%s) and the rest import', async (cause, change) => {
  const [first, second] = await resultsOf(
    'pack.zip',
    withEntry(zipOf({ 'a.cube': cubeText().padEnd(10_000), 'b.cube': cubeText() }), change),
  );
  expect(first.outcome === 'refused' && first.problem.detail).toContain(cause);
  expect(second.outcome).toBe('read');
});

test('a zip that was cut short, or that holds no preset, says so', async () => {
  expect(await refusalIn('pack.zip', zipOf({ 'a.cube': cubeText() }).slice(0, -30))).toContain(
    'incomplete',
  );
  expect(await refusalIn('pack.zip', zipOf({ 'read me.txt': 'Hi' }))).toBe(
    'Nothing to import: This zip holds no presets',
  );
});
