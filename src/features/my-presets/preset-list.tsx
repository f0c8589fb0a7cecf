import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { isCustom } from '../../domain/collection/custom-preset';
import { groupNames } from '../../domain/collection/group-names';
import type { Preset } from '../../domain/preset';
import { groupsOf } from '../../domain/recipe/values';
import { IconButton } from '../../ui/icon-button';
import { FavoriteButton } from '../../views/favorite-button';
import { PresetMenu } from './preset-menu';
import { PresetRow } from './preset-row';

/** Points. Every row drawn ahead of the screen renders a thumbnail. */
const DRAWN_AHEAD = 160;

function detailOf(preset: Preset): string {
  if (!isCustom(preset)) return preset.category;
  if (preset.kind === 'lut') return preset.pack === null ? 'LUT' : `${preset.pack} · LUT`;
  const held = groupsOf(preset.recipe).map((group) => groupNames[group].label);
  return preset.pack ?? held.join(', ');
}

export function PresetList({ presets }: { readonly presets: readonly Preset[] }): ReactElement {
  const [opened, setOpened] = useState<Preset | null>(null);
  return (
    <>
      <FlashList
        data={presets}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PresetRow preset={item} detail={detailOf(item)} onPress={setOpened}>
            <FavoriteButton presetId={item.id} label={`Favorite ${item.name}`} />
            <IconButton
              label={`Actions for ${item.name}`}
              icon={Ellipsis}
              onPress={() => setOpened(item)}
            />
          </PresetRow>
        )}
        drawDistance={DRAWN_AHEAD}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new preset arrives at the top, and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {opened && <PresetMenu preset={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
