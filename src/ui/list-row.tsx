import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { space, type Tone } from './theme';
import { Touchable } from './touchable';

interface Props extends AccessibilityProps {
  readonly label: string;
  readonly detail?: string;
  readonly icon?: LucideIcon;
  readonly tone?: Tone;
  readonly trailing?: ReactNode;
  /** Shows that the row leads to another screen. */
  readonly leadsOn?: boolean;
  readonly onPress?: () => unknown;
  readonly disabled?: boolean;
}

export function ListRow({
  label,
  detail,
  icon,
  tone,
  trailing,
  leadsOn,
  onPress,
  ...rest
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} size={20} />}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {leadsOn && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      {...rest}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
