import { checkpoint, type Work } from '../work';
import { choleskySolver } from './cholesky';
import type { ColorPair } from './color-pairs';
import { coverOf, moveOfBump, moves, shiftOf, type Cover } from './moves';

const BUMPS = moveOfBump.length;
const PAIRS_BETWEEN_YIELDS = 128;
const ROUNDS = 3;
/** A bump that the photo's colors cover less than this cannot be measured, and stays at zero. */
const LEAST_COVER = 1e-4;
/** The error expected of a well-shown color: at first, and at the least. */
const NOISE = { first: 0.005, least: 0.002 };
/** Errors of nearby colors go together (a vignette darkens a whole sky), so each tells less. */
const NOISE_MARGIN = 2;
/** Bumps overlap, so only about this share of those that are covered can move on their own. */
const FREE_SHARE = 0.3;
/** This near black or white, a channel may have been clipped. */
const CLIPPED = 0.015;

/** The color pairs, with the normal equations that all three channels share. */
export interface Evidence {
  readonly pairs: readonly (ColorPair & Cover)[];
  /** How much of the photo two bumps both cover: the sum of `[a][b]` and `[b][a]`. */
  readonly overlaps: readonly Float64Array[];
}

export async function gatherEvidence(
  colorPairs: readonly ColorPair[],
  work: Work,
): Promise<Evidence> {
  const pairs: (ColorPair & Cover)[] = [];
  const overlaps = moveOfBump.map(() => new Float64Array(BUMPS));
  for (const pair of colorPairs) {
    if (pairs.length % PAIRS_BETWEEN_YIELDS === 0)
      await checkpoint(work, pairs.length / colorPairs.length);
    const { bumps, heights } = coverOf(pair.before);
    pairs.push({ ...pair, bumps, heights });
    for (let a = 0; a < bumps.length; a++) {
      const [row, height] = [overlaps[bumps[a]], pair.weight * heights[a]];
      for (let b = 0; b <= a; b++) row[bumps[b]] += height * heights[b];
    }
  }
  return { pairs, overlaps };
}

/** What each pair says that the channel moved by. A clipped one allows anything past the clip. */
const shiftsWanted = ({ pairs }: Evidence, channel: number, sizes: Float64Array): number[] =>
  pairs.map((pair) => {
    const seen = pair.after[channel] - pair.before[channel];
    if (pair.after[channel] < CLIPPED) return Math.min(seen, shiftOf(pair, sizes));
    return pair.after[channel] > 1 - CLIPPED ? Math.max(seen, shiftOf(pair, sizes)) : seen;
  });

/** Ridge regression, in which each move is held back by its own `stiffness`. */
function solverOf(
  { pairs, overlaps }: Evidence,
  stiffness: readonly number[],
): (shifts: number[]) => Float64Array {
  const free = [...moveOfBump.keys()].filter(
    (bump) => overlaps[bump][bump] > LEAST_COVER && Number.isFinite(stiffness[moveOfBump[bump]]),
  );
  const entry = (a: number, b: number): number =>
    overlaps[a][b] + (a === b ? stiffness[moveOfBump[a]] : overlaps[b][a]);
  const solve = choleskySolver(free.length, (row, column) => entry(free[row], free[column]));
  return (shifts) => {
    const pulls = new Float64Array(BUMPS);
    pairs.forEach(({ bumps, heights, weight }, index) => {
      for (let at = 0; at < bumps.length; at++)
        pulls[bumps[at]] += weight * shifts[index] * heights[at];
    });
    const solution = solve(free.map((bump) => pulls[bump]));
    const sizes = new Float64Array(BUMPS);
    free.forEach((bump, index) => (sizes[bump] = solution[index]));
    return sizes;
  };
}

/** How large each move turned out in this edit, leaning on its usual size where little is known. */
function moveSizesOf(
  { overlaps }: Evidence,
  channel: number,
  sizes: Float64Array,
  stiffness: readonly number[],
): number[] {
  const squares = moves.map(({ usualSize }) => usualSize[channel] ** 2);
  const counts = moves.map(() => 1);
  moveOfBump.forEach((move, bump) => {
    squares[move] += sizes[bump] ** 2;
    counts[move] += (FREE_SHARE * overlaps[bump][bump]) / (overlaps[bump][bump] + stiffness[move]);
  });
  return squares.map((square, move) => Math.sqrt(square / counts[move]));
}

function noiseOf(evidence: Evidence, channel: number, sizes: Float64Array): number {
  const wanted = shiftsWanted(evidence, channel, sizes);
  const squares = evidence.pairs.reduce(
    (sum, pair, index) => sum + pair.weight * (shiftOf(pair, sizes) - wanted[index]) ** 2,
    0,
  );
  return Math.max(NOISE.least, NOISE_MARGIN * Math.sqrt(squares / wanted.length));
}

/**
 * The size of every bump in one output channel. Each round stiffens the moves that the edit did not
 * use, so that a simple edit is explained simply and carries to colors that the photo lacks.
 */
export async function fitChannel(
  evidence: Evidence,
  channel: number,
  work: Work,
): Promise<Float64Array> {
  let stiffness = moves.map(({ usualSize }) => (NOISE.first / usualSize[channel]) ** 2);
  let sizes: Float64Array = new Float64Array(BUMPS);
  for (let round = 0; round < ROUNDS; round++) {
    await checkpoint(work, round / ROUNDS);
    const solve = solverOf(evidence, stiffness);
    const rough = solve(shiftsWanted(evidence, channel, sizes));
    sizes = solve(shiftsWanted(evidence, channel, rough));
    const noise = noiseOf(evidence, channel, sizes);
    stiffness = moveSizesOf(evidence, channel, sizes, stiffness).map((size) => (noise / size) ** 2);
  }
  return sizes;
}
