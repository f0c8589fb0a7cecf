import { chain, scaling, translation } from '../domain/matrix';
import { toHalfFloat } from './half-float';
import type { Generated, Input } from './layer';
import { CHANNELS, imageFromHalfFloats } from './raster';

/** Four numbers for each pixel, from `entryAt` its index. They may lie outside 0…1. */
export function numbersLayer(
  shape: Pick<Generated, 'name' | 'key' | 'size'>,
  entryAt: (index: number) => readonly number[],
): Generated {
  const { width, height } = shape.size;
  const generate: Generated['generate'] = (skia) => {
    const halves = new Uint16Array(width * height * CHANNELS);
    for (let index = 0; index < width * height; index++) {
      const entry = entryAt(index);
      for (let channel = 0; channel < CHANNELS; channel++) {
        halves[index * CHANNELS + channel] = toHalfFloat(entry[channel] ?? 1);
      }
    }
    return imageFromHalfFloats(skia, shape.size, new Uint8Array(halves.buffer));
  };
  return { kind: 'generated', ...shape, generate };
}

interface Table {
  readonly name: string;
  /** All that `valueAt` depends on, as plain data. The table is made again when it changes. */
  readonly settings: unknown;
  readonly entries: number;
  readonly valueAt: (x: number) => readonly number[];
}

/**
 * A function of 0…1 worked out on the CPU, which a step reads with `$table.eval(float2(x))`. It gets
 * the nearest entry: blending between half floats costs three times as much.
 */
export function tableOf({ name, settings, entries, valueAt }: Table): Input {
  const shape = { name, key: JSON.stringify(settings), size: { width: entries, height: 1 } };
  return {
    layer: numbersLayer(shape, (index) => valueAt(index / (entries - 1))),
    matrix: chain(scaling(entries - 1, 1), translation(0.5, 0)),
    filter: 'nearest',
  };
}
