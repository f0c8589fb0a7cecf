import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { onPhoto, radius, space } from './theme';

interface Props {
  readonly text: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A few words that stay readable on any picture, and let touches through to it. */
export function PhotoCaption({ text, style }: Props): ReactElement {
  return (
    <View style={[styles.pill, style]}>
      <Text variant="caption" tone="onAccent" centered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.group,
    backgroundColor: onPhoto.shade,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
