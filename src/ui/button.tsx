import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space } from './theme';
import { themedStyles } from './theme-context';
import { Touchable } from './touchable';

const tones = { primary: 'onAccent', secondary: 'text', plain: 'accent' } as const;

interface Props {
  readonly label: string;
  readonly onPress: () => unknown;
  readonly kind?: keyof typeof tones;
  readonly icon?: LucideIcon;
  /** For bars and panels, where height is scarce. */
  readonly compact?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  compact,
  disabled,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, compact && styles.compact, styles[kind]]}>
        {icon && <Icon icon={icon} size={compact ? 16 : 20} tone={tones[kind]} />}
        <Text
          strong
          centered
          tone={tones[kind]}
          variant={compact ? 'caption' : 'body'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: 34, gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.raised },
  plain: {},
}));
