import Palette from 'lucide-react-native/icons/palette';
import { pages } from '../../pages';
import { sections } from '../../sections';
import type { Tool } from '../../tool';
import { GradingPanel } from './grading-panel';
import { MixerPanel } from './mixer-panel';

export const colorTool: Tool = {
  name: 'Color',
  icon: Palette,
  ...sections('mixer', 'grading'),
  ...pages(
    { name: 'Color Mixer', Panel: MixerPanel, ...sections('mixer') },
    { name: 'Color Grading', Panel: GradingPanel, ...sections('grading') },
  ),
};
