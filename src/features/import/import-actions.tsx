import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Importing, ImportStep } from '../../state/importing/importing';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Progress } from '../../ui/progress';
import { space } from '../../ui/theme';
import { goBack } from '../../views/go-back';

interface Props {
  readonly importing: Importing;
  readonly step: ImportStep;
}

export function ImportActions({ importing, step }: Props): ReactElement {
  async function undo(): Promise<void> {
    if (await importing.undo()) goBack();
  }

  switch (step.name) {
    case 'idle':
      return (
        <>
          {step.failure && <Banner isFailure {...step.failure} />}
          <Button kind="primary" label="Choose files" onPress={() => importing.choose()} />
        </>
      );
    case 'offered':
      return <Button kind="primary" label="Import" onPress={() => importing.run(step.files)} />;
    case 'reading':
      return (
        <Progress
          label="Importing…"
          fraction={step.fraction}
          onCancel={() => importing.dismiss()}
        />
      );
    case 'done':
      return (
        <View style={styles.pair}>
          {step.results.added.length > 0 ? (
            <Button label="Undo import" icon={Undo2} onPress={undo} style={styles.half} />
          ) : (
            <Button label="Choose files" onPress={() => importing.choose()} style={styles.half} />
          )}
          <Button kind="primary" label="Done" onPress={goBack} style={styles.half} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
});
