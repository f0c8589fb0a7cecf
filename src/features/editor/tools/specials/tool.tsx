import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { pages } from '../../pages';
import { RecipeSlider } from '../../recipe-slider';
import { sections } from '../../sections';
import { SliderList } from '../../slider-list';
import type { PanelProps, Tool } from '../../tool';
import { GradientOverlay } from './gradient-overlay';
import { PlacedEffectPanel, placedEffects } from './placed-effect-panel';
import { SpotlightOverlay } from './spotlight-overlay';
import { TexturesPanel } from './textures-panel';

function MotionBlurPanel({ editor }: PanelProps): ReactElement {
  return (
    <SliderList>
      <RecipeSlider editor={editor} path="motionBlur.amount" />
      <RecipeSlider editor={editor} path="motionBlur.angle" />
    </SliderList>
  );
}

export const specialsTool: Tool = {
  name: 'Specials',
  icon: WandSparkles,
  ...sections('gradient', 'spotlight', 'motionBlur', 'texture'),
  ...pages(
    {
      name: placedEffects.gradient.name,
      shortName: 'Gradient',
      Panel: (props) => <PlacedEffectPanel {...props} effect="gradient" />,
      Overlay: GradientOverlay,
      ...sections('gradient'),
    },
    {
      name: placedEffects.spotlight.name,
      Panel: (props) => <PlacedEffectPanel {...props} effect="spotlight" />,
      Overlay: SpotlightOverlay,
      ...sections('spotlight'),
    },
    { name: 'Motion Blur', shortName: 'Motion', Panel: MotionBlurPanel, ...sections('motionBlur') },
    { name: 'Textures', Panel: TexturesPanel, ...sections('texture') },
  ),
};
