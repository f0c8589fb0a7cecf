import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { dragFrame, gripPoint } from '../../../../domain/crop/dragging';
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
import type { OverlayProps } from '../../tool';
import { NUDGE, useHandles, type PhotoHandle } from '../../use-handles';
import { gripAt, grips } from './grips';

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

  const handles = grips.map((grip) => {
    const at = gripPoint(frame, grip);
    const moveTo = (to: Point): void => {
      const offset = offsetBetween(mapPoint(toEasel, at), mapPoint(toEasel, to));
      editor.change((recipe) => ({ ...recipe, crop: dragFrame(crop, grip, offset, source) }));
    };
    return { ...grip, at, moveTo };
  });
  const grabbedAt = (start: Point): PhotoHandle | undefined => {
    const grip = gripAt(frame, start);
    return handles.find(({ x, y }) => x === grip?.x && y === grip.y);
  };
  const chosen = useHandles({ editor, handles, grabbedAt });

  return (
    <>
      <Matte photo={photo} outline={pictureOutline(crop, source).map(onScreen)} frame={frame} />
      {handles.map(({ label, at, knob, moveTo }) => (
        <Handle
          key={label}
          label={label}
          at={at}
          value={mapPoint(toEasel, at)}
          isChosen={label === chosen}
          onNudge={(direction) => moveTo(shifted(at, direction, NUDGE))}
          style={knobs[knob]}
        />
      ))}
    </>
  );
});

const knobs = StyleSheet.create({
  corner: { width: 16, height: 16 },
  flat: { width: 26, height: 6 },
  upright: { width: 6, height: 26 },
  none: { opacity: 0 },
});
