import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { clamp } from '../../../../domain/numbers';
import type { Size } from '../../../../domain/plane';
import type { Preset } from '../../../../domain/preset';
import { space, TOUCH_TARGET, typeScale } from '../../../../ui/theme';
import { useTextGrowth } from '../../../../ui/use-text-growth';
import type { PanelProps } from '../../tool';
import { PresetTile, TILE_GAP } from './preset-tile';

const SIDE_MARGIN = space.lg - TILE_GAP / 2;
/** A box this high holds a grid. A lower one holds a single row. */
const GRID = { leastHeight: 260, columns: 3 };
const ROW_TILE = { width: 80, mostHeight: 116 };

function tileSizeIn(box: Size, fontScale: number, growth: number): Size {
  if (box.height >= GRID.leastHeight) {
    const side = Math.floor((box.width - 2 * SIDE_MARGIN) / GRID.columns - TILE_GAP);
    return { width: side, height: side };
  }
  const spare = box.height - TILE_GAP - space.xs - typeScale.caption.lineHeight * fontScale;
  return {
    width: Math.round(ROW_TILE.width * growth),
    height: clamp(Math.floor(spare), TOUCH_TARGET, ROW_TILE.mostHeight),
  };
}

interface Props extends PanelProps {
  readonly presets: readonly Preset[];
  readonly box: Size;
  readonly onTapAgain: () => void;
}

/** Only the tiles in sight, and one more on either side, exist and ask for a thumbnail. */
export function PresetTiles({ editor, presets, box, onTapAgain }: Props): ReactElement {
  const size = tileSizeIn(box, useWindowDimensions().fontScale, useTextGrowth());
  const isGrid = box.height >= GRID.leastHeight;
  const tiles = useMemo(() => [null, ...presets].map((preset) => ({ preset })), [presets]);
  // With "None" in front, the chosen preset's index is that of the tile before its own.
  const [first] = useState(() => presets.findIndex(({ id }) => id === editor.settled.presetId));
  return (
    <FlashList
      key={String(isGrid)}
      horizontal={!isGrid}
      numColumns={isGrid ? GRID.columns : 1}
      data={tiles}
      keyExtractor={({ preset }) => preset?.id ?? ''}
      initialScrollIndex={first > 1 ? first : undefined}
      drawDistance={size.width}
      maintainVisibleContentPosition={{ disabled: true }}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tiles}
      renderItem={({ item }) => (
        <PresetTile editor={editor} preset={item.preset} size={size} onTapAgain={onTapAgain} />
      )}
    />
  );
}

const styles = StyleSheet.create({ tiles: { paddingHorizontal: SIDE_MARGIN } });
