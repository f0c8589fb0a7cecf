import type { Border } from './border';

/**
 * The photo torn out by hand and laid on card. Paper tears at a slant, so its white core shows in a
 * band of changing width between the end of the picture and the furred outer edge.
 */
export const tornPaper: Border = {
  margin: 0.05,
  overlap: 0.056,
  sksl: `
    const float3 $CARD = float3(0.83, 0.795, 0.74);
    const float3 $CORE = float3(0.975, 0.965, 0.94);
    const float3 $SHADOW = float3(0.2, 0.16, 0.12);

    // Fibers that stand out from the nearest side of the sheet, leaning both ways.
    float $fur(Spot spot, float pastSheet, float lean) {
      const float FIBERS = 1000.0;
      float2 past = abs(spot.at) - spot.corner;
      float along = past.x > past.y ? spot.at.y : spot.at.x;
      float2 left = float2(along + (0.7 + lean) * pastSheet, 0.3 * pastSheet);
      float2 right = float2(along - (0.6 - lean) * pastSheet, 0.36 * pastSheet + 0.5);
      float fibers = max(hills(FIBERS * left).z, hills(FIBERS * right).z) - 0.2;
      return fibers * resolved(spot, FIBERS);
    }

    // A thin flap lifts, so its shadow is longer, and more so on the sides away from the lamp.
    float4 $card(Spot spot, float light, float pastSheet, float slant) {
      float4 card = float4($CARD * (1.0 + 0.018 * light), 1.0);
      card = coat(card, $SHADOW, 0.3 * specks(spot, Scatter(61.0, 0.3, 1.0), 0.0008));
      float lift = 0.004 + 0.008 * slant - 0.004 * dot(spot.at / spot.corner, TOWARD_LAMP);
      return coat(card, $SHADOW, 0.36 * exp(-max(pastSheet, 0.0) / max(lift, 0.003)));
    }

    float4 $paint(float4 photo, Spot spot) {
      float outside = outsideOf(spot.at, spot.corner, 0.04);
      float wander = clouds(3.3 * spot.at + 1.3);
      float jags = clouds(31.0 * spot.at);
      float3 fray = bumps(spot, 330.0);
      float slant = smoothstep(-0.45, 0.55, clouds(5.3 * spot.at + 11.0));
      float tear = outside + 0.008 + 0.036 * smoothstep(-0.8, 0.8, wander);
      float pastPicture = tear + 0.005 * jags + 0.0012 * fray.z;
      float pastSheet = tear - mix(0.004, 0.03, slant) + 0.004 * clouds(39.0 * spot.at + 5.0);
      float fur = $fur(spot, pastSheet, jags);
      float light = tooth(spot, 190.0);

      float ply = filled(pastSheet + pastPicture + 0.012 * jags + 0.003 * fur, 0.002 + spot.pixel);
      float3 core = $CORE * (1.0 + 0.022 * light + 0.07 * fur - 0.045 * ply);
      float tufts = (0.0022 + 0.004 * jags) * fur + 0.0012 * fray.z;
      float strays = strands(spot, Scatter(110.0, 1.0, 2.0), 0.00015, 1.6);
      float sheet = filled(tufts - pastSheet, blurAt(spot) + 0.0018)
                  + 0.8 * strays * filled(0.003 - pastSheet, 0.005);
      float4 ground = coat($card(spot, light + 0.7 * jags, pastSheet, slant), core, sheet);

      float scuff = saturate(1.0 + pastPicture / 0.004) * saturate(1.5 * fur + fray.z);
      photo.rgb = mix(photo.rgb, $CORE * photo.a, 0.6 * scuff);
      return coat(photo, ground.rgb, filled(pastPicture + 0.0007 * fur, blurAt(spot) + 0.0004));
    }
  `,
};
