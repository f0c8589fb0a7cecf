import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space } from './theme';
import { themedStyles } from './theme-context';

/** Points at the standard text size. With less for the words, the buttons move under them. */
const ROOM_FOR_WORDS = 168;

interface Props extends PropsWithChildren {
  readonly message: string;
  readonly detail?: string;
  readonly isFailure?: boolean;
}

/** A note or a failure that stays where it happened. Its children are buttons. */
export function Banner({ message, detail, isFailure, children }: Props): ReactElement {
  const styles = useStyles();
  const flexBasis = ROOM_FOR_WORDS * useWindowDimensions().fontScale;
  return (
    <View role={isFailure ? 'alert' : 'status'} aria-live="polite" style={styles.banner}>
      <View style={[styles.note, { flexBasis }]}>
        <Icon
          icon={isFailure ? CircleAlert : Info}
          size={20}
          tone={isFailure ? 'accent' : 'muted'}
        />
        <View style={styles.words}>
          <Text variant="caption" strong>
            {message}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.raised,
  },
  note: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, paddingVertical: space.md },
}));
