import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { sections } from '../../sections';
import type { Tool } from '../../tool';
import { AdjustHeader } from './adjust-header';
import { AdjustOverlay } from './adjust-overlay';
import { AdjustPanel } from './adjust-panel';

export const adjustTool: Tool = {
  name: 'Adjust',
  icon: SlidersHorizontal,
  Header: AdjustHeader,
  Panel: AdjustPanel,
  Overlay: AdjustOverlay,
  ...sections('basic'),
};
