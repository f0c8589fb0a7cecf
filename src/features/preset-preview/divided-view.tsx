import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/numbers';
import type { Point, Size } from '../../domain/plane';
import type { Scene } from '../../engine/scene';
import { adjustableProps } from '../../ui/adjustable';
import { DragArea, type Drag } from '../../ui/drag-area';
import { Icon } from '../../ui/icon';
import { PhotoCaption } from '../../ui/photo-caption';
import { onPhoto, radius, space, TOUCH_TARGET } from '../../ui/theme';
import { SceneView } from '../../views/scene-view';

const PERCENT_PER_STEP = 5;

export interface ComparisonProps {
  readonly before: Scene;
  readonly after: Scene;
  /** Of one picture, in points. */
  readonly size: Size;
}

/** One picture: the original left of a divider, and the look right of it. */
export function DividedView({ before, after, size }: ComparisonProps): ReactElement {
  const [percent, setPercent] = useState(50);
  const move = ({ x }: Point): void => setPercent(clamp((100 * x) / size.width, 0, 100));
  const drag = (start: Point): Drag => {
    move(start);
    return { move };
  };
  const divider = adjustableProps({
    label: 'Divider',
    min: 0,
    max: 100,
    value: Math.round(percent),
    text: `${Math.round(percent)}% before`,
    onStep: (steps) => setPercent(clamp(percent + steps * PERCENT_PER_STEP, 0, 100)),
  });
  return (
    <DragArea onDrag={drag} style={size}>
      <SceneView scene={after} label="After" style={size} />
      <PhotoCaption text="After" style={[styles.caption, styles.right]} />
      {/* Both pictures are drawn once. The divider only changes how much of this one shows. */}
      <View style={[styles.curtain, { width: `${percent}%` }]}>
        <View style={size}>
          <SceneView scene={before} label="Before" style={size} />
          <PhotoCaption text="Before" style={styles.caption} />
        </View>
      </View>
      <View {...divider} style={[styles.divider, { left: `${percent}%` }]}>
        <View style={styles.line} />
        <View style={styles.grip}>
          <Icon icon={ChevronsLeftRight} tone="onAccent" />
        </View>
        <View style={styles.line} />
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', margin: space.sm },
  right: { right: 0 },
  curtain: { position: 'absolute', overflow: 'hidden' },
  divider: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: '100%',
    marginLeft: -TOUCH_TARGET / 2,
    alignItems: 'center',
    cursor: 'pointer',
  },
  line: { flex: 1, width: 2, backgroundColor: onPhoto.line },
  grip: {
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: onPhoto.line,
    backgroundColor: onPhoto.shade,
  },
});
