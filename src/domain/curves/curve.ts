import type { Curve } from '../recipe/recipe';

/** Slopes at the points: a weighted harmonic mean of the chords, and flat at a peak or a dip. */
function slopesOf(curve: Curve): number[] {
  const widths = curve.slice(1).map((point, index) => point.x - curve[index].x);
  const chords = widths.map((width, index) => (curve[index + 1].y - curve[index].y) / width);
  const inner = chords.slice(1).map((after, index) => {
    const before = chords[index];
    if (before * after <= 0) return 0;
    const weightBefore = 2 * widths[index + 1] + widths[index];
    const weightAfter = widths[index + 1] + 2 * widths[index];
    return (weightBefore + weightAfter) / (weightBefore / before + weightAfter / after);
  });
  return [chords[0], ...inner, chords[chords.length - 1]];
}

/** A smooth line through the points that never overshoots them, and is level past the ends. */
export function curveSampler(curve: Curve): (x: number) => number {
  const slopes = slopesOf(curve);
  const [first, last] = [curve[0], curve[curve.length - 1]];
  return (x) => {
    if (x <= first.x) return first.y;
    if (x >= last.x) return last.y;
    let index = 0;
    while (curve[index + 1].x < x) index++;
    const from = curve[index];
    const width = curve[index + 1].x - from.x;
    const rise = curve[index + 1].y - from.y;
    const t = (x - from.x) / width;
    const bend = (1 - t) * slopes[index] - t * slopes[index + 1];
    return from.y + t * t * (3 - 2 * t) * rise + t * (1 - t) * width * bend;
  };
}
