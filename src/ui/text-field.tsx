import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, typeScale } from './theme';
import { themedStyles, useColors } from './theme-context';

interface Props extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  /** Stands in for the visible label, as in a search field. */
  readonly icon?: LucideIcon;
  readonly error?: string | null;
}

export function TextField({ label, icon, error, ...input }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          {...input}
          style={[styles.input, icon && styles.afterIcon]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={18} tone="muted" />
          </View>
        )}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="caption" tone="accent">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  line: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    backgroundColor: colors.raised,
    outlineColor: colors.accent,
  },
  afterIcon: { paddingLeft: TOUCH_TARGET },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
}));
