import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Pixels } from '../../src/domain/pixels';
import { readMetadata } from '../../src/formats/exif/read-metadata';
import { writeExif } from '../../src/formats/exif/write-exif';
import { tagJpeg } from '../../src/formats/photo/jpeg';
import { hasTransparency } from '../../src/imaging/transparency';
import { readPixels } from '../drive/read-pixels';
import { withHeadlessRender, type HeadlessRender } from '../render/headless-render';
import { metadataFaults } from './photos/exiftool';
import { readTable, type SampleRun } from './sample-check';

type Row = Readonly<Record<string, string>>;

/** In levels of 255. */
const TOLERANCE = { rgb: 2, cmyk: 12 };
const QUADRANTS = ['mean_tl', 'mean_tr', 'mean_bl', 'mean_br'];

/** The furthest that any quadrant's mean, over black, is from the expected one. */
async function colorError({ data, width, height }: Pixels, row: Row): Promise<number> {
  const half = { width: Math.max(1, width >> 1), height: Math.max(1, height >> 1) };
  const errors = QUADRANTS.map(async (column, index) => {
    const [left, top] = [(index % 2) * (width - half.width), (index >> 1) * (height - half.height)];
    const quadrant = await sharp(data, { raw: { width, height, channels: 4 } })
      .extract({ left, top, ...half })
      .flatten()
      .toBuffer();
    const { channels } = await sharp(quadrant, { raw: { ...half, channels: 3 } }).stats();
    return row[column].split(' ').map((mean, at) => Math.abs(channels[at].mean - Number(mean)));
  });
  return Math.max(...(await Promise.all(errors)).flat());
}

async function checkPhoto(render: HeadlessRender, run: SampleRun, row: Row): Promise<void> {
  const photo = join(run.folder, 'photos', row.file);
  const [png, jpeg] = ['png', 'jpg'].map((end) => ({ photo, out: join(run.scratch, `a.${end}`) }));
  await render.write(png);
  await render.write(jpeg);
  const pixels = await readPixels(await readFile(png.out));
  const size = { width: Number(row.upright_width), height: Number(row.upright_height) };
  const error = await colorError(pixels, row);
  const faults = [
    ...(await metadataFaults(png, size, false)),
    ...(await metadataFaults(jpeg, size, false)),
  ];
  if (pixels.width !== size.width || pixels.height !== size.height) faults.push('Wrong size');
  if (hasTransparency(pixels) !== (row.has_alpha === 'yes')) faults.push('Wrong transparency');
  if (error > TOLERANCE[row.quirk.includes('CMYK') ? 'cmyk' : 'rgb']) faults.push('Wrong colors');

  // A job cannot ask for the location, so its block is written here as an export would.
  const located = writeExif(readMetadata(await readFile(photo)), size);
  await writeFile(jpeg.out, tagJpeg(await readFile(jpeg.out), located));
  faults.push(...(await metadataFaults(jpeg, size, true)));
  run.report(row.file, faults, `within ${error.toFixed(1)} levels`);
}

export async function check(run: SampleRun): Promise<void> {
  const rows = await readTable(join(run.folder, 'photos/EXPECTED.tsv'));
  await withHeadlessRender({}, async (render) => {
    for (const row of rows) await checkPhoto(render, run, row);
  });
}
