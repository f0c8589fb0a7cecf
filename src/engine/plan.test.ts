import { expect, test } from 'vitest';
import { lutOf, painted, recipeWith, sourceOf } from '../../test/support/rendering';
import { skia } from '../../test/support/skia';
import { builtInPresets } from '../domain/built-ins';
import { frameKinds } from '../domain/frame';
import { applyPreset, setStrength } from '../domain/recipe/applying';
import { sliderRows } from '../domain/recipe/fields';
import { textureKinds } from '../domain/recipe/parameters';
import { neutralRecipe } from '../domain/recipe/recipe';
import { keysOf, recordOf } from '../domain/records';
import { inputsOf, type Layer, type Pass } from './layer';
import { planOf } from './plan';
import type { Scene } from './scene';
import { shaderTextOf } from './shader-text';

type Edit = Omit<Scene, 'source'>;

const source = sourceOf(painted(96, 64, () => 128));

const passesOf = (layer: Layer): Pass[] =>
  layer.kind === 'pass'
    ? [layer, ...inputsOf(layer).flatMap((input) => passesOf(input.layer))]
    : [];
const passesFor = (edit: Edit) => passesOf(planOf({ source, ...edit }, source.size).pass);
const shadersFor = (edit: Edit) =>
  passesFor(edit).map((pass) => pass.steps.map((step) => step.name).join());

/** Every amount is at its greatest, and every size, angle and position at one `end`. */
function everything(end: 'min' | 'max', variant: number): Edit {
  const look = recipeWith({
    ...recordOf(
      keysOf(sliderRows),
      (path) => sliderRows[path][sliderRows[path].fades ? 'max' : end],
    ),
    lut: { hash: 'test', amount: 50 },
    'curves.r': [
      { x: 0, y: 1 },
      { x: 1, y: 0 },
    ],
    'grading.shadows': { hue: 200, sat: 50 },
    'gradient.on': true,
    'spotlight.on': true,
    'motionBlur.amount': 0,
    'texture.kind': textureKinds[variant],
  });
  const adjusted = { subAdjust: look.basic, otherAdjust: look.basic, bgBlur: 50 };
  const lut = lutOf(2, (color) => color);
  return {
    recipe: {
      ...look,
      selective: { ...look.selective, ...adjusted },
      match: { stops: [1, 0, 0], amount: 50 },
    },
    lut: { ...lut, shaper: lut.cube },
    mask: source.preview,
    frame: frameKinds[variant % frameKinds.length],
  };
}

test('the neutral recipe is one copy', () => {
  expect(shadersFor({ recipe: neutralRecipe })).toEqual(['copy']);
});

test('with everything on, no shader needs more than the 16 textures that every GPU allows', () => {
  const counts = passesFor(everything('max', 0)).map((pass) => inputsOf(pass).length);
  expect(Math.max(...counts)).toBeLessThanOrEqual(16);
});

test.each(textureKinds.map((kind, variant) => [kind, variant] as const))(
  'with everything on and %s, an export’s shader compiles with its numbers in it',
  (_, variant) => {
    for (const end of ['min', 'max'] as const) {
      const [pass] = passesFor(everything(end, variant));
      expect(skia.RuntimeEffect.Make(shaderTextOf({ ...pass, isFixed: true }))).not.toBeNull();
    }
  },
);

test.each(keysOf(sliderRows))('a drag of %s uses the same shaders from end to end', (touched) => {
  const { min, max, neutral } = sliderRows[touched];
  const [first, ...others] = [neutral, min, max].map((value) =>
    shadersFor({ recipe: recipeWith({ [touched]: value }), touched }),
  );
  expect(others).toEqual([first, first]);
});

test('a drag of Strength uses the same shaders from end to end, for every built-in', () => {
  for (const preset of builtInPresets) {
    const [none, full] = [0, 100].map((strength) =>
      shadersFor({
        recipe: setStrength(applyPreset(neutralRecipe, preset), strength),
        touched: 'presetStrength',
      }),
    );
    expect(none, preset.name).toEqual(full);
  }
});
