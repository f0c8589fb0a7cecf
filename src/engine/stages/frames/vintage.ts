import type { Border } from './border';

const MARGIN = 0.065;

/** The border of an old print: yellowed from its edges in, foxed, and creased at one corner. */
export const vintage: Border = {
  margin: MARGIN,
  overlap: 0.02,
  sksl: `
    const float $MARGIN = ${MARGIN};
    const float $CORNER_RADIUS = 0.016;
    const float3 $CARD = float3(0.95, 0.925, 0.86);
    const float3 $TAN = float3(0.77, 0.65, 0.45);
    const float3 $RUST = float3(0.55, 0.35, 0.17);
    const float3 $BARE_PULP = float3(0.99, 0.98, 0.94);

    float3 $creased(float3 card, Spot spot, float roughness) {
      float2 fromCorner = spot.corner + $MARGIN - spot.at;
      float away = dot(fromCorner, float2(0.6, 0.8)) - 0.068 + 0.0012 * roughness;
      float flap = filled(-away, blurAt(spot)) * exp(-45.0 * abs(away));
      float crack = stroke(away, 0.0007 * saturate(0.7 + roughness), blurAt(spot));
      return mix(card * (1.0 - 0.09 * flap), $BARE_PULP, 0.85 * crack);
    }

    float3 $agedCard(Spot spot, float roughness) {
      float fromEdge = max(-outsideOf(spot.at, spot.corner + $MARGIN, 0.012), 0.0);
      float damp = clouds(3.1 * spot.at + 2.0);
      float yellowing = 0.1 + 0.24 * damp + 0.04 * roughness
                      + (0.4 + 0.4 * damp) * exp(-48.0 * fromEdge);
      // A water stain is darkest along the line where it dried.
      float tide = damp + 0.03 * roughness - 0.26;
      yellowing += 0.16 * filled(tide, 0.02) * exp(-14.0 * abs(tide));

      Spot soaked = Spot(spot.at + 0.0007 * bumps(spot, 190.0).xy, spot.corner, spot.pixel + 0.003);
      float foxing = 0.45 * specks(soaked, Scatter(15.0, 0.35 + damp, 1.0), 0.008)
                   + 0.6 * specks(spot, Scatter(53.0, 0.2 + 0.5 * damp, 2.0), 0.0014);
      float grime = (0.45 + 0.5 * roughness) * exp(-420.0 * fromEdge);

      float3 card = mix(mix($CARD, $TAN, saturate(yellowing)), $RUST, saturate(foxing + grime));
      return $creased(card, spot, roughness) * (1.0 + 0.014 * tooth(spot, 210.0));
    }

    float4 $paint(float4 photo, Spot spot) {
      float outside = outsideOf(spot.at, spot.corner - 0.002, $CORNER_RADIUS);
      float roughness = clouds(47.0 * spot.at);
      outside += 0.0005 * roughness;
      // The easel's mask throws a little extra light on the print along its edge.
      float burn = smoothstep(-0.006, 0.001, outside);
      photo.rgb *= 1.0 - burn * burn * float3(0.16, 0.23, 0.34);
      return coat(photo, $agedCard(spot, roughness), filled(outside, blurAt(spot) + 0.0012));
    }
  `,
};
