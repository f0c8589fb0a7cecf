import sharp from 'sharp';
import type { Pixels } from '../../src/domain/pixels';

type VipsImage = ReturnType<typeof sharp>;

export const imageOf = ({ data, width, height }: Pixels): VipsImage =>
  sharp(data, { raw: { width, height, channels: 4 } });

export async function pixelsOf(image: VipsImage): Promise<Pixels> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  // Not a Buffer, whose `slice` would share its memory.
  const bytes = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { width: info.width, height: info.height, data: bytes };
}
