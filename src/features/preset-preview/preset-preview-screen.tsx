import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCustom } from '../../domain/collection/custom-preset';
import type { Preset } from '../../domain/preset';
import { problemOf, type Problem } from '../../domain/refusal';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Waiting } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { COLUMN_WIDTH, space } from '../../ui/theme';
import { FavoriteButton } from '../../views/favorite-button';
import { goBack } from '../../views/go-back';
import { useOpened } from '../../views/use-opened';
import { Comparison } from './comparison';
import { openExample } from './example';

const views = [
  { value: false, label: 'Split' },
  { value: true, label: 'Side by side' },
];

function NoExample({ message, detail }: Problem): ReactElement {
  return (
    <EmptyState icon={ImageOff} title={message} detail={detail}>
      <Button label="Go back" onPress={goBack} />
    </EmptyState>
  );
}

function ExampleOf({ id, recipe, category }: Preset): ReactElement {
  const { scenes } = useApp();
  const [isSideBySide, setIsSideBySide] = useState(false);
  const example = useOpened(
    useCallback(() => openExample(scenes, { id, recipe }), [scenes, id, recipe]),
  );
  if (example.state === 'opening') return <Waiting label="Opening" />;
  if (example.state === 'failed') {
    return <NoExample {...problemOf(example.error, 'Couldn’t show this preset')} />;
  }
  const { before, after, description, credit } = example.value;
  return (
    <>
      <Comparison before={before} after={after} isSideBySide={isSideBySide} />
      <View style={styles.details}>
        <View style={styles.words}>
          <Text variant="label" tone="accent">
            {category}
          </Text>
          <Text>{description}</Text>
          <Text variant="caption" tone="muted">
            {credit}
          </Text>
        </View>
        <Segmented label="View" options={views} value={isSideBySide} onChange={setIsSideBySide} />
      </View>
    </>
  );
}

function Actions({ preset }: { readonly preset: Preset }): ReactElement {
  const { presetSharing } = useApp();
  return (
    <>
      {isCustom(preset) && (
        <IconButton
          label="Share"
          icon={Share}
          onPress={() => presetSharing.shareMypreset(preset)}
        />
      )}
      <FavoriteButton presetId={preset.id} />
    </>
  );
}

export const PresetPreviewScreen = observer(function PresetPreviewScreen({
  id,
}: Pick<Preset, 'id'>): ReactElement {
  const preset = useApp().collection.find(id);
  return (
    <Screen
      title={preset?.name ?? 'Preset Preview'}
      layout="full"
      onBack={goBack}
      actions={preset && <Actions preset={preset} />}
    >
      {preset ? (
        <ExampleOf {...preset} />
      ) : (
        <NoExample message="Preset not found" detail="Look for it in Recently deleted." />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  details: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  words: { gap: space.xs },
});
