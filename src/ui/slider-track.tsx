import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radius } from './theme';
import { themedStyles } from './theme-context';

export const THUMB = 20;
const COLOR_RAIL = 4;

interface Props {
  /** 0…1 along the track. */
  readonly at: number;
  readonly neutralAt: number;
  readonly colors?: readonly string[];
}

const percent = (fraction: number): `${number}%` => `${fraction * 100}%`;

const ColorRail = memo(function ColorRail({
  colors,
}: Required<Pick<Props, 'colors'>>): ReactElement {
  const id = useId();
  return (
    <Svg width="100%" height={COLOR_RAIL}>
      <Defs>
        <LinearGradient id={id}>
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={COLOR_RAIL} rx={COLOR_RAIL / 2} fill={`url(#${id})`} />
    </Svg>
  );
});

/** The rail, its fill from the neutral point, and the thumb. */
export function SliderTrack({ at, neutralAt, colors }: Props): ReactElement {
  const styles = useStyles();
  const fill = { left: percent(Math.min(at, neutralAt)), width: percent(Math.abs(at - neutralAt)) };
  return (
    <View style={styles.track}>
      {colors ? <ColorRail colors={colors} /> : <View style={styles.rail} />}
      {neutralAt > 0 && neutralAt < 1 && (
        <View style={[styles.notch, { left: percent(neutralAt) }]} />
      )}
      <View style={[styles.fill, colors && styles.fillOverColor, fill]} />
      <View style={[styles.thumb, { left: percent(at) }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: THUMB,
    marginHorizontal: THUMB / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  rail: { height: 2, borderRadius: radius.pill, backgroundColor: colors.track },
  notch: {
    position: 'absolute',
    width: 2,
    height: 10,
    marginLeft: -1,
    backgroundColor: colors.track,
  },
  fill: { position: 'absolute', height: 2, backgroundColor: colors.accent },
  fillOverColor: { backgroundColor: colors.text },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
