import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { countOf } from '../../domain/count-of';
import { takeBack, type BatchStep } from '../../domain/library/batch';
import type { BatchAction } from '../../domain/library/batch-actions';
import type { EditSummary } from '../../domain/library/edit';
import { EditUnavailable } from '../../domain/library/edit-fault';
import { Refusal } from '../../domain/refusal';
import { checkpoint, type Work } from '../../domain/work';
import type { Database } from '../../ports/database';
import { clearBatch, readBatchSteps, replaceBatch } from '../../storage/edits/batch-rows';
import { readEdit, setDeletedAt, writeRecipe } from '../../storage/edits/edit-rows';
import type { Core } from '../core';
import type { Autosave } from './autosave';
import type { Availability } from './availability';
import type { Edits } from './edits';

/** A batch of no more edits than this is over before its progress could be read. */
const EDITS_PER_CHECKPOINT = 12;

const shareOf = (done: number, total: number): string =>
  `${done < total ? `${done} of ` : ''}${countOf(total, 'photo')}`;

async function undoStep(database: Database, step: BatchStep, now: number): Promise<EditSummary[]> {
  const { id, change } = step;
  if (!change) return setDeletedAt(database, [id], null);
  const edit = await readEdit(database, id);
  if (edit instanceof EditUnavailable) return [];
  return writeRecipe(database, { ...edit, recipe: takeBack(change, edit.recipe) }, now);
}

/** Changes to many edits at once. Each is one transaction, stored with what its Undo needs. */
export class Batches {
  isWorking = false;
  /** Set while a long batch is being applied. Cancelling it changes nothing. */
  progress: { readonly fraction: number; readonly cancel: () => void } | null = null;

  constructor(
    private readonly core: Core,
    private readonly edits: Edits,
    private readonly autosave: Autosave,
    private readonly availability: Availability,
    /** What the last batch did, while it can be undone. */
    public last: string | null,
  ) {
    makeObservable(this, { isWorking: observable, progress: observableRef, last: observable });
  }

  /** Leaves out an edit that is damaged, or whose original is missing. */
  apply(ids: readonly string[], action: BatchAction): Promise<void> {
    return this.work(async (now) => {
      await this.autosave.flush();
      const allowed = await this.availability.withOriginals(ids);
      const steps: BatchStep[] = [];
      const shown = this.showingProgress();
      const label = (): string => action.describe(shareOf(steps.length, ids.length));
      await this.edits.store(async (database) => {
        const changed: EditSummary[] = [];
        for (const [done, id] of allowed.entries()) {
          if (done > 0 && done % EDITS_PER_CHECKPOINT === 0) {
            await checkpoint(shown, done / allowed.length);
          }
          const edit = await readEdit(database, id);
          if (edit instanceof EditUnavailable) continue;
          const after = action.change(edit);
          steps.push({ id, change: { before: edit.recipe, after } });
          changed.push(...(await writeRecipe(database, { ...edit, recipe: after }, now)));
        }
        if (steps.length === 0) {
          throw new Refusal('Nothing was changed', 'Open a selected edit to see what is wrong.');
        }
        await replaceBatch(database, label(), steps, now);
        return changed;
      });
      return label();
    });
  }

  delete(ids: readonly string[]): Promise<void> {
    return this.work(async (now) => {
      const label = `Deleted ${countOf(ids.length, 'edit')}`;
      const steps = ids.map((id) => ({ id, change: null }));
      await this.edits.remove(async (database) => {
        await replaceBatch(database, label, steps, now);
        return setDeletedAt(database, ids, now);
      });
      return label;
    });
  }

  undo(): Promise<void> {
    return this.work(async (now) => {
      await this.autosave.flush();
      await this.edits.store(async (database) => {
        const restored: EditSummary[] = [];
        for (const step of await readBatchSteps(database)) {
          restored.push(...(await undoStep(database, step, now)));
        }
        await clearBatch(database);
        return restored;
      });
      return null;
    });
  }

  /** Gives up the Undo. */
  dismiss(): Promise<void> {
    return this.work(async () => {
      await this.core.storage.transaction(clearBatch);
      return null;
    });
  }

  private showingProgress(): Work {
    const stop = new AbortController();
    const cancel = (): void => stop.abort();
    return {
      signal: stop.signal,
      onProgress: (fraction) => runInAction(() => (this.progress = { fraction, cancel })),
    };
  }

  /** `job` gives what can be undone after it. */
  private async work(job: (now: number) => Promise<string | null>): Promise<void> {
    runInAction(() => (this.isWorking = true));
    try {
      const last = await job(this.core.services.clock.now());
      runInAction(() => (this.last = last));
    } finally {
      runInAction(() => {
        this.isWorking = false;
        this.progress = null;
      });
    }
  }
}
