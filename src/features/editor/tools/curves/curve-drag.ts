import {
  addPoint,
  isRemovable,
  movePoint,
  removePoint,
} from '../../../../domain/curves/curve-editing';
import { invert, mapPoint, placing, type Matrix } from '../../../../domain/matrix';
import {
  nearestWithin,
  offsetBetween,
  shifted,
  type Point,
  type Size,
} from '../../../../domain/plane';
import type { Curve } from '../../../../domain/recipe/recipe';
import { oneValue } from '../../../../domain/recipe/values';
import type { EditorStore } from '../../../../state/editing/editor-store';
import type { Drag } from '../../../../ui/drag-area';
import { curveChoiceOf } from './curve-choice';

/** Room round the graph, in points, so that a point on its edge can be taken from both sides. */
export const GRAPH_INSET = 12;
/** Small enough that a tap between two of sixteen points still adds one. */
const POINT_REACH = 16;
const END_REACH = 10;
/** A point dragged this far off the graph is deleted. */
const DROP_DISTANCE = 24;

/** From a curve's 0…1, where y runs up, to points in the graph's view. */
export const curveToView = ({ width, height }: Size): Matrix =>
  placing({
    x: GRAPH_INSET,
    y: height - GRAPH_INSET,
    width: width - 2 * GRAPH_INSET,
    height: 2 * GRAPH_INSET - height,
  });

const isOffGraph = ({ x, y }: Point, { width, height }: Size): boolean =>
  Math.max(-x, -y, x - width, y - height) + GRAPH_INSET > DROP_DISTANCE;

/** The point under the finger, an end point that comes up or down to it, or else a new one. */
function takeHold(curve: Curve, toView: Matrix, finger: Point): ReturnType<typeof addPoint> {
  const shown = curve.map((point) => mapPoint(toView, point));
  const touched = nearestWithin(shown, finger, POINT_REACH);
  if (touched !== null) return { curve, index: touched };
  const spot = mapPoint(invert(toView), finger);
  const end = [0, curve.length - 1].find((at) => Math.abs(shown[at].x - finger.x) <= END_REACH);
  if (end === undefined) return addPoint(curve, spot);
  return { curve: movePoint(curve, end, { ...curve[end], y: spot.y }), index: end };
}

export function dragCurve(editor: EditorStore, size: Size, start: Point): Drag | null {
  const choice = curveChoiceOf(editor);
  const toView = curveToView(size);
  const toCurve = (point: Point): Point => mapPoint(invert(toView), point);
  const before = editor.recipe.curves[choice.channel];
  const held = takeHold(before, toView, start);
  if (!held) return null;

  const { curve, index } = held;
  const { path } = choice;
  editor.beginGesture(path);
  if (curve !== before) editor.set(oneValue(path, curve));
  choice.choosePoint(index);
  return {
    move(finger): void {
      const isDropped = isRemovable(curve, index) && isOffGraph(finger, size);
      const to = shifted(curve[index], offsetBetween(toCurve(start), toCurve(finger)));
      editor.set(
        oneValue(path, isDropped ? removePoint(curve, index) : movePoint(curve, index, to)),
      );
      choice.choosePoint(isDropped ? null : index);
    },
    end: () => editor.endGesture(),
  };
}
