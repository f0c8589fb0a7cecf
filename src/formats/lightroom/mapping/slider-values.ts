import { clamp, roundTo } from '../../../domain/numbers';
import { sliderRows, type SliderPath } from '../../../domain/recipe/fields';
import {
  basicParameters,
  hueBands,
  wheelParameters,
  type Parameter,
} from '../../../domain/recipe/parameters';
import type { Tint, Values } from '../../../domain/recipe/recipe';
import { keysOf } from '../../../domain/records';
import { numberAt, type Settings } from '../settings';
import { isMonochrome } from '../settings-in-force';
import { response } from './response';

/** Lightroom's keys that add up to one of our sliders, each with its gain. */
type Sources = Readonly<Record<string, number>>;
type SourceTable = Partial<Record<SliderPath, Sources>>;

/** Lightroom writes exposure in hundredths of a stop. */
const FINEST_STEP = 0.01;

const { gain } = response;

const sharedSources = (): SourceTable => ({
  'basic.exposure': { Exposure2012: 1 },
  'basic.contrast': { Contrast2012: 1 },
  'basic.highlights': { Highlights2012: 1 },
  'basic.shadows': { Shadows2012: gain.shadows },
  'basic.whites': { Whites2012: gain.whites },
  'basic.blacks': { Blacks2012: gain.blacks },
  'basic.temperature': { IncrementalTemperature: gain.temperature },
  'basic.tint': { IncrementalTint: gain.tint },
  'grading.balance': { SplitToningBalance: 1, ColorGradeBalance: 1 },
  'effects.clarity': { Clarity2012: gain.clarity, Texture: gain.textureAsClarity },
  'effects.sharpness': { Sharpness: gain.sharpness, Texture: gain.textureAsSharpness },
  'effects.grain': { GrainAmount: 1 },
  'effects.grainSize': { GrainSize: 1 },
  'effects.vignette': { PostCropVignetteAmount: gain.vignette, VignetteAmount: gain.lensVignette },
  'effects.vignetteMid': { PostCropVignetteMidpoint: 1 },
});

const bandSources = (slider: string, prefix: string, weight: number): SourceTable =>
  Object.fromEntries(
    hueBands.map(({ name }, band) => [`mixer.${band}.${slider}`, { [prefix + name]: weight }]),
  );

const colorSources = (): SourceTable => ({
  'basic.vibrance': { Vibrance: gain.vibrance },
  'basic.saturation': { Saturation: gain.saturation },
  ...bandSources('hue', 'HueAdjustment', 1),
  ...bandSources('sat', 'SaturationAdjustment', gain.bandSat),
  ...bandSources('lum', 'LuminanceAdjustment', gain.bandLum),
});

const monochromeSources = (): SourceTable => bandSources('lum', 'GrayMixer', gain.grayMix);

const onSlider = (value: number, { min, max, step }: Parameter): number =>
  roundTo(clamp(value, min, max), Number.isInteger(step) ? step : FINEST_STEP);

/** Only the sliders that the preset names: those decide which groups it holds. */
function valuesFrom(table: SourceTable, settings: Settings): Values {
  const entries = keysOf(table).flatMap((path) => {
    const named = Object.entries(table[path] ?? {}).filter(
      ([key]) => numberAt(settings, key) !== undefined,
    );
    const sum = named.reduce(
      (total, [key, weight]) => total + weight * (numberAt(settings, key) ?? 0),
      0,
    );
    return named.length > 0 ? [[path, onSlider(sum, sliderRows[path])] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** Lightroom keeps these two wheels under their old names; other tools use the new ones. */
function tintOf(settings: Settings, wheel: string): Tint | undefined {
  const hue = numberAt(settings, `SplitToning${wheel}Hue`, `ColorGrade${wheel}Hue`) ?? 0;
  const sat = numberAt(settings, `SplitToning${wheel}Saturation`, `ColorGrade${wheel}Sat`);
  if (sat === undefined) return undefined;
  return {
    hue: onSlider(hue, wheelParameters.hue),
    sat: onSlider(sat * gain.toning, wheelParameters.sat),
  };
}

export function sliderValues(settings: Settings): Values {
  const [shadows, highlights] = [tintOf(settings, 'Shadow'), tintOf(settings, 'Highlight')];
  const treatment: Values = isMonochrome(settings)
    ? {
        ...valuesFrom(monochromeSources(), settings),
        'basic.saturation': basicParameters.saturation.min,
      }
    : valuesFrom(colorSources(), settings);
  return {
    ...valuesFrom(sharedSources(), settings),
    ...treatment,
    ...(shadows && { 'grading.shadows': shadows }),
    ...(highlights && { 'grading.highlights': highlights }),
  };
}
