import { join } from 'node:path';
import { builtInPresets } from '../../src/domain/built-ins';
import { deltaE } from '../../src/domain/color/color-difference';
import { gridOf } from '../../src/domain/color/lut-grid';
import { mapRgb } from '../../src/domain/color/srgb';
import { meanOf, mix } from '../../src/domain/numbers';
import { categories } from '../../src/domain/preset';
import { pickGroups, withValues } from '../../src/domain/recipe/values';
import { withHeadlessRender } from '../render/headless-render';
import { hasOpenColorIo, throughOpenColorIo } from './presets/opencolorio';
import { readStrip, writeStrip } from './presets/pictures';
import type { SampleRun } from './sample-check';

const MOST_DELTA_E = 1;

/** Colors that fall between a 33-point LUT's nodes, where it is least exact. */
const probes = gridOf(4, (color) => mapRgb(color, (value) => mix(0.05, 0.92, value))).colors;

/** The color of a built-in from each category, as a `.cube` in OpenColorIO and as our own render. */
export async function check({ scratch, report }: SampleRun): Promise<void> {
  if (!hasOpenColorIo()) return report('OpenColorIO', [], 'not installed, so nothing is compared');
  const [photo, out, cube] = ['strip.png', 'out.png', 'look.cube'].map((name) =>
    join(scratch, name),
  );
  await writeStrip(photo, probes);
  const colors = await readStrip(photo);
  const presets = categories.flatMap(
    (wanted) => builtInPresets.find(({ category }) => category === wanted) ?? [],
  );

  await withHeadlessRender({}, async (render) => {
    for (const preset of presets) {
      const recipe = withValues(pickGroups(preset.recipe, ['tone', 'color']), {
        'basic.highlights': 0,
        'basic.shadows': 0,
      });
      await render.write({ photo, recipe, out });
      await render.write({ photo, recipe, out: cube });
      const ours = await readStrip(out);
      const miss = meanOf(
        colors.map((color, at) => deltaE(throughOpenColorIo(cube, color), ours[at])),
      );
      report(
        preset.name,
        miss <= MOST_DELTA_E ? [] : ['differs from our render'],
        `ΔE ${miss.toFixed(2)}`,
      );
    }
  });
}
