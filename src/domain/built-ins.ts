import basics from '../../assets/presets/basics.json';
import blackAndWhite from '../../assets/presets/black-and-white.json';
import cinema from '../../assets/presets/cinema.json';
import creative from '../../assets/presets/creative.json';
import retro from '../../assets/presets/retro.json';
import type { ExampleName } from './example-names';
import { categories, type Category, type Preset } from './preset';

export interface BuiltInPreset extends Preset {
  readonly kind: 'builtin';
  readonly category: Category;
  /** One line for Preset Preview. */
  readonly description: string;
  /** The bundled photo that shows this look best. */
  readonly example: ExampleName;
}

type BundledLook = Pick<BuiltInPreset, 'id' | 'name' | 'description' | 'recipe'> & {
  readonly example: string;
};

const looks: Readonly<Record<Category, readonly BundledLook[]>> = {
  Basics: basics,
  Retro: retro,
  Creative: creative,
  Cinema: cinema,
  'Black & White': blackAndWhite,
};

/** In the order of the Presets panel. Edits and favorites store the ids, so those never change. */
export const builtInPresets: readonly BuiltInPreset[] = categories.flatMap((category) =>
  looks[category].map((look) => ({
    ...look,
    kind: 'builtin',
    category,
    example: look.example as ExampleName,
  })),
);
