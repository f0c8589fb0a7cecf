import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { countOf } from '../../domain/count-of';
import { useApp } from '../../state/app-context';
import { openExport } from '../../state/export/open-export';
import { Sheet } from '../../ui/sheet';
import { goBack } from '../../views/go-back';
import { useOpened } from '../../views/use-opened';
import { ExportChoices } from './export-choices';
import { ExportFooter } from './export-footer';
import { ExportOutcome } from './export-outcome';
import { ExportPreview } from './export-preview';

interface Props {
  /** The edits' ids, with commas between them. */
  readonly ids: string;
}

export const ExportSheet = observer(function ExportSheet({ ids }: Props): ReactElement | null {
  const app = useApp();
  const opened = useOpened(useCallback(() => openExport(app, ids.split(',')), [app, ids]));
  if (opened.state === 'failed') throw opened.error;
  if (opened.state === 'opening') return null;
  const { form, run } = opened.value;
  const title = run.ids.length > 1 ? `Export ${countOf(run.ids.length, 'photo')}` : 'Export';
  return (
    <Sheet title={title} onClose={goBack} footer={<ExportFooter {...opened.value} />}>
      <ExportPreview {...opened.value} />
      {run.progress || run.hasOutcome ? <ExportOutcome run={run} /> : <ExportChoices form={form} />}
    </Sheet>
  );
});
