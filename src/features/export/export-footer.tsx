import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../state/app-context';
import { SavingDenied } from '../../state/export/export-store';
import type { Export } from '../../state/export/open-export';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { space } from '../../ui/theme';
import { goBack } from '../../views/go-back';
import { SavingProgress } from './saving-progress';

const Warnings = observer(function Warnings({ form, run }: Export): ReactElement | null {
  const { limits, photoLibrary } = useApp().services;
  const problem = run.obstacle ?? (run.hasOutcome ? null : run.failures.at(0));
  if (problem) {
    return (
      <>
        <Banner isFailure message={problem.message} detail={problem.detail} />
        {problem instanceof SavingDenied && (
          <Button label="Open Settings" onPress={() => photoLibrary.openSettings()} />
        )}
      </>
    );
  }
  if (!form.isMemoryLow && !run.wasMemoryLow) return null;
  const edge = limits.lowMemoryExportEdge.toLocaleString('en-US');
  return <Banner message="Memory is low" detail={`Photos are saved at ${edge} px at most.`} />;
});

const Actions = observer(function Actions({ form, run }: Export): ReactElement {
  const save = (): Promise<void> => run.save(form.chosen);
  if (run.progress) return <SavingProgress {...run.progress} onCancel={() => run.cancel()} />;
  if (!run.hasOutcome) return <Button kind="primary" label="Save" onPress={save} />;
  const isComplete = run.unsaved.length === 0;
  const retry = run.failures.length === run.unsaved.length ? 'Retry failed' : 'Save the rest';
  return (
    <>
      {!isComplete && <Button kind="primary" label={retry} onPress={save} />}
      <View style={styles.row}>
        <Button label="Done" onPress={goBack} style={styles.button} />
        {run.saved.size > 0 && (
          <Button
            kind={isComplete ? 'primary' : 'secondary'}
            icon={Share}
            label="Share"
            onPress={() => run.share()}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
});

/** Warnings sit by the button, where a small screen cannot scroll them out of sight. */
export function ExportFooter(props: Export): ReactElement {
  return (
    <>
      <Warnings {...props} />
      <Actions {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
