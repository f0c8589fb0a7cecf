import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../state/app-context';
import { MatchStore } from '../../state/matching/match-store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Progress, Waiting } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { useSize } from '../../ui/use-size';
import { goBack } from '../../views/go-back';
import { MatchRow } from './match-row';
import { ReferenceStrip } from './reference-strip';

interface Props {
  readonly matching: MatchStore;
}

const Comparison = observer(function Comparison({ matching }: Props): ReactElement {
  const [{ width }, onLayout] = useSize();
  const { edits, referenceId, leftOut, progress } = matching;
  if (edits.length < 2) {
    if (progress !== null) return <Waiting label="Reading the photos" />;
    const detail = ['Go back and select at least two.', ...leftOut].join('\n');
    return <EmptyState icon={Images} title="Nothing to match" detail={detail} />;
  }
  const note = (
    <View style={styles.note}>
      <Banner isFailure message="Left out" detail={leftOut.join('\n')} />
    </View>
  );
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ReferenceStrip matching={matching} />
      {width > 0 && (
        <FlashList
          data={edits.filter(({ id }) => id !== referenceId)}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={leftOut.length > 0 ? note : null}
          renderItem={({ item }) => <MatchRow matching={matching} edit={item} width={width} />}
        />
      )}
    </View>
  );
});

const ApplyButton = observer(function ApplyButton({ matching }: Props): ReactElement {
  const { library, notices } = useApp();
  if (matching.progress !== null) {
    return <Progress label="Matching the light" fraction={matching.progress} onCancel={goBack} />;
  }
  const saving = library.batches.progress;
  if (saving) {
    return (
      <Progress label="Saving the match" fraction={saving.fraction} onCancel={saving.cancel} />
    );
  }
  const apply = (): Promise<void> =>
    matching
      .apply()
      .then(goBack, (error: unknown) => notices.fail(error, 'Couldn’t save the match'));
  const disabled = matching.edits.length < 2 || library.batches.isWorking;
  return <Button kind="primary" label="Apply match" disabled={disabled} onPress={apply} />;
});

export function MatchScreen(): ReactElement {
  const app = useApp();
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const [matching] = useState(() => new MatchStore(app, app.library));
  useEffect(() => {
    void matching.start(ids ? ids.split(',') : []);
    return () => matching.stop();
  }, [matching, ids]);
  return (
    <Screen
      title="Match"
      layout="column"
      onBack={goBack}
      footer={<ApplyButton matching={matching} />}
    >
      <Comparison matching={matching} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  note: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
