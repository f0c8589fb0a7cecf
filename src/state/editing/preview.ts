import {
  action,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
  reaction,
  when,
} from 'mobx';
import { clamp } from '../../domain/numbers';
import type { Point, Rect, Size } from '../../domain/plane';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { Refusal } from '../../domain/refusal';
import { fitted, growAbout, placePicture, zoomFor, type Zoom } from '../../domain/zoom';
import { CHANNELS } from '../../engine/raster';
import type { Scene } from '../../engine/scene';
import type { EditorStore } from './editor-store';

/** A double tap enlarges at least this much, even where that goes past 100%. */
const LEAST_CLOSE_UP = 2;
/** A pinch goes this many times further than a double tap. */
const PINCH_REACH = 4;
/** Only a tight crop stretches the preview copy this far, and is worth decoding the original. */
const MOST_FITTED_STRETCH = 1.5;

const NOT_SHARP = 'Couldn’t show the full detail';

/** How the open tool wants the photo shown. */
export interface Framing {
  /** Points to keep clear around the picture, for handles on its edge. Switches zoom off. */
  readonly margin?: number;
  /** What the preview shows in place of the edit as it stands. It may read observable state. */
  preview?(scene: Scene, editor: EditorStore): Scene;
}

/** What the editor shows of its photo, and where. Lengths are in points. */
export class Preview {
  box: Size = { width: 0, height: 0 };
  showsOriginal = false;
  private framing: Framing = {};
  private zoom = fitted;
  private restingZoom = fitted;

  constructor(
    readonly editor: EditorStore,
    readonly pixelRatio: number,
  ) {
    makeObservable<Preview, 'framing' | 'zoom' | 'restingZoom' | 'picture'>(this, {
      box: observableRef,
      showsOriginal: observableRef,
      framing: observableRef,
      zoom: observableRef,
      restingZoom: observableRef,
      scene: computed,
      picture: computedStruct,
      place: computedStruct,
      isZoomed: computed,
      needsOriginal: computed,
      frame: action,
      showOriginal: action,
      panBy: action,
      zoomBy: action,
      toggleZoom: action,
      rest: action,
    });
    editor.onClose(
      when(
        () => this.needsOriginal,
        () =>
          void this.sharpen().catch((error: unknown) => editor.core.notices.fail(error, NOT_SHARP)),
      ),
    );
    editor.onClose(
      reaction(
        () => editor.recipe,
        () => this.showOriginal(false),
      ),
    );
  }

  /** The original keeps the crop, so that nothing moves while the two are compared. */
  get scene(): Scene | null {
    const { scene } = this.editor;
    if (!scene) return null;
    const framed = this.framing.preview?.(scene, this.editor) ?? scene;
    if (!this.showsOriginal) return framed;
    const { source, recipe, showsWholePicture } = framed;
    return { source, recipe: { ...neutralRecipe, crop: recipe.crop }, showsWholePicture };
  }

  get place(): Rect {
    return this.placeAt(this.zoom);
  }

  /** Where the picture lay before the pinch or the pan that is under way. */
  get restingPlace(): Rect {
    return this.placeAt(this.restingZoom);
  }

  get fittedPlace(): Rect {
    return this.placeAt(fitted);
  }

  get canZoom(): boolean {
    return this.framing.margin === undefined;
  }

  get isZoomed(): boolean {
    return this.zoom !== fitted;
  }

  get isMoving(): boolean {
    return this.zoom !== this.restingZoom;
  }

  /** 1 when a pixel of the original covers one pixel of the screen. */
  get magnification(): number {
    return this.magnificationAt(this.place);
  }

  /** Whether the preview copy is too coarse for the picture at rest. */
  get needsOriginal(): boolean {
    const source = this.scene?.source;
    if (!source) return false;
    const coarseness = source.size.width / source.preview.width();
    const stretch = this.magnificationAt(this.restingPlace) * coarseness;
    return stretch > (this.restingZoom === fitted ? MOST_FITTED_STRETCH : 1);
  }

  frame(box: Size, framing: Framing): void {
    this.box = box;
    this.framing = framing;
    this.showsOriginal = false;
    if (!this.canZoom) this.zoom = this.restingZoom = fitted;
  }

  showOriginal(showsOriginal: boolean): void {
    this.showsOriginal = showsOriginal;
  }

  panBy({ x, y }: Point): void {
    if (!this.isZoomed) return;
    this.zoom = zoomFor({ ...this.place, x: this.place.x + x, y: this.place.y + y }, this.box);
  }

  zoomBy(factor: number, focus: Point): void {
    if (!this.canZoom) return;
    const scale = clamp(this.zoom.scale * factor, 1, this.closeUpScale * PINCH_REACH);
    const place = growAbout(this.place, focus, scale / this.zoom.scale);
    this.zoom = scale === 1 ? fitted : zoomFor(place, this.box);
  }

  /** Between the whole picture and 100%. */
  toggleZoom(focus: Point = { x: this.box.width / 2, y: this.box.height / 2 }): void {
    this.zoomBy(this.isZoomed ? 0 : this.closeUpScale, focus);
    this.rest();
  }

  /** Ends a pinch or a pan. */
  rest(): void {
    this.restingZoom = this.zoom;
  }

  private get picture(): Size {
    const { core, sourceSize } = this.editor;
    return this.scene ? core.renderer.outputSize(this.scene) : sourceSize;
  }

  private get closeUpScale(): number {
    return Math.max(LEAST_CLOSE_UP, 1 / this.magnificationAt(this.fittedPlace));
  }

  private async sharpen(): Promise<void> {
    const { core, live, sourceSize } = this.editor;
    const neededBytes = sourceSize.width * sourceSize.height * CHANNELS;
    if (await core.services.device.isMemoryLow(neededBytes)) {
      throw new Refusal(NOT_SHARP, 'Memory is low. Close other apps, then open this photo again.');
    }
    await live.loadOriginal();
  }

  private placeAt(zoom: Zoom): Rect {
    return placePicture(this.picture, this.box, zoom, this.framing.margin);
  }

  private magnificationAt(place: Rect): number {
    return (place.width * this.pixelRatio) / this.picture.width;
  }
}
