import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app-context';
import { selectionProps } from '../../ui/selection';
import { radius, space, TOUCH_TARGET } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';
import { EditThumbnail } from '../../views/edit-thumbnail';
import { FILMSTRIP_HEIGHT } from './layout';

/** How many earlier photos show beside the one that the editor opens on. */
const LEAD_IN = 3;
const RING = 2;

/** The photos of a series. Tapping one puts it in this same screen, with the same tool open. */
export const Filmstrip = observer(function Filmstrip({
  editId,
}: {
  readonly editId: string;
}): ReactElement {
  const styles = useStyles();
  const series = useApp().library.seriesOf(editId);
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={series}
        extraData={editId}
        keyExtractor={({ id }) => id}
        initialScrollIndex={Math.max(0, series.findIndex(({ id }) => id === editId) - LEAD_IN)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.frames}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Photo ${index + 1} of ${series.length}`}
            {...selectionProps(item.id === editId)}
            onPress={() => router.setParams({ id: item.id })}
            style={[styles.frame, item.id === editId && styles.current]}
          >
            <View style={styles.picture}>
              {/* The open photo catches up when it is left, so that no drag waits for it. */}
              <EditThumbnail edit={item} paused={item.id === editId && item.thumbnail !== null} />
            </View>
          </Touchable>
        )}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  strip: { height: FILMSTRIP_HEIGHT, paddingVertical: (FILMSTRIP_HEIGHT - TOUCH_TARGET) / 2 },
  frames: { paddingHorizontal: space.md },
  frame: {
    padding: 1,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: radius.photo + RING + 1,
  },
  current: { borderColor: colors.accent },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radius.photo },
}));
