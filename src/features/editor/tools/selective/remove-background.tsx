import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { withSelective } from '../../../../domain/recipe/selective';
import { SwitchRow } from '../../../../ui/switch-row';
import type { PanelProps } from '../../tool';
import { selectionOf } from './selection';

/** With no mask yet, switching it on finds the subject first. */
export const RemoveBackground = observer(function RemoveBackground({
  editor,
}: PanelProps): ReactElement {
  const { maskId, bgRemoved: isRemoved } = editor.settled.selective;
  const change = async (bgRemoved: boolean): Promise<void> => {
    if (maskId) editor.change((recipe) => withSelective(recipe, { bgRemoved }));
    else await selectionOf(editor).detection.run({ bgRemoved });
  };
  return <SwitchRow label="Remove background" value={isRemoved} onChange={change} />;
});
