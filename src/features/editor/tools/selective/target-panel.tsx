import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { basicParameters, selectiveParameters } from '../../../../domain/recipe/parameters';
import type { SelectiveTarget } from '../../../../domain/recipe/recipe';
import { adjustTarget, slidersOf, withSelective } from '../../../../domain/recipe/selective';
import { keysOf } from '../../../../domain/records';
import { Text } from '../../../../ui/text';
import { PanelPrompt } from '../../panel-prompt';
import { EditorSlider } from '../../recipe-slider';
import { SliderList } from '../../slider-list';
import type { PanelProps } from '../../tool';
import { basicTracks } from '../adjust/tracks';
import { DetectSubject } from './detect-subject';
import { RemoveBackground } from './remove-background';

function BlurSlider({ editor }: PanelProps): ReactElement {
  return (
    <EditorSlider
      editor={editor}
      control="selective.bgBlur"
      range={selectiveParameters.bgBlur}
      read={({ selective }) => selective.bgBlur}
      write={(recipe, bgBlur) => withSelective(recipe, { bgBlur })}
    />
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
  if (target === 'background' && editor.settled.selective.bgRemoved) {
    return (
      <SliderList>
        <RemoveBackground editor={editor} />
        <Text variant="caption" tone="muted">
          The cut-out exports as a transparent PNG. Bring the background back to blur or adjust it.
        </Text>
      </SliderList>
    );
  }
  return (
    <SliderList>
      {target === 'background' && <RemoveBackground editor={editor} />}
      {target === 'background' && <BlurSlider editor={editor} />}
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
