import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../domain/count-of';
import type { EditGroup } from '../../domain/library/series';
import type { Selection } from '../../state/library/selection';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/theme';

interface Props {
  readonly group: EditGroup;
  readonly selection: Selection;
}

export const GroupHeading = observer(function GroupHeading({
  group,
  selection,
}: Props): ReactElement {
  const ids = group.edits.map(({ id }) => id);
  const isSeries = group.seriesId !== null;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="label" tone="muted" style={styles.title}>
        {isSeries ? `Series · ${countOf(ids.length, 'photo')}` : 'Single photos'}
      </Text>
      {isSeries && (
        <Button
          compact
          kind="plain"
          label={selection.hasAll(ids) ? 'Deselect series' : 'Select series'}
          onPress={() => selection.toggle(ids)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
  },
  title: { flex: 1, paddingVertical: space.sm },
});
