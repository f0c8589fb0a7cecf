import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { EditSummary } from '../../domain/library/edit';
import { useApp } from '../../state/app-context';
import { selectionProps } from '../../ui/selection';
import { radius, space, TOUCH_TARGET } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';
import { Touchable } from '../../ui/touchable';
import { useSize } from '../../ui/use-size';
import { EditThumbnail } from '../../views/edit-thumbnail';
import { RecipeThumbnail } from '../../views/preset-thumbnail';
import { FILMSTRIP_HEIGHT } from './layout';
import type { PanelProps } from './tool';

const RING = 2;
const INSET = RING + 1;
const PICTURE = { width: TOUCH_TARGET - 2 * INSET, height: TOUCH_TARGET - 2 * INSET };

/** Follows the edit through the queue that yields to drags. Its stored thumbnail catches up later. */
const OpenPhoto = observer(function OpenPhoto({
  editor,
  edit,
}: PanelProps & { readonly edit: EditSummary }): ReactElement {
  return (
    <RecipeThumbnail
      photo={edit.photo}
      recipe={editor.settled}
      size={PICTURE}
      placeholder={<EditThumbnail edit={edit} paused />}
    />
  );
});

/** The photos of a series. Tapping one puts it in this same screen, with the same tool open. */
export const Filmstrip = observer(function Filmstrip({ editor }: PanelProps): ReactElement {
  const styles = useStyles();
  const series = useApp().library.seriesOf(editor.subject.id);
  const open = series.findIndex(({ id }) => id === editor.subject.id);
  const list = useRef<FlashListRef<EditSummary>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [{ width }, onLayout] = useSize();
  useEffect(() => {
    const offset = Math.max(0, space.md + (open + 0.5) * TOUCH_TARGET - width / 2);
    if (isLoaded) list.current?.scrollToOffset({ offset, animated: true });
  }, [open, width, isLoaded]);
  return (
    <View onLayout={onLayout} style={styles.strip}>
      <FlashList
        ref={list}
        horizontal
        data={series}
        keyExtractor={({ id }) => id}
        onLoad={() => setIsLoaded(true)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.frames}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Photo ${index + 1} of ${series.length}`}
            {...selectionProps(index === open)}
            onPress={() => router.setParams({ id: item.id })}
            style={[styles.frame, index === open && styles.current]}
          >
            <View style={styles.picture}>
              {index === open ? (
                <OpenPhoto editor={editor} edit={item} />
              ) : (
                <EditThumbnail edit={item} />
              )}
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
    padding: INSET - RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: radius.photo + INSET,
  },
  current: { borderColor: colors.accent },
  picture: { ...PICTURE, overflow: 'hidden', borderRadius: radius.photo },
}));
