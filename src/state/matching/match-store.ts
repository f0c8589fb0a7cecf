import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { matchAction } from '../../domain/library/batch-actions';
import type { Edit } from '../../domain/library/edit';
import { matchLight, type Light } from '../../domain/match/match-light';
import type { Rgb } from '../../domain/pixels';
import { strengthParameter } from '../../domain/recipe/parameters';
import { neutralRecipe, type Match } from '../../domain/recipe/recipe';
import { problemOf } from '../../domain/refusal';
import { checkpoint, partOf, type Work } from '../../domain/work';
import { renderInForeground } from '../../imaging/in-foreground';
import type { Core } from '../core';
import type { Library } from '../library/library';
import { measureLight } from './measure-light';

/** Of the first run's progress bar. */
const READING_SHARE = 0.6;

interface Shot {
  readonly edit: Edit;
  readonly light: Light;
}

/** A match of several edits to one of them. Nothing is stored until `apply`. */
export class MatchStore {
  referenceId: string | null = null;
  /** Null once every correction is known. */
  progress: number | null = 0;
  /** A line for each photo that cannot take part. */
  readonly leftOut = observable.array<string>();
  private shots: readonly Shot[] = [];
  private readonly stops = observable.map<string, Rgb>([], { deep: false });
  private readonly amounts = observable.map<string, number>();
  private running = new AbortController();

  constructor(
    private readonly core: Core,
    private readonly library: Library,
  ) {
    makeObservable<MatchStore, 'shots'>(this, {
      referenceId: observable,
      progress: observable,
      shots: observableRef,
      setAmount: action,
    });
  }

  get edits(): Edit[] {
    return this.shots.map(({ edit }) => edit);
  }

  /** Null for the reference. */
  matchOf(id: string): Match | null {
    const stops = this.stops.get(id);
    return stops ? { stops, amount: this.amounts.get(id) ?? strengthParameter.max } : null;
  }

  /** Picks up an earlier match: its amounts, and its reference, the photo with no correction. */
  start(ids: readonly string[]): Promise<void> {
    return this.run(async (work) => {
      const shots = await this.readShots(ids, partOf(work, 0, READING_SHARE));
      runInAction(() => (this.shots = shots));
      for (const { id, recipe } of this.edits) {
        if (recipe.match) this.setAmount(id, recipe.match.amount);
      }
      const reference = shots.find(({ edit }) => edit.recipe.match === null) ?? shots.at(0);
      if (reference) await this.matchTo(reference, partOf(work, READING_SHARE, 1));
    });
  }

  async chooseReference(id: string): Promise<void> {
    const reference = this.shots.find(({ edit }) => edit.id === id);
    if (reference) await this.run((work) => this.matchTo(reference, work));
  }

  setAmount(id: string, amount: number): void {
    this.amounts.set(id, amount);
  }

  apply(): Promise<void> {
    const matches = new Map(this.edits.map(({ id }) => [id, this.matchOf(id)]));
    return this.library.batches.apply([...matches.keys()], matchAction(matches));
  }

  stop(): void {
    this.running.abort();
  }

  private async readShots(ids: readonly string[], work: Work): Promise<Shot[]> {
    const { scenes, renderer } = this.core;
    const shots: Shot[] = [];
    for (const [index, id] of ids.entries()) {
      await checkpoint(work, index / ids.length);
      try {
        const edit = await this.library.open(id);
        const light = await scenes.use(edit.photo, neutralRecipe, ({ source }) =>
          renderInForeground(this.core, {}, () => Promise.resolve(measureLight(renderer, source))),
        );
        shots.push({ edit, light });
      } catch (error) {
        const { message } = problemOf(error, 'Couldn’t be read');
        runInAction(() =>
          this.leftOut.push(`${this.library.summary(id)?.name ?? 'A photo'}: ${message}`),
        );
      }
    }
    return shots;
  }

  private async matchTo(reference: Shot, work: Work): Promise<void> {
    runInAction(() => {
      this.referenceId = reference.edit.id;
      this.stops.delete(reference.edit.id);
    });
    const others = this.shots.filter((shot) => shot !== reference);
    for (const [index, { edit, light }] of others.entries()) {
      await checkpoint(work, index / others.length);
      const stops = matchLight(light, reference.light);
      runInAction(() => this.stops.set(edit.id, stops));
    }
  }

  /** Takes over from any job that is still running. */
  private async run(job: (work: Work) => Promise<void>): Promise<void> {
    this.stop();
    this.running = new AbortController();
    const { signal } = this.running;
    const onProgress = action((fraction: number | null) => {
      if (!signal.aborted) this.progress = fraction;
    });
    try {
      await job({ signal, onProgress });
    } catch (error) {
      this.core.notices.fail(error, 'Couldn’t match these photos');
    }
    onProgress(null);
  }
}
