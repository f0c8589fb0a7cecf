import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { Rect } from '../../domain/plane';
import type { Recipe } from '../../domain/recipe/recipe';
import type { EditorStore } from '../../state/editing/editor-store';
import type { Framing } from '../../state/editing/preview';

export interface PanelProps {
  readonly editor: EditorStore;
}

export interface OverlayProps extends PanelProps {
  /** Where the picture lies within the overlay, in points. Zoomed in, it reaches past the edges. */
  readonly photo: Rect;
}

/** One tab of the editor. */
export interface Tool extends Framing {
  readonly name: string;
  readonly icon: LucideIcon;
  /** One row above the panel, beside its Reset button. The tool's name by default. */
  readonly Header?: ComponentType<PanelProps>;
  /** Fills a box of a fixed height, and scrolls by itself if it needs more. */
  readonly Panel: ComponentType<PanelProps>;
  /** Lies over the photo and the ground around it. `usePhotoTouch` gives it the touches there. */
  readonly Overlay?: ComponentType<OverlayProps>;
  hasChanges(recipe: Recipe): boolean;
  reset(recipe: Recipe): Recipe;
}

/** State that a tool's header, panel and overlay share: made on first use, once for each editor. */
export function perEditor<State>(
  create: (editor: EditorStore) => State,
): (editor: EditorStore) => State {
  const states = new WeakMap<EditorStore, State>();
  return (editor) => {
    const state = states.get(editor) ?? create(editor);
    states.set(editor, state);
    return state;
  };
}
