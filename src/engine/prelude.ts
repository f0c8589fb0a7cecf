import { LUMA_WEIGHTS } from '../domain/color/srgb';

/** The SkSL that every step can use. */
export const prelude = `
  // A point of the cropped frame, from its top left. On a frame's border it lies outside.
  struct Place {
    float2 pixel;       // at the scale being drawn
    float2 frame;       // 0 to 1 across and down
    float2 shortEdges;  // the same at any scale, and circles stay round
  };

  // For sharpening: the pixel's luma as it was read, and what the steps since then multiply a
  // small change of it by.
  float uneditedTone = 0.0;
  float toneSlope = 1.0;
  // The color that saturation has taken away. The mixer picks its band with it put back.
  float3 drainedColor = float3(0.0);

  float luma(float3 rgb) { return dot(rgb, float3(${LUMA_WEIGHTS.join(', ')})); }
  // The gray that looks as light as a color does. Luma makes strong colors too dark.
  float grayOf(float3 rgb) { return sqrt(luma(rgb * rgb)); }
  float brightest(float3 rgb) { return max(rgb.r, max(rgb.g, rgb.b)); }
  float darkest(float3 rgb) { return min(rgb.r, min(rgb.g, rgb.b)); }

  float4 unpremultiplied(float4 color) { return float4(color.rgb / max(color.a, 0.0001), color.a); }

  float2 project(float3x3 rows, float2 point) {
    float3 projected = float3(point, 1.0) * rows;
    return projected.xy / projected.z;
  }
`;
