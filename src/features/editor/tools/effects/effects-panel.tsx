import type { ReactElement } from 'react';
import { effectParameters } from '../../../../domain/recipe/parameters';
import { keysOf } from '../../../../domain/records';
import { RecipeSlider } from '../../recipe-slider';
import { SliderList } from '../../slider-list';
import type { PanelProps } from '../../tool';

export function EffectsPanel({ editor }: PanelProps): ReactElement {
  return (
    <SliderList>
      {keysOf(effectParameters).map((name) => (
        <RecipeSlider key={name} editor={editor} path={`effects.${name}`} />
      ))}
    </SliderList>
  );
}
