import { builtInPresets } from '../../domain/built-ins';
import { NEUTRAL_SAMPLE } from '../../domain/example-names';
import type { Preset } from '../../domain/preset';
import { applyPreset } from '../../domain/recipe/applying';
import { neutralRecipe } from '../../domain/recipe/recipe';
import type { Scene } from '../../engine/scene';
import { examples } from '../../state/scenes/examples';
import type { Scenes } from '../../state/scenes/scenes';

export interface Example {
  readonly before: Scene;
  readonly after: Scene;
  readonly description: string;
  readonly credit: string;
  close(): void;
}

/** A built-in shows on the photo chosen for it, and the user's own preset on the neutral sample. */
export async function openExample(
  scenes: Scenes,
  preset: Pick<Preset, 'id' | 'recipe'>,
): Promise<Example> {
  const builtIn = builtInPresets.find(({ id }) => id === preset.id);
  const name = builtIn?.example ?? NEUTRAL_SAMPLE;
  const lease = await scenes.openExample(name);
  try {
    return {
      before: { source: lease.source, recipe: neutralRecipe },
      after: await lease.scene(applyPreset(neutralRecipe, preset)),
      description: builtIn?.description ?? 'Your preset on the sample photo.',
      credit: `Photo: ${examples[name].author}, ${examples[name].license}`,
      close: () => lease.release(),
    };
  } catch (error) {
    lease.release();
    throw error;
  }
}
