import { Platform, type ViewProps } from 'react-native';

const stepsOfKey: Readonly<Record<string, number | undefined>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface KeyPress {
  readonly nativeEvent: { readonly key: string };
  preventDefault(): void;
}

interface Adjustable {
  readonly label: string;
  readonly min: number;
  readonly max: number;
  readonly value: number;
  readonly text: string;
  /** `key` is null for a screen reader's swipe. */
  readonly onStep: (steps: number, key: string | null) => void;
}

/** Makes a view a slider for screen readers and for the keyboard. */
export function adjustableProps({ label, min, max, value, text, onStep }: Adjustable): ViewProps {
  // Phones take only whole numbers for a range, and speak the text anyway.
  const browserProps = Platform.OS === 'web' && {
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    onKeyDown: (event: KeyPress): void => {
      const steps = stepsOfKey[event.nativeEvent.key];
      if (!steps) return;
      event.preventDefault();
      onStep(steps, event.nativeEvent.key);
    },
  };
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }): void => {
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1, null);
    },
    ...browserProps,
  };
}
