import type { SkCanvas } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import { useCallback, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { visiblePart } from '../../../domain/zoom';
import type { Preview } from '../../../state/editing/preview';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { space } from '../../../ui/theme';
import { useSize } from '../../../ui/use-size';
import { LiveCanvas } from '../../../views/live-canvas';
import { PhotoTouchContext } from '../photo-touch';
import type { Tool } from '../tool';
import { Captions } from './captions';
import { drawPreview } from './draw-preview';
import { PhotoGestures } from './photo-gestures';

interface Props {
  readonly preview: Preview;
  readonly tool: Tool;
}

/** What follows the picture as it moves: its outline for screen readers, and the tool's overlay. */
const OnPicture = observer(function OnPicture({ preview, tool }: Props): ReactElement {
  const { x, y, width, height } = visiblePart(preview.place, preview.box);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Photo preview"
        style={{ left: x, top: y, width, height }}
      />
      {tool.Overlay && (
        <View style={[styles.overlay, preview.showsOriginal && styles.unseen]}>
          <tool.Overlay
            key={preview.editor.subject.id}
            editor={preview.editor}
            photo={preview.place}
          />
        </View>
      )}
    </>
  );
});

function Picture({ preview, tool }: Props): ReactElement {
  const gestures = useMemo(() => new PhotoGestures(preview), [preview]);
  const draw = useCallback((canvas: SkCanvas) => drawPreview(canvas, preview), [preview]);
  return (
    <GestureDetector gesture={gestures.gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <LiveCanvas draw={draw} onError={preview.editor.live.fail} />
        <PhotoTouchContext value={gestures.offerTo}>
          <OnPicture preview={preview} tool={tool} />
        </PhotoTouchContext>
        <Captions preview={preview} />
      </View>
    </GestureDetector>
  );
}

/** The photo and the ground around it, or the reason why it cannot be shown. */
export const PhotoStage = observer(function PhotoStage({ preview, tool }: Props): ReactElement {
  const { live } = preview.editor;
  const [box, onLayout] = useSize();
  useLayoutEffect(() => preview.frame(box, tool), [preview, box, tool]);
  return (
    <View onLayout={onLayout} style={styles.stage}>
      {live.problem ? (
        <Banner isFailure {...live.problem}>
          <Button compact kind="plain" label="Try again" onPress={() => live.refresh()} />
        </Banner>
      ) : (
        box.width > 0 && <Picture preview={preview} tool={tool} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', padding: space.lg, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  unseen: { opacity: 0 },
});
