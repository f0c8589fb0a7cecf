import type { Texture } from './texture';

/** A print on handmade paper, whose fibers and high spots take less ink. */
export const paper: Texture = {
  luminous: 0,
  sksl: `
    const float3 $STOCK = float3(1.0, 0.95, 0.83);
    const float3 $HUSK = float3(0.42, 0.3, 0.16);
    const float3 $SHADE = float3(0.32, 0.2, 0.0);

    // The light on a sheet that was crumpled and smoothed out. Each set of folds kinks the next.
    float $crumples(Spot spot) {
      const float2x2 FINER = float2x2(1.2, 0.9, -0.9, 1.2);
      float2 point = turned(spot.at, float2(0.85, 0.35)) + 0.41;
      float blur = 0.6 * blurAt(spot) + 0.0004;
      float depth = 1.0;
      float light = 0.0;
      for (int folds = 0; folds < 5; folds++) {
        float2 away = abs(fract(point) - 0.5) - 0.25;
        float2 near = 1.0 - 4.0 * abs(away);
        float2 pressed = saturate(3.0 * abs(fract(0.73 * point.yx + 0.41 * point) - 0.5) - 0.5);
        light += depth * dot(clamp(away / blur, -1.0, 1.0) * near * near, pressed);
        point = FINER * (point + float2(0.5, -0.4) * away.yx) + 0.23;
        blur *= 1.55;
        depth *= 0.8;
      }
      return light;
    }

    float4 $paint(float4 sheet, Spot spot) {
      float3 pulp = bumps(spot, 27.0);
      float light = tooth(spot, 125.0);
      Spot kinked = nudged(spot, 0.0008 * pulp.yx);
      float swell = $crumples(kinked) - 0.1 * dot(pulp.xy, TOWARD_LAMP);

      float fibers = 0.2 * strands(kinked, Scatter(71.0, 1.0, 1.0), 0.0003, 0.9)
                   + 0.22 * strands(kinked, Scatter(37.0, 1.0, 2.0), 0.00035, 1.0)
                   + 0.25 * strands(kinked, Scatter(21.0, 0.9, 3.0), 0.0004, 1.1)
                   + 0.3 * strands(kinked, Scatter(9.0, 0.6, 4.0), 0.0007, 1.2);
      float husks = 0.24 * strands(kinked, Scatter(23.0, 0.3, 5.0), 0.0003, 0.7)
                  + 0.14 * strands(kinked, Scatter(61.0, 0.8, 7.0), 0.00022, 0.8)
                  + 0.6 * specks(spot, Scatter(24.0, 0.3, 6.0), 0.0016);

      float bare = 0.11 + 0.02 * pulp.z + 0.05 * swell + 0.032 * light;
      sheet = coat(sheet, $STOCK, bare + fibers * (0.85 + 0.2 * light));
      sheet = coat(sheet, $HUSK, husks * (1.0 + 0.4 * light));
      return coat(sheet, $SHADE, 0.06 - 0.028 * light - 0.055 * swell);
    }
  `,
};
