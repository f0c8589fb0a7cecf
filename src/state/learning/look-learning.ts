import { makeObservable, observableRef, runInAction } from 'mobx';
import type { CustomPreset, PresetDraft } from '../../domain/collection/custom-preset';
import type { PhotoPair } from '../../domain/look-fit/color-pairs';
import type { Pixels } from '../../domain/pixels';
import type { ReadableFile } from '../../domain/readable-file';
import { problemOf, type Problem } from '../../domain/refusal';
import { Cancelled, checkpoint, partOf, type Work } from '../../domain/work';
import { stemOf } from '../../formats/file-name';
import { dataUriOf } from '../../imaging/data-uri';
import type { ImagingHost } from '../../imaging/host';
import type { Collection } from '../collection/collection';
import { learnPreset, redraw, smallCopyOf } from './learn-preset';

/** Of the progress bar. */
const OPENING_SHARE = 0.2;

export type Side = keyof PhotoPair;

export interface ShownPhoto {
  readonly name: string;
  readonly pixels: Pixels;
  readonly uri: string;
}

export interface LearnedLook {
  readonly draft: PresetDraft;
  readonly deltaE: number;
  /** The original under the new preset. */
  readonly uri: string;
}

export type LearningStep =
  | { readonly name: 'idle'; readonly failure?: Problem }
  | { readonly name: 'working'; readonly fraction: number }
  | ({ readonly name: 'learned' } & LearnedLook);

/** Two photos on their way to a preset. It learns as soon as it has both. */
export class LookLearning {
  photos: Partial<Record<Side, ShownPhoto>> = {};
  step: LearningStep = { name: 'idle' };
  private running: AbortController | null = null;
  private isSaved = false;

  constructor(
    private readonly host: ImagingHost,
    private readonly collection: Collection,
  ) {
    makeObservable(this, { photos: observableRef, step: observableRef });
  }

  /** A second file, picked in the same go, fills the other side. */
  take(side: Side, files: readonly ReadableFile[]): Promise<void> {
    const sides: Side[] = side === 'before' ? ['before', 'after'] : ['after', 'before'];
    return this.run(async (work) => {
      for (const [index, file] of files.slice(0, sides.length).entries()) {
        await checkpoint(work, (OPENING_SHARE * index) / sides.length);
        const pixels = await smallCopyOf(this.host, await file.read());
        const photo = { name: stemOf(file.name), pixels, uri: await this.uriOf(pixels) };
        runInAction(() => (this.photos = { ...this.photos, [sides[index]]: photo }));
      }
      return this.fit(partOf(work, OPENING_SHARE, 1));
    });
  }

  swap(): Promise<void> {
    return this.run((work) => {
      runInAction(() => (this.photos = { before: this.photos.after, after: this.photos.before }));
      return this.fit(work);
    });
  }

  /** For another go after a cancel. */
  learn(): Promise<void> {
    return this.run((work) => this.fit(work));
  }

  /** Adds the learned look to My Presets. A second tap adds no second copy. */
  async save(name: string): Promise<CustomPreset | null> {
    if (this.step.name !== 'learned' || this.isSaved) return null;
    this.isSaved = true;
    try {
      const [preset] = await this.collection.add([{ ...this.step.draft, name }]);
      return preset;
    } catch (error) {
      this.isSaved = false;
      throw error;
    }
  }

  cancel(): void {
    this.running?.abort();
  }

  private async fit(work: Work): Promise<LearningStep> {
    const { before, after } = this.photos;
    if (!before || !after) return { name: 'idle' };
    const pair = { before: before.pixels, after: after.pixels };
    const preset = await learnPreset(this.host, after.name, pair, work);
    const uri = await this.uriOf(redraw(this.host, pair.before, pair.before, preset.lut.table));
    return {
      name: 'learned',
      uri,
      deltaE: preset.deltaE,
      draft: await this.collection.draftOf(preset),
    };
  }

  private uriOf(pixels: Pixels): Promise<string> {
    return dataUriOf(this.host.services, pixels, { format: 'jpeg', quality: 90 });
  }

  private async run(job: (work: Work) => Promise<LearningStep>): Promise<void> {
    if (this.running) return;
    this.running = new AbortController();
    const onProgress = (fraction: number): void => this.show({ name: 'working', fraction });
    try {
      this.show(await job({ signal: this.running.signal, onProgress }));
    } catch (error) {
      const failure = problemOf(error, 'Couldn’t learn this look');
      this.show({ name: 'idle', failure: error instanceof Cancelled ? undefined : failure });
    } finally {
      this.running = null;
    }
  }

  private show(step: LearningStep): void {
    runInAction(() => (this.step = step));
  }
}
