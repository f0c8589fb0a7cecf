import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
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
  return <ListRow label={label} detail={detail} trailing={control} />;
}
