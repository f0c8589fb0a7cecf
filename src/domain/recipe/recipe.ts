import type { Rgb } from '../pixels';
import type { Point } from '../plane';
import { keysOf, recordOf } from '../records';
import {
  bandParameters,
  basicParameters,
  cropParameters,
  curveChannels,
  effectParameters,
  gradientParameters,
  gradingParameters,
  hueBands,
  motionBlurParameters,
  selectiveParameters,
  spotlightParameters,
  strengthParameter,
  textureParameters,
  wheelParameters,
  type Parameter,
  type textureKinds,
} from './parameters';

type Sliders<Table> = { readonly [Name in keyof Table]: number };

export type CurveChannel = (typeof curveChannels)[number];
export type TextureKind = (typeof textureKinds)[number];

export type Basic = Sliders<typeof basicParameters>;
/** 2 to 16 points in 0…1, with x strictly rising. */
export type Curve = readonly Point[];
export type HueBand = Sliders<typeof bandParameters>;
export type Tint = Sliders<typeof wheelParameters>;

export interface LutUse {
  /** Names the stored `.cube` bytes. */
  readonly hash: string;
  readonly amount: number;
}

/** The part of a recipe that can travel to another photo. */
export interface Look {
  readonly lut: LutUse | null;
  readonly basic: Basic;
  readonly curves: Readonly<Record<CurveChannel, Curve>>;
  readonly mixer: readonly HueBand[];
  readonly grading: Sliders<typeof gradingParameters> &
    Readonly<Record<'shadows' | 'highlights', Tint>>;
  readonly effects: Sliders<typeof effectParameters>;
  readonly gradient: Sliders<typeof gradientParameters> & { readonly on: boolean };
  readonly spotlight: Sliders<typeof spotlightParameters> & { readonly on: boolean };
  readonly motionBlur: Sliders<typeof motionBlurParameters>;
  readonly texture: Sliders<typeof textureParameters> & { readonly kind: TextureKind | null };
}

type Section = Exclude<keyof Look, 'lut' | 'mixer'>;

/** What a preset or the clipboard holds: the spec's "Recipe (partial)". */
export type PartialLook = { readonly [Name in Section]?: Partial<Look[Name]> } & {
  readonly lut?: LutUse | null;
  readonly mixer?: readonly Partial<HueBand>[];
};

type SectionEntry = {
  [S in Section]: {
    [Name in keyof Look[S] & string]: [`${S}.${Name}`, Look[S][Name]];
  }[keyof Look[S] & string];
}[Section];

/** A look laid flat: one entry for each thing that a user sets. A curve or a wheel is one value. */
export type LookValues = { readonly [Entry in SectionEntry as Entry[0]]: Entry[1] } & Readonly<
  Record<`mixer.${number}.${keyof HueBand}`, number>
> & { readonly lut: LutUse | null };

export type ValuePath = keyof LookValues;
export type Values = Partial<LookValues>;

export type SelectiveTarget = 'subject' | 'background';

export interface Selective extends Sliders<typeof selectiveParameters> {
  /** Names a stored alpha PNG that covers the whole source, opaque on the subject. */
  readonly maskId: string | null;
  readonly target: SelectiveTarget;
  /** The sliders of `target`. */
  readonly subAdjust: Basic;
  /** The sliders of the other target, which apply all the same. */
  readonly otherAdjust: Basic;
  readonly bgRemoved: boolean;
}

/**
 * The source is turned, flipped, tilted and straightened about its middle, in that order. The frame
 * `x, y, w, h` is then cut from it, in 0…1 of the turned source's width and height.
 */
export interface Crop extends Sliders<typeof cropParameters> {
  readonly x: number;
  readonly y: number;
  readonly w: number;
  readonly h: number;
  /** `free`, `original`, or width to height, such as `4:5`. */
  readonly aspect: string;
  /** Quarter turns clockwise, 0…3. */
  readonly turns: number;
  /** Left to right. */
  readonly flip: boolean;
}

/** What brings this photo's light to that of a reference photo. */
export interface Match {
  /** A gain for each channel in linear light, in stops. */
  readonly stops: Rgb;
  readonly amount: number;
}

export interface PresetLayer {
  /** The preset's full-strength values, less those that the user has set since. */
  readonly look: Values;
  readonly replaced: Values;
}

export interface Applied extends PresetLayer {
  /** The preset that a partial one went on top of. */
  readonly beneath: (PresetLayer & Pick<Recipe, 'presetId' | 'presetStrength'>) | null;
}

/** The look's fields always hold the values in force, so renderer and panels ignore presets. */
export interface Recipe extends Look {
  readonly presetId: string | null;
  readonly presetStrength: number;
  readonly applied: Applied | null;
  readonly selective: Selective;
  readonly crop: Crop;
  readonly match: Match | null;
}

const neutralOf = <Name extends string>(table: Record<Name, Parameter>): Record<Name, number> =>
  recordOf(keysOf(table), (name) => table[name].neutral);

export const straightCurve: Curve = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];

export const neutralRecipe: Recipe = {
  presetId: null,
  presetStrength: strengthParameter.neutral,
  applied: null,
  lut: null,
  basic: neutralOf(basicParameters),
  curves: recordOf(curveChannels, () => straightCurve),
  mixer: hueBands.map(() => neutralOf(bandParameters)),
  grading: {
    shadows: neutralOf(wheelParameters),
    highlights: neutralOf(wheelParameters),
    ...neutralOf(gradingParameters),
  },
  effects: neutralOf(effectParameters),
  gradient: { on: false, ...neutralOf(gradientParameters) },
  spotlight: { on: false, ...neutralOf(spotlightParameters) },
  motionBlur: neutralOf(motionBlurParameters),
  texture: { kind: null, ...neutralOf(textureParameters) },
  selective: {
    maskId: null,
    target: 'subject',
    subAdjust: neutralOf(basicParameters),
    otherAdjust: neutralOf(basicParameters),
    bgRemoved: false,
    ...neutralOf(selectiveParameters),
  },
  crop: {
    x: 0,
    y: 0,
    w: 1,
    h: 1,
    aspect: 'free',
    turns: 0,
    flip: false,
    ...neutralOf(cropParameters),
  },
  match: null,
};
