import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { themedStyles } from '../../ui/theme-context';

export const PICTURE_SIZE = { width: 48, height: 48 };

interface Props extends PropsWithChildren {
  readonly picture: ReactElement;
  readonly title: string;
  readonly lines: readonly string[];
}

/** What became of one file. Its children stand at the right. */
export function ResultRow({ picture, title, lines, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.words}>
        <Text strong>{title}</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" tone="muted">
            {line}
          </Text>
        ))}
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
