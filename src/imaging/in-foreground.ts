import { checkpoint, type Work } from '../domain/work';
import type { ImagingHost } from './host';

/**
 * iOS takes the GPU from an app in the background, and Skia then reads back black with no error.
 * So a render that the background interrupts is thrown away, and starts again on return.
 */
export async function renderInForeground<Result>(
  host: ImagingHost,
  work: Work,
  render: (work: Work) => Promise<Result>,
): Promise<Result> {
  const { device } = host.services;
  await device.inForeground();
  const attempt = new AbortController();
  const stop = (): void => attempt.abort();
  const stopListening = device.on('background', stop);
  work.signal?.addEventListener('abort', stop);
  if (work.signal?.aborted) stop();
  try {
    const result = await render({ ...work, signal: attempt.signal });
    // News of the background may be queued behind the last tile.
    await checkpoint({ signal: attempt.signal }, 1);
    return result;
  } catch (error) {
    if (!attempt.signal.aborted || work.signal?.aborted) throw error;
  } finally {
    stopListening();
    work.signal?.removeEventListener('abort', stop);
  }
  host.renderer.forget();
  return renderInForeground(host, work, render);
}
