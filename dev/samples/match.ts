import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { meanDeltaE } from '../../src/domain/color/color-difference';
import { meanOf } from '../../src/domain/numbers';
import { pngOf, relit, relitFrames, thinned } from '../../test/support/relit-frames';
import { readPixels } from '../drive/read-pixels';
import { withHeadlessRender, type HeadlessRender } from '../render/headless-render';
import type { SampleRun } from './sample-check';

const FRAMES = 8;
const PHOTO_EDGE = 900;
const MOST_DELTA_E = 1;

/** Mean ΔE2000 from the truth. `best` is what the true gains leave, since clipping cannot be undone. */
type Errors = Readonly<Record<'unmatched' | 'matched' | 'best', number>>;

async function errorsOn(photo: string, render: HeadlessRender, scratch: string): Promise<Errors[]> {
  const { reference, frames } = await relitFrames(photo, FRAMES, PHOTO_EDGE);
  await writeFile(join(scratch, 'reference.png'), await pngOf(reference));
  const errors: Errors[] = [];
  for (const { shot, truth, gains } of frames) {
    await writeFile(join(scratch, 'shot.png'), await pngOf(shot));
    await render.write({ photo: 'shot.png', matchTo: 'reference.png', out: 'matched.png' });
    const result = await readPixels(await readFile(join(scratch, 'matched.png')));
    const undone = relit(
      shot,
      gains.map((gain) => 1 / gain),
    );
    const [unmatched, matched, best] = [shot, result, undone].map((pixels) =>
      meanDeltaE(thinned(pixels), thinned(truth)),
    );
    errors.push({ unmatched, matched, best });
  }
  return errors;
}

const meanError = (errors: readonly Errors[], kind: keyof Errors): number =>
  meanOf(errors.map((error) => error[kind]));

const summaryOf = (errors: readonly Errors[]): string =>
  (['unmatched', 'matched', 'best'] as const)
    .map((kind) => `${kind} ΔE ${meanError(errors, kind).toFixed(2)}`)
    .join(', ');

/** Match was tuned on none of these photos. */
export async function check({ folder, scratch, report }: SampleRun): Promise<void> {
  const photos = (await readdir(folder, { recursive: true })).filter((path) =>
    /(-before|-gps)\.jpg$|\.webp$/.test(path),
  );
  const all: Errors[] = [];
  await withHeadlessRender({ folder: scratch }, async (render) => {
    for (const photo of photos) {
      const errors = await errorsOn(join(folder, photo), render, scratch);
      const isBetter = meanError(errors, 'matched') < meanError(errors, 'unmatched') / 2;
      report(photo, isBetter ? [] : ['matching does not halve the error'], summaryOf(errors));
      all.push(...errors);
    }
  });
  const isClose = meanError(all, 'matched') <= MOST_DELTA_E;
  report('all photos', isClose ? [] : [`mean ΔE is over ${MOST_DELTA_E}`], summaryOf(all));
}
