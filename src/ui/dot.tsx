import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from './theme';
import { themedStyles } from './theme-context';

/** Marks a tab or a chip that holds changes. */
export function Dot({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[useStyles().dot, style]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
