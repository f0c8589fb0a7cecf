import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { meanOf } from '../../src/domain/numbers';
import { stemOf } from '../../src/formats/file-name';
import { withHeadlessRender } from '../render/headless-render';
import { coarseDifferenceOf, differenceOf } from './presets/pictures';
import type { SampleRun } from './sample-check';

/** Our difference from Lightroom's renders over the unedited photos': the aim, and a regression. */
const RATIO = { target: 0.5, failing: 0.58 };
const COARSE_WIDTH = 256;

interface Difference {
  readonly ours: number;
  readonly unedited: number;
}

const ratioOf = ({ ours, unedited }: Difference): number => ours / unedited;

const noteOn = (difference: Difference): string =>
  `ΔE ${difference.ours.toFixed(1)}, unedited ${difference.unedited.toFixed(1)}, ratio ${ratioOf(difference).toFixed(2)}`;

function reportMean(report: SampleRun['report'], name: string, all: readonly Difference[]): void {
  const mean = {
    ours: meanOf(all.map(({ ours }) => ours)),
    unedited: meanOf(all.map(({ unedited }) => unedited)),
  };
  const verdict = `target ≤ ${RATIO.target}: ${ratioOf(mean) <= RATIO.target ? 'met' : 'MISSED'}`;
  report(
    name,
    ratioOf(mean) < RATIO.failing ? [] : ['the mapping has got worse'],
    `${noteOn(mean)}   ${verdict}`,
  );
}

/** Our render of each preset against Lightroom's own. */
export async function check({ folder, scratch, report }: SampleRun): Promise<void> {
  const samples = join(folder, 'lightroom-rendered');
  const names = (await readdir(samples)).filter((file) => file.endsWith('.xmp')).map(stemOf);
  const [fine, coarse]: Difference[][] = [[], []];
  await withHeadlessRender({}, async (render) => {
    for (const [index, name] of names.entries()) {
      const [preset, photo, after] = ['.xmp', '-before.jpg', '-after.jpg'].map((end) =>
        join(samples, name + end),
      );
      const out = join(scratch, `${name}.png`);
      await render.write({ photo, preset, out });
      fine.push({
        ours: await differenceOf(out, after),
        unedited: await differenceOf(photo, after),
      });
      coarse.push({
        ours: await coarseDifferenceOf(out, after, COARSE_WIDTH),
        unedited: await coarseDifferenceOf(photo, after, COARSE_WIDTH),
      });
      report(
        name,
        ratioOf(fine[index]) < 1 ? [] : ['no closer than the unedited photo'],
        noteOn(fine[index]),
      );
    }
  });
  reportMean(report, 'mean, pixel by pixel', fine);
  reportMean(report, `mean, ${COARSE_WIDTH} pixels wide`, coarse);
}
