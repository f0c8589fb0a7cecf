import Blend from 'lucide-react-native/icons/blend';
import { pages } from '../../pages';
import { sections } from '../../sections';
import type { Tool } from '../../tool';
import { GradingPanel } from './grading-panel';
import { MixerPanel } from './mixer-panel';

export const colorTool: Tool = {
  name: 'Color',
  icon: Blend,
  ...sections('mixer', 'grading'),
  ...pages(
    { name: 'Color Mixer', Panel: MixerPanel, ...sections('mixer') },
    { name: 'Color Grading', Panel: GradingPanel, ...sections('grading') },
  ),
};
