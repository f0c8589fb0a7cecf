import { expect, test, vi } from 'vitest';
import { painted, sourceOf } from '../../test/support/rendering';
import { passOf } from './layer';
import { LayerCache } from './layer-cache';
import { allOf } from './regions';

/** Counts as 36 MB, so that two are over the budget. */
const size = { width: 3000, height: 3000 };

function setUp() {
  const cache = new LayerCache();
  const alive = new Set<string>();
  const made: string[] = [];
  function use(name: string, value = 0, region = allOf(size)) {
    cache.pieceOf(passOf(size, { name, sksl: '', uniforms: { value } }), region, () => {
      const image = sourceOf(painted(1, 1, () => 0)).preview;
      vi.spyOn(image, 'dispose').mockImplementation(() => alive.delete(`${name} ${value}`));
      alive.add(`${name} ${value}`);
      made.push(name);
      return image;
    });
  }
  return { cache, alive, made, use };
}

test('a piece serves any region inside it, and is replaced when its numbers change', () => {
  const { alive, made, use } = setUp();
  use('glow');
  use('glow', 0, { x: 5, y: 5, width: 10, height: 10 });
  use('glow', 1);
  expect(made).toHaveLength(2);
  expect([...alive]).toEqual(['glow 1']);
});

test('past the budget, old pieces go and those in use stay', () => {
  const { cache, alive, made, use } = setUp();
  use('old');
  for (let frame = 0; frame < 5; frame++) {
    cache.startRender();
    use('photo');
    use('glow', frame);
  }
  expect(made.filter((name) => name === 'photo')).toHaveLength(1);
  expect([...alive]).toEqual(['photo 0', 'glow 4']);
  cache.clear();
  expect(alive.size).toBe(0);
});
