import { resolve } from 'node:path';
import { type } from 'arktype';
import type { Limits } from '../../src/domain/limits';
import { problemOf } from '../../src/domain/refusal';
import { withHeadlessPage, type HeadlessPage } from './headless-page';
import { jobSchema, type Job, type JobResult } from './job';
import type * as RenderPage from './page/entry';

const STACK_TRACE = /\n\s+at .*/s;

interface Options {
  /** What relative paths start from. */
  readonly folder?: string;
  readonly limits?: Partial<Limits>;
}

const pathsOf = ({ photo, out, preset, matchTo, lookFrom }: Job): string[] =>
  [photo, out, preset, matchTo, lookFrom?.before, lookFrom?.after].filter(
    (path) => path !== undefined,
  );

export class HeadlessRender {
  constructor(
    readonly page: HeadlessPage<typeof RenderPage>,
    private readonly options: Options,
  ) {}

  /** Takes a job as it stands in a jobs file. A failure is a result too. */
  async run(given: unknown): Promise<JobResult> {
    const job = jobSchema(given);
    if (job instanceof type.errors) return { error: 'Invalid job', detail: job.summary };
    const { folder = '.', limits = {} } = this.options;
    if (resolve(folder, job.out) === resolve(folder, job.photo)) {
      return { error: 'Invalid job', detail: 'out must not be the photo itself' };
    }
    this.page.files.clear();
    for (const path of pathsOf(job)) this.page.files.set(path, resolve(folder, path));

    await this.page.open();
    const start = performance.now();
    const problem = await this.page
      .call('render', job, limits)
      .catch((error: unknown) => problemOf(error, 'Export failed'));
    if (problem) return { error: problem.message, detail: problem.detail.replace(STACK_TRACE, '') };
    return { out: job.out, ms: Math.round(performance.now() - start) };
  }

  /** Like `run`, for callers to whom a failure is an error. */
  async write(job: unknown): Promise<void> {
    const result = await this.run(job);
    if ('error' in result) throw new Error(`${result.error}: ${result.detail}`);
  }
}

export const withHeadlessRender = <Result>(
  options: Options,
  script: (render: HeadlessRender) => Promise<Result>,
): Promise<Result> =>
  withHeadlessPage<typeof RenderPage, Result>(require.resolve('./page/entry.ts'), (page) =>
    script(new HeadlessRender(page, options)),
  );
