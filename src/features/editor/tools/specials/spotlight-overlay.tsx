import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { mapPoint, placing } from '../../../../domain/matrix';
import { clamp } from '../../../../domain/numbers';
import { distance, shortEdge } from '../../../../domain/plane';
import { spotlightParameters } from '../../../../domain/recipe/parameters';
import type { Values } from '../../../../domain/recipe/recipe';
import { GuideLines } from '../../guide-lines';
import type { Pinch } from '../../photo-touch';
import type { OverlayProps } from '../../tool';
import { Placement, placeOnPhoto, type Pin } from './placement';

/** In short edges. Any smaller, and the two pins could not be told apart. */
const SMALLEST_RADIUS = 0.06;

const withRadius = (radius: number): Values => ({
  'spotlight.radius': clamp(radius, SMALLEST_RADIUS, spotlightParameters.radius.max),
});

export const SpotlightOverlay = observer(function SpotlightOverlay({
  editor,
  photo,
}: OverlayProps): ReactElement | null {
  const { on, cx, cy, radius } = editor.recipe.spotlight;
  if (!on) return null;

  const center = mapPoint(placing(photo), { x: cx, y: cy });
  const rim = radius * shortEdge(photo);
  const pins: Pin[] = [
    {
      label: 'Spotlight center',
      at: center,
      valuesFor(to): Values {
        const { x, y } = placeOnPhoto(photo, to);
        return { 'spotlight.cx': x, 'spotlight.cy': y };
      },
    },
    {
      label: 'Spotlight rim',
      // On the side with more room, where it stays in reach.
      at: { x: center.x + (cx > 0.5 ? -rim : rim), y: center.y },
      valuesFor: (to) => withRadius(distance(center, to) / shortEdge(photo)),
    },
  ];
  const pinch = (): Pinch => {
    editor.beginGesture('spotlight.radius');
    return {
      scale: (factor) => editor.set(withRadius(radius * factor)),
      end: () => editor.endGesture(),
    };
  };
  const halfCircle = (side: number): string => `a${rim} ${rim} 0 0 0 ${2 * side * rim} 0`;
  return (
    <>
      <GuideLines lines={`M${center.x - rim} ${center.y}${halfCircle(1)}${halfCircle(-1)}`} />
      <Placement editor={editor} photo={photo} control="spotlight.cx" pins={pins} pinch={pinch} />
    </>
  );
});
