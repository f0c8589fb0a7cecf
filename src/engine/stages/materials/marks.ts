/**
 * What textures and frames are painted with. Lengths are in short edges of the photo. A mark finer
 * than a pixel grows fainter, not thinner, so the preview shows what a shrunk export would.
 */
export const marks = `
  struct Spot {
    float2 at;      // from the middle of the photo
    float2 corner;  // where its bottom right corner is
    float pixel;    // how wide a pixel is
  };

  // At most one mark in each cell of a grid.
  struct Scatter {
    float cells;  // along a short edge
    float share;  // of the cells that hold a mark
    float seed;
  };

  const float2 TOWARD_LAMP = float2(-0.6, -0.8);

  // Lays paint over a premultiplied color.
  float4 coat(float4 under, float3 paint, float cover) {
    return mix(under, float4(paint, 1.0), saturate(cover));
  }

  Spot nudged(Spot spot, float2 by) { return Spot(spot.at + by, spot.corner, spot.pixel); }

  float2 turned(float2 point, float2 heading) {
    return float2(dot(point, heading), point.y * heading.x - point.x * heading.y);
  }

  // No edge in a photograph is perfectly sharp, however many pixels it has.
  float blurAt(Spot spot) { return 1.4 * spot.pixel + 0.0002; }

  // The cover of a shape, at a depth inside its edge.
  float filled(float depth, float blur) { return saturate(depth / blur + 0.5); }

  float stroke(float away, float halfWidth, float blur) {
    return filled(away + halfWidth, blur) - filled(away - halfWidth, blur);
  }

  // How far a point lies outside a rounded rectangle. Below 0 it is inside.
  float outsideOf(float2 point, float2 corner, float radius) {
    float2 past = abs(point) - corner + radius;
    return length(max(past, 0.0)) + min(max(past.x, past.y), 0.0) - radius;
  }

  // How much is left of a pattern once each pixel has averaged its part of it.
  float resolved(Spot spot, float cells) {
    float crowding = cells * spot.pixel;
    return 1.0 / (1.0 + 4.0 * crowding * crowding);
  }

  float3 bumps(Spot spot, float cells) {
    return hills(turned(spot.at, float2(0.92, 0.39)) * cells) * resolved(spot, cells);
  }

  // The light and shade of a paper's surface, about -1 to 1.
  float tooth(Spot spot, float cells) {
    float3 surface = 0.45 * (bumps(spot, cells) + bumps(spot, 2.7 * cells));
    return 0.6 * surface.z - dot(surface.xy, TOWARD_LAMP) + 1.6 * bumps(spot, 7.0 * cells).z;
  }

  // Each seed turns and shifts its grid, so that no two scatters line up.
  float2 gridOf(Spot spot, Scatter scatter) {
    float2 heading = normalize(float2(3.0, scatter.seed));
    return turned(spot.at, heading) * scatter.cells + 0.37 * scatter.seed;
  }

  // Oval specks, most of them far smaller than the largest.
  float specks(Spot spot, Scatter scatter, float largestRadius) {
    float2 grid = gridOf(spot, scatter);
    float4 roll = dice(floor(grid), scatter.seed);
    float4 reroll = fract(37.0 * roll) - 0.5;
    float2 away = (fract(grid) - 0.2 - 0.6 * roll.xy) / scatter.cells;
    away += 5.0 * reroll.xy * dot(away, reroll.xy);
    float radius = largestRadius * mix(0.3, 1.0, roll.z * roll.z * roll.z);
    float blur = max(blurAt(spot), radius * (0.8 + reroll.w));
    float cover = stroke(length(away), radius, blur) * min(1.0, 2.0 * radius / blur);
    return cover * step(roll.w, scatter.share) * (0.8 + 0.4 * reroll.z);
  }

  // Tapered strands: straight at a curl of 0, hooks and esses at 3.
  float strands(Spot spot, Scatter scatter, float halfWidth, float curl) {
    float2 grid = gridOf(spot, scatter);
    float4 roll = dice(floor(grid), scatter.seed);
    float4 reroll = fract(37.0 * roll) - 0.5;
    float reach = mix(0.16, 0.48, roll.z);
    float2 fromMiddle = fract(grid) - 0.5 - reroll.xy * (1.0 - 2.0 * reach);
    float2 local = turned(fromMiddle, normalize(roll.xy - 0.4999)) / reach;

    // The strand lies where the level is 0, and level over slope is the distance to it.
    float hook = curl * reroll.z;
    float wave = curl * reroll.w;
    float2 squared = local * local;
    float level = local.y - hook * (squared.x + squared.y - 0.2)
                          - wave * local.x * (squared.x - 0.4);
    float2 slope = float2(wave * (0.4 - 3.0 * squared.x), 1.0) - 2.0 * hook * local;
    float away = level / max(length(slope), 0.1) * reach / scatter.cells;
    float taper = saturate(2.5 * (1.0 - squared.x - squared.y));
    return stroke(away, halfWidth * taper, blurAt(spot)) * step(roll.w, scatter.share);
  }
`;
