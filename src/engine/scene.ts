import type { SkImage } from '@shopify/react-native-skia';
import type { FrameKind } from '../domain/frame';
import type { Rect, Size } from '../domain/plane';
import type { Recipe, ValuePath } from '../domain/recipe/recipe';
import type { LutAtlas } from './lut-atlas';

/** A photo at full size, as upright sRGB pixels. */
export interface Original {
  readonly size: Size;
  /** Whole pixels, within the texture limit. The renderer disposes of the image. */
  readonly readRegion: (region: Rect) => SkImage;
}

/** Its images are raster, because a texture is tied to one GPU context. */
export interface Source {
  /** Of the original. */
  readonly size: Size;
  /** The whole photo, small enough for one texture. */
  readonly preview: SkImage;
  readonly hasAlpha: boolean;
  /** Used where the preview is too coarse. Without it, the preview is enlarged. */
  readonly readRegion?: Original['readRegion'];
}

/** Something that a finger can drag. */
export type Control = ValuePath | 'presetStrength' | 'match' | `${'selective' | 'crop'}.${string}`;

/** All that one picture is rendered from. Whoever made its images disposes of them. */
export interface Scene {
  readonly source: Source;
  readonly recipe: Recipe;
  /** The table that `recipe.lut` names. */
  readonly lut?: LutAtlas | null;
  /** The image that `recipe.selective.maskId` names. Its alpha covers the whole source. */
  readonly mask?: SkImage | null;
  readonly frame?: FrameKind;
  /** For cropping: the whole tilted picture, in place of the cropped frame. */
  readonly showsWholePicture?: boolean;
  /** For brushing: tints what the mask holds. */
  readonly showsMask?: boolean;
  /** Its stage stays in the plan even at neutral, so that the drag compiles no shader. */
  readonly touched?: Control | null;
}
