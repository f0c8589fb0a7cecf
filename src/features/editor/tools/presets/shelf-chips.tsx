import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApp } from '../../../../state/app-context';
import { Chip } from '../../../../ui/chip';
import { RevealingRow } from '../../../../ui/revealing-row';
import { space } from '../../../../ui/theme';
import type { PanelProps } from '../../tool';

export const ShelfChips = observer(function ShelfChips({ editor }: PanelProps): ReactElement {
  const { shelves } = useApp().editing;
  const { all, open } = shelves;
  const { presetId } = editor.settled;
  return (
    <RevealingRow
      revealed={all.findIndex(({ key }) => key === open.key)}
      contentContainerStyle={styles.chips}
    >
      {all.map((shelf) => (
        <Chip
          key={shelf.key}
          label={shelf.name}
          selected={shelf.key === open.key}
          changed={shelf.presets.some(({ id }) => id === presetId)}
          onPress={() => shelves.choose(shelf)}
        />
      ))}
    </RevealingRow>
  );
});

const styles = StyleSheet.create({ chips: { gap: 6, paddingLeft: space.lg } });
