import type { Library } from '../state/library/library';
import { explainDeniedAccess } from './explain-denied-access';

export const pickPhotos = (library: Library): Promise<string[]> =>
  library.pick().finally(() => explainDeniedAccess(library.picker.access));

export const findPhotos = (library: Library): Promise<void> =>
  library.findPhotos().finally(() => explainDeniedAccess(library.picker.access));
