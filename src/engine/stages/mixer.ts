import { mix, smoothstep } from '../../domain/numbers';
import { hueBands } from '../../domain/recipe/parameters';
import type { HueBand } from '../../domain/recipe/recipe';
import { withSteps, type Input } from '../layer';
import { scaled } from '../sliders';
import type { Stage } from '../stage';
import { tableOf } from '../table';

const TURN = 360;
const ENTRIES = 2 * TURN + 1;
/** How much of the way to the next band a hue moves at 100. */
const HUE_REACH = 0.75;

const MIXER = `
  // In turns, from the color at full chroma.
  float $hueOf(float3 pure) {
    float fromRed = (1.0 - pure.r + pure.g + pure.b) / 6.0;
    return mix(1.0 - fromRed, fromRed, step(pure.b, pure.g));
  }

  float3 $pureColor(float hue) {
    float3 away = abs(6.0 * fract(hue) - float3(3.0, 2.0, 4.0));
    return saturate(float3(away.r - 1.0, 2.0 - away.gb));
  }

  float4 $apply(float4 color, Place at) {
    float3 banded = color.rgb + drainedColor;
    float chroma = brightest(banded) - darkest(banded);
    float3 pure = (banded - darkest(banded)) / (chroma + 0.00001);
    float hue = $hueOf(pure);
    float3 change = $table.eval(float2(hue)).rgb;

    float3 rgb = color.rgb;
    float turning = min(brightest(rgb) - darkest(rgb), 4.0 * chroma);
    rgb += turning * ($pureColor(hue + change.x) - pure);
    rgb = saturate(mix(float3(grayOf(rgb)), rgb, 1.0 + change.y));

    // The hue of a near gray is mostly noise, so its luminance is left alone.
    float lift = change.z * chroma * chroma / (chroma * (chroma + 0.14) + 0.01);
    float3 gain = 1.0 + lift - max(lift, 0.0) * rgb;
    toneSlope *= gain.g;
    return float4(rgb * gain, color.a);
  }
`;

/** The bands go on round the circle, so that red has magenta before it. */
const hueOfBand = (band: number): number =>
  hueBands[(band + hueBands.length) % hueBands.length].hue +
  TURN * Math.floor(band / hueBands.length);

function changeAt({ hue, sat, lum }: HueBand, band: number): number[] {
  const turnsTo = (other: number): number => (hueOfBand(other) - hueOfBand(band)) / TURN;
  return [
    HUE_REACH * scaled(hue, turnsTo(band + 1), turnsTo(band - 1)),
    scaled(sat, 0.8, -1),
    scaled(lum, 1, -0.62),
  ];
}

/** For each hue: its shift in turns, its change of saturation and its change of luminance. */
function mixerTable(mixer: readonly HueBand[]): Input {
  const changes = mixer.map(changeAt);
  function valueAt(turns: number): number[] {
    let band = 0;
    while (hueOfBand(band + 1) < turns * TURN) band++;
    const way = smoothstep(hueOfBand(band), hueOfBand(band + 1), turns * TURN);
    const next = changes[(band + 1) % changes.length];
    return changes[band].map((change, index) => mix(change, next[index], way));
  }
  return tableOf({ name: 'mixer', settings: mixer, entries: ENTRIES, valueAt });
}

export const mixerStage: Stage = (picture, { recipe: { mixer }, isTouched }) => {
  const isNeutral = mixer.every(({ hue, sat, lum }) => hue === 0 && sat === 0 && lum === 0);
  if (isNeutral && !isTouched('mixer')) return picture;
  return withSteps(picture, { name: 'mixer', sksl: MIXER, inputs: { table: mixerTable(mixer) } });
};
