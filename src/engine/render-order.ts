import type { Stage } from './stage';
import { basicStage } from './stages/basic';
import { curvesStage } from './stages/curves';
import { clarityStage } from './stages/effects/clarity';
import { glowStage } from './stages/effects/glow';
import { grainStage } from './stages/effects/grain';
import { sharpnessStage } from './stages/effects/sharpness';
import { vignetteStage } from './stages/effects/vignette';
import { frameStage } from './stages/frame';
import { gradientStage } from './stages/gradient';
import { gradingStage } from './stages/grading';
import { lutStage } from './stages/lut';
import { matchStage } from './stages/match';
import { mixerStage } from './stages/mixer';
import { motionBlurStage } from './stages/motion-blur';
import { selectiveStage } from './stages/selective';
import { spotlightStage } from './stages/spotlight';
import { textureStage } from './stages/texture';

/** The stages that a `.cube` file can stand for. */
export const colorStages: readonly Stage[] = [
  lutStage,
  basicStage,
  curvesStage,
  mixerStage,
  gradingStage,
];

const effects = [sharpnessStage, clarityStage, glowStage, vignetteStage, grainStage];
const specials = [motionBlurStage, gradientStage, spotlightStage];

/** All that follows crop and perspective. Match counts as part of reading the source. */
export const renderOrder: readonly Stage[] = [
  matchStage,
  ...colorStages,
  ...effects,
  selectiveStage,
  ...specials,
  textureStage,
  frameStage,
];
