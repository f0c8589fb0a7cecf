import type { Size } from './plane';
import type { Recipe } from './recipe/recipe';

/** A picked photo, which any number of edits can share. */
export interface StoredPhoto {
  /** Names the photo's own bytes, and the copies made from them. */
  readonly hash: string;
  /** Upright, in pixels. */
  readonly size: Size;
  readonly hasAlpha: boolean;
}

/** What a grid or a filmstrip needs of an edit: small enough to hold for thousands. */
export interface EditSummary {
  readonly id: string;
  /** The picked file's name. */
  readonly name: string;
  readonly photoHash: string;
  /** Shared by the photos that were picked together. */
  readonly seriesId: string | null;
  /** Its place in the series. */
  readonly position: number;
  readonly createdAt: number;
  readonly updatedAt: number;
  /** Counts the changes to the recipe. */
  readonly revision: number;
  /** The hash of the thumbnail's file. */
  readonly thumbnail: string | null;
  /** The revision that the thumbnail shows. */
  readonly thumbnailRevision: number | null;
}

export interface Edit extends EditSummary {
  readonly photo: StoredPhoto;
  readonly recipe: Recipe;
}
