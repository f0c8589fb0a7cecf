import { execFileSync } from 'node:child_process';
import which from 'which';
import type { Rgb } from '../../../src/domain/pixels';

export const hasOpenColorIo = (): boolean => which.sync('ociochecklut', { nothrow: true }) !== null;

/** What OpenColorIO makes of one color through a LUT file. */
export function throughOpenColorIo(lut: string, color: Rgb): Rgb {
  const printed = execFileSync('ociochecklut', [lut, ...color.map(String)], { encoding: 'utf8' });
  const [red, green, blue] = printed.trim().split(/\s+/).map(Number);
  return [red, green, blue];
}
