const FULL = 100;

/** What a slider stands for, given what it does at 100 and, if that differs, at −100. */
export const scaled = (value: number, atMost: number, atLeast: number = -atMost): number =>
  (Math.abs(value) / FULL) * (value < 0 ? atLeast : atMost);
