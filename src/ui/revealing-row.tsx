import { Children, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSize } from './use-size';

interface Props extends Omit<ScrollViewProps, 'onLayout'> {
  /** The place of the child to keep in sight. */
  readonly revealed?: number;
}

/** A row that scrolls sideways, and brings one of its children to the middle. */
export function RevealingRow({ revealed = -1, children, ...scrollView }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [{ width }, onLayout] = useSize();
  const [middles, setMiddles] = useState<Readonly<Record<number, number | undefined>>>({});
  const middle = middles[revealed];

  useEffect(() => {
    if (middle && width > 0) scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2) });
  }, [middle, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      {...scrollView}
    >
      {Children.map(
        children,
        (child, index) =>
          child && (
            <View
              onLayout={({ nativeEvent: { layout } }) =>
                setMiddles((known) => ({ ...known, [index]: layout.x + layout.width / 2 }))
              }
              style={styles.cell}
            >
              {child}
            </View>
          ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
