import { expect, test } from 'vitest';
import { skia } from '../../test/support/skia';
import { neutralRecipe } from '../domain/recipe/recipe';
import { imageFromPixels } from './raster';
import { Renderer } from './renderer';
test('the neutral recipe gives back the pixels of the source', () => {
  const size = { width: 50, height: 30 };
  const data = Uint8Array.from({ length: 6000 }, (_, i) => (i % 4 === 3 ? 255 : (i * 37) % 256));
  const source = { size, hasAlpha: false, preview: imageFromPixels(skia, { ...size, data }) };
  const renderer = new Renderer(skia, { tileEdge: 16, textureEdge: 64 });
  expect(renderer.render({ source, recipe: neutralRecipe }, { size }).data).toEqual(data);
  expect(
    renderer.render({ source, recipe: neutralRecipe }, { size: { width: 5, height: 3 } }).data[3],
  ).toEqual(255);
  expect(renderer.mapColors({ recipe: neutralRecipe }, [[0.25, 0.5, 1]])[0][0]).toBeCloseTo(
    0.25,
    4,
  );
});
