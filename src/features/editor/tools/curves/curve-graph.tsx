import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { curveSampler } from '../../../../domain/curves/curve';
import { movePoint } from '../../../../domain/curves/curve-editing';
import { mapPoint } from '../../../../domain/matrix';
import { shifted, type Point, type Size } from '../../../../domain/plane';
import { straightCurve } from '../../../../domain/recipe/recipe';
import { oneValue } from '../../../../domain/recipe/values';
import { DragArea } from '../../../../ui/drag-area';
import { Handle } from '../../../../ui/handle';
import { pathThrough } from '../../../../ui/svg-path';
import { radius } from '../../../../ui/theme';
import { themedStyles, useColors } from '../../../../ui/theme-context';
import { useSize } from '../../../../ui/use-size';
import { HistogramView } from '../../histogram-view';
import type { PanelProps } from '../../tool';
import { channelNames, curveChoiceOf } from './curve-choice';
import { curveToView, dragCurve, GRAPH_INSET } from './curve-drag';

const LINE_STEPS = 96;
const NUDGE = 0.01;
const channelColors = { r: '#F0483E', g: '#2FAE55', b: '#3F83F8' };

const guides = [
  straightCurve,
  ...[0.25, 0.5, 0.75].flatMap((at) => [
    [0, 1].map((y) => ({ x: at, y })),
    [0, 1].map((x) => ({ x, y: at })),
  ]),
];

const CurveLine = observer(function CurveLine({
  editor,
  size,
}: PanelProps & { readonly size: Size }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const choice = curveChoiceOf(editor);
  const curve = editor.recipe.curves[choice.channel];
  const color = choice.channel === 'luma' ? colors.text : channelColors[choice.channel];
  const inView = (point: Point): Point => mapPoint(curveToView(size), point);
  const sample = curveSampler(curve);
  const line = Array.from({ length: LINE_STEPS + 1 }, (_, step) =>
    inView({ x: step / LINE_STEPS, y: sample(step / LINE_STEPS) }),
  );
  return (
    <>
      <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={pathThrough(...guides.map((guide) => guide.map(inView)))}
          stroke={colors.hairline}
        />
        <Path d={pathThrough(line)} stroke={color} strokeWidth={2} fill="none" />
      </Svg>
      {curve.map((point, index) => (
        <Handle
          key={index}
          label={`${channelNames[choice.channel]} point ${index + 1}`}
          at={inView(point)}
          value={point}
          onFocus={() => choice.choosePoint(index)}
          onNudge={({ x, y }) => {
            choice.choosePoint(index);
            editor.set(
              oneValue(choice.path, movePoint(curve, index, shifted(point, { x, y: -y }, NUDGE))),
            );
          }}
          style={[
            styles.point,
            { borderColor: color },
            index === choice.point && { backgroundColor: color },
          ]}
        />
      ))}
    </>
  );
});

export const CurveGraph = observer(function CurveGraph({ editor }: PanelProps): ReactElement {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  return (
    <DragArea
      role="group"
      aria-label="Curve"
      onLayout={onLayout}
      onDrag={(start) => dragCurve(editor, size, start)}
      style={styles.area}
    >
      <View style={styles.graph}>
        <HistogramView
          editor={editor}
          channels={[curveChoiceOf(editor).channel]}
          style={styles.histogram}
        />
      </View>
      <CurveLine editor={editor} size={size} />
    </DragArea>
  );
});

const useStyles = themedStyles((colors) => ({
  area: { flex: 1 },
  graph: {
    position: 'absolute',
    inset: GRAPH_INSET,
    borderRadius: radius.photo,
    backgroundColor: colors.ground,
    overflow: 'hidden',
  },
  histogram: { flex: 1, opacity: 0.35 },
  point: { width: 14, height: 14, borderWidth: 2, backgroundColor: colors.surface },
}));
