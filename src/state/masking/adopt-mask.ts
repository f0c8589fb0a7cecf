import type { Selective } from '../../domain/recipe/recipe';
import { withSelective } from '../../domain/recipe/selective';
import type { EditorStore } from '../editing/editor-store';

export const MASK_NOT_SAVED = 'The selection could not be saved';

/** Stores a mask's PNG and makes it the edit's mask: one undo step, with whatever goes `along`. */
export async function adoptMask(
  editor: EditorStore,
  png: Uint8Array,
  along: Partial<Selective> = {},
): Promise<void> {
  const maskId = await editor.core.storage.files.add('mask', png);
  editor.change((recipe) => withSelective(recipe, { ...along, maskId }));
}
