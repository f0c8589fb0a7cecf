import { croppedSize } from '../crop/geometry';
import type { Size } from '../plane';
import type { Recipe } from '../recipe/recipe';

/** A picked photo, which any number of edits can share. */
export interface StoredPhoto {
  /** Names the photo's own bytes, and the copies made from them. */
  readonly hash: string;
  /** Upright, in pixels. */
  readonly size: Size;
  readonly hasAlpha: boolean;
}

/** Where in the photo library a photo came from. */
export interface Origin {
  readonly assetId: string | null;
  /** The install that was given that id. On a new phone, the id may name nothing. */
  readonly installId: string;
}

/** What a grid or a filmstrip needs of an edit: small enough to hold for thousands. */
export interface EditSummary extends Origin {
  readonly id: string;
  /** The picked file's name. */
  readonly name: string;
  readonly photo: StoredPhoto;
  /** Shared by the photos that were picked together. */
  readonly seriesId: string | null;
  /** Its place in the series. */
  readonly position: number;
  readonly createdAt: number;
  readonly updatedAt: number;
  /** Width over height, as cropped. */
  readonly shape: number;
  /** Counts the changes to the recipe. */
  readonly revision: number;
  /** The name of the thumbnail's file. */
  readonly thumbnail: string | null;
  /** The revision that the thumbnail shows. */
  readonly thumbnailRevision: number | null;
}

export interface Edit extends EditSummary {
  readonly recipe: Recipe;
}

export function shapeOf({ photo, recipe }: Pick<Edit, 'photo' | 'recipe'>): number {
  const { width, height } = croppedSize(recipe.crop, photo.size);
  return width / height;
}
