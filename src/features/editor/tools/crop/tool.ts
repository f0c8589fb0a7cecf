import Crop from 'lucide-react-native/icons/crop';
import { compareStructural } from 'mobx';
import { neutralRecipe, type Recipe } from '../../../../domain/recipe/recipe';
import { withValues } from '../../../../domain/recipe/values';
import { space } from '../../../../ui/theme';
import type { Tool } from '../../tool';
import { CropOverlay } from './crop-overlay';
import { AspectChips, CropPanel } from './crop-panel';

/** These follow the frame, so on the whole picture they would show in the wrong place. */
const withoutPlacedEffects = (recipe: Recipe): Recipe =>
  withValues(recipe, {
    'effects.vignette': 0,
    'gradient.on': false,
    'spotlight.on': false,
    'texture.kind': null,
  });

export const cropTool: Tool = {
  name: 'Crop',
  icon: Crop,
  Header: AspectChips,
  Panel: CropPanel,
  Overlay: CropOverlay,
  margin: space.xl,
  preview: (scene) => ({
    ...scene,
    recipe: withoutPlacedEffects(scene.recipe),
    showsWholePicture: true,
  }),
  hasChanges: ({ crop }) => !compareStructural(crop, neutralRecipe.crop),
  reset: (recipe) => ({ ...recipe, crop: neutralRecipe.crop }),
};
