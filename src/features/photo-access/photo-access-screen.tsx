import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { goBack } from '../../views/go-back';

/** Leaves by itself once the user comes back from Settings with access given. */
export const PhotoAccessScreen = observer(function PhotoAccessScreen(): ReactElement {
  const { library, services } = useApp();
  const isDenied = library.picker.access === 'denied';
  useEffect(() => {
    if (!isDenied) goBack();
  }, [isDenied]);
  return (
    <Screen title="Photos" onBack={goBack}>
      <EmptyState
        icon={ImageOff}
        title="Photo access is off"
        detail="The app needs access to open the photos that you pick. They stay on this device, and your originals are never changed. Allow access to Photos in Settings."
      >
        <Button
          kind="primary"
          label="Open Settings"
          onPress={() => services.photoLibrary.openSettings()}
        />
      </EmptyState>
    </Screen>
  );
});
