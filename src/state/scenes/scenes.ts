import type { SkImage } from '@shopify/react-native-skia';
import type { ExampleName } from '../../domain/example-names';
import type { StoredPhoto } from '../../domain/library/edit';
import { longEdge } from '../../domain/plane';
import type { Recipe } from '../../domain/recipe/recipe';
import type { LutAtlas } from '../../engine/lut-atlas';
import type { Original, Scene, Source } from '../../engine/scene';
import type { DecodedPhoto } from '../../imaging/decode';
import { openPreview, type OpenSource } from '../../imaging/open-source';
import type { PreparedPhoto } from '../../imaging/prepare-photo';
import { examples } from './examples';
import {
  keepCopy,
  loadAtlas,
  loadMask,
  loadOriginal,
  loadSource,
  type SceneHost,
} from './scene-files';
import { SceneLease } from './scene-lease';
import { SharedCache, type Hold } from './shared-cache';

export type { SceneLease };

/** How many of each stay in memory once nobody holds them. An original can take 800 MB. */
const KEPT_IDLE = { sources: 2, originals: 0, luts: 8, masks: 3 };

/** Turns a photo and a recipe into a scene for the renderer, and owns the images in it. */
export class Scenes {
  private readonly sources = new SharedCache<OpenSource>(KEPT_IDLE.sources);
  private readonly originals = new SharedCache<DecodedPhoto>(KEPT_IDLE.originals);
  private readonly luts = new SharedCache<LutAtlas>(KEPT_IDLE.luts);
  private readonly masks = new SharedCache<SkImage>(KEPT_IDLE.masks);

  constructor(private readonly host: SceneHost) {
    host.services.device.on('memoryWarning', () => this.freeMemory());
  }

  /** Takes over a picked photo, which opens at once. Settles when its preview copy is written. */
  async adopt(hash: string, { source, encodePreview }: PreparedPhoto): Promise<void> {
    const held = await this.sources.hold(hash, () => Promise.resolve(source));
    await keepCopy(this.host, 'preview', hash, encodePreview());
    const wasInMemory = held.value !== source;
    if (wasInMemory) source.dispose();
    held.release();
  }

  /** Decodes only the preview copy. Leases of one photo share it. */
  async open(photo: StoredPhoto): Promise<SceneLease> {
    const source = await this.sources.hold(photo.hash, () => loadSource(this.host, photo));
    const { preview } = source.value;
    const isWholePhoto = Math.max(preview.width(), preview.height()) >= longEdge(photo.size);
    if (isWholePhoto) return this.lease(source);
    return this.lease(source, () =>
      this.originals.hold(photo.hash, () => loadOriginal(this.host, photo)),
    );
  }

  async openExample(name: ExampleName): Promise<SceneLease> {
    const { services } = this.host;
    const load = async (): Promise<OpenSource> =>
      openPreview(services, await services.assets.read(examples[name].asset));
    return this.lease(await this.sources.hold(name, load));
  }

  /** Lends one scene for the length of a job. */
  async use<Result>(
    photo: StoredPhoto,
    recipe: Recipe,
    job: (scene: Scene) => Promise<Result> | Result,
    resolution: 'preview' | 'full' = 'preview',
  ): Promise<Result> {
    const lease = await this.open(photo);
    try {
      if (resolution === 'full') await lease.loadOriginal();
      return await job(await lease.scene(recipe));
    } finally {
      lease.release();
    }
  }

  /** Frees every image that no lease holds. */
  freeMemory(): void {
    for (const cache of [this.sources, this.luts, this.masks]) cache.trim(0);
    this.host.renderer.forget();
  }

  private lease(source: Hold<Source>, holdOriginal?: () => Promise<Hold<Original>>): SceneLease {
    return new SceneLease({
      source,
      holdOriginal,
      luts: {
        holdNow: (hash) => this.luts.holdNow(hash),
        hold: (hash) => this.luts.hold(hash, () => loadAtlas(this.host, hash)),
      },
      masks: {
        holdNow: (id) => this.masks.holdNow(id),
        hold: (id) => this.masks.hold(id, () => loadMask(this.host, id)),
      },
    });
  }
}
