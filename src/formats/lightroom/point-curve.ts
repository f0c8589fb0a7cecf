import { clamp } from '../../domain/numbers';
import type { Curve } from '../../domain/recipe/recipe';
import { curveThrough, type ToneMap } from '../curve-points';
import type { Setting, Settings } from './settings';

const WHITE = 255;

/** `levels` runs x, y, x, y… in 0…255. */
function curveOfLevels(levels: readonly number[]): Curve {
  const unit = levels.map((level) => clamp(level / WHITE, 0, 1));
  return curveThrough(
    unit.flatMap((y, index) => (index % 2 === 1 ? [{ x: unit[index - 1], y }] : [])),
  );
}

export const namedCurves: ReadonlyMap<string, Curve> = new Map([
  ['Linear', curveOfLevels([0, 0, 255, 255])],
  ['Medium Contrast', curveOfLevels([0, 0, 32, 22, 64, 56, 128, 128, 192, 196, 255, 255])],
  ['Strong Contrast', curveOfLevels([0, 0, 32, 16, 64, 50, 128, 128, 192, 202, 255, 255])],
]);

/** XMP lists "x, y" texts and Lua lists bare numbers. */
export function curveAt(settings: Settings, key: string): Curve | undefined {
  const items = settings.get(key);
  if (!Array.isArray(items)) return undefined;
  const levels = items.flatMap((item) =>
    typeof item === 'string' ? item.split(',').map(Number) : NaN,
  );
  return levels.every(Number.isFinite) ? curveOfLevels(levels) : undefined;
}

export const curveSetting = (curve: Curve): Setting =>
  curve.map(({ x, y }) => `${x * WHITE}, ${y * WHITE}`);

/** Second derivatives of the natural cubic spline, by the Thomas algorithm. */
function bendsOf(curve: Curve): number[] {
  const bends = curve.map(() => 0);
  const factors = curve.map(() => 0);
  for (let index = 1; index < curve.length - 1; index++) {
    const [before, point, after] = curve.slice(index - 1, index + 2);
    const [left, right] = [point.x - before.x, after.x - point.x];
    const turn = (after.y - point.y) / right - (point.y - before.y) / left;
    const pivot = 2 * (left + right) - left * factors[index - 1];
    factors[index] = right / pivot;
    bends[index] = (6 * turn - left * bends[index - 1]) / pivot;
  }
  for (let index = curve.length - 2; index > 0; index--)
    bends[index] -= factors[index] * bends[index + 1];
  return bends;
}

/** Lightroom joins points with a natural spline, which swings wider than our monotone curves. */
export function lightroomSpline(curve: Curve): ToneMap {
  const bends = bendsOf(curve);
  return (tone) => {
    const x = clamp(tone, curve[0].x, curve[curve.length - 1].x);
    const end = Math.max(
      1,
      curve.findIndex((point) => point.x >= x),
    );
    const [from, to] = [curve[end - 1], curve[end]];
    const width = to.x - from.x;
    const t = (x - from.x) / width;
    const sag = (t * (1 - t) * ((2 - t) * bends[end - 1] + (1 + t) * bends[end]) * width ** 2) / 6;
    return clamp(from.y + t * (to.y - from.y) - sag, 0, 1);
  };
}
