import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { neutralRecipe } from '../../domain/recipe/recipe';
import type { Preview } from '../../state/editing/preview';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { openSavePreset } from './links';

interface Props {
  readonly preview: Preview;
  readonly onClose: () => void;
}

/** What the top bar has no room for, and the photo's gestures for those who cannot make them. */
export const MoreMenu = observer(function MoreMenu({ preview, onClose }: Props): ReactElement {
  const { editor, showsOriginal, isZoomed } = preview;
  const { kind, id, name } = editor.subject;
  const savePreset = {
    label: 'Save Preset',
    icon: BookmarkPlus,
    run: (): void => openSavePreset(id),
  };
  const actions: MenuAction[] = [
    ...(kind === 'edit' ? [savePreset] : []),
    {
      label: showsOriginal ? 'Show the edit' : 'Show the original',
      detail: 'Or hold the photo',
      icon: Eye,
      run: () => preview.showOriginal(!showsOriginal),
    },
    {
      label: isZoomed ? 'Zoom out' : 'Zoom in',
      detail: 'Or double-tap the photo',
      icon: isZoomed ? ZoomOut : ZoomIn,
      disabled: !preview.canZoom,
      run: () => preview.toggleZoom(),
    },
    {
      label: 'Reset all',
      detail: 'Undo brings everything back',
      icon: RotateCcw,
      destructive: true,
      disabled: compareStructural(editor.settled, neutralRecipe),
      run: () => editor.change(() => neutralRecipe),
    },
  ];
  return <ActionMenu title={name} actions={actions} onClose={onClose} />;
});
