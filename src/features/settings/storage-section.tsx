import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { formatFileSize } from '../../domain/file-size';
import { useApp } from '../../state/app-context';
import {
  bytesOf,
  freeUpSpace,
  measureStorage,
  removeCopies,
  type FileSet,
  type StorageUse,
} from '../../state/library/storage-use';
import { ListRow } from '../../ui/list-row';
import { Progress } from '../../ui/progress';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PickProgress } from '../../views/pick-progress';
import { findPhotos } from '../../views/picking';
import { FreeUpSpaceSheet } from './free-up-space-sheet';

const SOME_KEPT = 'Photos that your library could not give back unchanged keep their copies.';

export const StorageSection = observer(function StorageSection(): ReactElement {
  const app = useApp();
  const { library, notices } = app;
  const [use, setUse] = useState<StorageUse | null>(null);
  const [isAsking, setAsking] = useState(false);
  const [freeing, setFreeing] = useState<{ fraction: number; onCancel: () => void } | null>(null);

  const measure = useCallback((): void => {
    measureStorage(app, app.library.all).then(setUse, (error: unknown) =>
      app.notices.fail(error, 'Couldn’t measure the storage used'),
    );
  }, [app]);
  useEffect(measure, [measure]);

  const free = async (spare: FileSet, unchecked: FileSet): Promise<void> => {
    setAsking(false);
    const stop = new AbortController();
    const onProgress = (fraction: number): void =>
      setFreeing({ fraction, onCancel: () => stop.abort() });
    try {
      const freed = await freeUpSpace(app, library.all, { signal: stop.signal, onProgress });
      const total = freed + (await removeCopies(app, unchecked));
      notices.show({
        message: `Freed ${formatFileSize(total)}`,
        detail: freed < bytesOf(spare) ? SOME_KEPT : undefined,
      });
    } catch (error) {
      notices.fail(error, 'Couldn’t free up space');
    }
    setFreeing(null);
    measure();
  };

  const copyBytes = use ? bytesOf(use.spareCopies) + bytesOf(use.soleCopies) : 0;
  return (
    <>
      <Section
        title="Storage"
        footnote="The app keeps its own copy of each photo that you edit. Removing copies changes neither your edits nor your library."
      >
        <ListRow
          icon={HardDrive}
          label="Storage used"
          detail={use ? `Photo copies take ${formatFileSize(copyBytes)}` : 'Measuring…'}
          trailing={
            use && <Text tone="muted">{formatFileSize(copyBytes + bytesOf(use.others))}</Text>
          }
        />
        {freeing ? (
          <Progress label="Freeing up space" {...freeing} />
        ) : (
          <ListRow
            icon={Eraser}
            label="Free up space"
            disabled={copyBytes === 0 || library.picker.progress !== null}
            onPress={() => setAsking(true)}
          />
        )}
        {library.picker.progress ? (
          <PickProgress />
        ) : (
          <ListRow
            icon={Search}
            label="Find photos"
            detail="Reconnect edits on a new phone"
            onPress={() => findPhotos(library).then(measure)}
          />
        )}
      </Section>
      {isAsking && use && (
        <FreeUpSpaceSheet
          use={use}
          onFree={(unchecked) => free(use.spareCopies, unchecked)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
