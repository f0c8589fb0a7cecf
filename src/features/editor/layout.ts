import { clamp } from '../../domain/numbers';
import type { Size } from '../../domain/plane';

export const TOP_BAR_HEIGHT = 48;
export const FILMSTRIP_HEIGHT = 52;
export const TABS_HEIGHT = 54;
export const TAB_RAIL_WIDTH = 76;

const TABLET = { width: 700, height: 560 };
const PHOTO_SHARE = 0.52;
const PANEL_HEIGHT = { least: 176, most: 252 };
const PANEL_WIDTH = { least: 312, most: 360, share: 0.36 };

/** A tablet or a desktop window: the panel beside the photo has height to spare. */
export const isRoomy = ({ width, height }: Size): boolean =>
  width >= TABLET.width && height >= TABLET.height;

export type PanelLayout =
  | { readonly isBeside: true; readonly width: number }
  | { readonly isBeside: false; readonly height: number };

/** Under the photo, the panel takes what leaves the photo over half of the window's height. */
export function layOutPanel(window: Size, takenHeight: number): PanelLayout {
  if (window.width >= TABLET.width || window.width > window.height) {
    const { least, most, share } = PANEL_WIDTH;
    return { isBeside: true, width: clamp(Math.round(window.width * share), least, most) };
  }
  const spare = window.height * (1 - PHOTO_SHARE) - TOP_BAR_HEIGHT - TABS_HEIGHT - takenHeight;
  return {
    isBeside: false,
    height: clamp(Math.round(spare), PANEL_HEIGHT.least, PANEL_HEIGHT.most),
  };
}
