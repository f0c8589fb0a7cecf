import { keysOf, recordOf } from '../records';
import { fields, pathsOfGroups, valuePaths } from './fields';
import { groups, type Group } from './parameters';
import {
  neutralRecipe,
  type Look,
  type LookValues,
  type PartialLook,
  type ValuePath,
  type Values,
} from './recipe';

type Branch = Readonly<Record<string, unknown>> | undefined;

const readAt = (root: PartialLook, path: ValuePath): unknown =>
  path.split('.').reduce<unknown>((branch, key) => (branch as Branch)?.[key], root);

/** Copies only the branches on the way, so that untouched sections keep their identity. */
function writeAt(branch: unknown, keys: readonly string[], value: unknown): unknown {
  if (keys.length === 0) return value;
  const [key, ...rest] = keys;
  const written = { [key]: writeAt((branch as Branch)?.[key], rest, value) };
  if (!/^\d+$/.test(key)) return { ...(branch as Branch), ...written };
  // The mixer's bands before this one must not be holes, which JSON would store as null.
  return Array.from(Object.assign([], branch, written), (band: unknown) => band ?? {});
}

export const valueAt = <Path extends ValuePath>(look: Look, path: Path): LookValues[Path] =>
  readAt(look, path) as LookValues[Path];

export const oneValue = <Path extends ValuePath>(path: Path, value: LookValues[Path]): Values =>
  recordOf([path], () => value);

/** The values that a look names, out of `paths`. */
export const valuesOf = (look: PartialLook, paths: readonly ValuePath[] = valuePaths): Values =>
  recordOf(
    paths.filter((path) => readAt(look, path) !== undefined),
    (path) => readAt(look, path),
  ) as Values;

export const withValues = <Target extends PartialLook>(target: Target, values: Values): Target =>
  keysOf(values).reduce(
    (next, path) => writeAt(next, path.split('.'), values[path]) as Target,
    target,
  );

export const valuesWhere = (values: Values, wanted: (path: ValuePath) => boolean): Values =>
  recordOf(keysOf(values).filter(wanted), (path) => values[path]) as Values;

/** A look holds a group if it names any of its fields. */
export function groupsOf(look: PartialLook): Group[] {
  const named = keysOf(valuesOf(look));
  return groups.filter((group) => named.some((path) => fields[path].group === group));
}

/** Every value of the groups that a look holds: neutral where it names none. */
export const groupValuesOf = (look: PartialLook): Values => ({
  ...valuesOf(neutralRecipe, pathsOfGroups(groupsOf(look))),
  ...valuesOf(look),
});

/** What Save Preset and Copy take from an edit. Crop, masks and match are in no group. */
export const pickGroups = (look: PartialLook, wanted: readonly Group[]): PartialLook =>
  withValues({}, valuesOf(look, pathsOfGroups(wanted)));
