import { tweak } from '../../src/domain/recipe/applying';
import { neutralRecipe } from '../../src/domain/recipe/recipe';
import { sweep } from '../../src/storage/sweep';
import { picture } from './photo-files';
import { presetPhone } from './preset-phone';

export const exposed = (stops: number) => tweak(neutralRecipe, { 'basic.exposure': stops });

/** A small PNG of one color, which differs with `shade`. */
export const plainPhoto = async (shade = 0) =>
  new Uint8Array(
    await picture(12, 8, () => [100 + shade, 90, 60])
      .png()
      .toBuffer(),
  );

/** The whole app on a phone in memory, swept, with short ways to do what tests of edits do most. */
export async function libraryPhone(given: Parameters<typeof presetPhone>[0] = {}) {
  const phone = await presetPhone(given);
  const { services, storage, library } = phone;
  await sweep(storage, services.clock.now());

  return {
    ...phone,
    /** Hand these to `libraryPhone` for a restart. */
    disk: { ...phone.disk, photoLibrary: services.photoLibrary, clock: services.clock },
    messages: () => phone.shown.map(({ message }) => message),
    recipeOf: async (id: string) => (await library.read(id)).recipe,

    /** Picks one photo for each shade, all at once. */
    async pick(...shades: number[]) {
      for (const shade of shades) {
        services.photoLibrary.willPick(`${shade}.png`, await plainPhoto(shade));
      }
      return library.pick();
    },

    async change(...change: Parameters<typeof library.change>) {
      services.clock.advance(1);
      library.change(...change);
      await library.saved();
    },

    /** Loses every file whose path starts like this. */
    lose(prefix: string) {
      const { stored } = services.files;
      for (const path of stored.keys()) if (path.startsWith(prefix)) stored.delete(path);
    },
  };
}

export type LibraryPhone = Awaited<ReturnType<typeof libraryPhone>>;
