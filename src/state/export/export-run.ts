import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import { countOf } from '../../domain/count-of';
import { DiskFull, problemOf, type Problem } from '../../domain/refusal';
import type { ExportOptions } from '../../domain/export-options';
import { Cancelled } from '../../domain/work';
import type { Core } from '../core';
import { SavingDenied, type ExportStore, type SavedPhoto } from './export-store';

export interface ExportProgress {
  /** Of the photo in hand, from 1. */
  readonly place: number;
  readonly count: number;
  /** Of them all. */
  readonly fraction: number;
}

interface ExportFailure extends Problem {
  readonly id: string;
}

/** The export of some edits, through any number of tries. Each edit is saved once at most. */
export class ExportRun {
  /** Null at rest. */
  progress: ExportProgress | null = null;
  saved: ReadonlyMap<string, SavedPhoto> = new Map();
  /** Of the latest try. */
  failures: readonly ExportFailure[] = [];
  /** What stopped the latest try, because every other photo would have met it too. */
  obstacle: SavingDenied | DiskFull | null = null;
  private controller = new AbortController();
  private running = Promise.resolve();
  private wasShared = false;

  constructor(
    private readonly app: Core & { readonly exports: ExportStore },
    readonly ids: readonly string[],
  ) {
    makeObservable<ExportRun, 'note'>(this, {
      progress: observableRef,
      saved: observableRef,
      failures: observableRef,
      obstacle: observableRef,
      isRunning: computed,
      save: action,
      note: action,
    });
  }

  get isRunning(): boolean {
    return this.progress !== null;
  }

  get unsaved(): string[] {
    return this.ids.filter((id) => !this.saved.has(id));
  }

  /** Once true, the options are settled. A single photo that failed can still try others. */
  get hasOutcome(): boolean {
    return this.saved.size > 0 || (this.ids.length > 1 && this.failures.length > 0);
  }

  get wasMemoryLow(): boolean {
    return [...this.saved.values()].some((photo) => photo.wasMemoryLow);
  }

  /** Saves what is not saved yet. During a try, it only waits for that one. Never rejects. */
  save(options: ExportOptions): Promise<void> {
    if (this.isRunning) return this.running;
    this.progress = { place: 1, count: this.unsaved.length, fraction: 0 };
    this.failures = [];
    this.obstacle = null;
    this.controller = new AbortController();
    return (this.running = this.saveEach(this.unsaved, options));
  }

  cancel(): void {
    this.controller.abort();
  }

  async share(): Promise<void> {
    this.wasShared = true;
    await this.app.services.sharing
      .share([...this.saved.values()].map(({ path }) => path))
      .catch((error: unknown) => this.app.notices.fail(error, 'Couldn’t share'));
  }

  /** Stops a try that is under way, and tells the user how far it came. */
  async close(): Promise<void> {
    const wasRunning = this.isRunning;
    this.cancel();
    await this.running;
    if (wasRunning && this.unsaved.length > 0) {
      const detail = `${this.saved.size} of ${countOf(this.ids.length, 'photo')} saved.`;
      this.app.notices.show({ message: 'Export stopped', detail });
    }
    // The app that a file was shared with may still be reading it.
    if (!this.wasShared) for (const photo of this.saved.values()) await this.discardCopy(photo);
  }

  private async saveEach(ids: readonly string[], options: ExportOptions): Promise<void> {
    const { signal } = this.controller;
    const count = ids.length;
    for (const [index, id] of ids.entries()) {
      if (signal.aborted || this.obstacle) break;
      const onProgress = (part: number): void => {
        const progress = { place: index + 1, count, fraction: (index + part) / count };
        runInAction(() => (this.progress = progress));
      };
      try {
        const photo = await this.app.exports.save(id, options, { signal, onProgress });
        runInAction(() => (this.saved = new Map(this.saved).set(id, photo)));
      } catch (error) {
        this.note(id, error);
      }
    }
    runInAction(() => (this.progress = null));
  }

  private note(id: string, error: unknown): void {
    if (error instanceof SavingDenied || error instanceof DiskFull) this.obstacle = error;
    else if (!(error instanceof Cancelled)) {
      this.failures = [...this.failures, { id, ...problemOf(error, 'Export failed') }];
    }
  }

  /** A copy that stays behind is swept at the next start-up. */
  private discardCopy({ path }: SavedPhoto): Promise<void> {
    return this.app.services.files.remove(path).catch(() => undefined);
  }
}
