import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Point } from '../domain/plane';
import { adjustableProps } from './adjustable';
import { onPhoto, palettes, radius, TOUCH_TARGET } from './theme';

/** A touch this near a handle, in points, takes hold of it. */
export const HANDLE_REACH = 28;

const SIDEWAYS_KEYS = ['ArrowLeft', 'ArrowRight'];
const nudgeOfAction: Readonly<Record<string, Point>> = {
  increment: { x: 0, y: -1 },
  decrement: { x: 0, y: 1 },
  'Move left': { x: -1, y: 0 },
  'Move right': { x: 1, y: 0 },
};

interface Props {
  readonly label: string;
  /** In the parent, in points. */
  readonly at: Point;
  /** What a screen reader says of its place: 0…1 each way. */
  readonly value: Point;
  /** One step along x or y, from an arrow key or a screen reader. */
  readonly onNudge: (direction: Point) => void;
  readonly onFocus?: () => void;
  readonly isChosen?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Shows a point that can be moved. Whatever it lies on follows the finger. */
export function Handle({
  label,
  at,
  value,
  onNudge,
  onFocus,
  isChosen,
  style,
}: Props): ReactElement {
  const [x, y] = [Math.round(value.x * 100), Math.round(value.y * 100)];
  const onStep = (steps: number, key: string | null): void => {
    const step = Math.sign(steps);
    onNudge(key && SIDEWAYS_KEYS.includes(key) ? { x: step, y: 0 } : { x: 0, y: -step });
  };
  return (
    <View
      {...adjustableProps({ label, min: 0, max: 100, value: y, text: `${x}%, ${y}%`, onStep })}
      accessibilityActions={Object.keys(nudgeOfAction).map((name) => ({ name, label: name }))}
      onAccessibilityAction={({ nativeEvent }) => onNudge(nudgeOfAction[nativeEvent.actionName])}
      onFocus={onFocus}
      style={[styles.target, { left: at.x, top: at.y }]}
    >
      <View style={[styles.knob, style, isChosen && styles.chosen]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    cursor: 'pointer',
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: onPhoto.edge,
    backgroundColor: onPhoto.line,
  },
  chosen: {
    width: 24,
    height: 24,
    opacity: 1,
    borderWidth: 3,
    borderColor: onPhoto.line,
    backgroundColor: palettes.dark.accentFill,
  },
});
