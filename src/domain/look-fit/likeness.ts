import type { PhotoPair } from './color-pairs';

/** In pixels: wide enough that sharpening, grain and softness hardly count. */
const EDGE_SPAN = 3;

/** The cosine between the two photos' edges in one channel. */
function channelLikeness({ before, after }: PhotoPair, channel: number): number {
  const steps = [EDGE_SPAN * 4, EDGE_SPAN * before.width * 4];
  let [shared, inBefore, inAfter] = [0, 0, 0];
  for (let y = 0; y + EDGE_SPAN < before.height; y += EDGE_SPAN) {
    for (let x = 0; x + EDGE_SPAN < before.width; x += EDGE_SPAN) {
      const at = (y * before.width + x) * 4 + channel;
      for (const step of steps) {
        const edgeBefore = before.data[at + step] - before.data[at];
        const edgeAfter = after.data[at + step] - after.data[at];
        shared += edgeBefore * edgeAfter;
        inBefore += edgeBefore * edgeBefore;
        inAfter += edgeAfter * edgeAfter;
      }
    }
  }
  return shared === 0 ? 0 : Math.abs(shared) / Math.sqrt(inBefore * inAfter);
}

/**
 * Near 1 where the edges of two photos lie in the same places, which no color edit changes, and
 * near 0 for two different pictures.
 */
export const likenessOf = (photos: PhotoPair): number =>
  Math.max(...[0, 1, 2].map((channel) => channelLikeness(photos, channel)));
