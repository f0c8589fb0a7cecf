import Mirror from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Ratio from 'lucide-react-native/icons/ratio';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { aspects, cropToAspect, otherWayUp, swapOrientation } from '../../../../domain/crop/aspect';
import { croppedSize } from '../../../../domain/crop/geometry';
import { mirror, tilt, turnClockwise } from '../../../../domain/crop/turning';
import type { Size } from '../../../../domain/plane';
import { cropParameters } from '../../../../domain/recipe/parameters';
import type { Crop } from '../../../../domain/recipe/recipe';
import { keysOf } from '../../../../domain/records';
import type { EditorStore } from '../../../../state/editing/editor-store';
import { Chip } from '../../../../ui/chip';
import { PanelRow } from '../../panel-row';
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
];

function changeCrop(editor: EditorStore, change: (crop: Crop, source: Size) => Crop): void {
  editor.change((recipe) => ({ ...recipe, crop: change(recipe.crop, editor.sourceSize) }));
}

export const AspectChips = observer(function AspectChips({ editor }: PanelProps): ReactElement {
  const current = editor.settled.crop.aspect;
  const offered = aspects.map((listed) => (otherWayUp(listed) === current ? current : listed));
  return (
    <PanelRow revealed={offered.indexOf(current)}>
      {offered.map((aspect) => (
        <Chip
          key={aspect}
          label={aspectNames[aspect] ?? aspect}
          selected={aspect === current}
          onPress={() => changeCrop(editor, (crop, source) => cropToAspect(crop, aspect, source))}
        />
      ))}
    </PanelRow>
  );
});

/** Named after the shape that a tap gives the frame. */
const OrientationChip = observer(function OrientationChip({ editor }: PanelProps): ReactElement {
  const { width, height } = croppedSize(editor.settled.crop, editor.sourceSize);
  return (
    <Chip
      label={width < height ? 'Landscape' : 'Portrait'}
      icon={Ratio}
      disabled={width === height}
      onPress={() => changeCrop(editor, swapOrientation)}
    />
  );
});

export function CropPanel({ editor }: PanelProps): ReactElement {
  return (
    <>
      <PanelRow>
        {moves.map(({ label, icon, apply }) => (
          <Chip key={label} label={label} icon={icon} onPress={() => changeCrop(editor, apply)} />
        ))}
        <OrientationChip editor={editor} />
      </PanelRow>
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
