import { router } from 'expo-router';
import type { BatchAction } from '../../domain/library/batch-actions';
import { useApp } from '../../state/app-context';
import type { Selection } from '../../state/library/selection';

interface EditActions {
  readonly apply: (action: BatchAction) => Promise<void>;
  readonly duplicate: () => Promise<void>;
  readonly match: () => void;
  readonly export: () => void;
  readonly delete: () => Promise<void>;
}

/** What Home can do to some edits. Each action tells the user if it fails. */
export function useEditActions(ids: readonly string[], selection: Selection): EditActions {
  const { library, notices } = useApp();
  const attempt = (job: Promise<unknown>, failure: string): Promise<void> =>
    job.then(
      () => undefined,
      (error: unknown) => notices.fail(error, failure),
    );
  const params = { ids: ids.join() };
  return {
    apply: (action) => attempt(library.batches.apply(ids, action), 'Couldn’t change these photos'),
    duplicate: () => attempt(library.duplicate(ids), 'Couldn’t duplicate'),
    match: () => router.navigate({ pathname: '/match', params }),
    export: () => router.navigate({ pathname: '/sheets/export', params }),
    delete: async () => {
      await attempt(library.delete(ids), 'Couldn’t delete');
      if (selection.edits.length === 0) selection.end();
    },
  };
}
