import { defaultLimits } from '../../../src/domain/limits';
import type { Rgb } from '../../../src/domain/pixels';
import { neutralRecipe } from '../../../src/domain/recipe/recipe';
import { problemOf, type Problem } from '../../../src/domain/refusal';
import { loadLut, packLut } from '../../../src/engine/lut-atlas';
import { Renderer } from '../../../src/engine/renderer';
import { lutFromCube } from '../../../src/formats/cube/cube-format';
import { readFile } from '../../render/page/files';
import { skia } from '../../render/page/skia';

const renderer = new Renderer(skia, defaultLimits);

/** Runs exact colors, which no 8-bit photo could hold, through a `.cube` on the GPU. */
export async function mapThrough(
  file: string,
  probes: Rgb[],
): Promise<{ size: number; colors: Rgb[] } | Problem> {
  try {
    const { table, amount } = await lutFromCube(await readFile(file), {});
    const lut = loadLut(skia, packLut(table));
    const recipe = { ...neutralRecipe, lut: { hash: file, amount } };
    const colors = renderer.mapColors({ recipe, lut }, probes);
    lut.dispose();
    return { size: table.cube.size, colors };
  } catch (error) {
    return problemOf(error, 'Failed');
  }
}
