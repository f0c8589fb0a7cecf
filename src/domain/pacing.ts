import { checkpoint, type Work } from './work';

/** About a dozen presets without a LUT. A pause after each would cost more than the work. */
const BYTES_BETWEEN_PAUSES = 16 * 1024;

/** Call the result after each step of a job whose steps range from tiny to huge. */
export function pacer(work: Work = {}): (bytes: number, fraction?: number) => Promise<void> {
  let sincePause = 0;
  return async (bytes, fraction = 0) => {
    sincePause += bytes;
    if (sincePause < BYTES_BETWEEN_PAUSES) return;
    sincePause = 0;
    await checkpoint(work, fraction);
  };
}
