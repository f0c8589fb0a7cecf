import type { Texture } from './texture';

/** A print on handmade paper, whose fibers and high spots take less ink. */
export const paper: Texture = {
  luminous: 0,
  sksl: `
    const float3 $STOCK = float3(1.0, 0.95, 0.83);
    const float3 $HUSK = float3(0.36, 0.27, 0.17);
    const float3 $SHADE = float3(0.2, 0.13, 0.02);

    float4 $paint(float4 sheet, Spot spot) {
      float3 pulp = bumps(spot, 27.0);
      float3 cockle = hills(spot.at * float2(2.3, 3.7) + 1.7);
      float light = tooth(spot, 150.0);
      float swell = -dot(0.02 * cockle.xy + 0.007 * pulp.xy, TOWARD_LAMP);
      Spot kinked = nudged(spot, 0.0008 * pulp.yx);

      float fibers = 0.2 * strands(kinked, Scatter(83.0, 1.0, 1.0), 0.00025, 0.9)
                   + 0.2 * strands(kinked, Scatter(57.0, 1.0, 7.0), 0.0003, 0.9)
                   + 0.22 * strands(kinked, Scatter(37.0, 1.0, 2.0), 0.00035, 1.0)
                   + 0.25 * strands(kinked, Scatter(21.0, 0.9, 3.0), 0.0004, 1.1)
                   + 0.3 * strands(kinked, Scatter(10.0, 0.6, 4.0), 0.0005, 1.2);
      float husks = 0.4 * strands(kinked, Scatter(25.0, 0.3, 5.0), 0.00035, 1.4)
                  + 0.6 * specks(spot, Scatter(24.0, 0.3, 6.0), 0.0016);

      sheet = coat(sheet, $STOCK, 0.13 + 0.02 * pulp.z + 0.025 * cockle.z + 0.04 * light + fibers * (0.85 + 0.2 * light));
      sheet = coat(sheet, $HUSK, husks);
      return coat(sheet, $SHADE, 0.07 - 0.04 * light - swell);
    }
  `,
};
