import { autoTone } from '../../domain/color/auto';
import { colorAt } from '../../domain/color/color-difference';
import { histogramOf, type Histogram } from '../../domain/color/histogram';
import { balanceFor } from '../../domain/color/white-balance';
import { clamp } from '../../domain/numbers';
import type { Pixels } from '../../domain/pixels';
import { shrinkTo, type Point } from '../../domain/plane';
import { neutralRecipe, type Values } from '../../domain/recipe/recipe';
import type { Renderer } from '../../engine/renderer';
import type { Scene } from '../../engine/scene';

/** Pixels on the long edge: enough for 64 bins, and quick to count without a JIT. */
const METERED_EDGE = 112;

const overviewOf = (renderer: Renderer, scene: Scene): Pixels =>
  renderer.render(scene, { size: shrinkTo(renderer.outputSize(scene), METERED_EDGE) });

/** The picture as it reaches the Adjust sliders, so that metering twice gives the same values. */
function beforeAdjust({ source, lut, recipe }: Scene): Scene {
  const { crop, match } = recipe;
  return { source, lut, recipe: { ...neutralRecipe, crop, match, lut: recipe.lut } };
}

export const meterHistogram = (renderer: Renderer, scene: Scene): Histogram =>
  histogramOf(overviewOf(renderer, scene));

export const meterLight = (renderer: Renderer, scene: Scene): Values =>
  autoTone(overviewOf(renderer, beforeAdjust(scene)));

/** `spot` is in 0…1 of the frame. It reads the mean of one of `patches` along the long edge. */
export function meterWhite(renderer: Renderer, scene: Scene, spot: Point, patches: number): Values {
  const size = shrinkTo(renderer.outputSize(scene), patches);
  const x = clamp(Math.floor(spot.x * size.width), 0, size.width - 1);
  const y = clamp(Math.floor(spot.y * size.height), 0, size.height - 1);
  const region = { x, y, width: 1, height: 1 };
  return balanceFor(colorAt(renderer.render(beforeAdjust(scene), { size, region }), 0));
}
