import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../../../state/app-context';
import { Chip, ChipRow } from '../../../../ui/chip';
import { IconButton } from '../../../../ui/icon-button';
import { FavoriteButton } from '../../../../views/favorite-button';
import { startImport } from '../../../../views/start-import';
import { openPresetPreview, openSavePreset } from '../../links';
import type { PanelProps } from '../../tool';

/** Points. With less, the star is left to Preset Preview. */
const ROOM_FOR_ALL = 352;

export const ShelfActions = observer(function ShelfActions({
  editor,
  width,
}: PanelProps & { readonly width: number }): ReactElement {
  const { collection, editing, importing } = useApp();
  const { kind, presets } = editing.shelves.open;
  const isOwnShelf = kind === 'mine' || kind === 'pack';
  const hasRoomForStar = !isOwnShelf || width >= ROOM_FOR_ALL;
  const inUse = collection.find(editor.settled.presetId ?? '');
  // A star that was just taken off stays in reach under Favorites, to be put back.
  const isInSight = kind === 'favorites' || presets.some(({ id }) => id === inUse?.id);
  const applied = isInSight ? inUse : undefined;
  const described = applied ?? presets.at(0);
  return (
    <>
      <View style={styles.chips}>
        <ChipRow>
          <Chip label="Save Preset" onPress={() => openSavePreset(editor.subject.id)} />
          {isOwnShelf && <Chip label="Import" onPress={() => startImport(importing)} />}
          {isOwnShelf && <Chip label="Manage" onPress={() => router.navigate('/my-presets')} />}
        </ChipRow>
      </View>
      {applied && hasRoomForStar && <FavoriteButton presetId={applied.id} />}
      {described && (
        <IconButton
          label="Preset info"
          icon={Info}
          onPress={() => openPresetPreview(described.id)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ chips: { flex: 1 } });
