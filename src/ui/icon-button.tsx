import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { selectionProps } from './selection';
import { radius, type Tone } from './theme';
import { Touchable } from './touchable';

interface Props {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => unknown;
  /** Given only for a button that switches something on and off. */
  readonly selected?: boolean;
  readonly filled?: boolean;
  readonly tone?: Tone;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  selected,
  filled,
  tone,
  disabled,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...selectionProps(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon icon={icon} tone={selected ? 'accent' : tone} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
