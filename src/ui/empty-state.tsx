import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space } from './theme';
import { themedStyles } from './theme-context';

interface Props extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly detail: string;
}

/** An empty or failed screen. Its children are the buttons that say what to do next. */
export function EmptyState({ icon, title, detail, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.ring}>
        <Icon icon={icon} size={30} tone="accent" />
      </View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text tone="muted" centered style={styles.detail}>
        {detail}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  ring: {
    padding: space.xl,
    marginBottom: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  detail: { maxWidth: 320 },
  actions: { gap: space.sm, marginTop: space.lg },
}));
