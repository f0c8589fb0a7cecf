import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EditSummary } from '../../domain/library/edit';
import { useApp } from '../../state/app-context';
import type { Selection } from '../../state/library/selection';
import { space } from '../../ui/theme';
import { useSize } from '../../ui/use-size';
import { EditMenu } from './edit-menu';
import { EditTile } from './edit-tile';
import { gridRowsOf, TILE_GAP, type GridRow } from './grid-rows';
import { GroupHeading } from './group-heading';
import { HomeBanners } from './home-banners';

interface Props {
  readonly selection: Selection;
}

export const EditGrid = observer(function EditGrid({ selection }: Props): ReactElement {
  const { groups, picker } = useApp().library;
  const [size, onLayout] = useSize();
  const [menuEdit, setMenuEdit] = useState<EditSummary | null>(null);
  const lane = size.width - 2 * space.lg;
  const rows = useMemo(() => (lane > 0 ? gridRowsOf(groups, lane) : []), [groups, lane]);

  const list = useRef<FlashListRef<GridRow>>(null);
  const isAdding = picker.progress !== null;
  useEffect(() => {
    if (isAdding) list.current?.scrollToTop();
  }, [isAdding]);

  const renderRow = ({ item: row }: { item: GridRow }): ReactElement =>
    row.kind === 'heading' ? (
      <GroupHeading group={row.group} selection={selection} />
    ) : (
      <View style={styles.tiles}>
        {row.tiles.map((tile, column) => (
          // Keyed by column, so that the list can recycle a row with its tiles.
          <EditTile key={column} {...tile} selection={selection} onMenu={setMenuEdit} />
        ))}
      </View>
    );

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {size.width > 0 && (
        <FlashList
          ref={list}
          data={rows}
          renderItem={renderRow}
          ListHeaderComponent={<HomeBanners />}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {menuEdit && (
        <EditMenu edit={menuEdit} selection={selection} onClose={() => setMenuEdit(null)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  tiles: {
    flexDirection: 'row',
    gap: TILE_GAP,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
