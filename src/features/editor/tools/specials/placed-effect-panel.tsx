import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { sliderRows } from '../../../../domain/recipe/fields';
import { oneValue } from '../../../../domain/recipe/values';
import { keysOf } from '../../../../domain/records';
import { Button } from '../../../../ui/button';
import { ChipRow } from '../../../../ui/chip';
import { SwitchRow } from '../../../../ui/switch-row';
import { PanelPrompt } from '../../panel-prompt';
import { RecipeSlider } from '../../recipe-slider';
import { sections } from '../../sections';
import { SliderList } from '../../slider-list';
import type { PanelProps } from '../../tool';

export const placedEffects = {
  gradient: {
    name: 'Linear Gradient',
    about: 'Darken a sky or lift a foreground, fading out between two handles.',
    start: { 'gradient.on': true, 'gradient.exposure': -1 },
  },
  spotlight: {
    name: 'Spotlight',
    about: 'Light one part of the photo and let the rest fall away.',
    start: { 'spotlight.on': true, 'spotlight.strength': 50 },
  },
} as const;

export const PlacedEffectPanel = observer(function PlacedEffectPanel({
  editor,
  effect,
}: PanelProps & { readonly effect: keyof typeof placedEffects }): ReactElement {
  const { name, about, start } = placedEffects[effect];
  if (!sections(effect).hasChanges(editor.settled)) {
    return (
      <PanelPrompt text={about}>
        <ChipRow>
          <Button
            compact
            kind="primary"
            icon={Plus}
            label={`Add ${effect}`}
            onPress={() => editor.set(start)}
          />
        </ChipRow>
      </PanelPrompt>
    );
  }
  return (
    <SliderList>
      <SwitchRow
        label={name}
        value={editor.settled[effect].on}
        onChange={(on) => editor.set(oneValue(`${effect}.on`, on))}
      />
      {keysOf(sliderRows)
        .filter((path) => path.startsWith(`${effect}.`))
        .map((path) => (
          <RecipeSlider key={path} editor={editor} path={path} />
        ))}
    </SliderList>
  );
});
