import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { countOf } from '../../domain/count-of';
import { useApp } from '../../state/app-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

export const CollectionWarnings = observer(function CollectionWarnings(): ReactElement {
  const { backup, collection, notices } = useApp();
  const damagedCount = collection.stored.damagedIds.length;
  const removeDamaged = (): Promise<void> =>
    collection.removeDamaged().catch((error: unknown) => notices.fail(error, 'Couldn’t remove'));
  return (
    <>
      {damagedCount > 0 && (
        <Banner
          isFailure
          message={`${countOf(damagedCount, 'preset')} couldn’t be read`}
          detail="Restore your backup, or import the file again."
        >
          <Button compact kind="plain" label="Remove" onPress={removeDamaged} />
        </Banner>
      )}
      {backup.isOn && backup.failure && (
        <Banner message="Backup pending" detail={backup.failure.detail}>
          <Button
            compact
            kind="plain"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </Banner>
      )}
    </>
  );
});
