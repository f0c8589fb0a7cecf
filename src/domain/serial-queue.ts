/** Runs jobs one at a time, in the order given. A job that fails does not stop the next. */
export class SerialQueue {
  private last: Promise<unknown> = Promise.resolve();

  run<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(job);
    this.last = result.catch(() => undefined);
    return result;
  }

  /** Waits for the jobs given so far. */
  async settled(): Promise<void> {
    await this.last;
  }
}
