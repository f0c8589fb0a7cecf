import { defaultLimits, type Limits } from '../../../src/domain/limits';
import { problemOf, Refusal, type Problem } from '../../../src/domain/refusal';
import { Renderer } from '../../../src/engine/renderer';
import type { ImagingHost } from '../../../src/imaging/host';
import { browserCodecs } from '../../codecs/browser-codecs';
import type { Job } from '../job';
import { writeFile } from './files';
import { outputOf } from './output';
import { skia } from './skia';

let host: ImagingHost | undefined;

/** Null when the job's file is written. A page keeps the limits of its first job. */
export async function render(job: Job, given: Partial<Limits>): Promise<Problem | null> {
  const limits = { ...defaultLimits, ...given };
  host ??= {
    services: { skia, codecs: browserCodecs(skia), limits },
    renderer: new Renderer(skia, limits),
  };
  try {
    await writeFile(job.out, await outputOf(host, job));
    return null;
  } catch (error) {
    if (error instanceof Refusal) return problemOf(error, '');
    throw error;
  } finally {
    host.renderer.forget();
  }
}
