import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { DAYS_IN_RECENTLY_DELETED, daysLeft } from '../../domain/collection/custom-preset';
import { countOf } from '../../domain/count-of';
import type { Preset } from '../../domain/preset';
import { useApp } from '../../state/app-context';
import type { AppState } from '../../state/app-state';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { goBack } from '../../views/go-back';
import { erasePresets, nameOrCount, recoverPresets } from './preset-commands';
import { PresetRow } from './preset-row';

const actionsFor = (app: AppState, presets: readonly Preset[]): MenuAction[] => [
  { label: 'Recover', icon: Undo2, run: () => recoverPresets(app, presets) },
  {
    label: 'Delete permanently',
    detail: 'This cannot be undone',
    icon: Trash,
    destructive: true,
    run: () => erasePresets(app, presets),
  },
];

export const RecentlyDeletedScreen = observer(function RecentlyDeletedScreen(): ReactElement {
  const app = useApp();
  const { deleted } = app.collection;
  const [chosen, setChosen] = useState<readonly Preset[] | null>(null);
  const now = app.services.clock.now();
  return (
    <Screen
      title="Recently deleted"
      layout="column"
      onBack={goBack}
      actions={
        deleted.length > 0 && (
          <IconButton label="More" icon={Ellipsis} onPress={() => setChosen(deleted)} />
        )
      }
    >
      {deleted.length === 0 ? (
        <EmptyState
          icon={Trash}
          title="Nothing to recover"
          detail={`A deleted preset waits here for ${DAYS_IN_RECENTLY_DELETED} days.`}
        />
      ) : (
        <FlashList
          data={deleted}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PresetRow
              preset={item}
              detail={`${countOf(daysLeft(item.deletedAt ?? now, now), 'day')} left`}
              onPress={() => setChosen([item])}
            >
              <Button
                compact
                kind="plain"
                label="Recover"
                onPress={() => recoverPresets(app, [item])}
              />
            </PresetRow>
          )}
        />
      )}
      {chosen && (
        <ActionMenu
          title={nameOrCount(chosen)}
          actions={actionsFor(app, chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
});
