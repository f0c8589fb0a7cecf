import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { stemOf } from '../../src/formats/file-name';
import { withHeadlessRender } from '../render/headless-render';
import { differenceOf, meanOf } from './presets/pictures';
import type { SampleRun } from './sample-check';

/** Of the unedited photos' difference from Lightroom's renders. */
const MOST_SHARE_LEFT = 0.5;

const noteOn = (ours: number, unedited: number): string =>
  `ΔE ${ours.toFixed(1)}, unedited ${unedited.toFixed(1)}, ratio ${(ours / unedited).toFixed(2)}`;

/** Our render of each preset against Lightroom's own. */
export async function check({ folder, scratch, report }: SampleRun): Promise<void> {
  const samples = join(folder, 'lightroom-rendered');
  const names = (await readdir(samples)).filter((file) => file.endsWith('.xmp')).map(stemOf);
  const differences: { ours: number; unedited: number }[] = [];
  await withHeadlessRender({}, async (render) => {
    for (const name of names) {
      const [preset, photo, after] = ['.xmp', '-before.jpg', '-after.jpg'].map((end) =>
        join(samples, name + end),
      );
      const out = join(scratch, `${name}.png`);
      await render.write({ photo, preset, out });
      const [ours, unedited] = [await differenceOf(out, after), await differenceOf(photo, after)];
      differences.push({ ours, unedited });
      report(
        name,
        ours < unedited ? [] : ['no closer than the unedited photo'],
        noteOn(ours, unedited),
      );
    }
  });
  const ours = meanOf(differences.map((each) => each.ours));
  const unedited = meanOf(differences.map((each) => each.unedited));
  report(
    'mean',
    ours <= MOST_SHARE_LEFT * unedited ? [] : [`ratio over ${MOST_SHARE_LEFT}`],
    noteOn(ours, unedited),
  );
}
