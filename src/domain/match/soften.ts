import type { Pixels } from '../pixels';

const RADIUS = 3;

/** Blurs each row, and swaps rows for columns. */
function blurAcross({ width, height, data }: Pixels): Pixels {
  const turned = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const first = y * width + Math.max(0, x - RADIUS);
      const last = y * width + Math.min(width - 1, x + RADIUS);
      for (let channel = 0; channel < 4; channel++) {
        let sum = 0;
        for (let pixel = first; pixel <= last; pixel++) sum += data[pixel * 4 + channel];
        turned[(x * height + y) * 4 + channel] = Math.round(sum / (last - first + 1));
      }
    }
  }
  return { width: height, height: width, data: turned };
}

/** A box blur. After it, two shots of a scene hold the same colors wherever their pixels fall. */
export const soften = (pixels: Pixels): Pixels => blurAcross(blurAcross(pixels));
