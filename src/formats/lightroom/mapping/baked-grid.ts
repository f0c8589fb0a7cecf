import { gridOf, type ColorGrid } from '../../../domain/color/lut-grid';
import { luminanceOf, mapRgb } from '../../../domain/color/srgb';
import { mix, smoothstep } from '../../../domain/numbers';
import type { Rgb } from '../../../domain/pixels';
import { amountAt, type Settings } from '../settings';
import { fromWorkingSpace, toWorkingSpace } from './working-space';

/** Both effects are smooth, so a coarse grid holds them, and a pack's LUTs stay small. */
const GRID_SIZE = 17;

/** How much of a primary moves into the other two channels at the end of a slider. */
const PRIMARY_HUE_REACH = 0.28;
const PRIMARY_SATURATION_REACH = 0.35;
/** Stops of green that Shadow Tint takes out of the darkest tones, and the light where it ends. */
const SHADOW_TINT = { stops: 0.25, end: 0.2 };
/** At the end of the Dehaze slider, as fitted to Lightroom's own renders. */
const REMOVED_HAZE = {
  /** The share of a color's darkest channel that counts as haze. */
  veil: 0.71,
  /** How bright the haze itself is, where 1 is white. */
  airlight: 1.15,
  /** Lightroom gives back some of the lost light, and takes back some of the gained color. */
  brightening: 0.16,
  fading: 0.25,
};
/** The gray that negative Dehaze mixes in, and its share at the end of the slider. */
const ADDED_HAZE = { light: 0.75, share: 0.4 };

type Step = (light: Rgb) => Rgb;

/** Each primary turns toward its neighbor and away from gray, while gray itself stays. */
function calibration(settings: Settings): Step | null {
  const primaries = ['Red', 'Green', 'Blue'].map((name) => ({
    turn: PRIMARY_HUE_REACH * amountAt(settings, `${name}Hue`),
    purity: PRIMARY_SATURATION_REACH * amountAt(settings, `${name}Saturation`),
  }));
  if (primaries.every(({ turn, purity }) => turn === 0 && purity === 0)) return null;
  return (light) =>
    mapRgb(light, (value, channel) => {
      const [next, previous] = [(channel + 1) % 3, (channel + 2) % 3];
      const fromPrevious = primaries[previous].turn - primaries[previous].purity;
      const fromNext = -primaries[next].turn - primaries[next].purity;
      return value + fromPrevious * (light[previous] - value) + fromNext * (light[next] - value);
    });
}

function shadowTint(amount: number): Step | null {
  if (amount === 0) return null;
  return ([red, green, blue]) => {
    const depth = 1 - smoothstep(0, SHADOW_TINT.end, green);
    return [red, green * 2 ** (-SHADOW_TINT.stops * amount * depth), blue];
  };
}

/** The dark channel prior, color by color: the brighter its darkest channel, the hazier it is. */
function removeHaze(light: Rgb, amount: number): Rgb {
  const { veil, airlight, brightening, fading } = REMOVED_HAZE;
  const haze = amount * veil * Math.max(0, Math.min(...light));
  const gain = (1 + brightening * amount) / (1 - haze / airlight);
  const clear = mapRgb(light, (value) => (value - haze) * gain);
  const gray = luminanceOf(clear);
  return mapRgb(clear, (value) => mix(value, gray, fading * amount));
}

function dehaze(amount: number): Step | null {
  if (amount === 0) return null;
  if (amount > 0) return (light) => removeHaze(light, amount);
  // Haze in linear light shows most at its first steps, so the slider eases in.
  const share = ADDED_HAZE.share * (-amount) ** 1.7;
  return (light) => mapRgb(light, (value) => Math.max(value, mix(value, ADDED_HAZE.light, share)));
}

/**
 * Calibration and Dehaze fit none of our controls. Lightroom applies them before its other color
 * settings, which is just where a recipe's LUT stands.
 */
export function bakedGrid(settings: Settings): ColorGrid | null {
  const steps = [
    shadowTint(amountAt(settings, 'ShadowTint')),
    calibration(settings),
    dehaze(amountAt(settings, 'Dehaze')),
  ].filter((step) => step !== null);
  if (steps.length === 0) return null;
  return gridOf(GRID_SIZE, (color) =>
    fromWorkingSpace(steps.reduce((light, step) => step(light), toWorkingSpace(color))),
  );
}
