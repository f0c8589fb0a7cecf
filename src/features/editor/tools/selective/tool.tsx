import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { neutralRecipe, type Recipe, type SelectiveTarget } from '../../../../domain/recipe/recipe';
import { slidersOf } from '../../../../domain/recipe/selective';
import type { Scene } from '../../../../engine/scene';
import { pages, type Page } from '../../pages';
import type { Tool } from '../../tool';
import { BrushOverlay } from './brush-overlay';
import { SelectPanel } from './select-panel';
import { selectionOf } from './selection';
import { TargetPanel } from './target-panel';

const isAdjusted = ({ selective }: Recipe, target: SelectiveTarget): boolean =>
  Object.values(slidersOf(selective, target)).some(Boolean);

const all: Page[] = [
  {
    name: 'Select',
    Panel: SelectPanel,
    Overlay: BrushOverlay,
    hasChanges: ({ selective }) => selective.maskId !== null,
    // A cut-out shows its own mask, so it gets the overlay only while it is being painted.
    preview(scene, editor): Scene {
      const { draft } = selectionOf(editor).masks;
      const showsMask = draft !== null || !scene.recipe.selective.bgRemoved;
      return { ...scene, mask: draft ?? scene.mask, showsMask };
    },
  },
  {
    name: 'Subject',
    Panel: (props) => <TargetPanel {...props} target="subject" />,
    hasChanges: (recipe) => isAdjusted(recipe, 'subject'),
  },
  {
    name: 'Background',
    Panel: (props) => <TargetPanel {...props} target="background" />,
    hasChanges: (recipe) =>
      isAdjusted(recipe, 'background') || recipe.selective.bgRemoved || recipe.selective.bgBlur > 0,
  },
];

export const selectiveTool: Tool = {
  name: 'Selective',
  icon: CircleDashed,
  ...pages(...all),
  hasChanges: (recipe) => all.some((page) => page.hasChanges(recipe)),
  reset: (recipe) => ({ ...recipe, selective: neutralRecipe.selective }),
};
