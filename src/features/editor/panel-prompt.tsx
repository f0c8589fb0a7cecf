import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

/** Stands in a panel that has nothing to adjust yet. Its children are the row that starts it. */
export function PanelPrompt({
  text,
  children,
}: PropsWithChildren<{ readonly text: string }>): ReactElement {
  return (
    <ScrollView>
      <Text tone="muted" style={styles.text}>
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
