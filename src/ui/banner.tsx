import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space } from './theme';
import { themedStyles } from './theme-context';

interface Props extends PropsWithChildren {
  readonly message: string;
  readonly detail?: string;
  readonly isFailure?: boolean;
}

/** A note or a failure that stays where it happened. Its children are buttons. */
export function Banner({ message, detail, isFailure, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role={isFailure ? 'alert' : 'status'} aria-live="polite" style={styles.banner}>
      <Icon icon={isFailure ? CircleAlert : Info} size={20} tone={isFailure ? 'accent' : 'muted'} />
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
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.group,
    backgroundColor: colors.raised,
  },
  words: { flex: 1, paddingVertical: space.md },
}));
