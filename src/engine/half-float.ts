const SIGN = 0x8000;
const LARGEST = 0x7bff;
/** Moves a float's exponent from a bias of 127 to one of 15, subnormal halves included. */
const REBIAS = 2 ** -112;
const DROPPED_BITS = 13;
const ROUNDING = 1 << (DROPPED_BITS - 1);

const float = new Float32Array(1);
const bits = new Uint32Array(float.buffer);

/** The bits of the nearest 16-bit float. Skia keeps these, but turns 32-bit images into bytes. */
export function toHalfFloat(value: number): number {
  float[0] = (value < 0 ? -value : value) * REBIAS;
  const magnitude = (bits[0] + ROUNDING) >>> DROPPED_BITS;
  return (value < 0 ? SIGN : 0) | (magnitude < LARGEST ? magnitude : LARGEST);
}
