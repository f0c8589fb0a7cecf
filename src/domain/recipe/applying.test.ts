import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { curveSampler } from '../curves/curve';
import { keysOf } from '../records';
import { applyPreset, paste, setStrength, takeOffPreset, tweak } from './applying';
import { sliderRows } from './fields';
import { groups } from './parameters';
import { neutralRecipe, type Recipe } from './recipe';
import { partialLookSchema, recipeSchema } from './schema';
import { groupsOf, pickGroups, valueAt, valuesOf, withValues } from './values';

const teal = {
  id: 'teal',
  recipe: {
    lut: { hash: 'film', amount: 80 },
    basic: { exposure: 1, saturation: -20 },
    curves: {
      luma: [
        { x: 0, y: 0.2 },
        { x: 1, y: 0.9 },
      ],
    },
    mixer: [{ hue: 40 }],
    grading: { shadows: { hue: 190, sat: 40 } },
    effects: { vignette: -30, grainSize: 80 },
    motionBlur: { angle: 90, amount: 10 },
  },
};
const warm = { id: 'warm', recipe: { basic: { contrast: 10, temperature: 30 } } };
const grain = { id: 'grain', recipe: { effects: { grain: 50 } } };
const glow = { id: 'glow', recipe: { effects: { glow: 20 } } };
const bright = { id: 'bright', recipe: { basic: { whites: 20 } } };
const edited = tweak(neutralRecipe, { 'basic.shadows': 25, 'effects.clarity': 15 });

describe('applying a preset', () => {
  test('a preset holds a group if it names any of its fields', () => {
    expect(groupsOf(warm.recipe)).toEqual(['tone', 'color']);
    expect(groupsOf({ texture: { kind: 'dust' } })).toEqual(['specials']);
  });

  test('a preset that names one late mixer band can be stored', () => {
    const stored = JSON.stringify(withValues({}, { 'mixer.5.hue': 3 }));
    expect(valuesOf(partialLookSchema.assert(JSON.parse(stored)))).toEqual({ 'mixer.5.hue': 3 });
  });

  test('it replaces the groups that it holds, and the others stay', () => {
    const recipe = applyPreset(edited, warm);
    expect(recipe.basic).toMatchObject({ contrast: 10, shadows: 0 });
    expect(recipe.effects.clarity).toBe(15);
  });

  test('browsing whole looks never piles them up', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(teal, warm, grain, glow, bright)), (tried) => {
        expect([...tried, warm].reduce(applyPreset, edited)).toEqual(applyPreset(edited, warm));
      }),
    );
  });

  test('a partial preset goes on top, and None returns to the look beneath', () => {
    const look = setStrength(applyPreset(edited, teal), 50);
    const grainy = [glow, grain].reduce(applyPreset, look);
    expect([grainy.basic.exposure, grainy.effects.grain]).toEqual([0.5, 50]);
    expect(takeOffPreset(grainy)).toEqual(look);
  });

  test('None brings back the replaced values, even after a restart', () => {
    const stored = JSON.stringify(applyPreset(edited, teal));
    expect(takeOffPreset(recipeSchema.assert(JSON.parse(stored)))).toEqual(edited);
  });
});

describe('strength', () => {
  test('it scales amounts, and leaves hues, angles and sizes alone', () => {
    const half = setStrength(applyPreset(neutralRecipe, teal), 50);
    expect(half).toMatchObject({
      lut: { amount: 40 },
      curves: {
        luma: [
          { x: 0, y: 0.1 },
          { x: 1, y: 0.95 },
        ],
      },
      grading: { shadows: { hue: 190, sat: 20 } },
      effects: { vignette: -15, grainSize: 80 },
      motionBlur: { angle: 90, amount: 5 },
    });
    expect(half.mixer[0].hue).toBe(20);
  });

  test.each(keysOf(sliderRows).filter((path) => sliderRows[path].fades))(
    'half of %s is half',
    (path) => {
      const { max } = sliderRows[path];
      const full = applyPreset(neutralRecipe, {
        id: path,
        recipe: withValues({}, { [path]: max }),
      });
      expect(valueAt(setStrength(full, 50), path)).toBe(max / 2);
    },
  );

  test.each([2, 16])(
    'at 0 a curve of %i points with its ends moved in changes nothing',
    (length) => {
      const luma = Array.from({ length }, (_, at) => ({
        x: 0.15 + (0.7 * at) / (length - 1),
        y: at / (length - 1),
      }));
      const faded = setStrength(
        applyPreset(neutralRecipe, { id: 'crushed', recipe: { curves: { luma } } }),
        0,
      );
      expect(recipeSchema.allows(faded)).toBe(true);
      for (const tone of [0, 0.1, 0.5, 1])
        expect(curveSampler(faded.curves.luma)(tone)).toBeCloseTo(tone, 4);
    },
  );

  test('a value set after the preset stays put through strength and None', () => {
    const recipe = setStrength(tweak(applyPreset(edited, teal), { 'basic.exposure': 2 }), 10);
    expect(recipe.basic).toMatchObject({ exposure: 2, saturation: -2 });
    expect(takeOffPreset(recipe).basic).toMatchObject({ exposure: 2, saturation: 0, shadows: 25 });
  });

  test('a preset saved with every group reproduces the look, a part-strength LUT included', () => {
    const look = setStrength(applyPreset(edited, teal), 35);
    const again = applyPreset(neutralRecipe, { id: 'saved', recipe: pickGroups(look, groups) });
    expect(again.lut?.amount).toBe(28);
    expect(valuesOf(again)).toEqual(valuesOf(look));
  });

  test('after any steps the recipe is valid, and strength moved away and back restores it', () => {
    const strength = fc.integer({ min: 0, max: 100 });
    const step = fc.oneof(
      fc
        .constantFrom(teal, warm, grain, glow, bright)
        .map((preset) => (recipe: Recipe) => applyPreset(recipe, preset)),
      strength.map((value) => (recipe: Recipe) => setStrength(recipe, value)),
      strength.map((value) => (recipe: Recipe) => tweak(recipe, { 'effects.grain': value })),
      fc.constant(takeOffPreset),
    );
    fc.assert(
      fc.property(fc.array(step), strength, (steps, away) => {
        const recipe = steps.reduce((sofar, next) => next(sofar), edited);
        expect(recipeSchema.allows(recipe)).toBe(true);
        expect(setStrength(setStrength(recipe, away), recipe.presetStrength)).toEqual(recipe);
      }),
    );
  });
});

describe('paste', () => {
  const cropped = { ...applyPreset(edited, warm), crop: { ...neutralRecipe.crop, angle: 3 } };
  const source = { ...applyPreset(neutralRecipe, teal), crop: { ...neutralRecipe.crop, turns: 1 } };

  test('it overwrites only the copied groups, and never the crop', () => {
    const pasted = paste(cropped, pickGroups(source, ['tone']));
    expect(pasted.basic).toMatchObject({ exposure: 1, contrast: 0, temperature: 30 });
    expect(pasted).toMatchObject({ crop: cropped.crop, presetId: 'warm' });
  });

  test('a preset whose every value was overwritten no longer shows as applied', () => {
    expect(paste(cropped, pickGroups(source, groups)).presetId).toBeNull();
  });
});
