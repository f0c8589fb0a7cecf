import { dirname } from 'node:path';
import express from 'express';

/** Metro cannot bundle onnxruntime-web, so a page loads it from here with a script tag. */
export const onnxFiles = express.static(
  dirname(require.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm')),
);
