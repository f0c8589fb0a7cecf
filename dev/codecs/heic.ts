import { hasSignature, viewOf } from '../../src/formats/binary';
import { heifProperties } from '../../src/formats/photo/heif';
import { withProfile } from '../../src/formats/photo/jpeg';

/** A `colr` property opens with its kind: `prof` before an ICC profile, `nclx` before codes. */
const KIND_BYTES = 4;
const DISPLAY_P3_PRIMARIES = 12;

/** Upright, and still in the photo's own color space. */
async function decode(
  bytes: Uint8Array,
  colorSpace: PredefinedColorSpace,
): Promise<ImageData | null> {
  const { default: libheif } = await import('libheif-js/wasm-bundle');
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(bytes);
  try {
    const image = images.find((candidate) => candidate.is_primary());
    if (!image) return null;
    const target = new ImageData(image.get_width(), image.get_height(), { colorSpace });
    return await new Promise((resolve) => image.display(target, resolve));
  } finally {
    images.forEach((image) => image.free());
    libheif.heif_context_free(decoder.decoder);
  }
}

/** Stands in for a phone's HEIC decoder: an upright JPEG, tagged with the photo's profile. */
export async function heicToJpeg(bytes: Uint8Array): Promise<Uint8Array | null> {
  const colors = heifProperties(bytes, 'colr');
  const colorOf = (kind: string): Uint8Array | undefined =>
    colors.find((color) => hasSignature(color, kind))?.subarray(KIND_BYTES);
  const [profile, codes] = [colorOf('prof'), colorOf('nclx')];
  const isP3 = codes && viewOf(codes).getUint16(0) === DISPLAY_P3_PRIMARIES;
  const colorSpace = isP3 ? 'display-p3' : 'srgb';

  const pixels = await decode(bytes, colorSpace);
  if (!pixels) return null;
  const canvas = new OffscreenCanvas(pixels.width, pixels.height);
  canvas.getContext('2d', { colorSpace, willReadFrequently: true })?.putImageData(pixels, 0, 0);
  const file = await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 });
  const jpeg = new Uint8Array(await file.arrayBuffer());
  return profile ? withProfile(jpeg, profile) : jpeg;
}
