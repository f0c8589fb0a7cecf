import { expect, test } from 'vitest';
import {
  examplePixels,
  exported,
  levelsAt,
  originalOf,
  painted,
  recipeWith,
  renderer,
  resized,
  sourceOf,
} from '../../test/support/rendering';
import { strongestEffects } from '../../test/support/strongest-effects';
import { builtInPresets } from '../domain/built-ins';
import { meanDeltaE } from '../domain/color/color-difference';
import { scaleSize } from '../domain/plane';
import { applyPreset } from '../domain/recipe/applying';
import { neutralRecipe } from '../domain/recipe/recipe';

// A whole photo this small would be all edges, so this is one part of a larger one.
const larger = await examplePixels('brushes', { width: 480, height: 320 });
const photo = painted(60, 40, (x, y) => levelsAt(larger, x + 270, y + 100));
const source = sourceOf(photo);

test.each(builtInPresets)('an export of $name, shrunk, looks like its preview', async (preset) => {
  const recipe = applyPreset(neutralRecipe, preset);
  const { readRegion } = originalOf(photo);
  const full = await exported(renderer, { source: { ...source, readRegion }, recipe });
  const size = scaleSize(source.size, 0.5);
  const preview = renderer.render({ source, recipe }, { size });
  expect(meanDeltaE(await resized(full, size), preview)).toBeLessThan(1.5);
});

test.each(Object.entries(strongestEffects))(
  'a patch of a 12 MP export with %s, shrunk, looks like its preview',
  async (_, values) => {
    const patchAt = (scale: number) =>
      renderer.render(
        { source, recipe: recipeWith(values) },
        {
          size: scaleSize({ width: 1080, height: 720 }, scale),
          region: { x: 100 * scale, y: 250 * scale, width: 16 * scale, height: 16 * scale },
        },
      );
    const shrunk = await resized(patchAt(4), { width: 16, height: 16 });
    expect(meanDeltaE(shrunk, patchAt(1))).toBeLessThan(1.5);
  },
);
