export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const mix = (from: number, to: number, amount: number): number =>
  from + (to - from) * amount;

export function smoothstep(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from), 0, 1);
  return t * t * (3 - 2 * t);
}

export const sumOf = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

export const meanOf = (values: readonly number[]): number => sumOf(values) / values.length;

/** Too fine to see in a stop, a curve or a position, and coarse enough to drop rounding error. */
export const FINE_STEP = 0.000001;

/** The nearest multiple of `step`, free of binary dust (0.30000000000000004) and of −0. */
export const roundTo = (value: number, step: number): number =>
  Number((Math.round(value / step) * step).toFixed(6)) + 0;
