import sharp from 'sharp';
import type { Pixels } from '../../src/domain/pixels';

/** Decodes an export or a screenshot with libvips, which shares no code with the app. */
export async function readPixels(encoded: Uint8Array): Promise<Pixels> {
  const image = sharp(encoded, { limitInputPixels: false }).toColorspace('srgb').ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}
