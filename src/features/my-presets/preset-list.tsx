import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { isCustom } from '../../domain/collection/custom-preset';
import { groupNames } from '../../domain/collection/group-names';
import type { Preset } from '../../domain/preset';
import { groupsOf } from '../../domain/recipe/values';
import { useApp } from '../../state/app-context';
import { IconButton } from '../../ui/icon-button';
import { toggleFavorite } from './preset-commands';
import { PresetMenu } from './preset-menu';
import { PresetRow } from './preset-row';

function detailOf(preset: Preset): string {
  if (!isCustom(preset)) return preset.category;
  if (preset.kind === 'lut') return preset.pack === null ? 'LUT' : `${preset.pack} · LUT`;
  const held = groupsOf(preset.recipe).map((group) => groupNames[group].label);
  return preset.pack ?? held.join(', ');
}

interface RowProps {
  readonly preset: Preset;
  readonly onOpen: (preset: Preset) => void;
}

const ManagedRow = observer(function ManagedRow({ preset, onOpen }: RowProps): ReactElement {
  const app = useApp();
  const isFavorite = app.collection.isFavorite(preset.id);
  return (
    <PresetRow preset={preset} detail={detailOf(preset)} onPress={onOpen}>
      <IconButton
        label={`Favorite ${preset.name}`}
        icon={Star}
        tone="muted"
        selected={isFavorite}
        filled={isFavorite}
        onPress={() => toggleFavorite(app, preset)}
      />
      <IconButton
        label={`Actions for ${preset.name}`}
        icon={Ellipsis}
        tone="muted"
        onPress={() => onOpen(preset)}
      />
    </PresetRow>
  );
});

export function PresetList({ presets }: { readonly presets: readonly Preset[] }): ReactElement {
  const [opened, setOpened] = useState<Preset | null>(null);
  return (
    <>
      <FlashList
        data={presets}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ManagedRow preset={item} onOpen={setOpened} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new preset arrives at the top, and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {opened && <PresetMenu preset={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
