import { curveSampler } from '../../domain/curves/curve';
import { sumOf } from '../../domain/numbers';
import { straightCurve } from '../../domain/recipe/recipe';
import { curveAt, curveSetting, namedCurves } from './point-curve';
import { keysLike, numberAt, textAt, without, type Setting, type Settings } from './settings';

const FIRST_2012_VERSION = 6.6;
const OLDER_KEYS =
  /^(Exposure|Brightness|Contrast|HighlightRecovery|FillLight|Shadows|Clarity|ToneCurve(Name|Red|Green|Blue)?)$/;
const UNDATED_KEYS = /^(Exposure|Contrast|Highlights|Shadows|Whites|Blacks|Clarity)$/;

/** Marks converted settings for the report. */
export const OLDER_PROCESS_KEY = 'OlderProcessVersion';

interface OlderSlider {
  readonly key: string;
  readonly gain: number;
  /** Before 2012, a raw photo started with these sliders above zero. */
  readonly rawDefault?: number;
}

/** Each of today's sliders, as a sum of those of the 2003 and 2010 processes. */
const successors: Readonly<Record<string, readonly OlderSlider[]>> = {
  Exposure2012: [
    { key: 'Exposure', gain: 1 },
    { key: 'Brightness', gain: 0.015, rawDefault: 50 },
  ],
  Contrast2012: [{ key: 'Contrast', gain: 1, rawDefault: 25 }],
  Highlights2012: [{ key: 'HighlightRecovery', gain: -0.6 }],
  Shadows2012: [{ key: 'FillLight', gain: 1 }],
  Blacks2012: [{ key: 'Shadows', gain: -2, rawDefault: 5 }],
  Clarity2012: [{ key: 'Clarity', gain: 0.5 }],
};

function upgradeSliders(settings: Settings, isRaw: boolean): [string, Setting][] {
  return Object.entries(successors).flatMap(([successor, sliders]): [string, Setting][] => {
    const parts = sliders.flatMap(({ key, gain, rawDefault = 0 }) => {
      const value = numberAt(settings, key);
      return value === undefined ? [] : [gain * (value - (isRaw ? rawDefault : 0))];
    });
    return parts.length > 0 ? [[successor, String(sumOf(parts))]] : [];
  });
}

function upgradeCurves(settings: Settings, isRaw: boolean): [string, Setting][] {
  const channels = keysLike(settings, /^ToneCurve(Red|Green|Blue)$/).map(
    (key): [string, Setting] => [
      key.replace('ToneCurve', 'ToneCurvePV2012'),
      settings.get(key) ?? [],
    ],
  );
  const master =
    curveAt(settings, 'ToneCurve') ?? namedCurves.get(textAt(settings, 'ToneCurveName'));
  if (!master) return channels;
  // A raw photo started with Medium Contrast, which today is part of the straight curve.
  const builtIn = curveSampler((isRaw && namedCurves.get('Medium Contrast')) || straightCurve);
  const points = master.map(({ x, y }) => ({ x: builtIn(x), y }));
  return [...channels, ['ToneCurvePV2012', curveSetting(points)]];
}

function isOlder(settings: Settings): boolean {
  const version = numberAt(settings, 'ProcessVersion');
  if (version !== undefined) return version < FIRST_2012_VERSION;
  return keysLike(settings, /2012|^(Highlights|Whites|Blacks)$/).length === 0;
}

/** Some tools write today's sliders without their year. */
function withYears(settings: Settings): Settings {
  if (keysLike(settings, /^(Exposure2012|Contrast2012|Brightness)$/).length > 0) return settings;
  const dated = keysLike(settings, UNDATED_KEYS).map((key): [string, Setting] => [
    `${key}2012`,
    textAt(settings, key),
  ]);
  return new Map([...dated, ...without(settings, UNDATED_KEYS)]);
}

/** A file may hold the sliders of both processes; only those of its own version apply. */
export function upgradeProcess(settings: Settings): Settings {
  if (!isOlder(settings)) return without(withYears(settings), OLDER_KEYS);
  const current = without(settings, OLDER_KEYS);
  if (current.size === settings.size) return settings;
  const isRaw = !settings.has('IncrementalTemperature');
  return new Map([
    ...current,
    ...upgradeSliders(settings, isRaw),
    ...upgradeCurves(settings, isRaw),
    [OLDER_PROCESS_KEY, 'True'],
  ]);
}
