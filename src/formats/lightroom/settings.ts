import { clamp } from '../../domain/numbers';

/** XMP holds only text, so a Lua preset's numbers and booleans become text too. */
export type Setting = string | Setting[] | Settings;

/** Develop settings under their Camera Raw names, such as `Exposure2012`. */
export type Settings = Map<string, Setting>;

/** A look and its parameters are the deepest that matter; masks go deeper, and are left out. */
export const DEEPEST_SETTING = 4;

export function textAt(settings: Settings, key: string): string {
  const value = settings.get(key);
  return typeof value === 'string' ? value.trim() : '';
}

/** The first of `keys` that holds a number. */
export const numberAt = (settings: Settings, ...keys: readonly string[]): number | undefined =>
  keys.map((key) => Number(textAt(settings, key) || NaN)).find(Number.isFinite);

export const isOn = (settings: Settings, key: string): boolean =>
  /^(true|1)$/i.test(textAt(settings, key));

export const isOff = (settings: Settings, key: string): boolean =>
  /^(false|0)$/i.test(textAt(settings, key));

export function groupAt(settings: Settings, key: string): Settings {
  const value = settings.get(key);
  return value instanceof Map ? value : new Map<string, Setting>();
}

export const keysLike = (settings: Settings, pattern: RegExp): string[] =>
  [...settings.keys()].filter((key) => pattern.test(key));

export const without = (settings: Settings, pattern: RegExp): Settings =>
  new Map([...settings].filter(([key]) => !pattern.test(key)));

/** A slider of −100…100 as −1…1, and 0 where the preset does not name it. */
export const amountAt = (settings: Settings, ...keys: readonly string[]): number =>
  clamp((numberAt(settings, ...keys) ?? 0) / 100, -1, 1);
