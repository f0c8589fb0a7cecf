import { action, computed, makeObservable, observable } from 'mobx';
import type { EditSummary } from '../../domain/library/edit';
import type { Library } from './library';

/** The edits that a batch will act on. */
export class Selection {
  isActive = false;
  private readonly chosen = observable.set<string>();

  constructor(private readonly library: Pick<Library, 'groups'>) {
    makeObservable(this, {
      isActive: observable,
      edits: computed,
      start: action,
      toggle: action,
      end: action,
    });
  }

  /** In the order of the grid, without any that have been deleted since. */
  get edits(): readonly EditSummary[] {
    if (this.chosen.size === 0) return [];
    return this.library.groups.flatMap(({ edits }) => edits.filter(({ id }) => this.has(id)));
  }

  get ids(): string[] {
    return this.edits.map(({ id }) => id);
  }

  has(id: string): boolean {
    return this.chosen.has(id);
  }

  hasAll(ids: readonly string[]): boolean {
    return ids.every((id) => this.has(id));
  }

  start(ids: readonly string[] = []): void {
    this.isActive = true;
    this.chosen.replace([...ids]);
  }

  /** Selects all of them, unless they all are already. */
  toggle(ids: readonly string[]): void {
    this.isActive = true;
    if (this.hasAll(ids)) ids.forEach((id) => this.chosen.delete(id));
    else ids.forEach((id) => this.chosen.add(id));
  }

  end(): void {
    this.isActive = false;
    this.chosen.clear();
  }
}
