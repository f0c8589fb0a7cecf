import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { EditSummary } from '../../domain/edit';
import { useApp } from '../../state/app-context';
import type { Selection } from '../../state/library/selection';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { useEditActions } from './use-edit-actions';

interface Props {
  readonly edit: EditSummary;
  readonly selection: Selection;
  readonly onClose: () => void;
}

export const EditMenu = observer(function EditMenu({
  edit,
  selection,
  onClose,
}: Props): ReactElement {
  const { id } = edit;
  const fault = useApp().library.availability.faultOf(id);
  const act = useEditActions([id]);
  const remove: MenuAction = { label: 'Delete', icon: Trash, run: act.delete, destructive: true };
  const others: MenuAction[] = [
    { label: 'Select', icon: CircleCheck, run: () => selection.start([...selection.ids, id]) },
    {
      label: 'Copy adjustments',
      icon: Copy,
      run: () => router.navigate(`/sheets/copy?edit=${id}`),
    },
    { label: 'Duplicate', icon: CopyPlus, run: act.duplicate },
    { label: 'Export', icon: Share, run: act.export },
  ];
  const allowsOnlyDeleting = fault === 'originalMissing' || fault === 'damaged';
  return (
    <ActionMenu
      title={edit.name}
      actions={allowsOnlyDeleting ? [remove] : [...others, remove]}
      onClose={onClose}
    />
  );
});
