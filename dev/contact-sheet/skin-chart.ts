import sharp from 'sharp';
import type { Rgb } from '../../src/domain/pixels';

/** Levels 0…255, from light to dark. */
export const skinTones: readonly Rgb[] = [
  [247, 220, 203],
  [235, 191, 163],
  [217, 166, 126],
  [189, 133, 96],
  [150, 97, 63],
  [107, 66, 41],
  [66, 40, 28],
];

const PATCH_WIDTH = 100;
const EDGE = PATCH_WIDTH * skinTones.length;

/** A PNG of skin from light to dark, each falling from sun into shade, above a ramp of grays. */
export function skinChart(): Promise<Buffer> {
  const patches = skinTones.map(
    (tone, index) =>
      `<rect x="${index * PATCH_WIDTH}" width="${PATCH_WIDTH}" height="100%" fill="rgb(${tone.join()})"/>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${EDGE}" height="${EDGE}">
      <linearGradient id="shade" x2="0" y2="1">
        <stop offset="0.35" stop-opacity="0"/><stop offset="1" stop-opacity="0.45"/>
      </linearGradient>
      <linearGradient id="grays"><stop stop-color="white"/><stop offset="1"/></linearGradient>
      ${patches.join('')}
      <rect width="100%" height="80%" fill="url(#shade)"/>
      <rect y="80%" width="100%" height="20%" fill="url(#grays)"/>
    </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}
