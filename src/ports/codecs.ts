import type { SkImage } from '@shopify/react-native-skia';

export type Encoding =
  { readonly format: 'jpeg'; readonly quality: number } | { readonly format: 'png' };

export interface Codecs {
  /**
   * Turns a photo that Skia cannot read (HEIC, RAW) into an upright JPEG or PNG that is either
   * sRGB or tagged with its profile. Null when the platform cannot read it either.
   */
  convert(bytes: Uint8Array, extension: string): Promise<Uint8Array | null>;
  /** Skia's decoder. The image is a raster, decoded once; null when Skia cannot read the bytes. */
  decode(bytes: Uint8Array): Promise<SkImage | null>;
  /** Skia's encoder for a raster image. It blocks its thread, so a phone runs it on another. */
  encode(image: SkImage, encoding: Encoding): Promise<Uint8Array>;
}
