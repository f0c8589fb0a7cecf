import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../ui/theme';

/** The body of a panel: a padded column that scrolls when the panel is too low for it. */
export function SliderList({ children }: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
