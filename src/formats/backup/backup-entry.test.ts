import { expect, test } from 'vitest';
import { identityGrid } from '../../domain/color/lut-grid';
import { writeCube } from '../cube/write-cube';
import { readMypreset } from '../mypreset/mypreset';
import { readEntryHeader, writeEntry } from './backup-entry';

const header = {
  revision: { id: 'b', earlier: ['a'] },
  favorite: true,
  starredAt: 2,
  createdAt: 1,
};
const lut = { bytes: writeCube('Identity', identityGrid(17)), amount: 40 };
const preset = { name: 'A "lut": name', recipe: { effects: { grain: 5 } }, lut, pack: 'Trip' };
const hash = async () => 'hash';

test('an entry whose LUT takes several pieces is a .mypreset file, and gives its header back', async () => {
  const pieces = [...writeEntry(header, preset)];
  const bytes = Buffer.concat(pieces);
  const read = await readMypreset(bytes);

  expect(pieces.length).toBeGreaterThan(3);
  expect(read).toMatchObject({ ...preset, lut: { amount: 40 }, favorite: true });
  expect(read.lut && Buffer.compare(read.lut.bytes, lut.bytes)).toBe(0);
  expect(await readEntryHeader(bytes, hash)).toEqual(header);
});

test('the header is found behind the LUT too', async () => {
  const entry = {
    format: 'mypreset',
    version: 1,
    name: 'A',
    lut: 'A'.repeat(2000),
    recipe: {},
    id: 'z',
  };
  const read = await readEntryHeader(Buffer.from(JSON.stringify(entry, null, 2)), hash);
  expect(read?.revision).toEqual({ id: 'z', earlier: [] });
});
