import { mapRgb, toLinear } from '../color/srgb';
import { clamp, mix, roundTo, smoothstep } from '../numbers';
import type { Pixels, Rgb } from '../pixels';
import { mapShift, refine, search, type Alignment } from './align';
import { logHistogramOf, type LogHistogram, type Shift } from './log-histogram';
import { soften } from './soften';

/** Pixels on the long edge of the picture that a photo's light is read from. */
export const LIGHT_SAMPLE_EDGE = 128;

const COARSE_CELL: Shift = [1 / 3, 1 / 8, 1 / 8];
const FINE_CELL: Shift = [1 / 16, 1 / 32, 1 / 32];
/** Wider than any correction, so that a darker photo of the same scene still gets true colors. */
const SEARCH_REACH: Shift = [2.4, 0.5, 0.5];
/** A night shot stays a night shot. */
const LARGEST_CORRECTION: Shift = [1.5, 0.6, 0.6];
/** Between different scenes, a difference in color is as likely to be the subject as the light. */
const LARGEST_GUESS: Shift = [0.75, 0.15, 0.15];
const GUESS_SHARE = 0.5;
/** The overlap at which two photos begin to count as one scene, and at which they fully do. */
const SAME_SCENE = { from: 0.4, to: 0.52 };
/** Cameras seldom miss white balance by more stops than this, so a larger cast needs more proof. */
const USUAL_CAST = { stops: 0.35, overlapPerStop: 0.5 };
const STOPS_STEP = 0.001;

/** What Match knows of a photo. */
export interface Light {
  readonly coarse: LogHistogram;
  readonly fine: LogHistogram;
  /** An average that leans to the bright parts, which tell most about the light. */
  readonly average: Shift;
}

function brightAverageOf({ data }: Pixels): Shift {
  // Starting from one dim pixel keeps a black photo's logarithm finite.
  const sums = [1, 1, 1];
  let total = 1;
  for (let at = 0; at < data.length; at += 4) {
    const weight = (data[at] + data[at + 1] + data[at + 2]) * data[at + 3];
    for (let channel = 0; channel < 3; channel++) sums[channel] += weight * data[at + channel];
    total += weight;
  }
  const [red, green, blue] = sums.map((sum) => Math.log2(toLinear(sum / total / 255)));
  return [green, red - green, blue - green];
}

export function lightOf(sample: Pixels): Light {
  const soft = soften(sample);
  return {
    coarse: logHistogramOf(soft, COARSE_CELL),
    fine: logHistogramOf(soft, FINE_CELL),
    average: brightAverageOf(sample),
  };
}

/** How sure it is, 0…1, that an alignment found the same things in both photos. */
function trustIn({ shift: [, red, blue], overlap }: Alignment): number {
  const doubt = Math.max(0, Math.hypot(red, blue) - USUAL_CAST.stops) * USUAL_CAST.overlapPerStop;
  return smoothstep(SAME_SCENE.from, SAME_SCENE.to, overlap - doubt);
}

const bounded = (shift: Shift, largest: Shift): Shift =>
  mapShift(shift, (stops, axis) => clamp(stops, -largest[axis], largest[axis]));

/**
 * The gains, in stops, that bring a photo to the reference's light. It slides one histogram over
 * the other until the colors that both photos have coincide, so something new in the frame does not
 * pull the result. Photos with few colors in common get a cautious step towards the same average.
 */
export function matchLight(photo: Light, reference: Light): Rgb {
  const rough = search(photo.coarse, reference.coarse, SEARCH_REACH);
  const trust = trustIn(rough);
  const aligned = trust > 0 ? refine(photo.fine, reference.fine, rough.shift) : rough.shift;
  const guess = bounded(
    mapShift(photo.average, (stops, axis) => (reference.average[axis] - stops) * GUESS_SHARE),
    LARGEST_GUESS,
  );
  const [exposure, red, blue] = mapShift(bounded(aligned, LARGEST_CORRECTION), (stops, axis) =>
    mix(guess[axis], stops, trust),
  );
  return mapRgb([exposure + red, exposure, exposure + blue], (stops) => roundTo(stops, STOPS_STEP));
}
