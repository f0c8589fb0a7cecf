import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../../state/app-context';
import type { Preview } from '../../../state/editing/preview';
import { PhotoCaption } from '../../../ui/photo-caption';
import { space } from '../../../ui/theme';

/** Says what the photo is showing, when that is not simply the edit, and gives the hints. */
export const Captions = observer(function Captions({
  preview,
}: {
  readonly preview: Preview;
}): ReactElement {
  const { hints } = useApp().editing;
  return (
    <View style={styles.captions}>
      <View style={styles.row}>
        {preview.showsOriginal && <PhotoCaption text="Original" />}
        {preview.isZoomed && <PhotoCaption text={`${Math.round(preview.magnification * 100)}%`} />}
      </View>
      {hints.text !== null && <PhotoCaption text={hints.text} />}
    </View>
  );
});

const styles = StyleSheet.create({
  captions: {
    position: 'absolute',
    inset: space.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', gap: space.xs },
});
