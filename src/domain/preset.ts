import type { PartialLook } from './recipe/recipe';

export const categories = ['Basics', 'Retro', 'Creative', 'Cinema', 'Black & White'] as const;
export type Category = (typeof categories)[number];

export interface Preset {
  readonly id: string;
  readonly name: string;
  readonly kind: 'builtin' | 'custom' | 'lut';
  readonly category: Category | 'My Presets';
  readonly recipe: PartialLook;
}
