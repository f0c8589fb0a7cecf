import { LIGHT_SAMPLE_EDGE, lightOf, type Light } from '../../domain/match/match-light';
import { shrinkTo } from '../../domain/plane';
import { neutralRecipe } from '../../domain/recipe/recipe';
import type { Renderer } from '../../engine/renderer';
import type { Source } from '../../engine/scene';

/** From the whole photo as shot: neither its look nor its crop changes the light it was taken in. */
export const measureLight = (renderer: Renderer, source: Source): Light =>
  lightOf(
    renderer.render(
      { source, recipe: neutralRecipe },
      { size: shrinkTo(source.size, LIGHT_SAMPLE_EDGE) },
    ),
  );
