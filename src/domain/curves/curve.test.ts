import fc from 'fast-check';
import { expect, test } from 'vitest';
import { straightCurve, type Curve } from '../recipe/recipe';
import { partialLookSchema } from '../recipe/schema';
import { curveSampler } from './curve';
import { addPoint, movePoint, removePoint, roomiestSpot } from './curve-editing';

const coordinate = fc.integer({ min: -20, max: 120 }).map((value) => value / 100);
const point = fc.record({ x: coordinate, y: coordinate });
const edit = fc.oneof(
  {
    weight: 3,
    arbitrary: point.map((at) => (curve: Curve) => addPoint(curve, at)?.curve ?? curve),
  },
  fc.tuple(fc.nat(), point).map(
    ([index, to]) =>
      (curve: Curve) =>
        movePoint(curve, index % curve.length, to),
  ),
  fc.nat().map((index) => (curve: Curve) => removePoint(curve, index % curve.length)),
);
const curves = fc
  .array(edit, { maxLength: 60, size: 'max' })
  .map((edits) => edits.reduce((curve, next) => next(curve), straightCurve));

test('points never cross, share an x or leave the graph', () => {
  fc.assert(
    fc.property(curves, (luma) => {
      expect(partialLookSchema.allows({ curves: { luma } })).toBe(true);
    }),
  );
});

test('a curve takes sixteen points and no more', () => {
  let curve = straightCurve;
  for (let tap = 0; tap < 20; tap++)
    curve = addPoint(curve, { x: roomiestSpot(curve), y: 0.5 })?.curve ?? curve;
  expect(curve).toHaveLength(16);
});

test('the line passes through every point and never overshoots between them', () => {
  fc.assert(
    fc.property(curves, fc.integer({ min: 1, max: 99 }), (curve, percent) => {
      const sample = curveSampler(curve);
      curve.slice(1).forEach((to, index) => {
        const from = curve[index];
        const y = sample(from.x + ((to.x - from.x) * percent) / 100);
        expect(sample(to.x)).toBeCloseTo(to.y, 9);
        expect((y - from.y) * (y - to.y)).toBeLessThan(1e-12);
      });
    }),
  );
});

test('the straight curve changes nothing', () => {
  expect(curveSampler(straightCurve)(0.3)).toBeCloseTo(0.3, 12);
});
