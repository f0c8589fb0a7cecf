import { makeObservable, observableRef, runInAction } from 'mobx';
import type { ReadableFile } from '../../domain/readable-file';
import { problemOf, type Problem } from '../../domain/refusal';
import { Cancelled } from '../../domain/work';
import type { Collection } from '../collection/collection';
import type { Core } from '../core';
import { importFiles, type ImportResults } from './import-files';

export type ImportStep =
  | { readonly name: 'idle'; readonly failure?: Problem }
  | { readonly name: 'offered'; readonly files: readonly ReadableFile[] }
  | { readonly name: 'reading'; readonly fraction: number }
  | { readonly name: 'done'; readonly results: ImportResults };

/** One import at a time, from choosing files to their results. It reports its own failures. */
export class Importing {
  step: ImportStep = { name: 'idle' };
  private isPicking = false;
  private reading: AbortController | null = null;

  constructor(
    private readonly core: Pick<Core, 'services' | 'notices'>,
    private readonly collection: Collection,
  ) {
    makeObservable(this, { step: observableRef });
  }

  /** Opens the system's picker, and says whether that started an import. */
  async choose(): Promise<boolean> {
    if (this.isPicking) return false;
    this.isPicking = true;
    const files = await this.core.services.documents.pick().catch((error: unknown) => {
      this.core.notices.fail(error, 'Couldn’t open your files');
      return [];
    });
    this.isPicking = false;
    if (files.length > 0) void this.run(files);
    return files.length > 0;
  }

  /** Another app can hand in a file unasked, so it waits for the user's word. */
  async offer(urls: readonly string[]): Promise<void> {
    try {
      const files = await Promise.all(urls.map((url) => this.core.services.documents.open(url)));
      const waiting = this.step.name === 'offered' ? this.step.files : [];
      this.show({ name: 'offered', files: [...waiting, ...files] });
    } catch (error) {
      this.show({ name: 'idle', failure: problemOf(error, 'Couldn’t open this file') });
    }
  }

  async run(files: readonly ReadableFile[]): Promise<void> {
    if (this.reading) return;
    this.reading = new AbortController();
    const onProgress = (fraction: number): void => this.show({ name: 'reading', fraction });
    const work = { signal: this.reading.signal, onProgress };
    try {
      const results = await importFiles(files, this.collection, this.core.services.limits, work);
      this.show({ name: 'done', results });
    } catch (error) {
      const failure = error instanceof Cancelled ? undefined : problemOf(error, 'Couldn’t import');
      this.show({ name: 'idle', failure });
    } finally {
      this.reading = null;
    }
  }

  /** Stops an import under way, which then adds nothing, or puts away what the last one showed. */
  dismiss(): void {
    if (this.reading) this.reading.abort();
    else this.show({ name: 'idle' });
  }

  /** Takes back every preset of the last import, and says whether it could. */
  async undo(): Promise<boolean> {
    if (this.step.name !== 'done') return false;
    const done = this.step;
    this.show({ name: 'idle' });
    try {
      await this.collection.erase(done.results.added.map(({ preset }) => preset.id));
      this.core.notices.show({ message: 'Import undone' });
      return true;
    } catch (error) {
      this.show(done);
      this.core.notices.fail(error, 'Couldn’t undo the import');
      return false;
    }
  }

  private show(step: ImportStep): void {
    runInAction(() => (this.step = step));
  }
}
