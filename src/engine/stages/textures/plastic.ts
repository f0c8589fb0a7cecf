import type { Texture } from './texture';

/**
 * Shrink wrap, pulled into creases from the corners. The creases only tilt the film: all its gloss
 * is the lamps of a studio, mirrored wherever the tilt is right.
 */
export const plastic: Texture = {
  luminous: 0,
  sksl: `
    const float3 $LAMP = float3(0.96, 0.985, 1.0);
    const float3 $SHADE = float3(0.04, 0.05, 0.07);

    // A fan of creases from the point that pulls: the tilt, and how fast it changes across them.
    float2 $creases(float2 at, float2 pull, float count, float reach) {
      const float LENGTHS = 2.0;
      float far = distance(at, pull);
      float bearing = turned((at - pull) / far, normalize(-pull)).y;
      float3 fold = hills(float2(count * (bearing + 3.1), LENGTHS * far + count));
      float pinch = hills(float2(0.7 * count * (bearing - 5.3), 3.5 * far)).z;
      float taut = smoothstep(0.0, 0.8, 1.0 - far / reach);
      float height = taut * saturate(0.55 + 1.1 * pinch) * abs(fold.x);

      float sharpness = 7.0 + 11.0 * saturate(pinch + 0.1);
      float side = fold.z * sharpness * sign(fold.x);
      float crest = 1.0 / (1.0 + side * side);
      float pace = sharpness * length(fold.xy * float2(count / far, LENGTHS));
      return 2.0 * height * crest * float2(side, pace * abs(2.0 * crest - 1.0));
    }

    float4 $paint(float4 sheet, Spot spot) {
      float3 sag = hills(turned(spot.at, float2(0.8, 0.6)) * float2(1.1, 2.3) + 5.2);
      float3 crinkle = hills(8.0 * spot.at);
      float3 ripple = bumps(spot, 37.0);
      float2 at = spot.at + 0.012 * sag.yx + 0.0013 * crinkle.yx + 0.0003 * ripple.xy;

      float span = length(spot.corner);
      float2 film = $creases(at, -spot.corner - 0.14, 9.0, 1.35 * span)
                  + $creases(at, spot.corner + 0.2, 11.0, 1.5 * span)
                  + $creases(at, (spot.corner + 0.08) * float2(1.0, -1.0), 7.0, span)
                  + $creases(at, (spot.corner + 0.1) * float2(-1.0, 1.0), 8.0, span)
                  + 0.4 * $creases(at, -spot.corner - float2(0.05, 0.4), 31.0, 1.5 * span)
                  + 0.4 * $creases(at, spot.corner + float2(0.4, 0.1), 29.0, 1.6 * span);
      float outward = length(spot.at / spot.corner);
      float sparkle = bumps(spot, 640.0).z;
      float peel = 0.025 * crinkle.x + 0.022 * ripple.y + 0.04 * sparkle;
      float tilt = film.x + 0.3 * outward * (sag.z + 0.4) + peel;
      float blur = film.y * blurAt(spot);

      float softbox = stroke(tilt - 0.55, 0.3, 0.03 + blur) * saturate(0.7 * tilt - 0.04);
      float tube = stroke(tilt - 0.82, 0.13, 0.08 + blur);
      float bounce = stroke(tilt + 0.6, 0.1, 0.15 + blur);
      float haze = 0.04 + 0.01 * sparkle + 0.12 * smoothstep(-0.05, 0.6, tilt);

      sheet = coat(sheet, $SHADE, 0.2 * smoothstep(0.05, 0.9, -tilt));
      return coat(sheet, $LAMP, haze + 0.7 * softbox + 0.55 * tube + 0.2 * bounce);
    }
  `,
};
