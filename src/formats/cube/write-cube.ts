import type { ColorGrid } from '../../domain/lut-grid';

/** The size that video editors and cameras all take. */
export const SHARED_CUBE_SIZE = 33;

const DECIMALS = 5;

/** The format has no escapes, so a title loses whatever could end its line or its quotes. */
const asTitle = (name: string): string => name.replace(/["\\\s]+|[^ -\uffff]+/g, ' ').trim();

export function writeCube(name: string, { size, colors }: ColorGrid): Uint8Array {
  const rows = colors.map((color) => color.map((value) => value.toFixed(DECIMALS)).join(' '));
  const text = `TITLE "${asTitle(name)}"\nLUT_3D_SIZE ${size}\n${rows.join('\n')}\n`;
  return new TextEncoder().encode(text);
}
