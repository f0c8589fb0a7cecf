import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { countOf } from '../../domain/count-of';
import { useApp } from '../../state/app-context';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';

interface Props {
  readonly onClose: () => void;
}

export const CollectionMenu = observer(function CollectionMenu({ onClose }: Props): ReactElement {
  const { collection, presetSharing } = useApp();
  const actions: MenuAction[] = [
    {
      label: 'New preset from copied adjustments',
      detail: collection.clipboard.look ? undefined : 'First copy adjustments in the Editor',
      icon: ClipboardPaste,
      disabled: !collection.clipboard.look,
      run: () => router.navigate('/sheets/save-preset'),
    },
    {
      label: 'New preset from before and after',
      detail: 'Learns the look of an edit from any app',
      icon: Images,
      run: () => router.navigate('/learn-look'),
    },
    {
      label: 'Export all presets',
      detail: 'One zip, with favorites and packs',
      icon: Share,
      disabled: collection.custom.length === 0,
      run: () => presetSharing.shareAll(collection.custom),
    },
    {
      label: 'Recently deleted',
      detail: countOf(collection.deleted.length, 'preset'),
      icon: Trash,
      run: () => router.navigate('/recently-deleted'),
    },
  ];
  return <ActionMenu title="My Presets" actions={actions} onClose={onClose} />;
});
