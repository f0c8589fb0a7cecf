import { action, makeObservable, observableRef, reaction } from 'mobx';
import type { Recipe } from '../../domain/recipe/recipe';
import { problemOf, type Problem } from '../../domain/refusal';
import type { Scene } from '../../engine/scene';
import type { SceneLease } from '../scenes/scenes';

/** The scene of an open photo, kept in step with an observable recipe. It takes over the lease. */
export class LiveScene {
  /** Lags behind the recipe only while a LUT or a mask loads. */
  scene: Scene | null = null;
  problem: Problem | null = null;
  private isClosed = false;
  private readonly stopFollowing: () => void;

  constructor(
    private readonly lease: SceneLease,
    private readonly recipe: () => Recipe,
  ) {
    makeObservable<LiveScene, 'show'>(this, {
      scene: observableRef,
      problem: observableRef,
      refresh: action,
      fail: action,
      close: action,
      show: action,
    });
    this.stopFollowing = reaction(recipe, () => this.refresh());
    this.refresh();
  }

  refresh(): void {
    if (this.isClosed) return;
    const scene = this.lease.sceneNow(this.recipe());
    if (scene) this.show(scene);
    else void this.load(this.recipe());
  }

  /** Later scenes carry the original's own pixels, for zooming in past the preview copy. */
  async loadOriginal(): Promise<void> {
    await this.lease.loadOriginal();
    this.refresh();
  }

  readonly fail = (error: unknown): void => {
    this.scene = null;
    this.problem = problemOf(error, 'Couldn’t show this photo');
  };

  close(): void {
    this.isClosed = true;
    this.scene = null;
    this.stopFollowing();
    this.lease.release();
  }

  private async load(recipe: Recipe): Promise<void> {
    const isStillWanted = (): boolean => !this.isClosed && recipe === this.recipe();
    try {
      const scene = await this.lease.scene(recipe);
      if (isStillWanted()) this.show(scene);
    } catch (error) {
      if (isStillWanted()) this.fail(error);
    }
  }

  private show(scene: Scene): void {
    this.scene = scene;
    this.problem = null;
  }
}
