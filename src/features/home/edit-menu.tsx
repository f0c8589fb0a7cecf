import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { countOf } from '../../domain/count-of';
import type { EditSummary } from '../../domain/library/edit';
import { useApp } from '../../state/app-context';
import type { Selection } from '../../state/library/selection';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { useEditActions } from './use-edit-actions';

interface Props {
  readonly edit: EditSummary;
  readonly selection: Selection;
  readonly onClose: () => void;
}

/** Held on a selected edit, it acts on the whole selection. */
export const EditMenu = observer(function EditMenu({
  edit,
  selection,
  onClose,
}: Props): ReactElement {
  const { id } = edit;
  const fault = useApp().library.availability.faultOf(id);
  const ids = selection.has(id) ? selection.ids : [id];
  const act = useEditActions(ids, selection);
  const remove: MenuAction = { label: 'Delete', icon: Trash, run: act.delete, destructive: true };
  const forOne: MenuAction[] = [
    { label: 'Select', icon: CircleCheck, run: () => selection.start([...selection.ids, id]) },
    {
      label: 'Copy adjustments',
      icon: Copy,
      run: () => router.navigate(`/sheets/copy?edit=${id}`),
    },
  ];
  const forAny: MenuAction[] = [
    { label: 'Duplicate', icon: CopyPlus, run: act.duplicate },
    { label: 'Export', icon: Share, run: act.export },
    remove,
  ];
  if (ids.length > 1) {
    return <ActionMenu title={countOf(ids.length, 'edit')} actions={forAny} onClose={onClose} />;
  }
  const allowsOnlyDeleting = fault === 'originalMissing' || fault === 'damaged';
  return (
    <ActionMenu
      title={edit.name}
      actions={allowsOnlyDeleting ? [remove] : [...forOne, ...forAny]}
      onClose={onClose}
    />
  );
});
