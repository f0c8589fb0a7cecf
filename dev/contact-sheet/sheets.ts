import { builtInPresets } from '../../src/domain/built-ins';
import { frameKinds } from '../../src/domain/frame';
import { categories, type Category } from '../../src/domain/preset';
import { textureKinds } from '../../src/domain/recipe/parameters';
import type { PartialLook } from '../../src/domain/recipe/recipe';
import { recordOf } from '../../src/domain/records';
import type { Job } from '../render/job';

/** One row of a sheet: what is done to every photo in it. */
export interface Treatment extends Pick<Job, 'preset' | 'frame'> {
  readonly name: string;
  readonly recipe?: PartialLook;
}

export const specials: readonly Treatment[] = [
  { name: 'gradient', recipe: { gradient: { on: true, exposure: -1.5 } } },
  { name: 'spotlight', recipe: { spotlight: { on: true, strength: 100 } } },
  { name: 'motionBlur', recipe: { motionBlur: { amount: 100, angle: 20 } } },
  ...textureKinds.map((kind) => ({ name: kind, recipe: { texture: { kind, opacity: 100 } } })),
];

export const frames: readonly Treatment[] = frameKinds
  .filter((frame) => frame !== 'none')
  .map((frame) => ({ name: frame, frame }));

const looksOf = (category: Category): Treatment[] =>
  builtInPresets
    .filter((preset) => preset.category === category)
    .map(({ name }) => ({ name, preset: name }));

export const sheets: Readonly<Record<string, readonly Treatment[]>> = {
  ...recordOf(categories, looksOf),
  Specials: specials,
  Frames: frames,
};
