import { runInAction } from 'mobx';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { longEdge, type Point } from '../../../../domain/plane';
import { contains } from '../../../../engine/regions';
import { meterWhite } from '../../../../state/editing/metering';
import { PhotoCaption } from '../../../../ui/photo-caption';
import { onPhoto, radius, space } from '../../../../ui/theme';
import { usePhotoTouch, type Drag } from '../../photo-touch';
import type { OverlayProps } from '../../tool';
import { eyedropperOf } from './switches';

/** Points across the patch that is read: one pixel would be mostly noise. */
const PATCH = 4;
/** Wide enough to show around a fingertip. */
const RING = 72;

/** Turns whatever is under the finger gray, live, and puts itself away when the finger lifts. */
export function Eyedropper({ editor, photo }: OverlayProps): ReactElement {
  const [finger, setFinger] = useState<Point | null>(null);

  const move = (point: Point): void => {
    const spot = { x: (point.x - photo.x) / photo.width, y: (point.y - photo.y) / photo.height };
    editor.setMetered((renderer, scene) =>
      meterWhite(renderer, scene, spot, longEdge(photo) / PATCH),
    );
    setFinger(point);
  };
  const end = (interrupted: boolean): void => {
    if (interrupted) editor.cancelGesture();
    else editor.endGesture();
    setFinger(null);
    runInAction(() => eyedropperOf(editor).set(interrupted));
  };
  const drag = (start: Point): Drag | null => {
    if (!contains(photo, { ...start, width: 0, height: 0 })) return null;
    editor.beginGesture('basic.temperature');
    move(start);
    return { move, end };
  };
  usePhotoTouch({ drag });

  if (finger) return <View style={[styles.ring, { left: finger.x, top: finger.y }]} />;
  return <PhotoCaption text="Tap something that should be gray or white" style={styles.caption} />;
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'center', margin: space.sm },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: onPhoto.line,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: onPhoto.edge,
    pointerEvents: 'none',
  },
});
