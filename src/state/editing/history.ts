import { action, compareStructural, computed, makeObservable, observableRef } from 'mobx';

const UNDO_STEPS = 50;

/** A value, with the steps that led to it and those that were undone. */
export class History<Value> {
  present: Value;
  private past: readonly Value[] = [];
  private future: readonly Value[] = [];

  constructor(
    present: Value,
    private readonly onStep: (present: Value) => void,
  ) {
    this.present = present;
    makeObservable<History<Value>, 'past' | 'future'>(this, {
      present: observableRef,
      past: observableRef,
      future: observableRef,
      canUndo: computed,
      canRedo: computed,
      push: action,
      undo: action,
      redo: action,
    });
  }

  get canUndo(): boolean {
    return this.past.length > 0;
  }

  get canRedo(): boolean {
    return this.future.length > 0;
  }

  /** A value equal to the present one makes no step. */
  push(value: Value): void {
    if (compareStructural(value, this.present)) return;
    this.past = [this.present, ...this.past].slice(0, UNDO_STEPS);
    this.present = value;
    this.future = [];
    this.onStep(value);
  }

  undo(): void {
    if (!this.canUndo) return;
    this.future = [this.present, ...this.future];
    [this.present, ...this.past] = this.past;
    this.onStep(this.present);
  }

  redo(): void {
    if (!this.canRedo) return;
    this.past = [this.present, ...this.past];
    [this.present, ...this.future] = this.future;
    this.onStep(this.present);
  }
}
