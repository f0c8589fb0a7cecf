import type { SkImage } from '@shopify/react-native-skia';
import { action, makeObservable, observableRef, when } from 'mobx';
import type { Brush } from '../../domain/masking/brush';
import { distance, type Point } from '../../domain/plane';
import { clearMask } from '../../domain/recipe/selective';
import { SerialQueue } from '../../domain/serial-queue';
import { MaskCanvas } from '../../engine/masks/mask-canvas';
import type { EditorStore } from '../editing/editor-store';
import { adoptMask, MASK_NOT_SAVED } from './adopt-mask';

/** A finger has to travel this share of the brush's radius before more is painted. */
const LEAST_DASH = 0.05;

/** Points are 0…1 of the source. */
export interface Stroke {
  reach(point: Point): void;
  finish(): void;
  discard(): void;
}

/** Touch selection. A change shows at once, and joins the recipe when its file has been written. */
export class MaskEditor {
  /** What to show in place of the recipe's mask. */
  draft: SkImage | null = null;
  /** Oldest first. Each began as a copy of the one before. */
  private unsaved: MaskCanvas[] = [];
  private readonly saves = new SerialQueue();

  constructor(private readonly editor: EditorStore) {
    makeObservable<MaskEditor, 'showNewest'>(this, { draft: observableRef, showNewest: action });
  }

  /** `radius` is in long edges of the source. Null when nothing can be painted. */
  beginStroke(brush: Brush, radius: number, start: Point): Stroke | null {
    const canvas = this.openCanvas((fresh) =>
      fresh.paint({ from: start, to: start, radius }, brush),
    );
    if (!canvas) return null;
    let from = start;
    return {
      reach: (to): void => {
        if (distance(from, to) < LEAST_DASH * radius || !this.unsaved.includes(canvas)) return;
        this.draw(canvas, () => canvas.paint({ from, to, radius }, brush));
        from = to;
      },
      finish: () => this.save(canvas),
      discard: () => this.close(canvas),
    };
  }

  invert(): void {
    const canvas = this.openCanvas((fresh) => fresh.invert());
    if (canvas) this.save(canvas);
  }

  async clear(): Promise<void> {
    await this.saved();
    this.editor.change(clearMask);
  }

  /** Waits for the changes so far to be stored, or to fail. */
  saved(): Promise<void> {
    return this.saves.settled();
  }

  private openCanvas(begin: (canvas: MaskCanvas) => void): MaskCanvas | null {
    const { scene, core } = this.editor;
    if (!scene) return null;
    const mask = this.unsaved.at(-1)?.image ?? scene.mask;
    const canvas = new MaskCanvas(core.services.skia, core.renderer, scene.source);
    this.unsaved.push(canvas);
    this.draw(canvas, () => {
      if (mask) canvas.copy(mask);
      begin(canvas);
    });
    return canvas;
  }

  /** The system can take the GPU away at any time. That costs the change in hand, and no more. */
  private draw(canvas: MaskCanvas, change: () => void): void {
    try {
      change();
      this.showNewest('sketch');
    } catch (error) {
      this.close(canvas);
      this.editor.core.notices.fail(error, 'The selection could not be drawn');
    }
  }

  private save(canvas: MaskCanvas): void {
    if (!this.unsaved.includes(canvas)) return;
    const { editor } = this;
    const isOnShow = (): boolean => !editor.scene || editor.scene.recipe === editor.recipe;
    void this.saves.run(async () => {
      try {
        await adoptMask(
          editor,
          await editor.core.services.codecs.encode(canvas.image, { format: 'png' }),
        );
        await when(isOnShow);
      } catch (error) {
        editor.core.notices.fail(error, MASK_NOT_SAVED);
      }
      this.close(canvas);
    });
  }

  private close(canvas: MaskCanvas): void {
    this.unsaved = this.unsaved.filter((other) => other !== canvas);
    this.showNewest();
    canvas.dispose();
  }

  private showNewest(form: 'image' | 'sketch' = 'image'): void {
    this.draft = this.unsaved.at(-1)?.[form] ?? null;
  }
}
