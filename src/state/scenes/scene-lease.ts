import type { SkImage } from '@shopify/react-native-skia';
import type { Recipe } from '../../domain/recipe/recipe';
import { Cancelled } from '../../domain/work';
import type { LutAtlas } from '../../engine/lut-atlas';
import type { Original, Scene, Source } from '../../engine/scene';
import type { Hold } from './shared-cache';

export interface Shelf<Value> {
  holdNow(name: string): Hold<Value> | null;
  hold(name: string): Promise<Hold<Value>>;
}

interface Supply {
  readonly source: Hold<Source>;
  readonly luts: Shelf<LutAtlas>;
  readonly masks: Shelf<SkImage>;
  /** Absent when the preview is the whole photo. */
  readonly holdOriginal?: () => Promise<Hold<Original>>;
}

interface Parts {
  readonly lut: Hold<LutAtlas | null>;
  readonly mask: Hold<SkImage | null>;
}

const nothing: Hold<null> = { value: null, release: () => undefined };
const noParts: Parts = { lut: nothing, mask: nothing };

function releaseParts({ lut, mask }: Parts): void {
  lut.release();
  mask.release();
}

/** An open photo. It keeps its source in memory, with the LUT and the mask of its latest scene. */
export class SceneLease {
  source: Source;
  private parts = noParts;
  private original: Hold<Original> | null = null;
  private requests = 0;
  private isReleased = false;

  constructor(private readonly supply: Supply) {
    this.source = supply.source.value;
  }

  /** For slider frames. Null when the recipe's LUT or mask has to be loaded first. */
  sceneNow(recipe: Recipe): Scene | null {
    if (this.isReleased) return null;
    const { maskId } = recipe.selective;
    const lut = recipe.lut ? this.supply.luts.holdNow(recipe.lut.hash) : nothing;
    const mask = maskId ? this.supply.masks.holdNow(maskId) : nothing;
    if (lut && mask) return this.sceneOf(recipe, { lut, mask }, ++this.requests);
    releaseParts({ lut: lut ?? nothing, mask: mask ?? nothing });
    return null;
  }

  /** Refuses a recipe whose LUT or mask is missing or damaged. */
  async scene(recipe: Recipe): Promise<Scene> {
    const request = ++this.requests;
    const { maskId } = recipe.selective;
    const parts = { ...noParts };
    try {
      if (recipe.lut) parts.lut = await this.supply.luts.hold(recipe.lut.hash);
      if (maskId) parts.mask = await this.supply.masks.hold(maskId);
      if (this.isReleased) throw new Cancelled();
    } catch (error) {
      releaseParts(parts);
      throw error;
    }
    return this.sceneOf(recipe, parts, request);
  }

  /** Later scenes carry the original's own pixels. */
  async loadOriginal(): Promise<void> {
    const original = await this.supply.holdOriginal?.();
    if (!original) return;
    if (this.isReleased || this.original) return original.release();
    this.original = original;
    this.source = { ...this.source, readRegion: original.value.readRegion };
  }

  release(): void {
    this.isReleased = true;
    releaseParts(this.parts);
    this.original?.release();
    this.supply.source.release();
  }

  /** A scene that a later request has overtaken does not push that one's parts out. */
  private sceneOf(recipe: Recipe, parts: Parts, request: number): Scene {
    const isLatest = request === this.requests;
    releaseParts(isLatest ? this.parts : parts);
    if (isLatest) this.parts = parts;
    return { source: this.source, recipe, lut: parts.lut.value, mask: parts.mask.value };
  }
}
