import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '../../domain/count-of';
import { formatFileSize } from '../../domain/file-size';
import { useApp } from '../../state/app-context';
import type { ExportRun } from '../../state/export/export-run';
import { Banner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';

function headline({ ids, saved }: ExportRun): string {
  if (ids.length === 1) return 'Saved to your library';
  const all = countOf(ids.length, 'photo');
  return `Saved ${saved.size === ids.length ? all : `${saved.size} of ${all}`} to your library`;
}

/** What was saved, and each photo that was not. */
export const ExportOutcome = observer(function ExportOutcome({
  run,
}: {
  readonly run: ExportRun;
}): ReactElement {
  const { library } = useApp();
  const size = formatFileSize(
    [...run.saved.values()].reduce((total, { bytes }) => total + bytes, 0),
  );
  return (
    <>
      {run.saved.size > 0 && (
        <View role="status" aria-live="polite">
          <ListRow icon={CircleCheck} label={headline(run)} detail={size} />
        </View>
      )}
      {run.failures.map(({ id, message, detail }) => (
        <Banner
          key={id}
          isFailure
          message={`${library.summary(id)?.name ?? 'A photo'}: ${message}`}
          detail={detail}
        />
      ))}
    </>
  );
});
