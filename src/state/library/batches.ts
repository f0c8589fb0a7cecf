import { makeObservable, observable, runInAction } from 'mobx';
import { takeBack, type BatchStep } from '../../domain/batch';
import { counted } from '../../domain/counted';
import type { Edit, EditSummary } from '../../domain/edit';
import { EditUnavailable } from '../../domain/edit-fault';
import type { Recipe } from '../../domain/recipe/recipe';
import type { Database } from '../../ports/database';
import { clearBatch, readBatchSteps, replaceBatch } from '../../storage/edits/batch-rows';
import { readEdit, setDeletedAt, writeRecipe } from '../../storage/edits/edit-rows';
import type { Core } from '../core';
import type { Autosave } from './autosave';
import type { Edits } from './edits';

export interface BatchAction {
  /** Says what was done, given words such as "12 photos". */
  readonly describe: (photos: string) => string;
  readonly change: (edit: Edit) => Recipe;
}

/** Changes to many edits at once. Each is one transaction, stored with what its Undo needs. */
export class Batches {
  constructor(
    private readonly core: Core,
    private readonly edits: Edits,
    private readonly autosave: Autosave,
    /** What the last batch did, while it can be undone. */
    public last: string | null,
  ) {
    makeObservable(this, { last: observable });
  }

  async apply(ids: readonly string[], action: BatchAction): Promise<void> {
    await this.autosave.flush();
    const now = this.core.services.clock.now();
    const steps: BatchStep[] = [];
    const label = (): string => action.describe(counted(steps.length, 'photo'));
    await this.edits.store(async (database) => {
      const changed: EditSummary[] = [];
      for (const id of ids) {
        const edit = await readEdit(database, id);
        if (edit instanceof EditUnavailable) continue;
        const after = action.change(edit);
        steps.push({ id, change: { before: edit.recipe, after } });
        changed.push(...(await writeRecipe(database, id, after, now)));
      }
      await replaceBatch(database, label(), steps, now);
      return changed;
    });
    this.setLast(label());
  }

  async delete(ids: readonly string[]): Promise<void> {
    const now = this.core.services.clock.now();
    const label = `Deleted ${counted(ids.length, 'edit')}`;
    const steps = ids.map((id) => ({ id, change: null }));
    await this.edits.remove(async (database) => {
      await replaceBatch(database, label, steps, now);
      return setDeletedAt(database, ids, now);
    });
    this.setLast(label);
  }

  async undo(): Promise<void> {
    await this.autosave.flush();
    await this.edits.store(async (database) => {
      const restored: EditSummary[] = [];
      for (const step of await readBatchSteps(database)) {
        restored.push(...(await this.undoStep(database, step)));
      }
      await clearBatch(database);
      return restored;
    });
    this.setLast(null);
  }

  /** Gives up the Undo. */
  async dismiss(): Promise<void> {
    await this.core.storage.transaction(clearBatch);
    this.setLast(null);
  }

  private async undoStep(database: Database, { id, change }: BatchStep): Promise<EditSummary[]> {
    if (!change) return setDeletedAt(database, [id], null);
    const edit = await readEdit(database, id);
    if (edit instanceof EditUnavailable) return [];
    return writeRecipe(database, id, takeBack(change, edit.recipe), this.core.services.clock.now());
  }

  private setLast(label: string | null): void {
    runInAction(() => (this.last = label));
  }
}
