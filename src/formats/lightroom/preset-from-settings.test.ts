import { convertRgbToHsv } from 'culori/fn';
import { afterAll, describe, expect, test } from 'vitest';
import { xmpList, xmpMask, xmpText } from '../../../test/support/preset-files';
import { skia } from '../../../test/support/skia';
import { defaultLimits } from '../../domain/limits';
import type { Rgb } from '../../domain/pixels';
import { applyPreset } from '../../domain/recipe/applying';
import { neutralRecipe } from '../../domain/recipe/recipe';
import { groupsOf } from '../../domain/recipe/values';
import { loadLut, packLut } from '../../engine/lut-atlas';
import { Renderer } from '../../engine/renderer';
import { lookOf } from '../imported-preset';
import { presetFromSettings } from './preset-from-settings';
import { readXmp } from './xmp';

type Xmp = Parameters<typeof xmpText>;

const renderer = new Renderer(skia, defaultLimits);
afterAll(() => renderer.dispose());

const presetOf = (...xmp: Xmp) =>
  presetFromSettings(readXmp(xmpText(...xmp)), { name: 'Test', pack: null });
const gray = (tone: number): Rgb => [tone, tone, tone];
const sky: Rgb = [0.4, 0.55, 0.85];

/** What the app's renderer makes of one color under the imported preset. */
async function rendered(color: Rgb, ...xmp: Xmp) {
  const preset = presetOf(...xmp);
  const recipe = applyPreset(neutralRecipe, {
    id: 'test',
    recipe: await lookOf(preset, async () => 'lut'),
  });
  const lut = preset.lut && loadLut(skia, packLut(preset.lut.table));
  const [[r, g, b]] = renderer.mapColors({ recipe, lut }, [color]);
  lut?.dispose();
  return { r, g, b, h: 0, ...convertRgbToHsv({ r, g, b }) };
}

function reportOf(...xmp: Xmp) {
  const { carried, approximated, leftOut } = presetOf(...xmp).report!;
  return [carried, approximated, leftOut].map((lines) => lines.map(({ setting }) => setting));
}

describe('settings that a recipe lacks', () => {
  test('the parametric curve moves its own region, which follows the splits', async () => {
    expect((await rendered(gray(0.15), { ParametricShadows: 100 })).v).toBeGreaterThan(0.2);
    expect((await rendered(gray(0.55), { ParametricShadows: 100 })).v).toBeCloseTo(0.55, 2);
    const moved = {
      ParametricShadows: 100,
      ParametricShadowSplit: 60,
      ParametricMidtoneSplit: 80,
      ParametricHighlightSplit: 90,
    };
    expect((await rendered(gray(0.55), moved)).v).toBeGreaterThan(0.6);
  });

  test('calibration turns a primary and leaves gray alone', async () => {
    const settings = { BlueHue: -80, BlueSaturation: 40 };
    const [plain, calibrated] = [
      await rendered(sky, { Vibrance: 0 }),
      await rendered(sky, settings),
    ];
    expect(calibrated.h).toBeLessThan(plain.h - 10);
    expect(calibrated.s).toBeGreaterThan(plain.s);
    expect((await rendered(gray(0.5), settings)).s).toBeLessThan(0.005);
  });

  test('dehaze deepens a sky, and below zero lifts the blacks', async () => {
    const clear = await rendered(sky, { Dehaze: 60 });
    expect(clear.r).toBeLessThan(0.35);
    expect(clear.s).toBeGreaterThan(0.6);
    expect((await rendered(gray(0), { Dehaze: -50 })).v).toBeGreaterThan(0.1);
  });

  test('midtone grading tints the middle, and global grading the shadows too', async () => {
    const midtones = { ColorGradeMidtoneHue: 120, ColorGradeMidtoneSat: 50 };
    const middle = await rendered(gray(0.5), midtones);
    const dark = await rendered(gray(0.06), midtones);
    const global = await rendered(gray(0.06), {
      ColorGradeGlobalHue: 120,
      ColorGradeGlobalSat: 50,
    });
    expect(middle.g - middle.r).toBeGreaterThan(0.1);
    expect(dark.g - dark.r).toBeLessThan(0.025);
    expect(global.g - global.r).toBeGreaterThan(0.04);
  });

  test('grading luminance moves its own end of the scale', async () => {
    expect((await rendered(gray(0.05), { ColorGradeShadowLum: 60 })).v).toBeGreaterThan(0.1);
    expect((await rendered(gray(0.9), { ColorGradeShadowLum: 60 })).v).toBeCloseTo(0.9, 2);
  });

  test('texture becomes clarity, and AutoTone fills only the sliders left at zero', () => {
    expect(presetOf({ Texture: 80 }).recipe.effects?.clarity).toBeGreaterThan(10);
    expect(presetOf({ AutoTone: 'True', Contrast2012: 30 }).recipe.basic).toMatchObject({
      contrast: 30,
      highlights: -50,
    });
  });

  test('an older process at its defaults changes nothing, and its sliders carry over', async () => {
    const defaults = {
      ProcessVersion: '5.7',
      Brightness: 50,
      Contrast: 25,
      Shadows: 5,
      ToneCurveName: 'Medium Contrast',
    };
    expect((await rendered(gray(0.2), defaults)).v).toBeCloseTo(0.2, 2);
    const { basic } = presetOf({
      ...defaults,
      Exposure: 0.5,
      Brightness: 70,
      Contrast: 45,
      HighlightRecovery: 50,
    }).recipe;
    expect(basic).toMatchObject({ exposure: 0.8, contrast: 20, highlights: -30 });
    expect(
      presetOf({ ProcessVersion: '6.7', Contrast: 90, Contrast2012: 10 }).recipe.basic,
    ).toEqual({ contrast: 10 });
  });
});

test('sliders that another tool wrote without their year are not taken for older ones', () => {
  expect(presetOf({ Contrast: 10, Highlights: -20, Shadows: 50 }).recipe.basic).toEqual(
    presetOf({ Contrast2012: 10, Highlights2012: -20, Shadows2012: 50 }).recipe.basic,
  );
});

describe('black and white', () => {
  test.each<Xmp>([
    [{ ConvertToGrayscale: 'True' }, ''],
    [{ Treatment: 'Monochrome' }, ''],
    [{}, '<crs:Look><rdf:Description crs:Name="Adobe Monochrome"/></crs:Look>'],
    [
      {},
      '<crs:Look rdf:parseType="Resource"><crs:Parameters crs:ConvertToGrayscale="True"/></crs:Look>',
    ],
  ])('is signalled by %j %s', async (...xmp) => {
    expect((await rendered(sky, ...xmp)).s).toBeLessThan(0.005);
  });

  test('keeps its mix and its toning', async () => {
    const plain = { ConvertToGrayscale: 'True' };
    const darkSky = await rendered(sky, { ...plain, GrayMixerBlue: -60 });
    expect(darkSky.v).toBeLessThan((await rendered(sky, plain)).v - 0.1);
    const sepia = await rendered(sky, {
      ...plain,
      SplitToningHighlightHue: 45,
      SplitToningHighlightSaturation: 40,
    });
    expect(sepia.r - sepia.b).toBeGreaterThan(0.05);
  });
});

test('a curve of any length fits in 16 points and still passes through Lightroom’s', async () => {
  const points = Array.from(
    { length: 52 },
    (_, step) => `${step * 5}, ${Math.round(255 * (step / 51) ** 2)}`,
  );
  const element = xmpList('ToneCurvePV2012', points);
  expect(presetOf({}, element).recipe.curves?.luma?.length).toBeLessThanOrEqual(16);
  expect((await rendered(gray(0.6), {}, element)).v).toBeCloseTo(0.36, 2);
});

test('a partial preset holds only its own groups, and its values stay on our sliders', () => {
  expect(groupsOf(presetOf({ GrainAmount: 30 }).recipe)).toEqual(['effects']);
  expect(groupsOf(presetOf({ HueAdjustmentBlue: -20, ColorGradeMidtoneSat: 0 }).recipe)).toEqual([
    'color',
  ]);
  expect(presetOf({ Exposure2012: 9 }).recipe.basic).toEqual({ exposure: 5 });
});

describe('the report', () => {
  test('has a line for each setting in use, and none for those at rest', () => {
    const atRest = {
      Whites2012: 0,
      SharpenDetail: 25,
      PerspectiveScale: 100,
      LensProfileEnable: 0,
      UUID: 'AB',
    };
    const used = { Exposure2012: 1, Dehaze: 9, AutoLateralCA: 1, CameraProfile: 'Camera Vivid' };
    expect(
      reportOf({ ...atRest, ...used }, xmpMask + xmpList('ToneCurvePV2012', ['0, 0', '255, 255'])),
    ).toEqual([
      ['Exposure'],
      ['Dehaze'],
      ['Masks', 'Lens corrections', 'Camera profile “Camera Vivid”'],
    ]);
  });

  test('says that a white balance in kelvin is left out, and it is', () => {
    const settings = { Contrast2012: 5, WhiteBalance: 'Custom', Temperature: 4800, Tint: 17 };
    expect(presetOf(settings).recipe.basic).toEqual({ contrast: 5 });
    expect(reportOf(settings)[2]).toEqual(['White balance in kelvin']);
    expect(reportOf({ IncrementalTemperature: 12 })).toEqual([['Temperature'], [], []]);
  });

  test('names settings that it cannot read or has never heard of', () => {
    expect(reportOf({ Contrast2012: 5, Exposure2012: '0,5', Halation: 30 })).toEqual([
      ['Contrast'],
      [],
      ['Exposure2012', 'Halation'],
    ]);
  });

  test('passes over a panel that is switched off', () => {
    const settings = { Contrast2012: 5, EnableCalibration: 'False', BlueHue: -80 };
    expect(presetOf(settings).lut).toBeNull();
    expect(reportOf(settings)).toEqual([['Contrast'], [], []]);
  });
});
