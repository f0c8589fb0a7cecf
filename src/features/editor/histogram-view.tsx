import { autorun } from 'mobx';
import { memo, useEffect, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { HISTOGRAM_BINS } from '../../domain/color/histogram';
import { curveChannels } from '../../domain/recipe/parameters';
import type { CurveChannel } from '../../domain/recipe/recipe';
import { recordOf } from '../../domain/records';
import { meterHistogram } from '../../state/editing/metering';
import type { PanelProps } from './tool';

/** Milliseconds between readings during a drag: live to the eye, for a fraction of the frames. */
const METERING_INTERVAL = 80;
const HEIGHT = 100;
const FILLS = { luma: '#9A9A9A', r: '#FF4A3D', g: '#35C759', b: '#3D8BFF' };

type Outlines = Readonly<Record<CurveChannel, string>>;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function outlineOf(bins: readonly number[]): string {
  const tops = bins.map((height, bin) => `L${bin} ${(HEIGHT * (1 - height)).toFixed(1)}`);
  return `M0 ${HEIGHT}${tops.join('')}V${HEIGHT}Z`;
}

function Hill(props: { channel: CurveChannel; outlines: SharedValue<Outlines> }): ReactElement {
  const { channel, outlines } = props;
  const outline = useAnimatedProps(() => ({ d: outlines.get()[channel] }));
  return <AnimatedPath animatedProps={outline} fill={FILLS[channel]} fillOpacity={0.5} />;
}

interface Props extends PanelProps {
  readonly channels: readonly CurveChannel[];
  /** Gives the histogram its size. */
  readonly style: StyleProp<ViewStyle>;
}

/** The histogram of the edit. It follows a drag through a shared value, with no React render. */
export const HistogramView = memo(function HistogramView({
  editor,
  channels,
  style,
}: Props): ReactElement {
  const outlines = useSharedValue<Outlines>(recordOf(curveChannels, () => outlineOf([])));
  useEffect(() => {
    const meter = (): void => {
      if (!editor.scene) return;
      const histogram = meterHistogram(editor.core.renderer, editor.scene);
      outlines.set(recordOf(curveChannels, (channel) => outlineOf(histogram[channel])));
    };
    return autorun(meter, { delay: METERING_INTERVAL, onError: editor.live.fail });
  }, [editor, outlines]);
  return (
    <View accessible role="img" aria-label="Histogram" style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${HISTOGRAM_BINS - 1} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {channels.map((channel) => (
          <Hill key={channel} channel={channel} outlines={outlines} />
        ))}
      </Svg>
    </View>
  );
});
