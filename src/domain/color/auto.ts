import { clamp } from '../numbers';
import type { Pixels, Rgb } from '../pixels';
import { basicParameters } from '../recipe/parameters';
import type { Basic, Values } from '../recipe/recipe';
import { valuesOf } from '../recipe/values';
import { keysOf, recordOf } from '../records';
import { colorAt } from './color-difference';
import { luminanceOf, toEncoded, toLinear } from './srgb';
import { onSlider } from './white-balance';

/** Enough for a histogram, and few enough for an engine with no JIT. */
const MOST_SAMPLES = 8_000;

/** Tones are sRGB 0…1. A photo whose middle tone is in this range was meant to be as it is. */
const GOOD_MIDDLE = { min: 0.38, max: 0.56 } as const;
/** Of the way there: a night should still look like night, and snow like snow. */
const CORRECTION = 0.75;
const MOST_STOPS = 2.5;
/** Stops past white that the shoulder and Highlights can take back. */
const HEADROOM = 0.5;
const DARKEST_LIGHT = 0.001;

/** The tone that this share of the photo is darker than. */
type Percentile = (share: number) => number;

function samplesOf(pixels: Pixels): Rgb[] {
  const count = pixels.width * pixels.height;
  const samples: Rgb[] = [];
  for (let at = 0; at < count; at += Math.max(1, count / MOST_SAMPLES)) {
    const pixel = Math.floor(at);
    if (pixels.data[pixel * 4 + 3] > 0) samples.push(colorAt(pixels, pixel));
  }
  return samples;
}

const stopsBetween = (from: number, to: number): number =>
  Math.log2(toLinear(to) / Math.max(toLinear(from), DARKEST_LIGHT));

function exposureFor(tone: Percentile): number {
  const middle = (tone(0.3) + tone(0.5) + tone(0.7)) / 3;
  const wanted = CORRECTION * stopsBetween(middle, clamp(middle, GOOD_MIDDLE.min, GOOD_MIDDLE.max));
  const room = stopsBetween(tone(0.98), 1) + HEADROOM;
  return clamp(wanted, -HEADROOM, Math.min(room, MOST_STOPS));
}

/** Each slider makes up for how far one percentile is from where a good print has it. */
function lightFor(tone: Percentile): Partial<Basic> {
  return {
    contrast: clamp(80 * (0.45 - (tone(0.8) - tone(0.2))), 0, 25),
    highlights: clamp(220 * (0.76 - tone(0.93)), -55, 0),
    shadows: clamp(400 * (0.24 - tone(0.2)), 0, 55),
    whites: clamp(250 * (0.97 - tone(0.998)), 0, 50),
    blacks: clamp(300 * (0.02 - tone(0.004)), -50, 0),
  };
}

function vibranceFor(samples: readonly Rgb[]): number {
  const chroma = samples.reduce((sum, color) => sum + Math.max(...color) - Math.min(...color), 0);
  return clamp(20 - (60 * chroma) / samples.length, 0, 18);
}

/** Sliders for a photo as it is before Adjust. White balance stays: warm light is often the point. */
export function autoTone(pixels: Pixels): Values {
  const samples = samplesOf(pixels);
  if (samples.length === 0) return {};
  const tones = Float32Array.from(samples, luminanceOf).sort();
  const tone: Percentile = (share) => tones[Math.round(share * (tones.length - 1))];
  const exposure = exposureFor(tone);
  const wanted = {
    ...lightFor((share) => Math.min(1, toEncoded(toLinear(tone(share)) * 2 ** exposure))),
    exposure,
    vibrance: vibranceFor(samples),
  };
  return valuesOf({
    basic: recordOf(keysOf(wanted), (name) => onSlider(wanted[name] ?? 0, basicParameters[name])),
  });
}
