import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useApp } from '../../../../state/app-context';
import { Chip } from '../../../../ui/chip';
import { RevealingRow } from '../../../../ui/revealing-row';
import { space, TOUCH_TARGET } from '../../../../ui/theme';
import { isRoomy } from '../../layout';
import type { PanelProps } from '../../tool';

const MOST_ROWS = 4.5;

/** A dot marks each shelf that holds the applied preset. */
export const ShelfChips = observer(function ShelfChips({ editor }: PanelProps): ReactElement {
  const { shelves } = useApp().editing;
  const { all, open } = shelves;
  const { presetId } = editor.settled;
  const chips = all.map((shelf) => (
    <Chip
      key={shelf.key}
      label={shelf.name}
      selected={shelf.key === open.key}
      changed={shelf.presets.some(({ id }) => id === presetId)}
      onPress={() => shelves.choose(shelf)}
    />
  ));
  return isRoomy(useWindowDimensions()) ? (
    <ScrollView style={styles.block} contentContainerStyle={[styles.chips, styles.wrapped]}>
      {chips}
    </ScrollView>
  ) : (
    <RevealingRow
      revealed={all.findIndex(({ key }) => key === open.key)}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </RevealingRow>
  );
});

const styles = StyleSheet.create({
  chips: { columnGap: 6, paddingLeft: space.lg, paddingRight: space.sm },
  block: { maxHeight: MOST_ROWS * TOUCH_TARGET },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
