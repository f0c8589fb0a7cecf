import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { meanOf } from '../../src/domain/numbers';
import { withHeadlessRender, type HeadlessRender } from '../render/headless-render';
import { differenceOf, writeExample } from './presets/pictures';
import type { SampleRun } from './sample-check';

const LOOKS = ['size25-film.cube', 'photoshop-32.cube', 'gmic-13-black-and-white.cube'];
const TEACHER = 'autumn';
const OTHERS = ['brushes', 'dandelion', 'dogs', 'fig', 'interior', 'mountains', 'stream', 'sunset'];
const MOST_DELTA_E = { pair: 1, others: 2 };

/** Learns real LUTs from one photo and a smaller JPEG of its edit, then tries other photos. */
export async function check({ folder, scratch, report }: SampleRun): Promise<void> {
  const [edit, after, learned, out] = ['edit.png', 'after.jpg', 'learned.mypreset', 'out.png'].map(
    (name) => join(scratch, name),
  );
  const before = await writeExample(scratch, TEACHER, 1200);
  const others = await Promise.all(OTHERS.map((name) => writeExample(scratch, name, 200)));

  async function missOn(render: HeadlessRender, photo: string, look: string): Promise<number> {
    await render.write({ photo, preset: look, out: edit });
    await render.write({ photo, preset: learned, out });
    return differenceOf(out, edit);
  }

  await withHeadlessRender({ folder: join(folder, 'cube') }, async (render) => {
    for (const look of LOOKS) {
      await render.write({ photo: before, preset: look, out: edit });
      await sharp(await readFile(edit))
        .resize(1080)
        .jpeg({ quality: 90 })
        .toFile(after);
      await render.write({ photo: before, lookFrom: { before, after }, out: learned });
      const onPair = await missOn(render, before, look);
      const misses: number[] = [];
      for (const photo of others) misses.push(await missOn(render, photo, look));
      const isClose = onPair <= MOST_DELTA_E.pair && meanOf(misses) <= MOST_DELTA_E.others;
      report(
        look,
        isClose ? [] : ['too far from the edit'],
        `ΔE ${onPair.toFixed(2)} on the pair, ${meanOf(misses).toFixed(2)} on other photos`,
      );
    }
  });
}
