import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
      {run.hasOutcome ? (
        <ExportOutcome run={run} />
      ) : (
        <View aria-disabled={run.isRunning} style={run.isRunning && styles.settled}>
          <ExportChoices form={form} />
        </View>
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({ settled: { opacity: 0.35, pointerEvents: 'none' } });
