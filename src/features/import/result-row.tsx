import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';

export const PICTURE_SIZE = { width: 48, height: 48 };

interface Props extends PropsWithChildren {
  readonly picture: ReactElement;
  readonly overline?: string;
  readonly title: string;
  readonly detail: string;
}

/** What became of one file. Its children stand at the right. */
export function ResultRow({ picture, overline, title, detail, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.words}>
        {overline !== undefined && (
          <Text variant="caption" tone="muted">
            {overline}
          </Text>
        )}
        <Text strong>{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  picture: {
    ...PICTURE_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
}));
