/** Seeded randomness, with no sines or integers, so that every GPU makes much the same of it. */
export const noise = `
  // Four numbers in 0 to 1, one for each pair of whole numbers.
  float4 scramble(float4 x, float4 y) {
    float4 a = fract(x * 0.11937 + 0.31);
    float4 b = fract(y * 0.14719 + 0.57);
    float4 knot = a * (b + 29.7) + b * (a + 21.3) + 11.0;
    return fract((a + knot) * (b + knot));
  }

  float4 dice(float2 cell, float seed) {
    return scramble(cell.x + float4(0.0, 131.0, 367.0, 613.0), float4(cell.y + 59.0 * seed));
  }

  // Hills about a unit wide: the slope in xy, and the height, about -1 to 1, in z.
  float3 hills(float2 point) {
    const float4 CORNER_X = float4(0.0, 1.0, 0.0, 1.0);
    const float4 CORNER_Y = float4(0.0, 0.0, 1.0, 1.0);
    float2 cell = floor(point);
    float2 within = point - cell;
    float4 roll = scramble(cell.x + CORNER_X, cell.y + CORNER_Y);
    float4 tiltX = 4.0 * roll - 2.0;
    float4 tiltY = 4.0 * fract(23.0 * roll) - 2.0;
    float4 heights = tiltX * (within.x - CORNER_X) + tiltY * (within.y - CORNER_Y);

    float2 ease = within * within * within * (within * (6.0 * within - 15.0) + 10.0);
    float2 easeSlope = 30.0 * within * within * (within - 1.0) * (within - 1.0);
    float4 weights = float2(1.0 - ease.x, ease.x).xyxy * float2(1.0 - ease.y, ease.y).xxyy;
    float2 rise = mix(heights.yz - heights.x, heights.w - heights.zy, ease.yx);
    float2 slope = float2(dot(tiltX, weights), dot(tiltY, weights)) + rise * easeSlope;
    return float3(slope, dot(heights, weights));
  }

  // Three sizes of hills, each turned so that their grids do not line up.
  float clouds(float2 point) {
    const float2x2 FINER = float2x2(1.9, 1.3, -1.3, 1.9);
    float2 finer = FINER * point + 7.3;
    return 0.62 * hills(point).z + 0.3 * hills(finer).z + 0.16 * hills(FINER * finer).z;
  }
`;
