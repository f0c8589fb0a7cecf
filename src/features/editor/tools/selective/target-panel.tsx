import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { basicParameters, selectiveParameters } from '../../../../domain/recipe/parameters';
import type { SelectiveTarget } from '../../../../domain/recipe/recipe';
import { adjustTarget, slidersOf, withSelective } from '../../../../domain/recipe/selective';
import { keysOf } from '../../../../domain/records';
import { PanelPrompt } from '../../panel-prompt';
import { EditorSlider } from '../../recipe-slider';
import { SliderList } from '../../slider-list';
import type { PanelProps } from '../../tool';
import { basicTracks } from '../adjust/tracks';
import { DetectSubject } from './detect-subject';
import { RemoveBackground } from './remove-background';

function BackgroundControls({ editor }: PanelProps): ReactElement {
  return (
    <>
      <RemoveBackground editor={editor} />
      <EditorSlider
        editor={editor}
        control="selective.bgBlur"
        range={selectiveParameters.bgBlur}
        read={({ selective }) => selective.bgBlur}
        write={(recipe, bgBlur) => withSelective(recipe, { bgBlur })}
      />
    </>
  );
}

export const TargetPanel = observer(function TargetPanel({
  editor,
  target,
}: PanelProps & { readonly target: SelectiveTarget }): ReactElement {
  if (!editor.settled.selective.maskId) {
    return (
      <PanelPrompt
        text={`To adjust the ${target} alone, first detect the subject, or paint it under Select.`}
      >
        <DetectSubject editor={editor} />
      </PanelPrompt>
    );
  }
  return (
    <SliderList>
      {target === 'background' && <BackgroundControls editor={editor} />}
      {keysOf(basicParameters).map((name) => (
        <EditorSlider
          key={name}
          editor={editor}
          control={`selective.${target}`}
          range={basicParameters[name]}
          track={basicTracks[name]}
          read={({ selective }) => slidersOf(selective, target)[name]}
          write={(recipe, value) => adjustTarget(recipe, target, { [name]: value })}
        />
      ))}
    </SliderList>
  );
});
