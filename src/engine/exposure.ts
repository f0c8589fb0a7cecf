/** But for its toe, sRGB is linear light to this power, less a constant. */
const SRGB_EXPONENT = 1 / 2.4;

/** What `gained` takes for a change of this many stops. */
export const gainOf = (stops: number): number => 2 ** (stops * SRGB_EXPONENT);

/**
 * `gained` multiplies linear light without a `pow`, which costs as much as a texture read. It is
 * exact above the darkest 14 levels, and within a level for each stop below them.
 *
 * Tones change a color's range, its darkest and brightest channel. The third channel keeps its
 * place between them, and so the color keeps its hue.
 */
const EXPOSURE = `
  float3 gained(float3 rgb, float3 gain) {
    const float toe = 0.055;
    float3 inToe = clamp(rgb, 0.0, toe);
    float3 root = (sqrt(4.0 * toe * inToe) + rgb - inToe) * gain;
    inToe = min(root, 2.0 * toe);
    return inToe * inToe * (0.25 / toe) + root - inToe;
  }

  // The shoulder: bends tones above the knee, so that white under this gain lands on 1.
  float2 rolledOff(float2 tones, float gain) {
    const float knee = 0.66;
    float white = max(gain, 1.0) * 1.055 - 0.055;
    float bend = 1.0 / (1.0 - knee) - 1.0 / (white - knee);
    float2 over = max(tones - knee, 0.0);
    return tones - over + over / (1.0 + over * bend);
  }

  // Never empty, so that a gray too has a slope.
  float2 rangeOf(float3 rgb) { return float2(darkest(rgb), brightest(rgb) + 0.0005); }

  float slopeBetween(float2 from, float2 to) { return (to.y - to.x) / (from.y - from.x); }

  float3 withRange(float3 rgb, float2 from, float2 to) {
    return to.x + (rgb - from.x) * slopeBetween(from, to);
  }

  float3 exposed(float3 rgb, float stops) {
    float gain = exp2(stops * ${SRGB_EXPONENT});
    float3 lit = gained(rgb, float3(gain));
    float2 range = rangeOf(lit);
    return withRange(lit, range, rolledOff(range, gain));
  }
`;

/** `exposed(rgb, stops)` is the Exposure slider, for a shift that differs from pixel to pixel. */
export const exposureIncludes: readonly string[] = [EXPOSURE];
