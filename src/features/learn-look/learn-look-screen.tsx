import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameProblem } from '../../domain/collection/names';
import { useApp } from '../../state/app-context';
import { LookLearning, type Side } from '../../state/learning/look-learning';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { explainDeniedAccess } from '../../views/explain-denied-access';
import { goBack } from '../../views/go-back';
import { LearnLookFooter } from './learn-look-footer';
import { LearnedView } from './learned-view';
import { PhotoSlot } from './photo-slot';

export const LearnLookScreen = observer(function LearnLookScreen(): ReactElement {
  const app = useApp();
  const [learning] = useState(() => new LookLearning(app, app.collection));
  const [name, setName] = useState('My look');
  useEffect(() => () => learning.cancel(), [learning]);
  const { step, photos } = learning;
  const isWorking = step.name === 'working';

  async function choose(side: Side): Promise<void> {
    const files = await app.library.picker.choose();
    explainDeniedAccess(app.library.picker.access);
    if (files.length > 0) await learning.take(side, files);
  }

  const swap = (
    <IconButton
      label="Swap before and after"
      icon={ArrowLeftRight}
      disabled={isWorking || (!photos.before && !photos.after)}
      onPress={() => learning.swap()}
    />
  );
  return (
    <Screen
      title="From before and after"
      onBack={goBack}
      actions={swap}
      footer={<LearnLookFooter learning={learning} name={name} />}
    >
      <View style={styles.pair}>
        <PhotoSlot side="before" photo={photos.before} disabled={isWorking} onPress={choose} />
        <PhotoSlot side="after" photo={photos.after} disabled={isWorking} onPress={choose} />
      </View>
      {step.name === 'learned' ? (
        <LearnedView look={step}>
          <TextField
            label="Name"
            value={name}
            error={nameProblem(name)}
            selectTextOnFocus
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="done"
            onChangeText={setName}
          />
        </LearnedView>
      ) : (
        <Text tone="muted">
          Pick an original and your edit of it from any app, and the change in its colors becomes a
          preset. Keep the same crop. A photo with many colors teaches the most.
        </Text>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: space.sm } });
