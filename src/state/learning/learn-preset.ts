import type { Lut } from '../../domain/color/lut';
import type { PhotoPair } from '../../domain/look-fit/color-pairs';
import { differentPictures, fitLook } from '../../domain/look-fit/fit-look';
import type { Pixels } from '../../domain/pixels';
import { longEdge, shrinkTo, type Size } from '../../domain/plane';
import { strengthParameter } from '../../domain/recipe/parameters';
import { neutralRecipe } from '../../domain/recipe/recipe';
import type { Work } from '../../domain/work';
import { loadLut, packLut } from '../../engine/lut-atlas';
import { imageFromPixels } from '../../engine/raster';
import { lutFromGrid, lutRecipe } from '../../formats/cube/cube-format';
import type { ImportedLut, ImportedPreset } from '../../formats/imported-preset';
import type { ImagingHost } from '../../imaging/host';
import { withOpenPhoto } from '../../imaging/open-source';

/** Long edges, in pixels: of the copy that the screen shows, and of the one that is measured. */
const COPY_EDGE = 1024;
const MEASURED_EDGE = 512;
/** A small JPEG from a messenger or a web page holds color at only this share of its size. */
const JPEG_COLOR_DETAIL = 1 / 3;
/** Resizing rounds a photo's shape by less than this; a crop changes it by more. */
const SHAPE_TOLERANCE = 0.02;

export interface LearnedPreset extends ImportedPreset {
  readonly lut: ImportedLut;
  /** Mean ΔE2000 between the edit and the preset on the original. */
  readonly deltaE: number;
}

/** All that learning keeps of a photo. */
export const smallCopyOf = (host: ImagingHost, bytes: Uint8Array): Promise<Pixels> =>
  withOpenPhoto(host, bytes, (source) =>
    host.renderer.render(
      { source, recipe: neutralRecipe },
      { size: shrinkTo(source.size, COPY_EDGE) },
    ),
  );

/** A small copy at another size, or through a LUT. */
export function redraw(
  { services, renderer }: ImagingHost,
  copy: Pixels,
  size: Size,
  table?: Lut,
): Pixels {
  const source = {
    size: { width: copy.width, height: copy.height },
    hasAlpha: true,
    preview: imageFromPixels(services.skia, copy),
  };
  const lut = table && loadLut(services.skia, packLut(table));
  const recipe = {
    ...neutralRecipe,
    lut: lut ? { hash: 'unstored', amount: strengthParameter.max } : null,
  };
  try {
    return renderer.render(
      { source, recipe, lut },
      { size: { width: size.width, height: size.height } },
    );
  } finally {
    lut?.dispose();
    source.preview.dispose();
  }
}

/** A LUT preset from small copies of an original and of an edit of it. */
export async function learnPreset(
  host: ImagingHost,
  name: string,
  { before, after }: PhotoPair,
  work: Work = {},
): Promise<LearnedPreset> {
  const shapeChange = (after.width * before.height) / (after.height * before.width) - 1;
  if (Math.abs(shapeChange) > SHAPE_TOLERANCE) {
    throw differentPictures('Their shapes differ. Use an edit that is not cropped or turned.');
  }
  const wasShrunk = longEdge(after) < longEdge(before);
  const size = shrinkTo(before, wasShrunk ? longEdge(after) * JPEG_COLOR_DETAIL : MEASURED_EDGE);
  const photos = { before: redraw(host, before, size), after: redraw(host, after, size) };
  const { grid, deltaE } = await fitLook(photos, work);
  return {
    name,
    recipe: lutRecipe,
    lut: lutFromGrid(name, grid),
    favorite: false,
    pack: null,
    report: null,
    deltaE,
  };
}
