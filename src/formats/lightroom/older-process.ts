import { curveSampler } from '../../domain/curve';
import { straightCurve } from '../../domain/recipe/recipe';
import { curveAt, curveSetting, namedCurves } from './point-curve';
import { keysLike, numberAt, textAt, without, type Setting, type Settings } from './settings';

const FIRST_2012_VERSION = 6.6;
const OLDER_KEYS =
  /^(Exposure|Brightness|Contrast|HighlightRecovery|FillLight|Shadows|Clarity|ToneCurve(Name|Red|Green|Blue)?)$/;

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
    return parts.length > 0 ? [[successor, String(parts.reduce((sum, part) => sum + part))]] : [];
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

/** A file may hold the sliders of both processes; only those of its own version apply. */
export function upgradeProcess(settings: Settings): Settings {
  const current = without(settings, OLDER_KEYS);
  const version = numberAt(settings, 'ProcessVersion');
  const isOlder =
    keysLike(settings, /2012/).length === 0 || (version ?? Infinity) < FIRST_2012_VERSION;
  if (!isOlder || current.size === settings.size) return current;
  const isRaw = !settings.has('IncrementalTemperature');
  return new Map([
    ...current,
    ...upgradeSliders(settings, isRaw),
    ...upgradeCurves(settings, isRaw),
    [OLDER_PROCESS_KEY, 'True'],
  ]);
}
