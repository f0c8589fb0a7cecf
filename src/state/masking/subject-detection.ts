import { makeAutoObservable } from 'mobx';
import { noSubject } from '../../domain/masking/no-subject';
import type { Selective } from '../../domain/recipe/recipe';
import { checkpoint, type Work } from '../../domain/work';
import { renderInForeground } from '../../imaging/in-foreground';
import type { EditorStore } from '../editing/editor-store';
import { adoptMask, MASK_NOT_SAVED } from './adopt-mask';

/** Runs the subject masker on an editor's photo. */
export class SubjectDetection {
  /** Null unless a detection is running. */
  progress: number | null = null;
  private along: Partial<Selective> = {};
  private running = new AbortController();

  constructor(private readonly editor: EditorStore) {
    makeAutoObservable<SubjectDetection, 'editor'>(this, { editor: false }, { deep: false });
    editor.onClose(() => this.cancel());
  }

  /** `along` joins the recipe with the mask, also when a detection is under way already. */
  async run(along: Partial<Selective> = {}): Promise<void> {
    const { scene, core } = this.editor;
    this.along = along;
    if (!scene || this.progress !== null) return;
    this.running = new AbortController();
    const { signal } = this.running;
    const work: Work = { signal, onProgress: (fraction) => this.report(signal, fraction) };
    this.progress = 0;
    try {
      // A masker that fails has found nothing: either way, touch selection is the way on.
      const png = await renderInForeground(core, work, (attempt) =>
        core.services.subjectMasker.mask(scene.source.preview, attempt),
      ).catch(() => null);
      await checkpoint(work, 1);
      if (png) await adoptMask(this.editor, png, this.along);
      else core.notices.show(noSubject);
    } catch (error) {
      core.notices.fail(error, MASK_NOT_SAVED);
    } finally {
      this.report(signal, null);
    }
  }

  cancel(): void {
    this.running.abort();
    this.progress = null;
  }

  private report(signal: AbortSignal, progress: number | null): void {
    if (!signal.aborted) this.progress = progress;
  }
}
