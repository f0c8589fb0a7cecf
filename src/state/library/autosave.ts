import type { Edit } from '../../domain/library/edit';
import type { Recipe } from '../../domain/recipe/recipe';
import { SerialQueue } from '../../domain/serial-queue';
import { writeRecipe } from '../../storage/edits/edit-rows';
import type { Core } from '../core';
import type { Edits } from './edits';

/** Milliseconds between tries at a change that could not be stored. */
export const RETRY_TIME = 10_000;

/** Stores each change at once. One that fails is held, and tried again until it is stored. */
export class Autosave {
  private readonly unsaved = new Map<string, Edit>();
  private readonly turns = new SerialQueue();
  /** Set while saving fails, so that the user is told once and not at every gesture. */
  private cancelRetry: (() => void) | null = null;

  constructor(
    private readonly core: Core,
    private readonly edits: Edits,
  ) {
    core.services.device.on('background', () => void this.save());
  }

  unsavedRecipe(id: string): Recipe | undefined {
    return this.unsaved.get(id)?.recipe;
  }

  change(id: string, recipe: Recipe): void {
    const edit = this.edits.find(id);
    if (edit) this.unsaved.set(id, { ...edit, recipe });
    void this.save();
  }

  /** Settles once every change so far is stored, or rejects. */
  flush(): Promise<void> {
    return this.turns.run(async () => {
      const now = this.core.services.clock.now();
      for (const [id, edit] of [...this.unsaved]) {
        await this.edits.store((database) => writeRecipe(database, edit, now));
        if (this.unsaved.get(id) === edit) this.unsaved.delete(id);
      }
    });
  }

  private async save(): Promise<void> {
    try {
      await this.flush();
      this.cancelRetry?.();
      this.cancelRetry = null;
    } catch (error) {
      if (this.cancelRetry) this.cancelRetry();
      else this.core.notices.fail(error, 'Couldn’t save your changes');
      this.cancelRetry = this.core.services.clock.after(RETRY_TIME, () => void this.save());
    }
  }
}
