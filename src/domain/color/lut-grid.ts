import type { Rgb } from '../pixels';
import type { Lut } from './lut';

/** Colors at the nodes of an even grid over 0…1, `size`³ of them, with red changing fastest. */
export interface ColorGrid {
  readonly size: number;
  readonly colors: readonly Rgb[];
}

/** The grid of a LUT that changes nothing. */
export function identityGrid(size: number): ColorGrid {
  const level = (step: number): number => (Math.floor(step) % size) / (size - 1);
  const colors = Array.from({ length: size ** 3 }, (_, node): Rgb => [
    level(node),
    level(node / size),
    level(node / size ** 2),
  ]);
  return { size, colors };
}

export const gridOf = (size: number, look: (color: Rgb) => Rgb): ColorGrid => ({
  size,
  colors: identityGrid(size).colors.map(look),
});

export const lutOfGrid = ({ size, colors }: ColorGrid): Lut => ({
  shaper: null,
  cube: { size, min: [0, 0, 0], max: [1, 1, 1], values: Float32Array.from(colors.flat()) },
});
