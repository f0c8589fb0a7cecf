import type { ExampleName } from '../../domain/example-names';
import type { StoredPhoto } from '../../domain/library/edit';
import type { SceneLease, Scenes } from '../scenes/scenes';

/** One of the user's photos, or a bundled example. */
export type Photo = StoredPhoto | ExampleName;

export const keyOfPhoto = (photo: Photo): string =>
  typeof photo === 'string' ? photo : photo.hash;

export const openPhoto = (scenes: Scenes, photo: Photo): Promise<SceneLease> =>
  typeof photo === 'string' ? scenes.openExample(photo) : scenes.open(photo);
