import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';
import type { SkiaApi } from '../../../src/engine/skia';

declare function CanvasKitInit(): Promise<CanvasKit>;

globalThis.CanvasKit = await CanvasKitInit();

export const skia = JsiSkApi(globalThis.CanvasKit) as unknown as SkiaApi;
