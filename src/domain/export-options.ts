import type { FrameKind } from './frame';
import type { Limits } from './limits';
import { shrinkTo, type Size } from './plane';
import type { Parameter } from './recipe/parameters';
import type { Recipe } from './recipe/recipe';

export const exportFormats = {
  jpeg: { label: 'JPEG', extension: 'jpg' },
  png: { label: 'PNG', extension: 'png' },
} as const;

export type ExportFormat = keyof typeof exportFormats;

export const qualityParameter = {
  label: 'Quality',
  min: 60,
  max: 100,
  step: 1,
  neutral: 90,
  fades: false,
} as const satisfies Parameter;

export interface ExportOptions {
  readonly format: ExportFormat;
  /** Of a JPEG. */
  readonly quality: number;
  readonly frame: FrameKind;
  /** The most pixels on the long edge, frame included. Null for full size. */
  readonly edge: number | null;
  readonly includeLocation: boolean;
}

export const defaultExportOptions: ExportOptions = {
  format: 'jpeg',
  quality: qualityParameter.neutral,
  frame: 'none',
  edge: null,
  includeLocation: false,
};

export const exportSize = (full: Size, edge: number | null, limits: Limits): Size =>
  shrinkTo(full, Math.min(edge ?? limits.exportEdge, limits.exportEdge));

export const removesBackground = ({ selective }: Recipe): boolean =>
  selective.bgRemoved && selective.maskId !== null;

/** What was chosen, as far as this photo and the phone's memory allow. */
export function optionsInForce(
  chosen: ExportOptions,
  recipe: Recipe,
  isMemoryLow: boolean,
  limits: Limits,
): ExportOptions {
  const lowMemoryEdge = Math.min(chosen.edge ?? Infinity, limits.lowMemoryExportEdge);
  return {
    ...chosen,
    format: removesBackground(recipe) ? 'png' : chosen.format,
    edge: isMemoryLow ? lowMemoryEdge : chosen.edge,
  };
}
