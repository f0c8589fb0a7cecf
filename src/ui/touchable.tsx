import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of whatever is tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
