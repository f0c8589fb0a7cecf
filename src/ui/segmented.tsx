import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { radius, space, TOUCH_TARGET } from './theme';
import { themedStyles } from './theme-context';
import { Touchable } from './touchable';

interface Props<Value> {
  readonly label: string;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
    readonly disabled?: boolean;
  }[];
  readonly value: Value;
  readonly onChange: (value: Value) => unknown;
}

/** One choice out of a few, all in sight. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={checked}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, checked && styles.checked]}>
              <Text variant="caption" strong centered tone={checked ? 'surface' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.raised,
  },
  // A longer name gets a wider segment, so that no name is broken.
  target: { flexGrow: 1, padding: space.xs, borderRadius: radius.pill },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.pill },
  checked: { backgroundColor: colors.text },
}));
