import { strengthParameter } from '../../domain/recipe/parameters';
import { bitmapOf, texels, withSteps, type Step, type Uniform } from '../layer';
import type { LutAtlas, TableImage } from '../lut-atlas';
import type { Stage } from '../stage';

const CUBE = `
  float2 $sliceAt(float blue) {
    float row = floor((blue + 0.5) * $cubeLayout.z);
    return float2(blue - row * $cubeLayout.y, row) * $cubeLayout.x;
  }

  // Tetrahedral: from a cell's darkest corner to its lightest, along the longest axis first.
  float3 $lookUp(float3 rgb) {
    float last = $cubeLayout.x - 1.0;
    float3 index = clamp(rgb * $cubeScale + $cubeOffset, 0.0, last);
    float3 cell = min(floor(index), last - 1.0);
    float3 inside = index - cell;

    float3 ahead = float3(step(inside.gb, inside.rg), float(inside.b > inside.r));
    float3 first = ahead * (1.0 - ahead.brg);
    float3 second = max(ahead, 1.0 - ahead.brg);
    float most = brightest(inside);
    float least = darkest(inside);
    float middle = inside.r + inside.g + inside.b - most - least;

    float2 near = $sliceAt(cell.b) + cell.rg + 0.5;
    float2 far = $sliceAt(cell.b + 1.0) + cell.rg + 0.5;
    float3 dark = $cube.eval(near).rgb;
    float3 light = $cube.eval(far + 1.0).rgb;
    toneSlope *= mix(1.0, luma(light - dark) * last, $amount);
    return dark * (1.0 - most)
         + $cube.eval(mix(near, far, first.b) + first.rg).rgb * (most - middle)
         + $cube.eval(mix(near, far, second.b) + second.rg).rgb * (middle - least)
         + light * least;
  }
`;

const SHAPER = `
  float3 $entryAt(float index) {
    float row = floor((index + 0.5) / $shaperLayout.y);
    return $shaper.eval(float2(index - row * $shaperLayout.y, row) + 0.5).rgb;
  }

  float3 $between(float index) {
    float below = min(floor(index), $shaperLayout.x - 2.0);
    return mix($entryAt(below), $entryAt(below + 1.0), index - below);
  }

  float3 $shaped(float3 rgb) {
    float3 index = clamp(rgb * $shaperScale + $shaperOffset, 0.0, $shaperLayout.x - 1.0);
    return float3($between(index.r).r, $between(index.g).g, $between(index.b).b);
  }
`;

const NO_SHAPER = `float3 $shaped(float3 rgb) { return rgb; }`;

const APPLY = `
  float4 $apply(float4 color, Place at) {
    return float4(mix(color.rgb, saturate($lookUp($shaped(color.rgb))), $amount), color.a);
  }
`;

/** From a table's domain to the numbers of its entries. */
function indexing({ size, min, max }: TableImage): [scale: Uniform, offset: Uniform] {
  const scale = min.map((least, channel) => (size - 1) / (max[channel] - least));
  return [scale, min.map((least, channel) => -least * scale[channel])];
}

function lutStep({ shaper, cube }: LutAtlas, amount: number): Step {
  const columns = cube.image.width() / cube.size;
  const [cubeScale, cubeOffset] = indexing(cube);
  const uniforms = { amount, cubeScale, cubeOffset, cubeLayout: [cube.size, columns, 1 / columns] };
  const inputs = { cube: texels(bitmapOf(cube.image)) };
  if (!shaper) return { name: 'lut', sksl: NO_SHAPER + CUBE + APPLY, uniforms, inputs };
  const [shaperScale, shaperOffset] = indexing(shaper);
  const shaperLayout = [shaper.size, shaper.image.width()];
  return {
    name: 'shapedLut',
    sksl: SHAPER + CUBE + APPLY,
    uniforms: { ...uniforms, shaperScale, shaperOffset, shaperLayout },
    inputs: { ...inputs, shaper: texels(bitmapOf(shaper.image)) },
  };
}

export const lutStage: Stage = (picture, { recipe, lut, isTouched }) => {
  if (!recipe.lut || (recipe.lut.amount === 0 && !isTouched('lut'))) return picture;
  if (!lut) throw new Error('The LUT of this look is not loaded');
  return withSteps(picture, lutStep(lut, recipe.lut.amount / strengthParameter.max));
};
