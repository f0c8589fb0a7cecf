import type { TextureKind } from '../../domain/recipe/recipe';
import { aligned, passOf, withSteps } from '../layer';
import { scaled } from '../sliders';
import type { Stage } from '../stage';
import { materialStep } from './materials/material';
import { dust } from './textures/dust';
import { filmBurn } from './textures/film-burn';
import { filmDust } from './textures/film-dust';
import { paper } from './textures/paper';
import { plastic } from './textures/plastic';
import type { Texture } from './textures/texture';

const textures: Readonly<Record<TextureKind, Texture>> = {
  dust,
  filmDust,
  paper,
  plastic,
  filmBurn,
};

const LAY_OVER = `
  float4 $apply(float4 color, Place at) {
    float4 sheet = $opacity * $sheet;
    float3 hidden = mix(sheet.aaa, sheet.rgb, $luminous);
    return float4(saturate(color.rgb) * (1.0 - hidden) + sheet.rgb, color.a);
  }
`;

/** The sheet is a pass of its own that no slider changes, so a drag pays for one sample of it. */
export const textureStage: Stage = (picture, { recipe, isTouched }) => {
  const { kind, opacity } = recipe.texture;
  if (!kind || (opacity === 0 && !isTouched('texture'))) return picture;
  const texture = textures[kind];
  const sheet = passOf(picture.size, materialStep(kind, texture, picture.size));
  return withSteps(picture, {
    name: 'texture',
    sksl: LAY_OVER,
    uniforms: { opacity: scaled(opacity, 1), luminous: texture.luminous },
    samples: { sheet: aligned(sheet) },
  });
};
