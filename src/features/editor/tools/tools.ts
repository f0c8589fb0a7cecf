import type { Editable } from '../../../state/editing/editor-store';
import type { Tool } from '../tool';
import { adjustTool } from './adjust/tool';
import { colorTool } from './color/tool';
import { cropTool } from './crop/tool';
import { curvesTool } from './curves/tool';
import { effectsTool } from './effects/tool';
import { presetsTool } from './presets/tool';
import { selectiveTool } from './selective/tool';
import { specialsTool } from './specials/tool';

const lookTools = [adjustTool, curvesTool, colorTool, effectsTool, specialsTool];

/** In the order of the tabs. A mask and a crop belong to one photo, so a preset has neither. */
export const toolsFor: Readonly<Record<Editable['kind'], readonly Tool[]>> = {
  edit: [presetsTool, ...lookTools, selectiveTool, cropTool],
  preset: lookTools,
};
