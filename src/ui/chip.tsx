import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Dot } from './dot';
import { Icon } from './icon';
import { RevealingRow } from './revealing-row';
import { selectionProps } from './selection';
import { Text } from './text';
import { radius, space } from './theme';
import { themedStyles } from './theme-context';
import { Touchable } from './touchable';

interface Props {
  readonly label: string;
  /** Shown in place of the label, of which it is a part. */
  readonly shortLabel?: string;
  readonly onPress: () => unknown;
  readonly selected?: boolean;
  readonly icon?: LucideIcon;
  readonly changed?: boolean;
  readonly disabled?: boolean;
}

export function Chip({
  label,
  shortLabel,
  onPress,
  selected,
  icon,
  changed,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'surface' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...selectionProps(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} tone={tone} />}
        <Text variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
          {shortLabel ?? label}
        </Text>
        {changed && <Dot style={styles.badge} />}
      </View>
    </Touchable>
  );
}

export interface ChipRowProps extends PropsWithChildren {
  /** The place of the chip to keep in sight. */
  readonly revealed?: number;
  /** Breaks into lines in place of scrolling. */
  readonly wraps?: boolean;
}

/** A line of chips that scrolls sideways. */
export function ChipRow({ revealed, wraps, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (wraps) return <View style={[styles.chips, styles.wrapped]}>{children}</View>;
  return (
    <RevealingRow
      revealed={revealed}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </RevealingRow>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    minHeight: 32,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1, fontWeight: '500' },
  // On the corner, so that a chip keeps its width when a change is made.
  badge: {
    position: 'absolute',
    top: -1,
    right: 0,
    width: 10,
    height: 10,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { columnGap: 6, paddingHorizontal: space.lg, alignItems: 'center' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', paddingRight: 0 },
}));
