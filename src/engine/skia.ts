import type { Skia } from '@shopify/react-native-skia';

// The package's root loads React Native. Its enums alone also load in Node and in a bare page.
export {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

export type SkiaApi = typeof Skia;
