const day = { month: 'short', day: 'numeric' } as const;
const thisYear = new Intl.DateTimeFormat(undefined, day);
const anyYear = new Intl.DateTimeFormat(undefined, { ...day, year: 'numeric' });

const yearOf = (time: number): number => new Date(time).getFullYear();

export const formatDay = (time: number, now: number): string =>
  (yearOf(time) === yearOf(now) ? thisYear : anyYear).format(time);
