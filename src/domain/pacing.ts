import { Cancelled, checkpoint } from './work';

/** Half a frame. A pause after every small step would take longer than the work. */
const MILLISECONDS_BETWEEN_PAUSES = 8;

/** The same steps, with pauses that let touches through. Throws `Cancelled` if asked to stop. */
export async function* paced<Step>(
  steps: AsyncIterable<Step> | Iterable<Step>,
  signal?: AbortSignal,
): AsyncGenerator<Step> {
  let resumedAt = performance.now();
  for await (const step of steps) {
    yield step;
    if (signal?.aborted) throw new Cancelled();
    if (performance.now() - resumedAt < MILLISECONDS_BETWEEN_PAUSES) continue;
    await checkpoint({ signal }, 0);
    resumedAt = performance.now();
  }
}
