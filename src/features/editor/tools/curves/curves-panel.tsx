import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { compareStructural } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { curveSampler } from '../../../../domain/curves/curve';
import {
  addPoint,
  isRemovable,
  removePoint,
  roomiestSpot,
} from '../../../../domain/curves/curve-editing';
import { curveChannels } from '../../../../domain/recipe/parameters';
import { straightCurve, type Curve } from '../../../../domain/recipe/recipe';
import { oneValue } from '../../../../domain/recipe/values';
import { Chip, ChipRow } from '../../../../ui/chip';
import { IconButton } from '../../../../ui/icon-button';
import { space } from '../../../../ui/theme';
import type { PanelProps } from '../../tool';
import { channelNames, curveChoiceOf } from './curve-choice';
import { CurveGraph } from './curve-graph';

/** Beside the photo, the graph grows no taller than about square. */
const TALLEST_GRAPH = 320;

export const ChannelChips = observer(function ChannelChips({ editor }: PanelProps): ReactElement {
  const choice = curveChoiceOf(editor);
  return (
    <ChipRow>
      {curveChannels.map((channel) => (
        <Chip
          key={channel}
          label={channelNames[channel]}
          selected={channel === choice.channel}
          changed={!compareStructural(editor.settled.curves[channel], straightCurve)}
          onPress={() => choice.showChannel(channel)}
        />
      ))}
    </ChipRow>
  );
});

const PointButtons = observer(function PointButtons({ editor }: PanelProps): ReactElement {
  const choice = curveChoiceOf(editor);
  const { point } = choice;
  const curve = editor.settled.curves[choice.channel];
  const x = roomiestSpot(curve);
  const added = addPoint(curve, { x, y: curveSampler(curve)(x) });
  const removed = point !== null && isRemovable(curve, point) && removePoint(curve, point);
  const show = (next: Curve, chosen: number | null): void => {
    editor.set(oneValue(choice.path, next));
    choice.choosePoint(chosen);
  };
  return (
    <View style={styles.buttons}>
      <IconButton
        label="Add point"
        icon={Plus}
        disabled={!added}
        onPress={() => added && show(added.curve, added.index)}
      />
      <IconButton
        label="Delete point"
        icon={Minus}
        disabled={!removed}
        onPress={() => removed && show(removed, null)}
      />
    </View>
  );
});

export function CurvesPanel({ editor }: PanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <CurveGraph editor={editor} />
      <PointButtons editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, maxHeight: TALLEST_GRAPH, flexDirection: 'row', paddingHorizontal: space.xs },
  buttons: { justifyContent: 'center' },
});
