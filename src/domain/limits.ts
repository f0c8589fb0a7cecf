import { GIGABYTE, MEGABYTE } from './units';

export const defaultLimits = {
  /** Pixels on a side. No Skia call gives the GPU's own limit, and every phone takes this much. */
  textureEdge: 4096,
  /** Pixels on a side of one export tile. */
  tileEdge: 1024,
  /** The long edge of the copy that the editor opens in place of the original. */
  previewEdge: 2048,
  exportEdge: 12_000,
  lowMemoryExportEdge: 6_000,
  photoPixels: 210_000_000,
  presetBytes: 32 * MEGABYTE,
  dngBytes: 128 * MEGABYTE,
  zipPresets: 5_000,
  zipUnpackedBytes: 4 * GIGABYTE,
  /** Levels of zip inside the zip that the user picked. */
  zipDepth: 2,
};

export type Limits = Readonly<typeof defaultLimits>;
