import {
  SkiaPictureView,
  type ISkiaViewApi,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import { autorun } from 'mobx';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import type { SkiaApi } from '../engine/skia';
import { useApp } from '../state/app-context';

/** The global through which every Skia view gets its picture, on phones and in browsers. */
declare const SkiaViewApi: ISkiaViewApi;

/** Clear of the ids that Skia gives its own views, which count up from 1,000. */
let lastViewId = 1_000_000;

interface Props {
  /** Draws in pixels, not points. Keep its identity: a new function draws again. */
  readonly draw: (canvas: SkCanvas) => void;
  readonly onError: (error: unknown) => void;
}

function record(skia: SkiaApi, draw: Props['draw']): SkPicture {
  const recorder = skia.PictureRecorder();
  try {
    const canvas = recorder.beginRecording();
    canvas.scale(1 / PixelRatio.get(), 1 / PixelRatio.get());
    draw(canvas);
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}

/**
 * Fills its parent, and draws again when an observable that `draw` read has changed: once a frame
 * at most, with the newest values. The picture goes straight to the view, so that a frame needs no
 * React render and the picture before it can be freed. A browser has room for 16 of these.
 */
export function LiveCanvas({ draw, onError }: Props): ReactElement {
  const { skia } = useApp().services;
  const [viewId] = useState(() => ++lastViewId);
  const shown = useRef<SkPicture>(null);

  useEffect(() => {
    const redraw = (): void => {
      const picture = record(skia, draw);
      SkiaViewApi.setJsiProperty(viewId, 'picture', picture);
      shown.current?.dispose();
      shown.current = picture;
    };
    return autorun(redraw, { scheduler: (run) => requestAnimationFrame(run), onError });
  }, [skia, viewId, draw, onError]);

  useEffect(
    () => () => {
      shown.current?.dispose();
      shown.current = null;
    },
    [],
  );

  // Unlike Skia's <Canvas>, this view is sRGB on every platform.
  return <SkiaPictureView nativeID={String(viewId)} style={styles.canvas} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
