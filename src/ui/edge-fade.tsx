import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { space } from './theme';
import { useColors } from './theme-context';

/** Fades a row that runs on past its parent's right edge. The row's own margin is as wide. */
export function EdgeFade(): ReactElement {
  const id = useId();
  const { surface } = useColors();
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={0} stopColor={surface} stopOpacity={0} />
            <Stop offset={1} stopColor={surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: space.lg,
    pointerEvents: 'none',
  },
});
