import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../domain/plane';
import type { Work } from '../domain/work';
import { blankPixels, imageFromPixels, pastePixels } from '../engine/raster';
import type { Scene } from '../engine/scene';
import type { AlphaType } from '../engine/skia';
import type { ImagingHost } from './host';
import { renderInForeground } from './in-foreground';

const PAPER = 'white';

interface Picture {
  readonly scene: Scene;
  readonly size: Size;
  readonly alphaType: AlphaType;
}

/** Call it once, when the original has been freed: it may take a copy of the picture. */
export type TakeImage = () => SkImage;

/** Keeps transparency exactly, and gives an opaque picture no alpha channel. */
export async function assembleExactly(
  host: ImagingHost,
  { scene, size, alphaType }: Picture,
  work: Work,
): Promise<TakeImage> {
  const pixels = blankPixels(size);
  await renderInForeground(host, work, (attempt) =>
    host.renderer.eachTile(scene, size, attempt, (tile, at) => pastePixels(pixels, tile, at)),
  );
  return () => imageFromPixels(host.services.skia, pixels, alphaType);
}

/**
 * For a JPEG, whose encoder needs nearly as much memory again as the picture. A surface is freed in
 * time for it, where an array would wait for the garbage collector.
 */
export async function assembleOnPaper(
  host: ImagingHost,
  { scene, size, alphaType }: Picture,
  work: Work,
): Promise<TakeImage> {
  const { skia } = host.services;
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('Memory ran out. Try a smaller size.');
  const canvas = surface.getCanvas();
  const render = (attempt: Work): Promise<void> => {
    canvas.clear(skia.Color(PAPER));
    return host.renderer.eachTile(scene, size, attempt, (pixels, at) => {
      const tile = imageFromPixels(skia, pixels, alphaType);
      canvas.drawImage(tile, at.x, at.y);
      tile.dispose();
    });
  };
  await renderInForeground(host, work, render).catch((error: unknown) => {
    surface.dispose();
    throw error;
  });
  return () => {
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
  };
}
