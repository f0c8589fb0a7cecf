import type * as OnnxRuntime from 'onnxruntime-common';
import { STAND_INS } from '../protocol';

declare const ort: typeof OnnxRuntime;

/** Needs `onnxFiles` on the page's own server. */
export async function loadOnnxRuntime(): Promise<typeof OnnxRuntime> {
  const script = document.createElement('script');
  script.src = `${STAND_INS}/onnx/ort.wasm.min.js`;
  await new Promise((resolve, reject) => {
    script.addEventListener('load', resolve);
    script.addEventListener('error', () => reject(new Error(`Could not load ${script.src}`)));
    document.head.append(script);
  });
  // The model runs in a worker, so that the screen stays live.
  Object.assign(ort.env.wasm, { numThreads: 1, proxy: true });
  return ort;
}
