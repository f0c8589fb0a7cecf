import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { mapPoint, placing } from '../../../../domain/matrix';
import { distance, shifted, type Point } from '../../../../domain/plane';
import type { Values } from '../../../../domain/recipe/recipe';
import { pathThrough } from '../../../../ui/svg-path';
import { GuideLines } from '../../guide-lines';
import type { OverlayProps } from '../../tool';
import { Placement, placeOnPhoto, type Pin } from './placement';

/** How far the line across each end reaches to either side, in points. */
const CROSSBAR = 72;

export const GradientOverlay = observer(function GradientOverlay({
  editor,
  photo,
}: OverlayProps): ReactElement | null {
  const { gradient } = editor.recipe;
  if (!gradient.on) return null;

  const pinOf = (end: 1 | 2, label: string): Pin => ({
    label,
    at: mapPoint(placing(photo), { x: gradient[`x${end}`], y: gradient[`y${end}`] }),
    valuesFor(to): Values {
      const { x, y } = placeOnPhoto(photo, to);
      return { [`gradient.x${end}`]: x, [`gradient.y${end}`]: y };
    },
  });
  const pins = [pinOf(1, 'Gradient start'), pinOf(2, 'Gradient end')];
  const [start, end] = pins.map((pin) => pin.at);
  const across = { x: start.y - end.y, y: end.x - start.x };
  const reach = CROSSBAR / Math.max(1, distance(start, end));
  const crossbar = (at: Point): Point[] => [
    shifted(at, across, -reach),
    shifted(at, across, reach),
  ];
  return (
    <>
      <GuideLines
        lines={pathThrough(crossbar(start), crossbar(end))}
        faintLines={pathThrough([start, end])}
      />
      <Placement editor={editor} photo={photo} control="gradient.x1" pins={pins} />
    </>
  );
});
