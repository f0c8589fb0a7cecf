import type { SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '../../../domain/plane';
import { inPixels } from '../../../domain/zoom';
import type { Scene } from '../../../engine/scene';
import { ClipOp } from '../../../engine/skia';
import type { Preview } from '../../../state/editing/preview';
import { drawScene } from '../../../views/draw-scene';

/** Draws what the box shows of a picture at `rendered`, stretched to where the picture is now. */
function drawStretched(canvas: SkCanvas, preview: Preview, scene: Scene, rendered: Rect): void {
  const { editor, box, place, pixelRatio } = preview;
  const { size, region } = inPixels(rendered, box, pixelRatio);
  const now = inPixels(place, box, pixelRatio);
  const [across, down] = [now.size.width / size.width, now.size.height / size.height];
  canvas.translate(now.origin.x, now.origin.y);
  canvas.scale(across, down);
  drawScene(editor.core, canvas, scene, { size, region });
  // Whatever is drawn next only fills in around this.
  canvas.clipRect(region, ClipOp.Difference, false);
  canvas.scale(1 / across, 1 / down);
  canvas.translate(-now.origin.x, -now.origin.y);
}

/**
 * A pinch or a pan resamples nothing: it moves the view that was at rest, with the fitted picture
 * around it. The new view is rendered sharp once the fingers lift.
 */
export function drawPreview(canvas: SkCanvas, preview: Preview): void {
  const { scene, restingPlace, fittedPlace } = preview;
  if (!scene || fittedPlace.width === 0) return;
  const coarse = { ...scene, source: { ...scene.source, readRegion: undefined } };
  drawStretched(canvas, preview, preview.needsOriginal ? scene : coarse, restingPlace);
  if (preview.isMoving && restingPlace.width > fittedPlace.width) {
    drawStretched(canvas, preview, coarse, fittedPlace);
  }
}
