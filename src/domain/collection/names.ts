const MAX_NAME_LENGTH = 40;

const UNTITLED = 'Untitled';
/** Three digits at most, so that "Summer (2019)" keeps its year. */
const COUNTED = /^(.+) \((\d{1,3})\)$/;

/** In code points, so that no cut splits an emoji's surrogate pair. */
export const nameLength = (name: string): number => Array.from(name).length;

const cut = (name: string, length: number): string =>
  Array.from(name.slice(0, 2 * length))
    .slice(0, length)
    .join('')
    .trimEnd();

const onOneLine = (name: string): string => name.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim();

/** What names are compared by: case and Unicode form make no difference to a reader. */
const nameKey = (name: string): string => name.normalize().toLowerCase();

/** Why a typed name cannot be saved, or null if it can. */
export function nameProblem(typed: string): string | null {
  const length = nameLength(onOneLine(typed));
  if (length === 0) return 'Enter a name';
  return length > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : null;
}

/** Gives out names that fit the limit and clash neither with `taken` nor with one another. */
export function nameGiver(taken: readonly string[]): (wanted: string) => string {
  const used = new Set(taken.map(nameKey));
  // Counting resumes where it stopped, or a pack of 5,000 namesakes would take quadratic time.
  const lastCounts = new Map<string, number>();

  return (wanted) => {
    const fitted = cut(onOneLine(wanted), MAX_NAME_LENGTH) || UNTITLED;
    const [, stem = fitted, ownCount = '1'] = COUNTED.exec(fitted) ?? [];
    let count = lastCounts.get(fitted) ?? Math.max(1, Number(ownCount));
    let name = fitted;
    while (used.has(nameKey(name))) {
      count += 1;
      const suffix = ` (${count})`;
      name = cut(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    lastCounts.set(fitted, count);
    used.add(nameKey(name));
    return name;
  };
}

/** A preset's name as a file's: nothing left that a path, a URL or a file system would act on. */
export const fileStem = (name: string): string =>
  onOneLine(name)
    .replace(/[/\\:*?"<>|%#[\]^`{}]/g, '_')
    .replace(/^\.+|\.+$/g, '_');
