import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { radius, space } from './theme';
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
  group: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.raised },
  // A longer name gets a wider segment, so that it breaks only when the whole row is full.
  target: { flexGrow: 1, flexShrink: 1, padding: space.xs, borderRadius: radius.pill },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.pill },
  checked: { backgroundColor: colors.text },
}));
