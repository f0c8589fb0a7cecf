import { luminanceOf, mapRgb } from '../../domain/color/srgb';
import { strengthParameter } from '../../domain/recipe/parameters';
import type { Match } from '../../domain/recipe/recipe';

/** In stops. A smaller change is hard to see. */
const NOTICEABLE = 0.05;

/** "0.7 EV brighter, warmer". */
export function describeMatch({ stops, amount }: Match): string {
  const inForce = mapRgb(stops, (channel) => (channel * amount) / strengthParameter.max);
  const [red, green, blue] = inForce;
  const exposure = luminanceOf(inForce);
  const size = `${Math.abs(exposure).toFixed(1)} EV`;
  const changes = [
    { stops: exposure, up: `${size} brighter`, down: `${size} darker` },
    { stops: red - blue, up: 'warmer', down: 'cooler' },
    { stops: green - (red + blue) / 2, up: 'greener', down: 'less green' },
  ].filter((change) => Math.abs(change.stops) >= NOTICEABLE);
  const words = changes.map((change) => (change.stops > 0 ? change.up : change.down)).join(', ');
  return words ? words[0].toUpperCase() + words.slice(1) : 'No change';
}
