import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import type { SkiaApi } from '../../src/engine/skia';

await LoadSkiaWeb();

/** Real Skia, rasterising on the CPU: right for small images, far too slow for photos. */
export const skia = JsiSkApi(globalThis.CanvasKit) as unknown as SkiaApi;
