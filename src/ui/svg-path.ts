import type { Point } from '../domain/plane';

/** SVG path data: straight lines through each list of points. */
export const pathThrough = (...lines: readonly (readonly Point[])[]): string =>
  lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`).join('');
