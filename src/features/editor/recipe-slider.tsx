import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { tweak } from '../../domain/recipe/applying';
import { sliderRows, type SliderPath } from '../../domain/recipe/fields';
import type { Recipe } from '../../domain/recipe/recipe';
import { valueAt } from '../../domain/recipe/values';
import type { Control } from '../../engine/scene';
import { useApp } from '../../state/app-context';
import { Slider, type SliderRange } from '../../ui/slider';
import type { PanelProps } from './tool';

interface SliderProps extends PanelProps {
  /** Colors the track from left to right. */
  readonly track?: readonly string[];
}

interface EditorSliderProps extends SliderProps {
  readonly control: Control;
  readonly range: SliderRange;
  readonly read: (recipe: Recipe) => number;
  readonly write: (recipe: Recipe, value: number) => Recipe;
}

/** A slider for any number in the recipe. One drag is one undo step. */
export const EditorSlider = observer(function EditorSlider({
  editor,
  control,
  range,
  read,
  write,
  track,
}: EditorSliderProps): ReactElement {
  const { hints } = useApp().editing;
  // Through a computed value, so that dragging another slider does not render this one.
  const value = computed(() => read(editor.recipe)).get();
  const move = (next: number): void => {
    // Another finger, lifted from another control, may have ended the gesture meanwhile.
    editor.beginGesture(control);
    editor.change((recipe) => write(recipe, next));
  };
  const end = (): void => {
    if (editor.recipe !== editor.settled) hints.offer('reset', 'compare');
    editor.endGesture();
  };
  return (
    <Slider
      range={range}
      value={value}
      trackColors={track}
      onStart={() => editor.beginGesture(control)}
      onChange={move}
      onEnd={end}
    />
  );
});

interface RecipeSliderProps extends SliderProps {
  readonly path: SliderPath;
  readonly label?: string;
}

/** The slider of one row of the parameter table. */
export function RecipeSlider({ path, label, ...slider }: RecipeSliderProps): ReactElement {
  const row = sliderRows[path];
  return (
    <EditorSlider
      {...slider}
      control={path}
      range={{ ...row, label: label ?? row.label }}
      read={(recipe) => valueAt(recipe, path)}
      write={(recipe, value) => tweak(recipe, { [path]: value })}
    />
  );
}
