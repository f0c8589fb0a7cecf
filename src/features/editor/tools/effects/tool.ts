import Aperture from 'lucide-react-native/icons/aperture';
import { sections } from '../../sections';
import type { Tool } from '../../tool';
import { EffectsPanel } from './effects-panel';

export const effectsTool: Tool = {
  name: 'Effects',
  icon: Aperture,
  Panel: EffectsPanel,
  ...sections('effects'),
};
