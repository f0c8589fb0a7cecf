/** How a long job reports progress and hears that it should stop. */
export interface Work {
  readonly signal?: AbortSignal;
  readonly onProgress?: (fraction: number) => void;
}

export class Cancelled extends Error {}

/** Reports progress, lets waiting touches through, and throws `Cancelled` if asked to stop. */
export async function checkpoint(work: Work, fraction: number): Promise<void> {
  work.onProgress?.(fraction);
  await new Promise<void>((resolve) => setTimeout(resolve, 0));
  if (work.signal?.aborted) throw new Cancelled();
}

/** A step that takes the whole job's progress from `from` to `to`. */
export const partOf = (work: Work, from: number, to: number): Work => ({
  signal: work.signal,
  onProgress: (fraction) => work.onProgress?.(from + (to - from) * fraction),
});
