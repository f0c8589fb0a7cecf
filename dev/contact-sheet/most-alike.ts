import { parse } from 'node:path';
import sharp from 'sharp';
import { meanDeltaE } from '../../src/domain/color/color-difference';
import { meanOf } from '../../src/domain/numbers';
import type { Pixels } from '../../src/domain/pixels';
import { pixelsOf } from '../../test/support/libvips';
import type { Row } from './lay-out';

const SAMPLE = { width: 20, height: 20 };

const sampleOf = (cell: string): Promise<Pixels> =>
  pixelsOf(sharp(cell).resize({ ...SAMPLE, fit: 'fill', kernel: 'nearest' }));

/** Names the two rows that differ least over all photos, and the two that do on any one photo. */
export async function mostAlike(rows: readonly Row[]): Promise<string> {
  const samples = await Promise.all(rows.map(({ cells }) => Promise.all(cells.map(sampleOf))));
  const pairs = rows.flatMap((row, one) =>
    rows.slice(0, one).map(({ name }, other) => {
      const apart = samples[one].map((sample, photo) => meanDeltaE(sample, samples[other][photo]));
      const least = Math.min(...apart);
      return {
        names: `${name} and ${row.name}`,
        mean: meanOf(apart),
        least,
        photo: parse(row.cells[apart.indexOf(least)]).name,
      };
    }),
  );
  const [overall] = pairs.sort((a, b) => a.mean - b.mean);
  const [single] = pairs.sort((a, b) => a.least - b.least);
  return [
    `Most alike over all photos: ${overall.names}, mean ΔE2000 ${overall.mean.toFixed(1)}`,
    `Most alike on one (${single.photo}): ${single.names}, mean ΔE2000 ${single.least.toFixed(1)}`,
  ].join('\n');
}
