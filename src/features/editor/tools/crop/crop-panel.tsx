import Mirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Ratio from 'lucide-react-native/icons/ratio';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { aspects, cropToAspect, otherWayUp, swapOrientation } from '../../../../domain/crop/aspect';
import { mirror, tilt, turnClockwise } from '../../../../domain/crop/turning';
import type { Size } from '../../../../domain/plane';
import { cropParameters } from '../../../../domain/recipe/parameters';
import type { Crop } from '../../../../domain/recipe/recipe';
import { keysOf } from '../../../../domain/records';
import type { EditorStore } from '../../../../state/editing/editor-store';
import { Chip, ChipRow } from '../../../../ui/chip';
import { EditorSlider } from '../../recipe-slider';
import { SliderList } from '../../slider-list';
import type { PanelProps } from '../../tool';

const aspectNames: Readonly<Record<string, string | undefined>> = {
  free: 'Free',
  original: 'Original',
};

const moves = [
  { label: 'Rotate', icon: RotateCwSquare, apply: turnClockwise },
  { label: 'Flip', icon: Mirror, apply: mirror },
  { label: 'Portrait or landscape', icon: Ratio, apply: swapOrientation },
];

function changeCrop(editor: EditorStore, change: (crop: Crop, source: Size) => Crop): void {
  editor.change((recipe) => ({ ...recipe, crop: change(recipe.crop, editor.sourceSize) }));
}

export const AspectChips = observer(function AspectChips({ editor }: PanelProps): ReactElement {
  const current = editor.settled.crop.aspect;
  return (
    <ChipRow>
      {aspects.map((listed) => {
        const aspect = otherWayUp(listed) === current ? current : listed;
        return (
          <Chip
            key={listed}
            label={aspectNames[aspect] ?? aspect}
            selected={aspect === current}
            onPress={() => changeCrop(editor, (crop, source) => cropToAspect(crop, aspect, source))}
          />
        );
      })}
    </ChipRow>
  );
});

export function CropPanel({ editor }: PanelProps): ReactElement {
  return (
    <>
      <ChipRow>
        {moves.map(({ label, icon, apply }) => (
          <Chip key={label} label={label} icon={icon} onPress={() => changeCrop(editor, apply)} />
        ))}
      </ChipRow>
      <SliderList>
        {keysOf(cropParameters).map((name) => (
          <EditorSlider
            key={name}
            editor={editor}
            control={`crop.${name}`}
            range={cropParameters[name]}
            read={({ crop }) => crop[name]}
            write={(recipe, value) => ({
              ...recipe,
              crop: tilt(recipe.crop, name, value, editor.sourceSize),
            })}
          />
        ))}
      </SliderList>
    </>
  );
}
