import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { ListRow } from './list-row';
import { space } from './theme';
import { useColors } from './theme-context';

interface Props {
  readonly label: string;
  readonly detail?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => unknown;
  readonly disabled?: boolean;
}

export function SwitchRow({ label, detail, value, onChange, disabled }: Props): ReactElement {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={(next) => void onChange(next)}
      hitSlop={space.md}
      trackColor={{ false: colors.track, true: colors.accentFill }}
      thumbColor={colors.onAccent}
      {...Platform.select({
        web: { activeThumbColor: colors.onAccent, style: { height: 24, width: 48 } },
      })}
    />
  );
  return (
    <View>
      <ListRow label={label} detail={detail} trailing={control} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.restOfRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  restOfRow: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 64 },
});
