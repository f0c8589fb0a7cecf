import { exportSize, removesBackground, type ExportOptions } from '../domain/export-options';
import { Refusal } from '../domain/refusal';
import { checkpoint, partOf, type Work } from '../domain/work';
import type { Scene } from '../engine/scene';
import { AlphaType } from '../engine/skia';
import type { Metadata } from '../formats/exif/kept-tags';
import { writeExif } from '../formats/exif/write-exif';
import { tagJpeg } from '../formats/photo/jpeg';
import { tagPng } from '../formats/photo/png';
import { assembleExactly, assembleOnPaper, type TakeImage } from './assemble';
import type { ImagingHost } from './host';

/** How far along the whole job is when only the encoding is left. */
const RENDERED = 0.8;

const writers = {
  jpeg: { assemble: assembleOnPaper, tag: tagJpeg },
  png: { assemble: assembleExactly, tag: tagPng },
};

export interface ExportSubject {
  readonly metadata: Metadata;
  /** Lends the scene at full resolution. Its memory is free again before the encoder needs any. */
  readonly withScene: <Result>(job: (scene: Scene) => Promise<Result>) => Promise<Result>;
}

async function render(
  host: ImagingHost,
  scene: Scene,
  { format, edge }: ExportOptions,
  work: Work,
): Promise<TakeImage> {
  const { services, renderer } = host;
  const isCutOut = removesBackground(scene.recipe);
  if (isCutOut && format !== 'png') {
    throw new Refusal('A removed background needs PNG', 'A JPEG cannot hold transparency.');
  }
  const size = exportSize(renderer.outputSize(scene), edge, services.limits);
  const alphaType = isCutOut || scene.source.hasAlpha ? AlphaType.Unpremul : AlphaType.Opaque;
  return writers[format].assemble(host, { scene, size, alphaType }, work);
}

/** The finished file: upright, tagged sRGB, and with only the metadata that may leave the phone. */
export async function exportPhoto(
  host: ImagingHost,
  { metadata, withScene }: ExportSubject,
  options: ExportOptions,
  work: Work,
): Promise<Uint8Array> {
  const { format, quality, frame, includeLocation } = options;
  const takeImage = await withScene((scene) =>
    render(host, { ...scene, frame }, options, partOf(work, 0, RENDERED)),
  );
  host.renderer.forget();
  const image = takeImage();
  const size = { width: image.width(), height: image.height() };
  const bytes = await host.services.codecs
    .encode(image, { format, quality })
    .finally(() => image.dispose());
  await checkpoint(work, 1);
  const kept = includeLocation ? metadata : { ...metadata, location: [] };
  return writers[format].tag(bytes, writeExif(kept, size));
}
