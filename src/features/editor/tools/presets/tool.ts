import Blend from 'lucide-react-native/icons/blend';
import { takeOffPreset } from '../../../../domain/recipe/applying';
import type { Recipe } from '../../../../domain/recipe/recipe';
import type { Tool } from '../../tool';
import { PresetsPanel } from './presets-panel';
import { ShelfChips } from './shelf-chips';

/** A pasted LUT goes too: no other tool would take it off. */
const withoutPresets = (recipe: Recipe): Recipe =>
  recipe.applied ? withoutPresets(takeOffPreset(recipe)) : { ...recipe, lut: null };

export const presetsTool: Tool = {
  name: 'Presets',
  icon: Blend,
  Header: ShelfChips,
  Panel: PresetsPanel,
  hasChanges: ({ applied, lut }) => applied !== null || lut !== null,
  reset: withoutPresets,
};
