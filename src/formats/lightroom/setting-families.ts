import type { ImportReport } from '../imported-preset';
import { OLDER_PROCESS_KEY } from './older-process';
import { AUTO_TONE_KEYS } from './settings-in-force';

/** Settings that share a line of the report: its name, their keys, and a note on their fate. */
export type Family = readonly [setting: string, keys: RegExp, note?: string];

const IN_CURVES = 'Folded into the curves';
const IN_LUT = 'Baked into a LUT';
const OF_ONE_PHOTO = 'Fits only the photo it was made on';
const NO_CONTROL = 'This app has no such control';

export const COLOR_ONLY_KEYS = /^(Vibrance$|Saturation$|(Hue|Saturation|Luminance)Adjustment)/;
export const MONOCHROME_ONLY_KEYS = /^(GrayMixer|AutoGrayscaleMix)/;

const BAND = '(Red|Orange|Yellow|Green|Aqua|Blue|Purple|Magenta)';

export const families: Readonly<Record<keyof ImportReport, readonly Family[]>> = {
  carried: [
    ['Exposure', /^Exposure2012$/],
    ['Contrast', /^Contrast2012$/],
    ['Highlights', /^Highlights2012$/],
    ['Shadows', /^Shadows2012$/],
    ['Whites', /^Whites2012$/],
    ['Blacks', /^Blacks2012$/],
    ['Temperature', /^IncrementalTemperature$/],
    ['Tint', /^IncrementalTint$/],
    ['Vibrance', /^Vibrance$/],
    ['Saturation', /^Saturation$/],
    ['Tone curve', /^ToneCurve(PV|Name)2012$/],
    ['RGB curves', /^ToneCurvePV2012(Red|Green|Blue)$/],
    ['Color mixer', new RegExp(`^(Hue|Saturation|Luminance)Adjustment${BAND}$`)],
    ['Split toning', /^(SplitToning(Shadow|Highlight)Saturation|ColorGrade(Shadow|Highlight)Sat)$/],
    ['Clarity', /^Clarity2012$/],
    ['Sharpening', /^Sharpness$/],
    ['Grain', /^GrainAmount$/],
    ['Vignette', /^PostCropVignetteAmount$/],
  ],
  approximated: [
    ['Older process version', new RegExp(`^${OLDER_PROCESS_KEY}$`), 'Converted to today’s sliders'],
    ['Auto tone', AUTO_TONE_KEYS, 'Set to typical values; Auto in Adjust fits each photo'],
    ['Parametric curve', /^Parametric(Shadows|Darks|Lights|Highlights)$/, IN_CURVES],
    [
      'Black-and-white mix',
      new RegExp(`^GrayMixer${BAND}$`),
      'Folded into the Color Mixer’s luminance',
    ],
    ['Midtone grading', /^ColorGradeMidtoneSat$/, IN_CURVES],
    ['Global grading', /^ColorGradeGlobalSat$/, IN_CURVES],
    ['Grading luminance', /^ColorGrade(Shadow|Midtone|Highlight|Global)Lum$/, IN_CURVES],
    ['Texture', /^Texture$/, 'Folded into Clarity and Sharpness'],
    ['Dehaze', /^Dehaze$/, `${IN_LUT}, with some Clarity`],
    ['Calibration', /^(ShadowTint|(Red|Green|Blue)(Hue|Saturation))$/, IN_LUT],
    ['Lens vignetting', /^VignetteAmount$/, 'Folded into Vignette'],
  ],
  leftOut: [
    ['White balance in kelvin', /^(Temperature|Tint|WhiteBalance)$/, OF_ONE_PHOTO],
    ['Masks', /BasedCorrections$|^(Range|Depth)Ma/, 'They select parts of one photo'],
    ['Healing', /^(Retouch|RedEye|RemoveAreas)/, OF_ONE_PHOTO],
    ['Crop and geometry', /^(HasCrop$|CropAngle$|Perspective)/, OF_ONE_PHOTO],
    [
      'Lens corrections',
      /^(LensProfileEnable|LensManual|AutoLateralCA|ChromaticAberration|Defringe(\w+Amount)?$)/,
      'They belong to one lens',
    ],
    [
      'Camera profile',
      /^(CameraProfile|Profile|ProfileName|Look|LookName|LookTable|RGBTable)$/,
      'Needs Lightroom',
    ],
    ['Noise reduction', /^(LuminanceSmoothing|ColorNoiseReduction)$/, NO_CONTROL],
    ['Point color', /^(PointColors|ColorVariance)$/, NO_CONTROL],
    ['Lens blur', /^LensBlur$/, 'Background blur in Selective comes closest'],
    ['HDR editing', /^HDREditMode$/, 'This app edits in standard range'],
    ['Automatic black-and-white mix', /^AutoGrayscaleMix$/, NO_CONTROL],
    ['Curve saturation', /^CurveRefineSaturation$/, NO_CONTROL],
    ['Grading blending', /^ColorGradeBlending$/, NO_CONTROL],
    ['Sharpening fine-tuning', /^Sharpen/, NO_CONTROL],
    ['Grain roughness', /^Grain(Frequency|Roughness)$/, NO_CONTROL],
    ['Vignette shape', /^PostCropVignette(Feather|Roundness|Style|HighlightContrast)$/, NO_CONTROL],
  ],
};

/** Keys that describe the file, or only qualify a setting that has a line of its own. */
export const silentKeys: readonly RegExp[] = [
  /^(Name|ShortName|SortName|Group|Description|Cluster|UUID|Copyright|ContactInfo|Preset|PresetType)$/,
  /^(Supports|Requires|ShowIn|Enable|AsShot|Custom|Table_|Upright|Crop|SDR|HDRMax|Toggle|DefaultAuto)/,
  /^((Process|Compatible|AutoWhite)?Version|HasSettings|AlreadyApplied|RawFileName|Converter|Stubbed)$/,
  /^(CameraModelRestriction|OverrideLookVignette|orientation|ConvertToGrayscale|Treatment)$|Digest/,
  /^(LensProfile|Defringe\w+Hue|(Luminance|Color)NoiseReduction|ExtendedToneCurve|RGBTableAmount)/,
  /^(Parametric\w+Split|Grain(Size|Seed)|(PostCrop)?VignetteMidpoint)$/,
  /^(SplitToning|ColorGrade)(Balance|(Shadow|Midtone|Highlight|Global)Hue)$/,
];

/** Values that change nothing, for the keys where that is not just 0, false or empty. */
export const restingValues: ReadonlyMap<string, RegExp> = new Map([
  ['WhiteBalance', /^(As Shot|Custom)$/],
  ['CameraProfile', /^(Embedded|Default Color)$/],
  ['ToneCurveName2012', /^(?!(Medium|Strong) Contrast$)/],
  ['PointColors', /^[-10., ]*$/],
  ['ColorVariance', /^[-50., ]*$/],
  ['PerspectiveScale', /^100$/],
  ['CurveRefineSaturation', /^100$/],
  ['ColorGradeBlending', /^50$/],
  ['SharpenRadius', /^\+?1(\.0+)?$/],
  ['SharpenDetail', /^25$/],
  ['GrainFrequency', /^50$/],
  ['PostCropVignetteFeather', /^50$/],
  ['PostCropVignetteStyle', /^1$/],
  ['Amount', /^1(\.0+)?$/],
]);
