import { router } from 'expo-router';
import { countOf } from '../../domain/count-of';
import type { Preset } from '../../domain/preset';
import type { AppState } from '../../state/app-state';

type App = Pick<AppState, 'collection' | 'notices'>;

const idsOf = (presets: readonly Preset[]): string[] => presets.map(({ id }) => id);

export const nameOrCount = (presets: readonly Preset[]): string =>
  presets.length === 1 ? `“${presets[0].name}”` : countOf(presets.length, 'preset');

export const recoverPresets = (
  { collection, notices }: App,
  presets: readonly Preset[],
): Promise<void> =>
  collection.recover(idsOf(presets)).then(
    () => notices.show({ message: `${nameOrCount(presets)} back in My Presets` }),
    (error: unknown) => notices.fail(error, 'Couldn’t recover'),
  );

export const deletePresets = (app: App, presets: readonly Preset[]): Promise<void> =>
  app.collection.delete(idsOf(presets)).then(
    () =>
      app.notices.show({
        message: `${nameOrCount(presets)} deleted`,
        action: { label: 'Undo', run: () => recoverPresets(app, presets) },
      }),
    (error: unknown) => app.notices.fail(error, 'Couldn’t delete'),
  );

export const erasePresets = (
  { collection, notices }: App,
  presets: readonly Preset[],
): Promise<void> =>
  collection
    .erase(idsOf(presets))
    .catch((error: unknown) => notices.fail(error, 'Couldn’t delete'));

export const duplicatePreset = ({ collection, notices }: App, { id }: Preset): Promise<void> =>
  collection.duplicate(id).then(
    (copy) =>
      notices.show({
        message: `“${copy.name}” added to My Presets`,
        action: { label: 'Edit', run: () => router.navigate(`/edit-preset/${copy.id}`) },
      }),
    (error: unknown) => notices.fail(error, 'Couldn’t duplicate'),
  );
