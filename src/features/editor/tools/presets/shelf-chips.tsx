import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useApp } from '../../../../state/app-context';
import { Chip } from '../../../../ui/chip';
import { TOUCH_TARGET } from '../../../../ui/theme';
import { PanelRow } from '../../panel-row';
import type { PanelProps } from '../../tool';

const MOST_ROWS = 4.5;

/** A dot marks each shelf that holds the applied preset. */
export const ShelfChips = observer(function ShelfChips({ editor }: PanelProps): ReactElement {
  const { shelves } = useApp().editing;
  const { all, open } = shelves;
  const { presetId } = editor.settled;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.block}>
      <PanelRow revealed={all.findIndex(({ key }) => key === open.key)}>
        {all.map((shelf) => (
          <Chip
            key={shelf.key}
            label={shelf.name}
            selected={shelf.key === open.key}
            changed={shelf.presets.some(({ id }) => id === presetId)}
            onPress={() => shelves.choose(shelf)}
          />
        ))}
      </PanelRow>
    </ScrollView>
  );
});

const styles = StyleSheet.create({ block: { maxHeight: MOST_ROWS * TOUCH_TARGET } });
