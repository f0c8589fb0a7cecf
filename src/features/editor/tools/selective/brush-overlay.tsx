import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { frameToSource } from '../../../../domain/crop/geometry';
import { radiusOnScreen } from '../../../../domain/masking/brush';
import { chain, invert, mapPoint, placing, scaling } from '../../../../domain/matrix';
import { distance, longEdge, type Point } from '../../../../domain/plane';
import { onPhoto, radius as corners } from '../../../../ui/theme';
import { usePhotoTouch, type Drag } from '../../photo-touch';
import type { OverlayProps } from '../../tool';
import { selectionOf } from './selection';

/** Paints where the finger goes, and rings it with the brush's size. */
export function BrushOverlay({ editor, photo }: OverlayProps): ReactElement | null {
  const { masks, brush } = selectionOf(editor);
  const [ring, setRing] = useState<(Point & { radius: number }) | null>(null);

  const drag = (start: Point): Drag | null => {
    const source = editor.sourceSize;
    const toSource = chain(invert(placing(photo)), frameToSource(editor.recipe.crop, source));
    const toPixels = chain(toSource, scaling(source.width, source.height));
    const radius = radiusOnScreen(brush);
    const pixels = distance(
      mapPoint(toPixels, start),
      mapPoint(toPixels, { ...start, x: start.x + radius }),
    );
    const stroke = masks.beginStroke(
      { ...brush },
      pixels / longEdge(source),
      mapPoint(toSource, start),
    );
    if (!stroke) return null;
    setRing({ ...start, radius });
    return {
      move(finger): void {
        stroke.reach(mapPoint(toSource, finger));
        setRing({ ...finger, radius });
      },
      end(interrupted): void {
        // A second finger means a pinch, and the first one's dab was never meant.
        if (interrupted) stroke.discard();
        else stroke.finish();
        setRing(null);
      },
    };
  };
  usePhotoTouch({ drag });

  if (!ring) return null;
  const { x, y, radius } = ring;
  return <View style={[styles.ring, { left: x - radius, top: y - radius, width: 2 * radius }]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: corners.pill,
    borderWidth: 1.5,
    borderColor: onPhoto.line,
    pointerEvents: 'none',
  },
});
