import { scaleSize, type Size } from '../../domain/plane';
import type { Recipe } from '../../domain/recipe/recipe';
import { isSeeThrough } from '../../domain/see-through';
import type { View } from '../../engine/renderer';
import { dataUriOf } from '../../imaging/data-uri';
import { renderInForeground } from '../../imaging/in-foreground';
import type { Encoding } from '../../ports/codecs';
import type { Core } from '../core';
import { keyOfPhoto, openPhoto, type Photo } from './photo';

/** Milliseconds before the first thumbnail after a change, so that the preview is drawn first. */
const HEAD_START = 50;
/** At about 25 KB each. */
const MOST_KEPT = 150;
const OPAQUE: Encoding = { format: 'jpeg', quality: 88 };

export interface ThumbnailOrder {
  readonly photo: Photo;
  readonly recipe: Recipe;
  /** In pixels. The picture fills it, and loses its sides or its ends. */
  readonly size: Size;
  /** Above 1, only the middle of the picture shows, enlarged. */
  readonly zoom: number;
}

interface Job extends ThumbnailOrder {
  /** Null when the photo, the LUT or the mask cannot be read. */
  readonly deliver: (uri: string | null) => void;
}

/** Equal for orders that give the same pixels, by whichever preset they came about. */
export const keyOfOrder = ({ photo, recipe, size, zoom }: ThumbnailOrder): string =>
  JSON.stringify([keyOfPhoto(photo), size, zoom, { ...recipe, presetId: null, applied: null }]);

function viewCovering(box: Size, picture: Size, zoom: number): View {
  const size = scaleSize(
    picture,
    zoom * Math.max(box.width / picture.width, box.height / picture.height),
  );
  const [x, y] = [(size.width - box.width) / 2, (size.height - box.height) / 2].map(Math.floor);
  return { size, region: { x, y, ...box } };
}

/**
 * Renders thumbnails one at a time, with touches let through in between. They come as data URIs:
 * an `<Image>` needs no GPU context of its own, and nothing has to be freed.
 */
export class ThumbnailQueue {
  private readonly waiting = new Set<Job>();
  /** Oldest first. */
  private readonly kept = new Map<string, string>();
  private isPaused = false;
  private isBusy = false;

  constructor(private readonly core: Pick<Core, 'services' | 'scenes' | 'renderer'>) {}

  /** Returns the function that withdraws the order: call it when the thumbnail scrolls away. */
  request(order: ThumbnailOrder, deliver: Job['deliver']): () => void {
    const job = { ...order, deliver };
    const uri = this.kept.get(keyOfOrder(order));
    if (uri) deliver(uri);
    else this.waiting.add(job);
    this.resume(HEAD_START);
    return () => this.waiting.delete(job);
  }

  pause(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.resume(HEAD_START);
  }

  private resume(delay: number): void {
    if (this.isBusy || this.isPaused || this.waiting.size === 0) return;
    this.isBusy = true;
    this.core.services.clock.after(delay, () => void this.serveNext());
  }

  private async serveNext(): Promise<void> {
    const job = this.waiting.values().next().value;
    if (job && !this.isPaused) {
      const uri = await renderInForeground(this.core, {}, () => this.render(job)).catch(() => null);
      if (uri) this.keep(keyOfOrder(job), uri);
      if (this.waiting.delete(job)) job.deliver(uri);
    }
    this.isBusy = false;
    this.resume(0);
  }

  private keep(key: string, uri: string): void {
    this.kept.set(key, uri);
    const [oldest] = this.kept.keys();
    if (this.kept.size > MOST_KEPT) this.kept.delete(oldest);
  }

  private async render({ photo, recipe, size, zoom }: ThumbnailOrder): Promise<string> {
    const { services, scenes, renderer } = this.core;
    const lease = await openPhoto(scenes, photo);
    try {
      const scene = await lease.scene(recipe);
      const pixels = renderer.render(scene, viewCovering(size, renderer.outputSize(scene), zoom));
      const encoding: Encoding = isSeeThrough(scene.source, recipe) ? { format: 'png' } : OPAQUE;
      return await dataUriOf(services, pixels, encoding);
    } finally {
      lease.release();
    }
  }
}
