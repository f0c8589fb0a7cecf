import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inPixels, placePicture, zoomFor } from './zoom';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const sizes = (min: number, max: number) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const zooms = fc.record({
  scale: between(1, 40),
  center: fc.record({ x: between(-1, 2), y: between(-1, 2) }),
});
const views = fc.record({ picture: sizes(1, 16_000), box: sizes(100, 1400), zoom: zooms });

test('what is drawn is whole pixels of the picture, inside the box, and never nothing', () => {
  fc.assert(
    fc.property(views, fc.constantFrom(1, 2, 2.625, 3), ({ picture, box, zoom }, ratio) => {
      const { origin, size, region } = inPixels(placePicture(picture, box, zoom), box, ratio);
      expect(Object.values(region).every(Number.isInteger)).toBe(true);
      expect(
        Math.min(region.x, region.y, region.width - 1, region.height - 1),
      ).toBeGreaterThanOrEqual(0);
      expect(region.x + region.width).toBeLessThanOrEqual(size.width);
      expect(origin.y + region.y + region.height).toBeLessThanOrEqual(
        Math.round(box.height * ratio),
      );
    }),
  );
});

test('the zoom for a place puts the picture at that place', () => {
  fc.assert(
    fc.property(views, ({ picture, box, zoom }) => {
      const place = placePicture(picture, box, zoom);
      const again = placePicture(picture, box, zoomFor(place, box));
      for (const side of ['x', 'y', 'width'] as const) expect(again[side]).toBeCloseTo(place[side]);
    }),
  );
});
