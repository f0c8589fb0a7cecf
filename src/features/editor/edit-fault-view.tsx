import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { editFaults, type EditFault } from '../../domain/library/edit-fault';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Waiting } from '../../ui/progress';
import { goBack } from '../../views/go-back';
import { findPhotos } from '../../views/picking';

interface Props {
  readonly editId: string;
  readonly fault: EditFault;
  /** Opens the edit again, after its photo may have been found. */
  readonly onRetry: () => unknown;
}

/** Stands in for an edit that cannot be opened, with what can be done about it. */
export const EditFaultView = observer(function EditFaultView({
  editId,
  fault,
  onRetry,
}: Props): ReactElement {
  const { library, notices } = useApp();

  const deleteEdit = (): Promise<void> =>
    library
      .delete([editId])
      .then(goBack, (error: unknown) => notices.fail(error, 'Couldn’t delete'));

  if (library.picker.progress) return <Waiting label="Finding photos" />;
  return (
    <EmptyState icon={ImageOff} title={editFaults[fault].message} detail={editFaults[fault].detail}>
      {fault === 'copyLost' && (
        <Button
          kind="primary"
          label="Find photos"
          onPress={() => findPhotos(library).then(onRetry)}
        />
      )}
      {fault === 'deleted' ? (
        <Button label="Go back" onPress={goBack} />
      ) : (
        <Button label="Delete" onPress={deleteEdit} />
      )}
    </EmptyState>
  );
});
