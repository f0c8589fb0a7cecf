import { isKelvin } from '../kelvin';
import { upgradeProcess } from './older-process';
import {
  groupAt,
  isOff,
  isOn,
  keysLike,
  numberAt,
  textAt,
  without,
  type Settings,
} from './settings';

/** A panel's switch turns off its sliders and leaves their values in the file. */
const panelSwitches = {
  EnableToneCurve: /^(ToneCurve|Parametric)/,
  EnableColorAdjustments: /^(Hue|Saturation|Luminance)Adjustment/,
  EnableGrayscaleMix: /^GrayMixer/,
  EnableSplitToning: /^(SplitToning|ColorGrade)/,
  EnableDetail: /^Sharp/,
  EnableEffects: /^(Grain|PostCropVignette)/,
  EnableLensCorrections: /^Vignette/,
  EnableCalibration: /^(ShadowTint|(Red|Green|Blue)(Hue|Saturation))$/,
};

/** About what Lightroom's Auto does to an evenly lit photo. */
const typicalAutoTone = {
  Contrast2012: '6',
  Highlights2012: '-50',
  Shadows2012: '45',
  Whites2012: '15',
  Blacks2012: '-15',
};

const MONOCHROME_NAME = /monochrom|gr[ae]yscale|^B&W|black (&|and) white|acros/i;

export function isMonochrome(settings: Settings): boolean {
  const look = groupAt(settings, 'Look');
  const names = [
    textAt(look, 'Name'),
    textAt(settings, 'Treatment'),
    textAt(settings, 'CameraProfile'),
  ];
  return (
    [settings, groupAt(look, 'Parameters')].some((each) => isOn(each, 'ConvertToGrayscale')) ||
    names.some((name) => MONOCHROME_NAME.test(name))
  );
}

/** Some tools write a relative white balance under the names of the absolute one. */
function withRelativeWhiteBalance(settings: Settings): Settings {
  const temperature = numberAt(settings, 'Temperature');
  if (temperature === undefined || isKelvin(temperature)) return settings;
  const moved = keysLike(settings, /^(Temperature|Tint)$/).map((key): [string, string] => [
    `Incremental${key}`,
    textAt(settings, key),
  ]);
  return new Map([...moved, ...without(settings, /^(Temperature|Tint)$/)]);
}

export const AUTO_TONE_KEYS = /^Auto(Tone|Exposure|Brightness|Contrast|Shadows)$/;

function withAutoTone(settings: Settings): Settings {
  const isAuto = keysLike(settings, AUTO_TONE_KEYS).some((key) => isOn(settings, key));
  const unset = Object.entries(typicalAutoTone).filter(([key]) => !numberAt(settings, key));
  return isAuto ? new Map([...settings, ...unset]) : settings;
}

/** The settings that Lightroom would apply, under the names of today's process version. */
export function settingsInForce(written: Settings): Settings {
  const enabled = Object.entries(panelSwitches)
    .filter(([name]) => isOff(written, name))
    .reduce((settings, [, sliders]) => without(settings, sliders), written);
  return withAutoTone(withRelativeWhiteBalance(upgradeProcess(enabled)));
}
