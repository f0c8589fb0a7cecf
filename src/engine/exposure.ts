/** In linear light. Below this, exposure is a pure gain. */
const KNEE = 0.4;

/** Bends linear light above the knee so that `white` lands on 1. Light past `white` goes on up. */
export function rolledOff(light: number, white: number): number {
  if (light <= KNEE || white <= 1) return light;
  const over = light - KNEE;
  return KNEE + over / (1 + over * (1 / (1 - KNEE) - 1 / (white - KNEE)));
}

/** `withRange` gives a color new darkest and brightest channels, and keeps its hue. */
export const withRangeSksl = `
  float3 withRange(float3 rgb, float2 from, float2 to) {
    return to.x + (rgb - from.x) * ((to.y - to.x) / max(from.y - from.x, 0.00001));
  }
`;

/** `exposed(rgb, stops)` is the Exposure slider for a shift that differs from pixel to pixel. */
export const exposureIncludes: readonly string[] = [
  withRangeSksl,
  `
  float3 exposed(float3 rgb, float stops) {
    const float knee = ${KNEE};
    float gain = exp2(stops);
    float2 range = float2(darkest(rgb), brightest(rgb));
    float2 light = toLinear(range.xyy).xy * gain;
    float2 over = max(light - knee, 0.0);
    float bend = 1.0 / (1.0 - knee) - 1.0 / (max(gain, 1.0) - knee);
    light += over / (1.0 + over * bend) - over;
    return withRange(rgb, range, toSrgb(light.xyy).xy);
  }
  `,
];
