import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../../../state/app-context';
import { Text } from '../../../../ui/text';
import { space } from '../../../../ui/theme';
import { useSize } from '../../../../ui/use-size';
import type { PanelProps } from '../../tool';
import { PresetTiles } from './preset-tiles';
import { ShelfActions } from './shelf-actions';
import { StrengthRow } from './strength-row';

const NO_FAVORITES = 'No favorites yet. Choose a preset, then tap the star.';
const NO_PRESETS = 'No presets yet. Save this look, or import LUTs and Lightroom presets.';

export const PresetsPanel = observer(function PresetsPanel({ editor }: PanelProps): ReactElement {
  const { key, kind, presets } = useApp().editing.shelves.open;
  const [box, onLayout] = useSize();
  const [tappedAgain, setTappedAgain] = useState<string | null>(null);
  const { presetId } = editor.settled;
  if (tappedAgain !== null && tappedAgain !== presetId) setTappedAgain(null);
  return (
    <>
      <View onLayout={onLayout} style={styles.shelf}>
        {presets.length === 0 && (
          <Text variant="caption" tone="muted" centered style={styles.empty}>
            {kind === 'favorites' ? NO_FAVORITES : NO_PRESETS}
          </Text>
        )}
        {presets.length > 0 && box.width > 0 && (
          <PresetTiles
            key={key}
            editor={editor}
            presets={presets}
            box={box}
            onTapAgain={() => setTappedAgain(tappedAgain === null ? presetId : null)}
          />
        )}
      </View>
      <View style={styles.footer}>
        {tappedAgain === null ? (
          <ShelfActions editor={editor} width={box.width} />
        ) : (
          <StrengthRow editor={editor} onDone={() => setTappedAgain(null)} />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  shelf: { flex: 1, justifyContent: 'center' },
  empty: { paddingHorizontal: space.xxl },
  footer: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
