import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';
import type { SkiaApi } from '../../../src/engine/skia';

declare function CanvasKitInit(): Promise<CanvasKit>;

export const skia = JsiSkApi(await CanvasKitInit()) as unknown as SkiaApi;
