import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './button';
import { Text } from './text';
import { radius, space, TOUCH_TARGET } from './theme';
import { themedStyles, useColors } from './theme-context';

interface Props {
  readonly label: string;
  readonly fraction: number;
  readonly onCancel?: () => unknown;
}

export function Progress({ label, fraction, onCancel }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.gauge}
      >
        <Text variant="caption">{label}</Text>
        <View style={styles.rail}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      {onCancel && <Button compact label="Cancel" onPress={onCancel} />}
    </View>
  );
}

/** Fills its parent during a short wait of unknown length. */
export function Waiting({ label }: Pick<Props, 'label'>): ReactElement {
  return (
    <ActivityIndicator aria-label={label} color={useColors().muted} style={useStyles().waiting} />
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  gauge: { flex: 1, gap: space.sm },
  rail: { height: 3, borderRadius: radius.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
  waiting: { flex: 1 },
}));
