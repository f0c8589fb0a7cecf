import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Dot } from './dot';
import { Icon } from './icon';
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
        {changed && <Dot />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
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
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.lg, alignItems: 'center' },
}));
