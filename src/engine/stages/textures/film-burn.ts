import type { Texture } from './texture';

/** Daylight that got into the camera from both ends of the frame, and left its middle clear. */
export const filmBurn: Texture = {
  luminous: 0.6,
  sksl: `
    // Light through the back of a film fogs the red layer first: red, then orange, then white.
    float3 $fog(float leak) {
      return 1.0 - exp(-leak * (float3(1.5, 0.33, 0.05) + leak * float3(0.0, 0.015, 0.03)));
    }

    float4 $paint(float4 sheet, Spot spot) {
      float2 across = spot.at / spot.corner;
      float billow = clouds(across * float2(1.6, 0.7) + 3.4);
      float streaks = hills(across * float2(15.0, 0.35) + 8.0).z;

      float fromRight = 1.0 - across.x + 0.12 * across.y + 0.2 * billow + 0.02 * streaks;
      float flare = 4.6 * exp(-5.6 * fromRight);

      float pastShutter = across.x + 0.74 + 0.02 * across.y + 0.02 * billow;
      float band = (1.0 - smoothstep(-0.03, 0.06, pastShutter)) * exp(7.0 * min(pastShutter, 0.0));
      band *= smoothstep(-1.3, 1.0, across.y + billow) * (0.42 + 0.14 * streaks);

      float ember = 1.7 * exp(billow - length((across - float2(-1.1, 1.1)) * float2(4.7, 2.5)));
      float grain = 1.0 + 0.07 * bumps(spot, 560.0).z + 0.2 * bumps(spot, 1300.0).z;
      float3 fog = $fog((flare + band + ember) * grain);
      return float4(fog, fog.r);
    }
  `,
};
