import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Pixels } from '../../src/domain/pixels';
import type { Size } from '../../src/domain/plane';
import { hasTransparency } from '../../src/imaging/transparency';
import { readPixels } from '../drive/read-pixels';
import { withHeadlessPage, type HeadlessPage } from '../render/headless-page';
import { withHeadlessRender, type HeadlessRender } from '../render/headless-render';
import { metadataFaults } from './photos/exiftool';
import type * as PreviewPage from './photos/preview-page';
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

async function pictureFaults(
  path: string,
  row: Row,
): Promise<{ faults: string[]; note: string; size: Size }> {
  const pixels = await readPixels(await readFile(path));
  const error = await colorError(pixels, row);
  const faults = [];
  if (hasTransparency(pixels) !== (row.has_alpha === 'yes')) faults.push('Wrong transparency');
  if (error > TOLERANCE[row.quirk.includes('CMYK') ? 'cmyk' : 'rgb']) faults.push('Wrong colors');
  return { faults, note: `within ${error.toFixed(1)} levels`, size: pixels };
}

async function checkExport(render: HeadlessRender, run: SampleRun, row: Row): Promise<void> {
  const job = { photo: join(run.folder, 'photos', row.file), out: join(run.scratch, 'full.png') };
  await render.write(job);
  const { faults, note, size } = await pictureFaults(job.out, row);
  if (`${size.width} ${size.height}` !== `${row.upright_width} ${row.upright_height}`) {
    faults.push('Wrong size');
  }
  run.report(`${row.file}, export`, [...faults, ...(await metadataFaults(job, size, false))], note);
}

async function checkPreview(
  page: HeadlessPage<typeof PreviewPage>,
  run: SampleRun,
  row: Row,
): Promise<void> {
  const photo = join(run.folder, 'photos', row.file);
  const names = ['preview.png', 'plain.jpg', 'located.jpg'];
  const [preview, plain, located] = names.map((name) => join(run.scratch, name));
  for (const path of [photo, preview, plain, located]) page.files.set(path, path);
  await page.call('exportPreviewCopy', photo, {
    [preview]: { format: 'png' },
    [plain]: {},
    [located]: { includeLocation: true },
  });
  const { faults, note, size } = await pictureFaults(preview, row);
  faults.push(...(await metadataFaults({ photo, out: plain }, size, false)));
  faults.push(...(await metadataFaults({ photo, out: located }, size, true)));
  run.report(`${row.file}, preview`, faults, note);
}

export async function check(run: SampleRun): Promise<void> {
  const rows = await readTable(join(run.folder, 'photos/EXPECTED.tsv'));
  await withHeadlessRender({}, async (render) => {
    for (const row of rows) await checkExport(render, run, row);
  });
  await withHeadlessPage<typeof PreviewPage>(
    require.resolve('./photos/preview-page.ts'),
    async (page) => {
      for (const row of rows) await checkPreview(page, run, row);
    },
  );
}
