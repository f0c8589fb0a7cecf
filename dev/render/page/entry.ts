import type { Limits } from '../../../src/domain/limits';
import { problemOf, Refusal, type Problem } from '../../../src/domain/refusal';
import type { ImagingHost } from '../../../src/imaging/host';
import type { Job } from '../job';
import { writeFile } from './files';
import { pageHost } from './host';
import { outputOf } from './output';

let host: ImagingHost | undefined;

/** Null when the job's file is written. A page keeps the limits of its first job. */
export async function render(job: Job, limits: Partial<Limits>): Promise<Problem | null> {
  host ??= pageHost(limits);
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
