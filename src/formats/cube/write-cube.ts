import type { Lut, LutTable } from '../../domain/color/lut';
import { lutOfGrid, type ColorGrid } from '../../domain/color/lut-grid';

const DECIMALS = 5;

/** The format has no escapes, so a title loses whatever could end its line or its quotes. */
const asTitle = (name: string): string => name.replace(/(["#\\\s]|[^ -\uffff])+/g, ' ').trim();

function headerOf({ shaper, cube }: Lut): string[] {
  const { min, max } = shaper ?? cube;
  const isUnit = min.every((low) => low === 0) && max.every((high) => high === 1);
  return [
    `LUT_3D_SIZE ${cube.size}`,
    ...(shaper
      ? [`LUT_1D_SIZE ${shaper.size}`, `LUT_3D_INPUT_RANGE ${cube.min[0]} ${cube.max[0]}`]
      : []),
    ...(isUnit ? [] : [`DOMAIN_MIN ${min.join(' ')}`, `DOMAIN_MAX ${max.join(' ')}`]),
  ];
}

function rowsOf({ values }: LutTable): string {
  const text = (index: number): string => values[index].toFixed(DECIMALS);
  const rowAt = (index: number): string => `${text(index)} ${text(index + 1)} ${text(index + 2)}\n`;
  return Array.from({ length: values.length / 3 }, (_, row) => rowAt(row * 3)).join('');
}

export function writeLut(name: string, lut: Lut): Uint8Array {
  const header = [`TITLE "${asTitle(name)}"`, ...headerOf(lut)].join('\n');
  return new TextEncoder().encode(
    `${header}\n${lut.shaper ? rowsOf(lut.shaper) : ''}${rowsOf(lut.cube)}`,
  );
}

export const writeCube = (name: string, grid: ColorGrid): Uint8Array =>
  writeLut(name, lutOfGrid(grid));
