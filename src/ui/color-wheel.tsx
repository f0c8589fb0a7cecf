import { memo, use, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { clamp } from '../domain/numbers';
import { shortEdge, type Point } from '../domain/plane';
import { adjustableProps } from './adjustable';
import { DragArea, type Drag } from './drag-area';
import { HapticsContext } from './haptics-context';
import { Text } from './text';
import { onPhoto, radius, space } from './theme';
import { useSize } from './use-size';

const WEDGE_DEGREES = 4;
const THUMB = 20;
/** Below this saturation a drag rests in the middle. */
const DETENT = 5;
const MIDDLE_GRAY = '#8C8C8C';

interface Tint {
  readonly hue: number;
  readonly sat: number;
}

interface Props {
  readonly label: string;
  readonly value: Tint;
  readonly onChange: (value: Tint) => void;
  readonly onStart: () => void;
  readonly onEnd: () => void;
}

/** On a wheel of radius 1, with red at the right and hues running counterclockwise. */
function pointOf({ hue, sat }: Tint): Point {
  const angle = (hue * Math.PI) / 180;
  return { x: (Math.cos(angle) * sat) / 100, y: (-Math.sin(angle) * sat) / 100 };
}

function tintAt({ x, y }: Point): Tint {
  const sat = Math.min(100, Math.round(Math.hypot(x, y) * 100));
  const hue = Math.round((Math.atan2(-y, x) * 180) / Math.PI + 360) % 360;
  return sat < DETENT ? { hue: 0, sat: 0 } : { hue, sat };
}

const wedges = Array.from({ length: 360 / WEDGE_DEGREES }, (_, index) => {
  const hue = index * WEDGE_DEGREES;
  // Each overlaps its neighbors, so that no seam shows between them.
  const [from, to] = [-1, 1].map((side) => pointOf({ hue: hue + side * WEDGE_DEGREES, sat: 100 }));
  return { hue, path: `M0 0L${from.x} ${from.y}A1 1 0 0 0 ${to.x} ${to.y}Z` };
});

const Disc = memo(function Disc(): ReactElement {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox="-1 -1 2 2">
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={MIDDLE_GRAY} />
          <Stop offset={1} stopColor={MIDDLE_GRAY} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {wedges.map(({ hue, path }) => (
        <Path key={hue} d={path} fill={`hsl(${hue}, 72%, 55%)`} />
      ))}
      <Circle r={1} fill={`url(#${id})`} />
    </Svg>
  );
});

const readouts = [
  { key: 'hue', name: 'hue', max: 360, unit: '°' },
  { key: 'sat', name: 'saturation', max: 100, unit: '' },
] as const;

/** The two numbers, each a slider to a screen reader and to the keyboard. */
function Readouts({
  label,
  value,
  onChange,
}: Pick<Props, 'label' | 'value' | 'onChange'>): ReactElement[] {
  return readouts.map(({ key, name, max, unit }) => {
    const now = Math.round(value[key]);
    const text = `${now}${unit}`;
    const onStep = (steps: number): void =>
      onChange({ ...value, [key]: clamp(now + steps, 0, max) });
    return (
      <View
        key={key}
        {...adjustableProps({ label: `${label} ${name}`, min: 0, max, value: now, text, onStep })}
      >
        <Text variant="caption" tone={value.sat === 0 ? 'muted' : 'accent'}>
          {text}
        </Text>
      </View>
    );
  });
}

/** Hue round the rim and saturation from the middle. It grows to fit its parent. */
export function ColorWheel({ label, value, onChange, onStart, onEnd }: Props): ReactElement {
  const haptics = use(HapticsContext);
  const [room, onLayout] = useSize();
  const reach = Math.max(0, shortEdge(room) - space.sm) / 2;
  const thumb = pointOf(value);

  const drag = (start: Point): Drag => {
    let last = value;
    const move = ({ x, y }: Point): void => {
      const next = tintAt({ x: x / reach - 1, y: y / reach - 1 });
      if (next.sat === 0 && last.sat !== 0) haptics?.tick();
      last = next;
      onChange(next);
    };
    onStart();
    move(start);
    return { move, end: onEnd };
  };

  return (
    <View style={styles.wheel}>
      <View onLayout={onLayout} style={styles.room}>
        <DragArea
          role="img"
          aria-label={`${label} wheel`}
          onDrag={drag}
          style={[styles.disc, { width: 2 * reach, height: 2 * reach }]}
        >
          <Disc />
          <View
            style={[
              styles.thumb,
              {
                left: reach * (1 + thumb.x),
                top: reach * (1 + thumb.y),
                backgroundColor: `hsl(${value.hue}, ${value.sat}%, 55%)`,
              },
            ]}
          />
        </DragArea>
      </View>
      <View style={styles.words}>
        <Text variant="caption">{label}</Text>
        <Readouts label={label} value={value} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, gap: space.xs },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', cursor: 'pointer' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    margin: -THUMB / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: onPhoto.line,
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
});
