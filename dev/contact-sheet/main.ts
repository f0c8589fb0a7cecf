import { mkdir } from 'node:fs/promises';
import { join, parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { builtInPresets } from '../../src/domain/built-ins';
import { exampleNames } from '../../src/domain/example-names';
import { runCommand } from '../command';
import { withHeadlessRender, type HeadlessRender } from '../render/headless-render';
import { layOut, type Row } from './lay-out';
import { mostAlike } from './most-alike';
import { sheets, type Treatment } from './sheets';
import { skinChart } from './skin-chart';

const USAGE = `Usage: npm run contact-sheet -- <folder> [more photos] [--sheet <name>] [--height <pixels>]
Sheets: ${Object.keys(sheets).join(', ')}`;

const ORIGINAL = 'Original';

/** Writes the top row of every sheet, which the other rows are rendered from. */
async function originalsOf(paths: string[], height: number, out: string): Promise<Row> {
  const photos = [
    ...paths.map((path) => ({ name: parse(path).name, input: path })),
    { name: 'skin', input: await skinChart() },
  ];
  await mkdir(join(out, ORIGINAL), { recursive: true });
  const cells = photos.map(async ({ name, input }) => {
    const cell = join(out, ORIGINAL, `${name}.png`);
    await sharp(input).autoOrient().resize({ height }).toFile(cell);
    return cell;
  });
  return { name: ORIGINAL, cells: await Promise.all(cells) };
}

async function rowOf(
  render: HeadlessRender,
  { name, ...job }: Treatment,
  originals: Row,
  out: string,
): Promise<Row> {
  const cells = originals.cells.map((photo) => join(out, name, parse(photo).base));
  for (const [index, photo] of originals.cells.entries()) {
    await render.write({ ...job, photo, out: cells[index] });
  }
  return { name, cells };
}

runCommand(async (args, folder) => {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      sheet: { type: 'string', multiple: true, default: Object.keys(sheets) },
      height: { type: 'string', default: '300' },
    },
  });
  if (positionals.length === 0 || !values.sheet.every((name) => name in sheets))
    throw new Error(USAGE);
  const [out, ...morePhotos] = positionals.map((path) => resolve(folder, path));
  const examples = exampleNames.map((name) => join(__dirname, `../../assets/examples/${name}.jpg`));
  const originals = await originalsOf([...examples, ...morePhotos], Number(values.height), out);

  const allRows: Row[] = [];
  await withHeadlessRender({}, async (render) => {
    for (const name of values.sheet) {
      const rows: Row[] = [];
      for (const row of sheets[name]) rows.push(await rowOf(render, row, originals, out));
      const sheet = join(out, `${name}.jpg`);
      await layOut([originals, ...rows], sheet);
      console.log(sheet);
      allRows.push(...rows);
    }
  });
  const isLook = ({ name }: Row): boolean => builtInPresets.some((look) => look.name === name);
  if (allRows.some(isLook)) console.log(await mostAlike([originals, ...allRows.filter(isLook)]));
});
