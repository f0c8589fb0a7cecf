import type { InferenceSession, Tensor } from 'onnxruntime-common';
import type { Pixels } from '../../src/domain/pixels';
import { CHANNELS } from '../../src/engine/raster';

/** The model sees every photo squeezed into a square of this side. */
export const MODEL_EDGE = 320;
export const MODEL_PIXELS = MODEL_EDGE * MODEL_EDGE;
export const modelSize = { width: MODEL_EDGE, height: MODEL_EDGE };

const INPUT = 'input.1';
const OUTPUT = '1959';
/** The statistics of the images that the model was trained on, for red, green and blue. */
const MEANS = [0.485, 0.456, 0.406];
const DEVIATIONS = [0.229, 0.224, 0.225];

/** What the native and the browser builds of ONNX Runtime have in common. */
export interface OnnxRuntime {
  readonly InferenceSession: typeof InferenceSession;
  readonly Tensor: typeof Tensor;
}

/** Gives, for each pixel, the probability that it belongs to the subject. */
export type Model = (photo: Pixels) => Promise<Float32Array>;

function inputOf({ data }: Pixels): Float32Array {
  let brightest = 1;
  for (let at = 0; at < data.length; at += CHANNELS) {
    brightest = Math.max(brightest, data[at], data[at + 1], data[at + 2]);
  }
  const planes = new Float32Array(MEANS.length * MODEL_PIXELS);
  MEANS.forEach((mean, channel) => {
    for (let pixel = 0; pixel < MODEL_PIXELS; pixel++) {
      const value = data[pixel * CHANNELS + channel] / brightest;
      planes[channel * MODEL_PIXELS + pixel] = (value - mean) / DEVIATIONS[channel];
    }
  });
  return planes;
}

/** U²-Net-p, a small network that finds what stands out in a picture. */
export async function openModel(runtime: OnnxRuntime, weights: Uint8Array): Promise<Model> {
  const session = await runtime.InferenceSession.create(weights);
  return async (photo) => {
    const shape = [1, MEANS.length, MODEL_EDGE, MODEL_EDGE];
    const input = new runtime.Tensor('float32', inputOf(photo), shape);
    const outputs = await session.run({ [INPUT]: input }, [OUTPUT]);
    return outputs[OUTPUT].data as Float32Array;
  };
}
