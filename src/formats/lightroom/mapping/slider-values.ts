import { convertRgbToHsv } from 'culori/fn';
import { onSlider } from '../../../domain/color/white-balance';
import { mix, sumOf } from '../../../domain/numbers';
import { sliderRows, type SliderPath } from '../../../domain/recipe/fields';
import {
  basicParameters,
  effectParameters,
  hueBands,
  wheelParameters,
  type Parameter,
} from '../../../domain/recipe/parameters';
import type { Tint, Values } from '../../../domain/recipe/recipe';
import { keysOf } from '../../../domain/records';
import { numberAt, type Settings } from '../settings';
import { isMonochrome } from '../settings-in-force';
import { castOfHue } from './working-space';

/** For each of our sliders, Lightroom's keys that add up to it, and our steps for one of theirs. */
type Sources = Partial<Record<SliderPath, Readonly<Record<string, number>>>>;

/** Gains other than 1, here and below, are fitted to Lightroom's own renders of real presets. */
const sharedSources: Sources = {
  'basic.exposure': { Exposure2012: 1 },
  'basic.contrast': { Contrast2012: 1 },
  'basic.highlights': { Highlights2012: 1 },
  'basic.shadows': { Shadows2012: 0.8 },
  'basic.whites': { Whites2012: 1 },
  'basic.blacks': { Blacks2012: 0.55 },
  'basic.temperature': { IncrementalTemperature: 1.4 },
  'basic.tint': { IncrementalTint: 1.5 },
  'grading.balance': { SplitToningBalance: 1, ColorGradeBalance: 1 },
  'effects.clarity': { Clarity2012: 1.2, Texture: 0.25, Dehaze: 0.25 },
  'effects.sharpness': { Sharpness: 0.4, Texture: 0.3 },
  'effects.grain': { GrainAmount: 1 },
  'effects.grainSize': { GrainSize: 1 },
};

const TONING_GAIN = 0.5;
const VIGNETTE_GAIN = { darkening: 2.2, lightening: 1, lens: 0.4 };
/** Lightroom writes exposure in hundredths of a stop. */
const EXPOSURE_STEP = 0.01;

const bandSources = (slider: string, prefix: string): Sources =>
  Object.fromEntries(
    hueBands.map(({ name }, band) => [`mixer.${band}.${slider}`, { [prefix + name]: 1 }]),
  );

const colorSources: Sources = {
  ...sharedSources,
  'basic.vibrance': { Vibrance: 1 },
  'basic.saturation': { Saturation: 1 },
  ...bandSources('hue', 'HueAdjustment'),
  ...bandSources('sat', 'SaturationAdjustment'),
  ...bandSources('lum', 'LuminanceAdjustment'),
};

const monochromeSources: Sources = { ...sharedSources, ...bandSources('lum', 'GrayMixer') };

const rowOf = (path: SliderPath): Parameter =>
  path === 'basic.exposure' ? { ...sliderRows[path], step: EXPOSURE_STEP } : sliderRows[path];

/** Only the sliders that the preset names: those decide which groups it holds. */
function valuesFrom(sources: Sources, settings: Settings): Values {
  const entries = keysOf(sources).flatMap((path) => {
    const parts = Object.entries(sources[path] ?? {}).flatMap(([key, gain]) => {
      const value = numberAt(settings, key);
      return value === undefined ? [] : gain * value;
    });
    return parts.length > 0 ? [[path, onSlider(sumOf(parts), rowOf(path))] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** Lightroom's two vignettes as one, with its midpoint nearer that of the stronger. */
function vignetteValues(settings: Settings): Values {
  if (numberAt(settings, 'PostCropVignetteAmount', 'VignetteAmount') === undefined) return {};
  const { vignette, vignetteMid } = effectParameters;
  const amount = numberAt(settings, 'PostCropVignetteAmount') ?? 0;
  const ofEffects = onSlider(
    amount * VIGNETTE_GAIN[amount < 0 ? 'darkening' : 'lightening'],
    vignette,
  );
  const ofLens = onSlider(
    (numberAt(settings, 'VignetteAmount') ?? 0) * VIGNETTE_GAIN.lens,
    vignette,
  );
  const lensShare = ofLens === 0 ? 0 : Math.abs(ofLens) / (Math.abs(ofLens) + Math.abs(ofEffects));
  const midpointAt = (key: string): number =>
    onSlider(numberAt(settings, key) ?? vignetteMid.neutral, vignetteMid);
  const midpoint = mix(
    midpointAt('PostCropVignetteMidpoint'),
    midpointAt('VignetteMidpoint'),
    lensShare,
  );
  return {
    'effects.vignette': onSlider(ofEffects + ofLens, vignette),
    'effects.vignetteMid': Math.round(midpoint),
  };
}

/** Lightroom keeps these two wheels under their old names; other tools use the new ones. */
function tintOf(settings: Settings, wheel: string): Tint | undefined {
  const sat = numberAt(settings, `SplitToning${wheel}Saturation`, `ColorGrade${wheel}Sat`);
  if (sat === undefined) return undefined;
  const cast = castOfHue(
    numberAt(settings, `SplitToning${wheel}Hue`, `ColorGrade${wheel}Hue`) ?? 0,
  );
  const [r, g, b] = cast.map((value) => value - Math.min(...cast));
  const { h = 0, v: chroma } = convertRgbToHsv({ r, g, b });
  return {
    hue: onSlider(h, wheelParameters.hue),
    sat: onSlider(sat * chroma * TONING_GAIN, wheelParameters.sat),
  };
}

export function sliderValues(settings: Settings): Values {
  const [shadows, highlights] = [tintOf(settings, 'Shadow'), tintOf(settings, 'Highlight')];
  const monochrome = isMonochrome(settings);
  return {
    ...valuesFrom(monochrome ? monochromeSources : colorSources, settings),
    ...vignetteValues(settings),
    ...(monochrome && { 'basic.saturation': basicParameters.saturation.min }),
    ...(shadows && { 'grading.shadows': shadows }),
    ...(highlights && { 'grading.highlights': highlights }),
  };
}
