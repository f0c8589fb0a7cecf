import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { dragFrame, gripPoint, type Grip } from '../../../../domain/crop/dragging';
import { frameOf } from '../../../../domain/crop/geometry';
import { cornersOf, pictureOutline } from '../../../../domain/crop/picture';
import { wholePicture } from '../../../../domain/crop/whole-picture';
import { chain, invert, mapPoint, placing } from '../../../../domain/matrix';
import { offsetBetween, shifted, type Point, type Rect } from '../../../../domain/plane';
import { widened } from '../../../../engine/regions';
import { Handle } from '../../../../ui/handle';
import { pathThrough } from '../../../../ui/svg-path';
import { onPhoto } from '../../../../ui/theme';
import { useColors } from '../../../../ui/theme-context';
import { GuideLines } from '../../guide-lines';
import { usePhotoTouch, type Drag } from '../../photo-touch';
import type { OverlayProps } from '../../tool';
import { gripAt, grips } from './grips';

/** Points that one press of an arrow key moves a grip. */
const NUDGE = 4;
const PAST_THE_PHOTO = { x: 2, y: 2 };

const thirds = [1 / 3, 2 / 3].flatMap((at) => [
  [0, 1].map((y) => ({ x: at, y })),
  [0, 1].map((x) => ({ x, y: at })),
]);

interface MatteProps {
  readonly photo: Rect;
  readonly outline: readonly Point[];
  readonly frame: Rect;
}

/** Hides what lies outside the tilted picture, dims what the frame leaves out, and rules thirds. */
function Matte({ photo, outline, frame }: MatteProps): ReactElement {
  const { ground } = useColors();
  const corners = cornersOf(frame);
  const grid = thirds.map((line) => line.map((point) => mapPoint(placing(frame), point)));
  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        fillRule="evenodd"
        style={StyleSheet.absoluteFill}
      >
        <Path d={pathThrough(outline, corners)} fill={onPhoto.shade} />
        <Path d={pathThrough(cornersOf(widened(photo, PAST_THE_PHOTO)), outline)} fill={ground} />
      </Svg>
      <GuideLines lines={`${pathThrough(corners)}Z`} faintLines={pathThrough(...grid)} />
    </>
  );
}

export const CropOverlay = observer(function CropOverlay({
  editor,
  photo,
}: OverlayProps): ReactElement {
  const [{ crop }, source] = [editor.recipe, editor.sourceSize];
  const toEasel = chain(invert(placing(photo)), wholePicture(crop, source).toEasel);
  const onScreen = (point: Point): Point => mapPoint(invert(toEasel), point);
  const [topLeft, , bottomRight] = cornersOf(frameOf(crop, source)).map(onScreen);
  const frame = { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };

  const pull = (grip: Grip, from: Point, to: Point): void => {
    const offset = offsetBetween(mapPoint(toEasel, from), mapPoint(toEasel, to));
    editor.change((recipe) => ({ ...recipe, crop: dragFrame(crop, grip, offset, source) }));
  };
  usePhotoTouch({
    drag(start): Drag | null {
      const grip = gripAt(frame, start);
      if (!grip) return null;
      editor.beginGesture();
      return { move: (finger) => pull(grip, start, finger), end: () => editor.endGesture() };
    },
  });

  return (
    <>
      <Matte photo={photo} outline={pictureOutline(crop, source).map(onScreen)} frame={frame} />
      {grips.map((grip) => {
        const at = gripPoint(frame, grip);
        return (
          <Handle
            key={grip.label}
            label={grip.label}
            at={at}
            value={mapPoint(toEasel, at)}
            onNudge={(direction) => pull(grip, at, shifted(at, direction, NUDGE))}
            style={knobs[grip.knob]}
          />
        );
      })}
    </>
  );
});

const knobs = StyleSheet.create({
  corner: { width: 16, height: 16 },
  flat: { width: 26, height: 6 },
  upright: { width: 6, height: 26 },
  none: { opacity: 0 },
});
