import type { Texture } from './texture';

/** What settles on a negative before it is scanned: drifts of pale specks, lint and hairs. */
export const dust: Texture = {
  luminous: 0,
  sksl: `
    const float3 $LINT = float3(0.94, 0.92, 0.88);
    const float3 $SOOT = float3(0.16, 0.14, 0.12);

    float4 $paint(float4 sheet, Spot spot) {
      float drift = saturate(0.6 + 0.7 * hills(2.3 * spot.at + 4.1).z);
      float3 crumbs = bumps(spot, 310.0);
      float3 kinks = hills(29.0 * spot.at);
      Spot ragged = nudged(spot, 0.00045 * crumbs.xy);
      Spot kinked = nudged(spot, 0.0013 * kinks.yx);
      Spot unfocused = Spot(spot.at, spot.corner, spot.pixel + 0.004);

      float grains = 0.8 * specks(ragged, Scatter(95.0, 0.6 * drift * drift, 1.0), 0.0011)
                   + specks(ragged, Scatter(33.0, 0.65 * drift, 2.0), 0.003)
                   + specks(ragged, Scatter(10.0, 0.7, 3.0), 0.0072)
                   + 0.3 * specks(unfocused, Scatter(5.0, 0.4, 4.0), 0.012);
      float hairs = 0.8 * strands(kinked, Scatter(31.0, 0.07 * drift, 5.0), 0.0005, 1.8)
                  + strands(kinked, Scatter(10.0, 0.1, 6.0), 0.0007, 2.2)
                  + strands(kinked, Scatter(4.3, 0.11, 7.0), 0.0009, 1.8);
      float glint = 0.75 + 0.35 * kinks.z + 0.25 * crumbs.z;
      float powder = 1.0 + 0.45 * bumps(spot, 900.0).z;

      sheet = coat(sheet, $SOOT, 0.8 * specks(ragged, Scatter(17.0, 0.35, 8.0), 0.0034));
      return coat(sheet, $LINT, powder * (grains + glint * hairs + 0.05 * drift));
    }
  `,
};
