import sharp from 'sharp';
import { toEncoded, toLinear } from '../../src/domain/color/srgb';
import type { Pixels, Rgb } from '../../src/domain/pixels';
import { imageOf, pixelsOf } from './libvips';

/** Each frame's side, as a share of the photo's. */
const FRAME = 0.7;
const INTRUDERS: readonly Rgb[] = [
  [200, 30, 30],
  [30, 160, 50],
  [30, 60, 200],
];

/** Multiplies each channel in linear light, clipping as a camera would. */
export function relit({ data, ...size }: Pixels, gains: readonly number[]): Pixels {
  const tables = [...gains, 1].map((gain) =>
    Uint8ClampedArray.from(
      { length: 256 },
      (_, level) => 255 * toEncoded(toLinear(level / 255) * gain),
    ),
  );
  return { ...size, data: data.map((level, at) => tables[at % 4][level]) };
}

/** Something new, strongly colored and unevenly lit, over a quarter of the frame. */
function withIntruder({ width, height, data: given }: Pixels, index: number): Pixels {
  const data = given.slice();
  const [left, top] = [(index & 1) * (width >> 1), ((index >> 1) & 1) * (height >> 1)];
  for (let y = 0; y < height >> 1; y++) {
    for (let x = 0; x < width >> 1; x++) {
      const color = INTRUDERS[index % INTRUDERS.length].map((level) => level * (0.7 + x / width));
      data.set(color, ((top + y) * width + left + x) * 4);
    }
  }
  return { width, height, data };
}

export const pngOf = async (pixels: Pixels) =>
  new Uint8Array(await imageOf(pixels).removeAlpha().png().toBuffer());

export const shrunk = (pixels: Pixels, edge: number) =>
  pixelsOf(imageOf(pixels).resize(edge, edge, { fit: 'inside', kernel: 'linear' }));

/** One pixel in 101: enough for a mean ΔE, and unlike shrinking, it averages no error away. */
export function thinned({ width, height, data }: Pixels): Pixels {
  const count = Math.floor((width * height) / 101);
  const kept = Uint8Array.from({ length: count * 4 }, (_, at) => data[(at >> 2) * 404 + (at & 3)]);
  return { width: count, height: 1, data: kept };
}

/** Evenly spread over −1…1, and unrelated between two primes. */
const scatter = (index: number, prime: number) => 2 * (((index + 1) * Math.sqrt(prime)) % 1) - 1;

/**
 * A series cut from one photo. Each frame overlaps the reference by about 80% and is off by up to
 * ±1 EV and ±20% in red and blue; every other one has an intruder. `truth` is the frame as it
 * would be in the reference's light.
 */
export async function relitFrames(path: string, count: number, edge: number) {
  const photo = await pixelsOf(sharp(path).autoOrient().resize(edge, edge, { fit: 'inside' }));
  const [width, height] = [photo.width, photo.height].map((side) => Math.floor(side * FRAME));
  const frameAt = (x: number, y: number) => {
    const left = Math.round((photo.width - width) / 2 + x * width);
    const top = Math.round((photo.height - height) / 2 + y * height);
    return pixelsOf(imageOf(photo).extract({ left, top, width, height }));
  };
  const frames = Array.from({ length: count }, async (_, index) => {
    const across = 0.2 * scatter(index, 7);
    const frame = await frameAt(across, Math.sign(scatter(index, 11)) * (0.2 - Math.abs(across)));
    const truth = index % 2 ? withIntruder(frame, index >> 1) : frame;
    const exposure = 2 ** scatter(index, 2);
    const gains = [1 + 0.2 * scatter(index, 3), 1, 1 + 0.2 * scatter(index, 5)].map(
      (gain) => gain * exposure,
    );
    return { truth, gains, shot: relit(truth, gains) };
  });
  return { reference: await frameAt(0, 0), frames: await Promise.all(frames) };
}
