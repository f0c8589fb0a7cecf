import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { tweak } from '../../../../domain/recipe/applying';
import { basicParameters, strengthParameter } from '../../../../domain/recipe/parameters';
import type { Recipe } from '../../../../domain/recipe/recipe';
import { keysOf } from '../../../../domain/records';
import { EditorSlider, RecipeSlider } from '../../recipe-slider';
import { SliderList } from '../../slider-list';
import type { PanelProps } from '../../tool';
import { basicTracks } from './tracks';

/** A pasted LUT, or that of a preset being edited, has no Strength to go by. */
const hasLooseLut = ({ lut, applied }: Recipe): boolean => lut !== null && !applied?.look.lut;

export const AdjustPanel = observer(function AdjustPanel({ editor }: PanelProps): ReactElement {
  return (
    <SliderList>
      {editor.settled.match && (
        <EditorSlider
          editor={editor}
          control="match"
          range={{ ...strengthParameter, label: 'Match' }}
          read={({ match }) => match?.amount ?? 0}
          write={(recipe, amount) => ({
            ...recipe,
            match: recipe.match && { ...recipe.match, amount },
          })}
        />
      )}
      {hasLooseLut(editor.settled) && (
        <EditorSlider
          editor={editor}
          control="lut"
          range={{ ...strengthParameter, label: 'LUT amount' }}
          read={({ lut }) => lut?.amount ?? 0}
          write={(recipe, amount) =>
            tweak(recipe, { lut: recipe.lut && { ...recipe.lut, amount } })
          }
        />
      )}
      {keysOf(basicParameters).map((name) => (
        <RecipeSlider key={name} editor={editor} path={`basic.${name}`} track={basicTracks[name]} />
      ))}
    </SliderList>
  );
});
