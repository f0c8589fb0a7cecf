import { expect, test } from 'vitest';
import { defaultExportOptions, exportSize, optionsInForce } from './export-options';
import { defaultLimits } from './limits';
import { neutralRecipe } from './recipe/recipe';

test.each([null, 20_000])('an export stops at 12,000 pixels when the chosen edge is %s', (edge) => {
  const panorama = { width: 24_000, height: 6_000 };
  expect(exportSize(panorama, edge, defaultLimits)).toEqual({ width: 12_000, height: 3_000 });
});

test('low memory brings full size down to 6,000 pixels, and leaves a smaller choice alone', () => {
  const edgeInForce = (edge: number | null) =>
    optionsInForce({ ...defaultExportOptions, edge }, neutralRecipe, true, defaultLimits).edge;
  expect([null, 1080].map(edgeInForce)).toEqual([6_000, 1080]);
});
