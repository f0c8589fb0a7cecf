import { keysOf, recordOf } from '../../domain/records';
import type { ImportReport, ReportLine } from '../imported-preset';
import { quote } from '../refusals';
import { curveAt } from './point-curve';
import {
  COLOR_ONLY_KEYS,
  families,
  MONOCHROME_ONLY_KEYS,
  restingValues,
  silentKeys,
  type Family,
} from './setting-families';
import { groupAt, isOff, isOn, numberAt, textAt, type Setting, type Settings } from './settings';
import { isMonochrome } from './settings-in-force';

/** A file may hold any number of keys of its own invention. */
const MOST_NAMED_KEYS = 20;

function differsFromRest(key: string, value: Setting): boolean {
  if (Array.isArray(value)) return value.some((item) => differsFromRest(key, item));
  if (value instanceof Map) return value.size > 0 && !isOff(value, 'Active');
  const text = value.trim();
  return text !== '' && !(restingValues.get(key) ?? /^([-+]?[0.]+|false)$/i).test(text);
}

function isUsed(settings: Settings, key: string): boolean {
  // "As Shot" records the camera's own kelvin, and asks for no change.
  if (/^(Temperature|Tint)$/.test(key) && textAt(settings, 'WhiteBalance') === 'As Shot')
    return false;
  const curve = key.startsWith('ToneCurve') ? curveAt(settings, key) : undefined;
  if (curve) return curve.some(({ x, y }) => x !== y) || curve[curve.length - 1].x - curve[0].x < 1;
  return differsFromRest(key, settings.get(key) ?? '');
}

function isReadable(settings: Settings, key: string): boolean {
  if (key.startsWith('ToneCurvePV')) return curveAt(settings, key) !== undefined;
  return (
    key.startsWith('ToneCurveName') || isOn(settings, key) || numberAt(settings, key) !== undefined
  );
}

const isIn = (some: readonly Family[], key: string): boolean =>
  some.some(([, keys]) => keys.test(key));

function lineOf([setting, keys, note]: Family, settings: Settings): ReportLine {
  const profile = textAt(groupAt(settings, 'Look'), 'Name') || textAt(settings, 'CameraProfile');
  return { setting: profile && keys.test('Look') ? `${setting} ${quote(profile)}` : setting, note };
}

function lineNaming(keys: readonly string[], note: string): ReportLine[] {
  const more = keys.length > MOST_NAMED_KEYS ? ` and ${keys.length - MOST_NAMED_KEYS} more` : '';
  return keys.length > 0
    ? [{ setting: keys.slice(0, MOST_NAMED_KEYS).join(', ') + more, note }]
    : [];
}

/** Accounts for every setting that would change a photo in Lightroom, known to us or not. */
export function reportOn(settings: Settings): ImportReport {
  const monochrome = isMonochrome(settings);
  const taken = [...families.carried, ...families.approximated];
  const used = [...settings.keys()].filter((key) => isUsed(settings, key));
  const idle = used.filter((key) =>
    (monochrome ? COLOR_ONLY_KEYS : MONOCHROME_ONLY_KEYS).test(key),
  );
  const unreadable = used.filter((key) => isIn(taken, key) && !isReadable(settings, key));
  const setAside = new Set([...idle, ...unreadable]);
  const active = used.filter((key) => !setAside.has(key));
  const unknown = active.filter(
    (key) =>
      !isIn([...taken, ...families.leftOut], key) && !silentKeys.some((keys) => keys.test(key)),
  );
  const lines = recordOf(keysOf(families), (fate) =>
    families[fate]
      .filter(([, keys]) => active.some((key) => keys.test(key)))
      .map((family) => lineOf(family, settings)),
  );
  const idleLine = monochrome
    ? { setting: 'Color sliders', note: 'They have no effect in black and white' }
    : { setting: 'Black-and-white mix', note: 'It has no effect in color' };

  return {
    carried: [...(monochrome ? [{ setting: 'Black and white' }] : []), ...lines.carried],
    approximated: lines.approximated,
    leftOut: [
      ...lines.leftOut,
      ...(idle.length > 0 ? [idleLine] : []),
      ...lineNaming(unreadable, 'The value in the file is unreadable'),
      ...lineNaming(unknown, 'Unknown to this app'),
    ],
  };
}
