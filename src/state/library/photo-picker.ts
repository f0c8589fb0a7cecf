import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { countOf } from '../../domain/count-of';
import { DiskFull, problemOf, Refusal } from '../../domain/refusal';
import { checkpoint } from '../../domain/work';
import type { PhotoAccess, PickedPhoto } from '../../ports/photo-library';
import type { Core } from '../core';

/** A toast has room for no more names. */
const NAMED_FAILURES = 3;

export interface PickProgress {
  readonly done: number;
  readonly total: number;
}

interface Failure {
  readonly name: string;
  readonly error: unknown;
}

function refusalFor(failures: readonly Failure[]): Refusal {
  const lines = failures
    .slice(0, NAMED_FAILURES)
    .map(({ name, error }) => `${name}: ${problemOf(error, 'Couldn’t be opened').message}`);
  const unnamed = failures.length - lines.length;
  if (unnamed > 0) lines.push(`and ${unnamed} more`);
  return new Refusal(`${countOf(failures.length, 'photo')} left out`, lines.join('\n'));
}

/** The system's picker, the access that it needs, and the work through what it gives. */
export class PhotoPicker {
  progress: PickProgress | null = null;
  private isOpen = false;
  private isCancelled = false;

  constructor(
    private readonly core: Core,
    public access: PhotoAccess,
  ) {
    makeObservable(this, { access: observable, progress: observableRef });
    core.services.device.on('foreground', () => {
      void core.services.photoLibrary.access().then((now) => this.setAccess(now));
    });
  }

  /** Asks for access the first time. No photos when it is denied, or while a pick is under way. */
  async choose(): Promise<PickedPhoto[]> {
    if (this.isOpen || this.progress) return [];
    const { photoLibrary } = this.core.services;
    this.isOpen = true;
    try {
      this.setAccess(await photoLibrary.access());
      if (this.access === 'undetermined') this.setAccess(await photoLibrary.requestAccess());
      return this.access === 'denied' ? [] : await photoLibrary.pick({ multiple: true });
    } catch (error) {
      this.core.notices.fail(error, 'Couldn’t open your photos');
      return [];
    } finally {
      this.isOpen = false;
    }
  }

  /** A photo that fails is named and the rest go on, unless the disk is full. */
  async workThrough<Result>(
    photos: readonly PickedPhoto[],
    take: (photo: PickedPhoto, index: number) => Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    const failures: Failure[] = [];
    if (photos.length === 0) return results;
    this.isCancelled = false;
    for (const [index, photo] of photos.entries()) {
      this.setProgress({ done: index, total: photos.length });
      await checkpoint({}, index / photos.length);
      if (this.hasStopped(failures)) break;
      await take(photo, index).then(
        (result) => results.push(result),
        (error: unknown) => failures.push({ name: photo.name, error }),
      );
    }
    this.setProgress(null);
    this.report(failures, photos.length);
    return results;
  }

  /** Keeps the photos that are already in. */
  cancel(): void {
    this.isCancelled = true;
  }

  private hasStopped(failures: readonly Failure[]): boolean {
    return this.isCancelled || failures.at(-1)?.error instanceof DiskFull;
  }

  private report(failures: readonly Failure[], total: number): void {
    const last = failures.at(-1);
    if (!last) return;
    const speaksForItself = total === 1 || last.error instanceof DiskFull;
    this.core.notices.fail(
      speaksForItself ? last.error : refusalFor(failures),
      'Couldn’t open this photo',
    );
  }

  private setAccess(access: PhotoAccess): void {
    runInAction(() => (this.access = access));
  }

  private setProgress(progress: PickProgress | null): void {
    runInAction(() => (this.progress = progress));
  }
}
