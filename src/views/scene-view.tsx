import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { problemOf, type Problem } from '../domain/refusal';
import { inPixels, placePicture } from '../domain/zoom';
import type { Scene } from '../engine/scene';
import { useApp } from '../state/app-context';
import { Banner } from '../ui/banner';
import { useSize } from '../ui/use-size';
import { drawScene } from './draw-scene';
import { LiveCanvas } from './live-canvas';

interface Props {
  /** Null leaves the box empty. */
  readonly scene: Scene | null;
  readonly label: string;
  /** Gives the box its size. */
  readonly style?: StyleProp<ViewStyle>;
}

/** A whole scene, fitted into a box. Each takes a GPU context: for lists, use thumbnails. */
export function SceneView({ scene, label, style }: Props): ReactElement {
  const app = useApp();
  const [box, onLayout] = useSize();
  const [failure, setFailure] = useState<{ scene: Scene | null; problem: Problem }>();

  const draw = useCallback(
    (canvas: SkCanvas) => {
      if (!scene) return;
      const place = placePicture(app.renderer.outputSize(scene), box);
      const { origin, ...view } = inPixels(place, box, PixelRatio.get());
      canvas.translate(origin.x, origin.y);
      drawScene(app, canvas, scene, view);
    },
    [app, scene, box],
  );
  const fail = useCallback(
    (error: unknown) => setFailure({ scene, problem: problemOf(error, 'Can’t be shown') }),
    [scene],
  );

  if (failure?.scene === scene) {
    return (
      <View style={[styles.centered, style]}>
        <Banner isFailure {...failure.problem} />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={style}>
      {box.width > 0 && box.height > 0 && <LiveCanvas draw={draw} onError={fail} />}
    </View>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
