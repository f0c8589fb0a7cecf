import type { SkImage } from '@shopify/react-native-skia';
import type { Work } from '../domain/work';

export interface SubjectMasker {
  /** An 8-bit alpha PNG that covers the whole image, or null when the image has no subject. */
  mask(image: SkImage, work: Work): Promise<Uint8Array | null>;
}
