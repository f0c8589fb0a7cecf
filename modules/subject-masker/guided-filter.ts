import type { Pixels } from '../../src/domain/pixels';
import { longEdge, type Size } from '../../src/domain/plane';
import { checkpoint, partOf, type Work } from '../../src/domain/work';
import { CHANNELS } from '../../src/engine/raster';
import { boxMean } from './box-mean';
import { MODEL_EDGE, MODEL_PIXELS } from './model';

/** As a share of the photo's long edge. */
const RADIUS = 1 / 128;
/** Color variance below this is noise, not an edge to follow. */
const NOISE_VARIANCE = 1e-3;

const [RED, GREEN, BLUE, MASK] = [0, 1, 2, 3];
const PAIRS = [RED, GREEN, BLUE].flatMap((first) =>
  [RED, GREEN, BLUE, MASK].slice(first).map((second) => [first, second]),
);

/** Least squares in each window, from the means of the four planes and then of their `PAIRS`. */
function solve(means: readonly Float32Array[]): Float32Array[] {
  const [r, g, b, m, rr, rg, rb, rm, gg, gb, gm, bb, bm] = means;
  const [red, green, blue, offset] = [r, g, b, m].map(() => new Float32Array(MODEL_PIXELS));
  for (let i = 0; i < MODEL_PIXELS; i++) {
    const varR = rr[i] - r[i] * r[i] + NOISE_VARIANCE;
    const varG = gg[i] - g[i] * g[i] + NOISE_VARIANCE;
    const varB = bb[i] - b[i] * b[i] + NOISE_VARIANCE;
    const covRG = rg[i] - r[i] * g[i];
    const covRB = rb[i] - r[i] * b[i];
    const covGB = gb[i] - g[i] * b[i];

    const cofRR = varG * varB - covGB * covGB;
    const cofGG = varR * varB - covRB * covRB;
    const cofBB = varR * varG - covRG * covRG;
    const cofRG = covGB * covRB - covRG * varB;
    const cofRB = covRG * covGB - varG * covRB;
    const cofGB = covRB * covRG - varR * covGB;
    const determinant = varR * cofRR + covRG * cofRG + covRB * cofRB;

    const withR = (rm[i] - r[i] * m[i]) / determinant;
    const withG = (gm[i] - g[i] * m[i]) / determinant;
    const withB = (bm[i] - b[i] * m[i]) / determinant;
    red[i] = cofRR * withR + cofRG * withG + cofRB * withB;
    green[i] = cofRG * withR + cofGG * withG + cofGB * withB;
    blue[i] = cofRB * withR + cofGB * withG + cofBB * withB;
    offset[i] = m[i] - red[i] * r[i] - green[i] * g[i] - blue[i] * b[i];
  }
  return [red, green, blue, offset];
}

/**
 * The small half of a color guided filter. Round each pixel it finds the weights of red, green and
 * blue, and the offset, that best turn the photo's colors into the mask. Those four planes vary
 * slowly, so a shader can apply them to the photo's own pixels at any size.
 */
export async function fitMaskToColors(
  squeezed: Pixels,
  probabilities: Float32Array,
  photo: Size,
  work: Work,
): Promise<Float32Array[]> {
  const radiusAlong = (edge: number): number =>
    Math.min(MODEL_EDGE, Math.round((MODEL_EDGE * RADIUS * longEdge(photo)) / edge));
  const radius = { x: radiusAlong(photo.width), y: radiusAlong(photo.height) };

  async function meansOf(planes: readonly Float32Array[], part: Work): Promise<Float32Array[]> {
    const means: Float32Array[] = [];
    for (const plane of planes) {
      await checkpoint(part, means.length / planes.length);
      means.push(boxMean(plane, radius));
    }
    return means;
  }

  const colors = [RED, GREEN, BLUE].map((channel) =>
    probabilities.map((_, pixel) => squeezed.data[pixel * CHANNELS + channel] / 255),
  );
  const planes = [...colors, probabilities];
  const products = PAIRS.map(([a, b]) => planes[a].map((value, pixel) => value * planes[b][pixel]));
  const means = await meansOf([...planes, ...products], partOf(work, 0, 0.7));
  return meansOf(solve(means), partOf(work, 0.7, 1));
}
