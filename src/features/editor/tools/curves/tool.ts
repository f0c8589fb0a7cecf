import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { sections } from '../../sections';
import type { Tool } from '../../tool';
import { ChannelChips, CurvesPanel } from './curves-panel';

export const curvesTool: Tool = {
  name: 'Curves',
  icon: ChartSpline,
  Header: ChannelChips,
  Panel: CurvesPanel,
  ...sections('curves'),
};
