import { exportSize, removesBackground, type ExportOptions } from '../domain/export-options';
import type { Pixels } from '../domain/pixels';
import { Refusal } from '../domain/refusal';
import { checkpoint, partOf, type Work } from '../domain/work';
import type { Scene } from '../engine/scene';
import type { Metadata } from '../formats/exif/kept-tags';
import { writeExif } from '../formats/exif/write-exif';
import { tagJpeg } from '../formats/photo/jpeg';
import { tagPng } from '../formats/photo/png';
import { encodePixels } from './encode';
import type { ImagingHost } from './host';
import { renderInForeground } from './in-foreground';
import { flatten } from './transparency';

/** How far along the whole job is when each step ends. */
const RENDERED = 0.8;
const FLATTENED = 0.85;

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
): Promise<{ pixels: Pixels; isOpaque: boolean }> {
  const { services, renderer } = host;
  const isCutOut = removesBackground(scene.recipe);
  if (isCutOut && format !== 'png') {
    throw new Refusal('A removed background needs PNG', 'A JPEG cannot hold transparency.');
  }
  const size = exportSize(renderer.outputSize(scene), edge, services.limits);
  const pixels = await renderInForeground(host, partOf(work, 0, RENDERED), (attempt) =>
    renderer.renderInTiles(scene, size, attempt),
  );
  if (format === 'png') return { pixels, isOpaque: !isCutOut && !scene.source.hasAlpha };
  if (scene.source.hasAlpha) await flatten(pixels, partOf(work, RENDERED, FLATTENED));
  return { pixels, isOpaque: true };
}

/** The finished file: upright, tagged sRGB, and with only the metadata that may leave the phone. */
export async function exportPhoto(
  host: ImagingHost,
  { metadata, withScene }: ExportSubject,
  options: ExportOptions,
  work: Work,
): Promise<Uint8Array> {
  const { format, quality, frame, includeLocation } = options;
  const { pixels, isOpaque } = await withScene((scene) =>
    render(host, { ...scene, frame }, options, work),
  );
  await checkpoint(work, FLATTENED);
  const exif = writeExif(includeLocation ? metadata : { ...metadata, location: [] }, pixels);
  const bytes = await encodePixels(host.services, pixels, { format, quality }, isOpaque);
  await checkpoint(work, 1);
  return format === 'png' ? tagPng(bytes, exif) : tagJpeg(bytes, exif);
}
