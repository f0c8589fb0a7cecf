import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, roundTo } from '../domain/numbers';
import type { Point } from '../domain/plane';
import { adjustableProps } from './adjustable';
import { DragArea, type Drag } from './drag-area';
import { HapticsContext } from './haptics-context';
import { SliderTrack, THUMB } from './slider-track';
import { Text } from './text';
import { space } from './theme';
import { useSize } from './use-size';

/** Within this many points of neutral, a drag rests there. */
const DETENT = 2;
/** The top of the row holds the label, where a tap sets nothing. */
const LABEL_SHARE = 0.4;

export interface SliderRange {
  readonly label: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly neutral: number;
  readonly unit?: string;
}

interface Props {
  readonly range: SliderRange;
  readonly value: number;
  readonly onChange: (value: number) => unknown;
  /** Every change comes between an `onStart` and an `onEnd`, be it a drag, a tap or a key. */
  readonly onStart?: () => unknown;
  readonly onEnd?: () => unknown;
  /** Colors the track from left to right. */
  readonly trackColors?: readonly string[];
}

function format({ min, step, unit = '' }: SliderRange, value: number): string {
  const digits = Math.abs(value).toFixed(Math.max(0, Math.ceil(-Math.log10(step))));
  const sign = min < 0 && Number(digits) > 0 ? (value > 0 ? '+' : '−') : '';
  return `${sign}${digits}${unit}`;
}

/** Drag anywhere on the row to move the value, tap the track to set it, double-tap to reset it. */
export function Slider({
  range,
  value,
  onChange,
  onStart,
  onEnd,
  trackColors,
}: Props): ReactElement {
  const { label, min, max, step, neutral } = range;
  const haptics = use(HapticsContext);
  const [size, onLayout] = useSize();
  const perPoint = (max - min) / Math.max(1, size.width - THUMB);
  const settle = (raw: number): number => roundTo(clamp(raw, min, max), step);
  const fractionOf = (at: number): number => (at - min) / (max - min);

  const set = (raw: number): void => {
    onStart?.();
    onChange(settle(raw));
    onEnd?.();
  };

  const drag = (start: Point): Drag => {
    let last = value;
    onStart?.();
    return {
      move: ({ x }): void => {
        const raw = value + (x - start.x) * perPoint;
        const next = Math.abs(raw - neutral) < DETENT * perPoint ? neutral : settle(raw);
        if (next === last) return;
        if (last !== neutral && (next - neutral) * (last - neutral) <= 0) haptics?.tick();
        last = next;
        onChange(next);
      },
      end: () => onEnd?.(),
    };
  };

  const text = format(range, value);
  return (
    <DragArea
      sideways
      onDrag={drag}
      onTap={({ x, y }) => {
        if (y > size.height * LABEL_SHARE) set(min + (x - THUMB / 2) * perPoint);
      }}
      onDoubleTap={() => {
        set(neutral);
      }}
      onLayout={onLayout}
      style={styles.row}
      {...adjustableProps({
        label,
        min,
        max,
        value,
        text,
        onStep: (steps) => {
          set(value + steps * step);
        },
      })}
    >
      <View style={styles.words}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" tone={value === neutral ? 'muted' : 'accent'}>
          {text}
        </Text>
      </View>
      <SliderTrack
        at={fractionOf(value)}
        neutralAt={neutral === max ? 0 : fractionOf(neutral)}
        colors={trackColors}
      />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  // Reaches half a thumb into the margins, so that the rail lines up with the text around it.
  row: { minHeight: 48, justifyContent: 'center', marginHorizontal: -THUMB / 2, cursor: 'pointer' },
  words: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: THUMB / 2,
    pointerEvents: 'none',
  },
  label: { flex: 1 },
});
