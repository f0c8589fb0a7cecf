import { type } from 'arktype';
import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import {
  defaultExportOptions,
  exportSize,
  optionsInForce,
  qualityParameter,
  removesBackground,
  type ExportOptions,
} from '../../domain/export-options';
import type { Edit } from '../../domain/library/edit';
import { areaOf, longEdge, type Size } from '../../domain/plane';
import { problemOf, type Problem } from '../../domain/refusal';
import type { Scene } from '../../engine/scene';
import type { Core } from '../core';
import type { Library } from '../library/library';
import type { SceneLease } from '../scenes/scenes';
import { defineSetting } from '../settings/setting';
import type { ExportStore } from './export-store';

/** Long edges in pixels: for a large screen, for the web and for social apps. */
const SMALLER_EDGES = [4096, 2048, 1080];

const qualitySetting = defineSetting(
  'jpegQuality',
  type('number.integer').atLeast(qualityParameter.min).atMost(qualityParameter.max),
  qualityParameter.neutral,
);

export type ExportApp = Core & { readonly library: Library; readonly exports: ExportStore };

/** The Export sheet's choices, and what they will give. Only the quality outlasts the sheet. */
export class ExportForm {
  chosen: ExportOptions;
  /** An edit that cannot be read is left for the export to report. */
  edits: readonly Edit[] = [];
  isMemoryLow = false;
  sceneProblem: Problem | null = null;
  private unframed: Scene | null = null;
  private lease: SceneLease | null = null;
  private isClosed = false;

  constructor(private readonly app: ExportApp) {
    this.chosen = { ...defaultExportOptions, quality: app.settings.get(qualitySetting) };
    makeObservable<ExportForm, 'unframed'>(this, {
      chosen: observableRef,
      edits: observableRef,
      isMemoryLow: observableRef,
      sceneProblem: observableRef,
      unframed: observableRef,
      scene: computed,
      choose: action,
    });
  }

  /** The first photo, in the chosen frame. */
  get scene(): Scene | null {
    return this.unframed && { ...this.unframed, frame: this.chosen.frame };
  }

  /** How many are saved as PNG whatever the choice. */
  get cutOutCount(): number {
    return this.edits.filter(({ recipe }) => removesBackground(recipe)).length;
  }

  get isPngForced(): boolean {
    return this.cutOutCount > 0 && this.cutOutCount === this.edits.length;
  }

  get hasTransparentSource(): boolean {
    return this.edits.some(({ photo }) => photo.hasAlpha);
  }

  /** Only those that would make some photo smaller. */
  get smallerEdges(): number[] {
    const fullEdges = this.edits.map((edit) => longEdge(this.sizeOf(edit, defaultExportOptions)));
    return SMALLER_EDGES.filter((edge) => fullEdges.some((full) => edge < full));
  }

  sizeOf({ photo, recipe }: Edit, chosen: ExportOptions = this.chosen): Size {
    const { limits } = this.app.services;
    const { frame, edge } = optionsInForce(chosen, recipe, this.isMemoryLow, limits);
    return exportSize(this.app.renderer.outputSize({ source: photo, recipe, frame }), edge, limits);
  }

  choose(change: Partial<ExportOptions>): void {
    this.chosen = { ...this.chosen, ...change };
  }

  async rememberQuality(): Promise<void> {
    await this.app.settings
      .set(qualitySetting, this.chosen.quality)
      .catch((error: unknown) => this.app.notices.fail(error, 'Couldn’t remember the quality'));
  }

  async load(ids: readonly string[]): Promise<void> {
    const { library, exports } = this.app;
    const read = await Promise.all(ids.map((id) => library.read(id).catch(() => null)));
    const edits = read.filter((edit) => edit !== null);
    const largest = [...edits].sort((a, b) => areaOf(b.photo.size) - areaOf(a.photo.size)).at(0);
    const isMemoryLow = largest ? await exports.isMemoryLow(largest.photo) : false;
    void this.show(ids[0]);
    runInAction(() => {
      this.edits = edits;
      this.isMemoryLow = isMemoryLow;
      if (this.isPngForced || this.hasTransparentSource) this.choose({ format: 'png' });
    });
  }

  close(): void {
    this.isClosed = true;
    this.lease?.release();
  }

  private async show(id: string): Promise<void> {
    try {
      const { photo, recipe } = await this.app.library.open(id);
      this.lease = await this.app.scenes.open(photo);
      if (this.isClosed) return this.lease.release();
      const scene = await this.lease.scene(recipe);
      runInAction(() => (this.unframed = scene));
    } catch (error) {
      runInAction(() => (this.sceneProblem = problemOf(error, 'Couldn’t show this photo')));
    }
  }
}
