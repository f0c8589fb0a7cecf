import { action, computed, makeObservable, observableRef } from 'mobx';
import type { Size } from '../../domain/plane';
import { tweak } from '../../domain/recipe/applying';
import type { Recipe, Values } from '../../domain/recipe/recipe';
import type { Renderer } from '../../engine/renderer';
import type { Control, Scene } from '../../engine/scene';
import type { Core } from '../core';
import type { SceneLease } from '../scenes/scenes';
import type { History } from './history';
import { LiveScene } from './live-scene';
import type { Photo } from './photo';

/** What an editor works on: an edit, or a preset shown on the neutral sample. */
export interface Editable {
  readonly kind: 'edit' | 'preset';
  readonly id: string;
  readonly name: string;
  readonly photo: Photo;
  /** Stores every step. */
  readonly history: History<Recipe>;
}

export class EditorStore {
  readonly live: LiveScene;
  /** The recipe under the finger. It joins the history when the gesture ends. */
  private draft: Recipe | null = null;
  private touched: Control | null = null;
  private readonly closers: (() => void)[] = [];

  constructor(
    readonly core: Core,
    readonly subject: Editable,
    private readonly lease: SceneLease,
  ) {
    makeObservable<EditorStore, 'draft' | 'touched'>(this, {
      draft: observableRef,
      touched: observableRef,
      recipe: computed,
      scene: computed,
      isInGesture: computed,
      change: action,
      beginGesture: action,
      endGesture: action,
      cancelGesture: action,
      undo: action,
      redo: action,
    });
    this.live = new LiveScene(lease, () => this.recipe);
    this.onClose(core.services.device.on('background', () => this.endGesture()));
  }

  /** Changes in every frame of a drag: only the dragged control and the preview should read it. */
  get recipe(): Recipe {
    return this.draft ?? this.settled;
  }

  /** The recipe as of the last finished gesture. */
  get settled(): Recipe {
    return this.subject.history.present;
  }

  /** Null while the recipe's LUT or mask first loads, and when one of them cannot be read. */
  get scene(): Scene | null {
    return this.live.scene && { ...this.live.scene, touched: this.touched };
  }

  get sourceSize(): Size {
    return this.lease.source.size;
  }

  get isInGesture(): boolean {
    return this.draft !== null;
  }

  get canUndo(): boolean {
    return this.subject.history.canUndo;
  }

  get canRedo(): boolean {
    return this.subject.history.canRedo;
  }

  /** Outside a gesture, every change is an undo step of its own. */
  change(edit: (recipe: Recipe) => Recipe): void {
    if (this.draft) this.draft = edit(this.draft);
    else this.subject.history.push(edit(this.settled));
  }

  /** Sets values by hand, so that the preset's strength no longer moves them. */
  set(values: Values): void {
    this.change((recipe) => tweak(recipe, values));
  }

  /** Sets values that are read off the picture, as Auto and the eyedropper do. */
  setMetered(meter: (renderer: Renderer, scene: Scene) => Values): void {
    try {
      if (this.scene) this.set(meter(this.core.renderer, this.scene));
    } catch (error) {
      this.core.notices.fail(error, 'Couldn’t measure this photo');
    }
  }

  /** Naming the control readies its shader now, before the finger moves. */
  beginGesture(control?: Control): void {
    this.draft = this.recipe;
    this.touched = control ?? this.touched;
  }

  endGesture(): void {
    this.subject.history.push(this.recipe);
    this.cancelGesture();
  }

  cancelGesture(): void {
    this.draft = null;
    this.touched = null;
  }

  undo(): void {
    if (!this.isInGesture) this.subject.history.undo();
  }

  redo(): void {
    if (!this.isInGesture) this.subject.history.redo();
  }

  onClose(closer: () => void): void {
    this.closers.push(closer);
  }

  close(): void {
    this.endGesture();
    for (const closer of this.closers.splice(0)) closer();
    this.live.close();
  }
}
