import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space } from './theme';
import { themedStyles } from './theme-context';

interface Props extends PropsWithChildren {
  readonly title?: string;
  readonly footnote?: string;
}

/** A titled group of rows on a screen, with a hairline between each two. */
export function Section({ title, footnote, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" tone="muted" style={styles.aside}>
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" tone="muted" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.lg },
  group: {
    paddingHorizontal: space.lg,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // The first row's line falls just outside the group, which clips it.
  row: {
    marginTop: -StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));
