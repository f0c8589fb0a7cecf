import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { onPhoto, radius, space } from '../../../../ui/theme';
import { HistogramView } from '../../histogram-view';
import type { OverlayProps } from '../../tool';
import { Eyedropper } from './eyedropper';
import { eyedropperOf, histogramSetting } from './switches';

/** Luma lies on top, so that where the colors agree they read as gray. */
const CHANNELS = ['b', 'g', 'r', 'luma'] as const;

export const AdjustOverlay = observer(function AdjustOverlay({
  editor,
  photo,
}: OverlayProps): ReactElement | null {
  if (eyedropperOf(editor).get()) return <Eyedropper editor={editor} photo={photo} />;
  if (!editor.core.settings.get(histogramSetting)) return null;
  const marginRight = Math.max(0, photo.x) + space.sm;
  return (
    <HistogramView
      editor={editor}
      channels={CHANNELS}
      style={[styles.histogram, { marginRight }]}
    />
  );
});

const styles = StyleSheet.create({
  histogram: {
    width: 128,
    height: 60,
    alignSelf: 'flex-end',
    marginTop: space.sm,
    padding: space.xs,
    borderRadius: radius.photo,
    backgroundColor: onPhoto.shade,
    pointerEvents: 'none',
  },
});
