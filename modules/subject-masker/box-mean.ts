import type { Point } from '../../src/domain/plane';
import { MODEL_EDGE } from './model';

/** Averages along each row and writes it as a column, so that two runs cover both directions. */
function meanAlongRows(plane: Float32Array, radius: number): Float32Array {
  const means = new Float32Array(plane.length);
  for (let row = 0; row < MODEL_EDGE; row++) {
    const start = row * MODEL_EDGE;
    let sum = 0;
    let count = 0;
    for (let x = -radius; x < MODEL_EDGE; x++) {
      if (x + radius < MODEL_EDGE) {
        sum += plane[start + x + radius];
        count++;
      }
      if (x > radius) {
        sum -= plane[start + x - radius - 1];
        count--;
      }
      if (x >= 0) means[x * MODEL_EDGE + row] = sum / count;
    }
  }
  return means;
}

/** The mean of the window round each value of a plane of the model's size. */
export const boxMean = (plane: Float32Array, radius: Point): Float32Array =>
  meanAlongRows(meanAlongRows(plane, radius.x), radius.y);
