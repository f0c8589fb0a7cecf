import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scaleSize, type Size } from '../../domain/plane';
import { placePicture } from '../../domain/zoom';
import { PhotoCaption } from '../../ui/photo-caption';
import { space } from '../../ui/theme';
import { useSize } from '../../ui/use-size';
import { SceneView } from '../../views/scene-view';
import { DividedView, type ComparisonProps } from './divided-view';

type Pair = Omit<ComparisonProps, 'size'>;

const GAP = space.xs;
/** The pictures lie one above the other where that shows them this many times as wide. */
const WORTH_STACKING = 1.3;

const fit = (picture: Size, box: Size): Size => scaleSize(placePicture(picture, box), 1);

function SideBySide({ before, after, box }: Pair & { readonly box: Size }): ReactElement {
  const inRow = fit(before.source.size, { ...box, width: (box.width - GAP) / 2 });
  const inColumn = fit(before.source.size, { ...box, height: (box.height - GAP) / 2 });
  const isRow = inColumn.width < inRow.width * WORTH_STACKING;
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      {Object.entries({ Before: before, After: after }).map(([label, scene]) => (
        <View key={label}>
          <SceneView scene={scene} label={label} style={isRow ? inRow : inColumn} />
          <PhotoCaption text={label} style={styles.caption} />
        </View>
      ))}
    </View>
  );
}

export function Comparison({
  isSideBySide,
  ...pair
}: Pair & { readonly isSideBySide: boolean }): ReactElement {
  const [box, onLayout] = useSize();
  const view = isSideBySide ? (
    <SideBySide {...pair} box={box} />
  ) : (
    <DividedView {...pair} size={fit(pair.before.source.size, box)} />
  );
  return (
    <View onLayout={onLayout} style={styles.easel}>
      {box.width > 0 && view}
    </View>
  );
}

const styles = StyleSheet.create({
  easel: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  pair: { gap: GAP },
  row: { flexDirection: 'row' },
  caption: { position: 'absolute', margin: space.sm },
});
