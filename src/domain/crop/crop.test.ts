import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chain, invert, mapPoint, placing } from '../matrix';
import { distance } from '../plane';
import { neutralRecipe } from '../recipe/recipe';
import { recipeSchema } from '../recipe/schema';
import { aspects, cropToAspect, otherWayUp, swapOrientation } from './aspect';
import { dragFrame } from './dragging';
import { croppedSize, frameToSource } from './geometry';
import { cornersOf, wholeEasel } from './picture';
import { mirror, tilt, turnClockwise } from './turning';

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const side = fc.constantFrom(-1, 0, 1);
const unitPoint = fc.record({ x: between(0, 1), y: between(0, 1) });
const photo = { width: 4000, height: 3000 };

const crops = fc
  .record({
    source: fc.record({
      width: fc.integer({ min: 2000, max: 16000 }),
      height: fc.integer({ min: 2000, max: 9000 }),
    }),
    pose: fc.record({
      angle: between(-45, 45),
      perspV: between(-100, 100),
      perspH: between(-100, 100),
      turns: fc.nat(3),
      flip: fc.boolean(),
    }),
    aspect: fc.constantFrom<string>(...aspects, ...aspects.map(otherWayUp)),
    drags: fc.array(
      fc.tuple(
        fc.record({ x: side, y: side }),
        fc.record({ x: between(-1, 1), y: between(-1, 1) }),
      ),
      { maxLength: 4 },
    ),
  })
  .map(({ source, pose, aspect, drags }) => ({
    source,
    crop: drags.reduce(
      (crop, [grip, offset]) => dragFrame(crop, grip, offset, source),
      cropToAspect({ ...neutralRecipe.crop, ...pose }, aspect, source),
    ),
  }));

test('for any straighten, perspective, turn, aspect and drag, the crop lies inside the picture', () => {
  fc.assert(
    fc.property(crops, ({ crop, source }) => {
      expect(recipeSchema.allows({ ...neutralRecipe, crop })).toBe(true);
      for (const corner of cornersOf(wholeEasel)) {
        const { x, y } = mapPoint(frameToSource(crop, source), corner);
        expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThan(0.5 + 1e-8);
      }
    }),
    { numRuns: 500 },
  );
});

test('a fixed aspect holds through any tilt and drag', () => {
  fc.assert(
    fc.property(
      crops.filter(({ crop }) => crop.aspect.includes(':')),
      ({ crop, source }) => {
        const [across, down] = crop.aspect.split(':').map(Number);
        const { width, height } = croppedSize(crop, source);
        expect(Math.abs(width - (height * across) / down)).toBeLessThan(1.5);
      },
    ),
  );
});

test('screen → source → screen returns the same point', () => {
  const onScreen = placing({ x: -120, y: 40, width: 900, height: 700 });
  fc.assert(
    fc.property(crops, unitPoint, ({ crop, source }, point) => {
      const finger = mapPoint(onScreen, point);
      const toSource = chain(invert(onScreen), frameToSource(crop, source));
      const toScreen = chain(invert(frameToSource(crop, source)), onScreen);
      expect(distance(mapPoint(toScreen, mapPoint(toSource, finger)), finger)).toBeLessThan(1e-6);
    }),
  );
});

test('a turn and a flip move the framed picture as a whole', () => {
  fc.assert(
    fc.property(crops, unitPoint, ({ crop, source }, { x, y }) => {
      const spot = mapPoint(frameToSource(crop, source), { x, y });
      const turned = mapPoint(frameToSource(turnClockwise(crop), source), { x: 1 - y, y: x });
      const flipped = mapPoint(frameToSource(mirror(crop), source), { x: 1 - x, y });
      expect(Math.max(distance(spot, turned), distance(spot, flipped))).toBeLessThan(0.001);
    }),
  );
});

test('straightening and straightening back gives the same crop', () => {
  const crop = { ...neutralRecipe.crop, x: 0.5, y: 0, w: 0.5, h: 0.4 };
  expect(tilt(tilt(crop, 'angle', 30, photo), 'angle', 0, photo)).toEqual(crop);
});

test('an aspect takes the largest frame, either way up', () => {
  const wide = cropToAspect(neutralRecipe.crop, '3:2', photo);
  expect(croppedSize(wide, photo)).toEqual({ width: 4000, height: 2667 });
  expect(croppedSize(swapOrientation(wide, photo), photo)).toEqual({ width: 2000, height: 3000 });
});

test('a frame dragged into an edge slides along it', () => {
  const crop = { ...neutralRecipe.crop, x: 0.1, y: 0.1, w: 0.5, h: 0.5 };
  const moved = dragFrame(crop, { x: 0, y: 0 }, { x: -0.4, y: 0.3 }, photo);
  expect(distance(moved, { x: 0, y: 0.4 })).toBeLessThan(1e-9);
});
