import { router, useFocusEffect } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useApp } from '../../state/app-context';
import { Selection } from '../../state/library/selection';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { PickProgress } from '../../views/pick-progress';
import { pickPhotos } from '../../views/picking';
import { BatchBar } from './batch-bar';
import { EditGrid } from './edit-grid';
import { FirstPhotoPrompt } from './first-photo-prompt';
import { LastBatchBanner } from './last-batch-banner';

interface Props {
  readonly selection: Selection;
}

const HeaderActions = observer(function HeaderActions({ selection }: Props): ReactElement {
  const ids = useApp().library.all.map(({ id }) => id);
  if (selection.isActive) {
    return (
      <>
        <IconButton
          label="Select all"
          icon={CheckCheck}
          selected={selection.hasAll(ids)}
          onPress={() => selection.toggle(ids)}
        />
        <Button compact label="Done" onPress={() => selection.end()} />
      </>
    );
  }
  return (
    <>
      {ids.length > 0 && <Button compact label="Select" onPress={() => selection.start()} />}
      <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
    </>
  );
});

/** One photo opens in the Editor. Several stay here, selected, ready for a look. */
const PickButton = observer(function PickButton({ selection }: Props): ReactElement {
  const { library } = useApp();
  const pick = async (): Promise<void> => {
    const ids = await pickPhotos(library);
    if (ids.length === 1) router.navigate(`/edit/${ids[0]}`);
    if (ids.length > 1) selection.start(ids);
  };
  if (library.picker.progress) return <PickProgress />;
  return <Button kind="primary" icon={ImagePlus} label="Pick a photo" onPress={pick} />;
});

/** Android's back button ends a selection before it leaves the app. */
function useBackEndsSelection(selection: Selection): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { isActive } = selection;
        selection.end();
        return isActive;
      });
      return () => subscription.remove();
    }, [selection]),
  );
}

export const HomeScreen = observer(function HomeScreen(): ReactElement {
  const { library } = useApp();
  const [selection] = useState(() => new Selection(library));
  useBackEndsSelection(selection);
  return (
    <Screen
      title={selection.isActive ? `${selection.edits.length} selected` : 'Edits'}
      layout="full"
      actions={<HeaderActions selection={selection} />}
      footer={
        <>
          <LastBatchBanner />
          {selection.isActive ? (
            <BatchBar selection={selection} />
          ) : (
            <PickButton selection={selection} />
          )}
        </>
      }
    >
      {library.all.length > 0 ? <EditGrid selection={selection} /> : <FirstPhotoPrompt />}
    </Screen>
  );
});
