import { expect, test } from 'vitest';
import { FILMSTRIP_HEIGHT, layOutPanel, TABS_HEIGHT, TOP_BAR_HEIGHT } from './layout';

const NOTCH_AND_HOME_BAR = 47 + 34;

test.each([0, NOTCH_AND_HOME_BAR, NOTCH_AND_HOME_BAR + FILMSTRIP_HEIGHT])(
  'at 390 × 844 with %i points taken, the photo keeps over half of the height',
  (taken) => {
    const panel = layOutPanel({ width: 390, height: 844 }, taken);
    const panelHeight = panel.isBeside ? NaN : panel.height;
    expect(taken + TOP_BAR_HEIGHT + panelHeight + TABS_HEIGHT).toBeLessThan(844 / 2);
  },
);

test.each([
  { width: 820, height: 1180 },
  { width: 667, height: 375 },
])('at $width × $height the panel is beside the photo', (window) => {
  expect(layOutPanel(window, 0).isBeside).toBe(true);
});
