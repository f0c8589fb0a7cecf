import type { Texture } from './texture';

/** A print that has been through many projectors: scratches along its run, scuffs and dirt. */
export const filmDust: Texture = {
  luminous: 0,
  sksl: `
    const float3 $STAIN = float3(0.62, 0.58, 0.5);
    const float3 $BARE_FILM = float3(0.96, 0.97, 0.9);
    const float3 $DIRT = float3(0.07, 0.06, 0.05);

    // Upright lines, one to a lane, that dig in and lift off so many times in a short edge.
    float $scratches(Spot spot, Scatter lanes, float halfWidth, float breaks) {
      float across = spot.at.x * lanes.cells + 0.37 * lanes.seed;
      float4 roll = dice(float2(floor(across), 0.0), lanes.seed);
      float3 run = hills(float2(90.0 * roll.x, breaks * spot.at.y + 9.0 * roll.y));
      float away = (fract(across) - mix(0.2, 0.8, roll.y)) / lanes.cells + 0.0007 * run.x;
      float depth = smoothstep(0.0, 0.4, run.z + lanes.share - roll.w);
      return stroke(away, halfWidth * mix(0.3, 1.0, roll.z) * depth, blurAt(spot));
    }

    float4 $paint(float4 sheet, Spot spot) {
      float3 grit = bumps(spot, 470.0);
      float3 lumps = bumps(spot, 83.0);
      Spot ragged = nudged(spot, 0.0003 * grit.xy + 0.0013 * lumps.yx);
      Spot kinked = nudged(spot, 0.0022 * hills(21.0 * spot.at).yx);
      float wear = hills(spot.at * float2(5.0, 0.6) + 3.0).z;
      float chatter = saturate(0.7 + 0.6 * lumps.z + 0.9 * grit.z);

      float gouges = 0.85 * $scratches(spot, Scatter(5.0, 0.6, 1.0), 0.001, 1.3)
                   + 0.6 * $scratches(spot, Scatter(47.0, 0.1 + 0.7 * wear, 2.0), 0.0005, 3.1)
                   + 0.7 * strands(spot, Scatter(6.0, 0.25, 3.0), 0.0004, 0.25);
      float chips = specks(ragged, Scatter(19.0, 0.35, 4.0), 0.0034);
      float dirt = 0.6 * chatter * $scratches(spot, Scatter(3.7, 0.55, 5.0), 0.0011, 0.9)
                 + specks(ragged, Scatter(37.0, 0.17 + 0.3 * wear, 6.0), 0.0021)
                 + 1.3 * specks(ragged, Scatter(6.0, 0.5, 7.0), 0.009)
                 + 0.9 * strands(kinked, Scatter(5.0, 0.14, 8.0), 0.0007, 2.8);

      sheet = coat(sheet, $STAIN, 0.08 + 0.07 * wear + 0.05 * grit.z);
      sheet = coat(sheet, $BARE_FILM, chatter * gouges + chips);
      return coat(sheet, $DIRT, 0.9 * saturate(dirt));
    }
  `,
};
