import type { Point, Rect } from './plane';

/** A projective map of the plane: nine numbers, row by row, as Skia takes them. */
export type Matrix = readonly number[];

export const identityMatrix: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export const translation = (x: number, y: number): Matrix => [1, 0, x, 0, 1, y, 0, 0, 1];

export const scaling = (x: number, y: number): Matrix => [x, 0, 0, 0, y, 0, 0, 0, 1];

/** From 0…1 of a rectangle to the plane that it lies in. */
export const placing = ({ x, y, width, height }: Rect): Matrix => [
  width,
  0,
  x,
  0,
  height,
  y,
  0,
  0,
  1,
];

/** Clockwise on a screen, where y runs down. */
export function rotation(degrees: number): Matrix {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

const product = (left: Matrix, right: Matrix): Matrix =>
  left.map((_, index) => {
    const column = index % 3;
    const row = index - column;
    return (
      left[row] * right[column] +
      left[row + 1] * right[column + 3] +
      left[row + 2] * right[column + 6]
    );
  });

/** The map that takes the steps in the order given. */
export const chain = (...steps: readonly Matrix[]): Matrix =>
  steps.reduce((sofar, step) => product(step, sofar), identityMatrix);

export function invert([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

export function mapPoint(m: Matrix, { x, y }: Point): Point {
  const depth = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / depth, y: (m[3] * x + m[4] * y + m[5]) / depth };
}
